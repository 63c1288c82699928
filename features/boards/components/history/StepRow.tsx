import { View } from "react-native";

import { Badge, Column, Row } from "@/components";
import { describeAction, type Snapshot } from "@/domain/boards";
import { createThemedStyles, RADIUS } from "@/theme";

import { EntryCard, type EntryState } from "./EntryCard";
import { formatTotal } from "../../logic/diceText";

interface StepRowProps {
  snapshot: Snapshot;
  state: EntryState;
  isNewest: boolean;
  isOldest: boolean;
  onPress: () => void;
}

export function StepRow({ snapshot, state, isNewest, isOldest, onPress }: StepRowProps) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.line, isNewest && styles.hiddenLine]} />
        <View style={[styles.dot, state === "current" && styles.currentDot]} />
        <View style={[styles.line, isOldest && styles.hiddenLine]} />
      </Column>
      <Column fill>
        <EntryCard
          title={describeAction(snapshot.action)}
          time={snapshot.at}
          dice={snapshot.dice}
          total={formatTotal(snapshot.dice)}
          state={state}
          badge={state === "current" && <Badge label="Now" color="accent" />}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hiddenLine: { opacity: 0 },
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.neutralMark },
  currentDot: { backgroundColor: colors.accent },
}));
