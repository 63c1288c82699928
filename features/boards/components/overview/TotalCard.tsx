import { StyleSheet } from "react-native";

import { Caption, Column, Icon, Label, Row, Text, Touchable, useSurfaceStyles } from "@/components";
import { formatInteger } from "@/core/format";
import { getSubtotals, tallyFaces, type Die } from "@/domain/boards";
import { SPACING } from "@/theme";

import { TotalFigure, getTotalButtonProps } from "./TotalFigure";

/** More would change the card's height from roll to roll. The tally lists them all. */
const MAX_DETAIL_COUNT = 6;

/** Returns the subtotals or, for dice of one type, their lowest and highest face. */
function listDetails(dice: readonly Die[]): { label: string; value: number }[] {
  const subtotals = getSubtotals(dice);
  if (subtotals.length > 1) {
    return subtotals.map(({ sides, total }) => ({ label: `D${sides}`, value: total }));
  }
  const faces = tallyFaces(dice).map(({ face }) => face);
  if (dice.length < 2 || faces.length === 0) return [];
  return [
    { label: "Low", value: Math.min(...faces) },
    { label: "High", value: Math.max(...faces) },
  ];
}

interface TotalCardProps {
  dice: readonly Die[];
  onOpenTally: () => void;
}

export function TotalCard({ dice, onOpenTally }: TotalCardProps) {
  const surfaces = useSurfaceStyles();
  const details = listDetails(dice);
  return (
    <Touchable
      {...getTotalButtonProps(dice)}
      style={[surfaces.card, styles.card]}
      onPress={onOpenTally}
    >
      <TotalFigure dice={dice} variant="hero" />
      <Column fill gap="xs">
        <Label color="accent" align="right">
          Tally & odds
        </Label>
        {details.length > MAX_DETAIL_COUNT ? (
          <Caption align="right">{details.length} die types</Caption>
        ) : (
          <Row wrap justify="flex-end" style={styles.details}>
            {details.map(({ label, value }) => (
              <Caption key={label}>
                {label} <Text variant="captionStrong">{formatInteger(value)}</Text>
              </Caption>
            ))}
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  details: {
    alignSelf: "flex-end",
    width: "100%",
    maxWidth: 176,
    rowGap: SPACING.xs,
    columnGap: SPACING.md,
  },
});
