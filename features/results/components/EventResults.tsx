import { maxIndex, range, sum } from "d3-array";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import {
  Caption,
  Card,
  Column,
  Label,
  ProgressBar,
  Row,
  ScreenScrollView,
  Text,
} from "@/components";
import { BarChart, ChartReadout } from "@/components/charts";
import { testTotal } from "@/core/conditions";
import { countOdds, countTotals } from "@/core/counting";
import { countOutcomes } from "@/core/dice";
import { divideCounts } from "@/core/odds";
import { formatFraction, formatPercent } from "@/core/oddsFormat";
import type { SimEvent } from "@/domain/events";
import { useTask } from "@/services";

import { useSimulationStore } from "../hooks/useSimulationStore";
import { describeEstimate, formatUncertainPercent } from "../logic/estimateText";

const MAX_BAR_COUNT = 60;

export function EventResults({ event, isFocused }: { event: SimEvent; isFocused: boolean }) {
  const { pool, condition } = event;
  const run = useStore(useSimulationStore(event, isFocused), (state) => state.run);
  const odds = useTask(useCallback(() => countOdds({ pool, condition }), [pool, condition]));
  const totals = useTask(useCallback(() => countTotals(pool), [pool]));
  const [selection, setSelection] = useState<number | null>(null);
  if (odds.status !== "done" || !odds.result || totals.status !== "done") return null;

  const { minTotal, counts } = totals.result;
  const outcomes = countOutcomes(pool);
  const binSize = Math.ceil(counts.length / MAX_BAR_COUNT);
  const bars = range(0, counts.length, binSize).map((start) => {
    const chances = counts
      .slice(start, start + binSize)
      .map((count) => divideCounts(count, outcomes));
    const x = minTotal + start;
    return {
      x,
      value: sum(chances),
      accentValue: sum(chances.filter((_, index) => testTotal(condition, x + index))),
    };
  });
  const selectedIndex = selection ?? maxIndex(bars, (bar) => bar.value);
  const selectedBar = bars[selectedIndex];
  const estimate = run.status === "done" ? describeEstimate(run.result) : null;

  return (
    <ScreenScrollView>
      <Card gap="sm">
        <Row justify="space-between" align="flex-start">
          <Column testID="exact-summary">
            <Label color="accent">Exact</Label>
            <Text variant="figureLarge" color="accent">
              {formatPercent(odds.result)}
            </Text>
            <Caption>{formatFraction(odds.result)}</Caption>
          </Column>
          <Column testID="simulated-summary" fill align="flex-end">
            <Label color="simulated">Simulated</Label>
            <Text variant="figure">{estimate?.figure}</Text>
            <Caption>{estimate?.detail}</Caption>
          </Column>
        </Row>
        {run.status === "running" && (
          <ProgressBar label="Simulation" fraction={run.progress.trialCount / event.trials} />
        )}
      </Card>
      <Card>
        <BarChart
          label="Chart of totals"
          bars={bars}
          selectedIndex={selectedIndex}
          onSelect={setSelection}
        />
      </Card>
      {selectedBar && (
        <ChartReadout
          itemName="total"
          title={`Total ${selectedBar.x} · ${formatUncertainPercent(selectedBar.value)}`}
          details={[]}
          index={selectedIndex}
          itemCount={bars.length}
          onSelect={setSelection}
        />
      )}
    </ScreenScrollView>
  );
}
