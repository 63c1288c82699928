import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, Column, PrimaryButton, Row } from "@/components";
import { formatDieCount } from "@/core/format";
import type { Die, RollCommand } from "@/domain/boards";
import { SPACING, useScreenSize } from "@/theme";

interface RollDockProps {
  dice: readonly Die[];
  onRoll: (command: RollCommand) => void;
  isDisabled?: boolean;
  undoButton?: ReactNode;
  redoButton?: ReactNode;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
}

function describeRoll(dice: readonly Die[]): string {
  if (dice.length === 0) return "No dice yet";
  const frozenCount = dice.filter((die) => die.isFrozen).length;
  const thrownDice = formatDieCount(dice.length - frozenCount);
  return frozenCount === 0 ? thrownDice : `${thrownDice} · ${frozenCount} frozen`;
}

export function RollDock({ dice, onRoll, isDisabled, ...slots }: RollDockProps) {
  const gap = useScreenSize().isNarrow ? "xs" : "sm";
  return (
    <Column gap="sm">
      <Row gap={gap}>
        {slots.undoButton}
        <Button
          label="Roll & sort"
          disabled={isDisabled}
          style={styles.rollButton}
          onPress={() => onRoll({ type: "rollSort" })}
        />
        <Button
          label="Roll next"
          disabled={isDisabled}
          style={styles.rollButton}
          onPress={() => onRoll({ type: "rollNext" })}
        />
        {slots.redoButton}
      </Row>
      <Row gap={gap} align="stretch">
        {slots.leadingButton}
        <PrimaryButton
          label="Roll all"
          caption={describeRoll(dice)}
          disabled={isDisabled}
          style={styles.rollAllButton}
          onPress={() => onRoll({ type: "rollAll" })}
        />
        {slots.trailingButton}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rollButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  rollAllButton: { flex: 1 },
});
