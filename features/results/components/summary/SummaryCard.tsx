import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button, Caption, Card, ProgressBar, Row, Text } from "@/components";
import { describeCondition } from "@/core/conditions";
import { formatPool } from "@/core/dice";
import type { SimEvent } from "@/domain/events";
import { SPACING } from "@/theme";

import type { ExactCount } from "../../hooks/useExactCount";
import { missesExactValue } from "../../logic/estimateText";
import type { SimulationStore } from "../../simulationStore";
import { MAX_HEADER_TYPE_COUNT } from "../EventHeader";
import { ExactFigure } from "./ExactFigure";
import { SimulatedFigure } from "./SimulatedFigure";

interface SummaryCardProps {
  event: SimEvent;
  exactCount: ExactCount;
  simulationStore: SimulationStore;
  onCountExactly: () => void;
  onOpenWhatIf: () => void;
}

export function SummaryCard({
  event,
  exactCount,
  simulationStore,
  onCountExactly,
  onOpenWhatIf,
}: SummaryCardProps) {
  const { run, startRun, cancelRun } = useStore(simulationStore);
  const { odds } = exactCount;
  const isMiss = run.status === "done" && odds && missesExactValue(run.result, odds);
  return (
    <Card gap="sm" style={styles.card}>
      {event.pool.length > MAX_HEADER_TYPE_COUNT && <Caption>{formatPool(event.pool)}</Caption>}
      <Text variant="captionStrong">{describeCondition(event.condition)}</Text>
      <Row align="flex-start">
        <ExactFigure exactCount={exactCount} onCountExactly={onCountExactly} />
        <SimulatedFigure
          run={run}
          isVerdictFixed={odds !== undefined && [0n, odds.outcomes].includes(odds.favourable)}
        />
      </Row>
      {run.status === "running" && (
        <ProgressBar label="Simulation" fraction={run.progress.trialCount / event.trials} />
      )}
      {isMiss && (
        <Caption>This run missed the exact value. One run in twenty does, by chance.</Caption>
      )}
      <Row justify="space-between" style={styles.actions}>
        <Button variant="link" icon="trending-up" label="What if" onPress={onOpenWhatIf} />
        {run.status === "running" ? (
          <Button variant="link" icon="stop-circle-outline" label="Cancel" onPress={cancelRun} />
        ) : (
          <Button variant="link" icon="refresh" label="Run again" onPress={startRun} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: 0 },
  actions: { marginTop: -SPACING.sm },
});
