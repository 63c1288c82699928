import { StyleSheet } from "react-native";

import { Caption, Column, Icon, Row, Text, Touchable, useSurfaceStyles } from "@/components";
import { DiceRow } from "@/components/dice";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import { countOutcomes, listDieSides, type Pool } from "@/core/dice";
import { formatQuantity } from "@/core/format";
import { createOdds } from "@/core/odds";
import { formatFraction, formatPercent } from "@/core/oddsFormat";
import type { OutcomeRow } from "@/core/outcomes";
import { RADIUS, SPACING, useScreenSize } from "@/theme";

import { describeFrequency, describeWaysToRoll } from "../../logic/oddsText";

interface OutcomeListRowProps {
  pool: Pool;
  row: OutcomeRow;
  isAnyOrder: boolean;
  outcomeCounts: CumulativeCounts;
  isSelected: boolean;
  onPress: () => void;
}

export function OutcomeListRow({
  pool,
  row,
  isAnyOrder,
  outcomeCounts,
  isSelected,
  onPress,
}: OutcomeListRowProps) {
  const surfaces = useSurfaceStyles();
  const { isNarrow } = useScreenSize();
  const { values, total, isSuccess, wayCount } = row;
  const dice = listDieSides(pool).map((sides, index) => ({ sides, value: values[index] ?? null }));
  const chance = createOdds(wayCount, countOutcomes(pool));
  const percent = formatPercent(chance);
  const ways = isAnyOrder
    ? `${formatFraction(chance)} outcomes · ${describeFrequency(chance)}`
    : describeWaysToRoll(outcomeCounts, total);
  const detail = `${isSuccess ? "Succeeds" : "Fails"} · ${ways}`;

  return (
    <Touchable
      aria-label={`${values.join(" + ")} = ${total}, ${percent}, ${detail}`}
      style={[styles.row, isSelected && surfaces.selected]}
      onPress={onPress}
    >
      <Row>
        <Row fill gap="xs">
          <DiceRow dice={dice} size={isNarrow && dice.length > 3 ? 22 : 28} />
          <Text variant="bodyStrong" style={styles.total}>
            = {total}
          </Text>
        </Row>
        <Column align="flex-end">
          <Text variant="captionStrong" color={isSuccess ? "accent" : "textSecondary"}>
            {percent}
          </Text>
          {isAnyOrder && <Caption variant="tiny">{formatQuantity(wayCount, "way")}</Caption>}
        </Column>
        <Icon
          name={isSuccess ? "checkmark-circle" : "remove"}
          size={16}
          color={isSuccess ? "accent" : "textSecondary"}
        />
      </Row>
      {isSelected && <Caption color="text">{detail}</Caption>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
  total: { flexShrink: 0 },
});
