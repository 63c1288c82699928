import type { DieSides } from "@/core/dice";
import { createThemedStyles, SPACING } from "@/theme";

import { Row } from "../Flex";
import { Caption } from "../Label";
import { DieFace } from "./DieFace";

interface RowDie {
  readonly sides: DieSides;
  readonly value: number | null;
  readonly isFrozen?: boolean;
}

interface DiceRowProps {
  dice: readonly RowDie[];
  size?: number;
  /** Dice past this count are summarised as "+N". */
  maxCount?: number;
  placeholder?: string;
}

/** A read-only, wrapping row of small dice. */
export function DiceRow({ dice, size = 26, maxCount = dice.length, placeholder }: DiceRowProps) {
  const styles = useStyles();
  // The "+N" text takes the space of one die.
  const shownDice = dice.length > maxCount ? dice.slice(0, maxCount - 1) : dice;
  const hiddenCount = dice.length - shownDice.length;
  const names = shownDice.map(({ sides, value }) => `D${sides} ${value ?? "not rolled"}`);
  if (hiddenCount > 0) names.push(`and ${hiddenCount} more`);
  if (dice.length === 0) return null;
  return (
    <Row
      accessible
      role="img"
      aria-label={names.join(", ")}
      wrap
      gap="xxs"
      style={{ flexShrink: 1 }}
    >
      {shownDice.map(({ sides, value, isFrozen }, index) => (
        <DieFace
          key={index}
          sides={sides}
          value={value}
          size={size}
          placeholder={placeholder}
          style={isFrozen && styles.frozen}
        />
      ))}
      {hiddenCount > 0 && <Caption> +{hiddenCount}</Caption>}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frozen: {
    borderRadius: SPACING.sm,
    backgroundColor: colors.frozenFill,
    boxShadow: `0 0 0 1px ${colors.frozen}`,
  },
}));
