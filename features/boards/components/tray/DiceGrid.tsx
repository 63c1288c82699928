import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { isInRange, type IntegerRange } from "@/core/integerRange";
import { findNextDie, type Die } from "@/domain/boards";

import { DieCell } from "./DieCell";
import type { DiceTrayProps } from "./types";
import { useCellGesture } from "../../hooks/useCellGesture";
import { useTumble } from "../../hooks/useTumble";
import type { TrayLayout } from "../../logic/trayLayout";

const NO_DICE: readonly Die[] = [];

interface DiceGridProps extends Omit<DiceTrayProps, "onAddDie"> {
  layout: TrayLayout;
  visibleIndexes: IntegerRange;
}

/** Dice that are out of view do not tumble, and mount or update after the visible ones paint. */
export function DiceGrid(props: DiceGridProps) {
  const { dice, thrownDieIds, layout, visibleIndexes, onPressDie, onDieAction } = props;
  const deferredDice = useDeferredValue(dice, NO_DICE);
  const mountedDice = dice.slice(0, Math.max(visibleIndexes.max + 1, deferredDice.length));
  const nextDie = dice.length > 1 ? findNextDie(dice) : undefined;
  const isVisible = (index: number) => isInRange(index, visibleIndexes);
  const getTumbleStyle = useTumble(
    thrownDieIds,
    dice.flatMap((die, index) => (isVisible(index) && thrownDieIds?.has(die.id) ? index : [])),
  );
  const { gesture, pressedIndex } = useCellGesture(
    layout,
    (index) => dice[index] && onPressDie(dice[index]),
    (index) => dice[index] && onDieAction?.(dice[index], "openMenu"),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        {mountedDice.map((die, index) => (
          <DieCell
            key={index}
            die={isVisible(index) ? die : (deferredDice[index] ?? die)}
            width={layout.cellWidth}
            height={layout.cellHeight}
            dieSize={layout.dieSize}
            isNext={die === nextDie}
            isPressed={index === pressedIndex}
            tumbleStyle={getTumbleStyle(index)}
            onPressDie={onPressDie}
            onDieAction={onDieAction}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
