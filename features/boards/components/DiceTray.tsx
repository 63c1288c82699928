import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { Icon, Label, Row, ScreenScrollView, Text, Touchable } from "@/components";
import { DieFace } from "@/components/dice";
import type { Die } from "@/domain/boards";
import { createThemedStyles, RADIUS, SPACING, useTheme } from "@/theme";

interface DiceTrayProps {
  dice: readonly Die[];
  /** Each new set starts the tumble animation of its dice. */
  thrownDieIds: ReadonlySet<number> | null;
  onPressDie: (die: Die) => void;
  onAddDie?: () => void;
}

export function DiceTray({ dice, thrownDieIds, onPressDie, onAddDie }: DiceTrayProps) {
  const styles = useStyles();
  const { motion } = useTheme();
  const progress = useSharedValue(1);
  const tumbleStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${progress.get() * 360}deg` },
      { scale: 1 - 0.25 * Math.sin(Math.PI * progress.get()) },
    ],
  }));

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: motion.slowMs }));
  }, [thrownDieIds, progress, motion]);

  return (
    <ScreenScrollView>
      <Row wrap style={styles.grid}>
        {dice.map((die) => (
          <Touchable
            key={die.id}
            aria-label={`D${die.sides}, ${die.value ?? "not rolled"}`}
            style={styles.cell}
            onPress={() => onPressDie(die)}
          >
            <Animated.View style={thrownDieIds?.has(die.id) && tumbleStyle}>
              <DieFace sides={die.sides} value={die.value} size={64} />
            </Animated.View>
            <Label>D{die.sides}</Label>
          </Touchable>
        ))}
        {onAddDie && (
          <Touchable aria-label="Add die" style={[styles.cell, styles.addCell]} onPress={onAddDie}>
            <Icon name="add" size={28} color="textSecondary" />
            <Text variant="captionStrong" color="textSecondary">
              Add die
            </Text>
          </Touchable>
        )}
      </Row>
    </ScreenScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: 0 },
  cell: {
    width: "25%",
    height: 104,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  addCell: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
}));
