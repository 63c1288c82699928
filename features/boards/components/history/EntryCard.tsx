import type { ComponentProps, ReactNode } from "react";

import { Caption, Column, Row, Text, Touchable, useSurfaceStyles } from "@/components";
import { DiceRow } from "@/components/dice";
import { createThemedStyles, RADIUS, SPACING, useScreenSize } from "@/theme";

import { formatTimeOfDay } from "../../logic/timeText";

export type EntryState = "past" | "current" | "undone";

interface EntryCardProps {
  title: string;
  time: number;
  dice: ComponentProps<typeof DiceRow>["dice"];
  total: string;
  state: EntryState;
  badge: ReactNode;
  onPress: () => void;
}

/** A step or a roll in the history. */
export function EntryCard({ title, time, dice, total, state, badge, onPress }: EntryCardProps) {
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { isNarrow } = useScreenSize();
  const isUndone = state === "undone";
  const color = isUndone ? "textSecondary" : "text";
  const timeOfDay = formatTimeOfDay(time);
  return (
    <Touchable
      aria-label={`${title}, ${timeOfDay}, total ${total}${state === "past" ? "" : `, ${state}`}`}
      style={[
        surfaces.card,
        styles.card,
        state === "current" && surfaces.selected,
        isUndone && styles.undoneCard,
      ]}
      onPress={onPress}
    >
      <Column fill gap="xs">
        <Row wrap style={styles.titleRow}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          <Caption>{isUndone ? `${timeOfDay} · undone` : timeOfDay}</Caption>
          {badge}
        </Row>
        <Column style={isUndone && styles.undoneDice}>
          <DiceRow dice={dice} maxCount={isNarrow ? 5 : 8} />
        </Column>
      </Column>
      <Text variant="figureSmall" color={color}>
        {total}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  titleRow: { rowGap: 0 },
  undoneCard: {
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    backgroundColor: "transparent",
  },
  undoneDice: { opacity: 0.65 },
}));
