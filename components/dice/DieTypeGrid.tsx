import { View } from "react-native";

import { DIE_SIDES, type DieSides } from "@/core/dice";
import { createThemedStyles, RADIUS, SPACING, useScreenSize } from "@/theme";

import { Label } from "../Label";
import { useSurfaceStyles } from "../surfaceStyles";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { DieFace } from "./DieFace";

interface DieTypeGridProps {
  /** With this, the tiles are radio buttons. */
  selectedSides?: DieSides;
  /** With this, the tiles are buttons with count badges. */
  countsBySides?: Partial<Record<DieSides, string>>;
  onPress: (sides: DieSides) => void;
}

export function DieTypeGrid({ selectedSides, countsBySides, onPress }: DieTypeGridProps) {
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { isShort } = useScreenSize();
  const isRadioGroup = selectedSides !== undefined;
  return (
    <View role={isRadioGroup ? "radiogroup" : "group"} aria-label="Die type" style={styles.grid}>
      {DIE_SIDES.map((sides) => {
        const count = countsBySides?.[sides];
        const isSelected = sides === selectedSides || count !== undefined;
        return (
          <View key={sides} style={styles.cell}>
            <Touchable
              {...(isRadioGroup && { role: "radio", "aria-checked": isSelected })}
              aria-label={count === undefined ? `D${sides}` : `D${sides}, ${count} in the pool`}
              style={[styles.tile, isSelected && surfaces.selected]}
              onPress={() => onPress(sides)}
            >
              <DieFace sides={sides} value={sides} size={isShort ? 42 : 52} />
              <Label color={isSelected ? "accent" : "textSecondary"}>D{sides}</Label>
              {count !== undefined && (
                <View style={styles.badge}>
                  <Text variant="tinyStrong" color="onAccent" numberOfLines={1}>
                    {count}
                  </Text>
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xxs },
  // Five widths of exactly 20% can round to more than the row, which then wraps after four.
  cell: { width: "19.99%", padding: SPACING.xxs },
  tile: {
    alignItems: "center",
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
  badge: {
    position: "absolute",
    top: -SPACING.xxs,
    right: -SPACING.xxs,
    minWidth: 20,
    maxWidth: 40,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
