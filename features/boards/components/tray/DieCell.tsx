import { memo, type ComponentProps } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { Icon, Text } from "@/components";
import { DieFace } from "@/components/dice";
import type { Die } from "@/domain/boards";
import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import { getDieInputProps } from "./dieInputProps";
import type { DieHandlers } from "./types";
import { describeDie } from "../../logic/diceText";

const LARGE_DIE_SIZE = 56;

interface DieCellProps extends DieHandlers {
  die: Die;
  width: number;
  height: number;
  dieSize: number;
  /** Whether Roll next would roll this die. */
  isNext: boolean;
  isPressed: boolean;
  tumbleStyle: ComponentProps<typeof Animated.View>["style"];
}

/** Memoised so that rolling one die does not render the other 199. */
export const DieCell = memo(function DieCell(props: DieCellProps) {
  const { die, width, height, dieSize, isNext, isPressed, tumbleStyle } = props;
  const styles = useStyles();
  const isLarge = dieSize >= LARGE_DIE_SIZE;
  return (
    <View
      accessible
      role="button"
      aria-label={describeDie(die)}
      aria-current={isNext || undefined}
      accessibilityHint={isNext ? "Next to roll" : undefined}
      {...getDieInputProps(die, props)}
      style={[styles.cell, { width, height }, isPressed && styles.pressed]}
    >
      {die.isFrozen && <View style={[styles.frozenFrame, isLarge && styles.largeFrozenFrame]} />}
      <Animated.View testID="die-body" style={tumbleStyle}>
        <DieFace sides={die.sides} value={die.value} size={dieSize} />
      </Animated.View>
      <Text
        variant={isLarge ? "label" : "tinyStrong"}
        color={isNext ? "accent" : "textSecondary"}
        maxFontSizeMultiplier={1.2}
      >
        {isNext && <Icon name="caret-forward" size={9} color="accent" />}
        {`D${die.sides}`}
      </Text>
      {die.isFrozen && (
        <View style={isLarge ? styles.largeFrozenMark : styles.frozenMark}>
          <Icon name="snow" size={isLarge ? 16 : 12} color="frozen" />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: "center", justifyContent: "center", cursor: "pointer" },
  pressed: { opacity: 0.7 },
  frozenFrame: {
    position: "absolute",
    inset: 1,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.frozen,
    backgroundColor: colors.frozenFill,
  },
  largeFrozenFrame: { inset: SPACING.xxs, borderRadius: RADIUS.md },
  frozenMark: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.elevated,
  },
  largeFrozenMark: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
}));
