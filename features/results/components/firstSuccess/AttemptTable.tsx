import { memo } from "react";
import { StyleSheet } from "react-native";

import { Card, Label, Row, Text, Touchable, useSurfaceStyles } from "@/components";
import { RADIUS, SPACING } from "@/theme";

import type { AttemptRow } from "../../logic/attemptRows";

interface AttemptTableProps {
  rows: readonly AttemptRow[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function AttemptTable({ rows, selectedIndex, onSelect }: AttemptTableProps) {
  return (
    <Card padding="xs" role="radiogroup" aria-label="Attempts">
      <Row aria-hidden style={styles.row}>
        <Label style={styles.attempt}>Attempt</Label>
        <Label align="right" style={styles.chance}>
          On it
        </Label>
        <Label align="right" style={styles.chance}>
          By it
        </Label>
      </Row>
      {rows.map((row, index) => (
        <AttemptTableRow
          key={row.attempt}
          row={row}
          isSelected={index === selectedIndex}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}

interface AttemptTableRowProps extends Pick<AttemptTableProps, "onSelect"> {
  row: AttemptRow;
  isSelected: boolean;
}

const AttemptTableRow = memo(function AttemptTableRow({
  row,
  isSelected,
  onSelect,
}: AttemptTableRowProps) {
  const surfaces = useSurfaceStyles();
  const { attempt, percentOn, percentBy } = row;
  const textProps = { variant: "captionStrong", color: isSelected ? "accent" : "text" } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`Attempt ${attempt}: ${percentOn} on it, ${percentBy} by it`}
      style={[styles.row, isSelected && surfaces.selected]}
      onPress={() => onSelect(attempt - 1)}
    >
      <Text {...textProps} style={styles.attempt}>
        {attempt}
      </Text>
      <Text {...textProps} align="right" style={styles.chance}>
        {percentOn}
      </Text>
      <Text {...textProps} align="right" style={styles.chance}>
        {percentBy}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
  attempt: { flex: 2 },
  chance: { flex: 3 },
});
