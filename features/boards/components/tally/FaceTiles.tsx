import { StyleSheet } from "react-native";
// On Android, React Native's own ScrollView loses its drag to the enclosing sheet.
import { ScrollView } from "react-native-gesture-handler";

import { Column, Row, Text, Touchable, useSurfaceStyles } from "@/components";
import { DieFace } from "@/components/dice";
import type { DieSides } from "@/core/dice";
import { formatDieCount } from "@/core/format";
import type { FaceCount } from "@/domain/boards";
import { RADIUS, SPACING } from "@/theme";

interface FaceTilesProps {
  faceCounts: readonly FaceCount[];
  /** Set if all the counted dice are of one type, which the tiles then show. */
  sides: DieSides | undefined;
  selectedFace: number;
  /** The faces from this one to `selectedFace` are highlighted. */
  minIncludedFace: number;
  onSelectFace: (face: number) => void;
}

export function FaceTiles(props: FaceTilesProps) {
  const { faceCounts, sides, selectedFace, minIncludedFace, onSelectFace } = props;
  const surfaces = useSurfaceStyles();
  return (
    <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.scroll}>
      <Row wrap role="radiogroup" aria-label="Face" style={styles.grid}>
        {faceCounts.map(({ face, dieCount }) => {
          const isIncluded = face >= minIncludedFace && face <= selectedFace;
          return (
            <Column key={face} style={styles.cell}>
              <Touchable
                role="radio"
                aria-checked={face === selectedFace}
                aria-label={`Face ${face}, ${formatDieCount(dieCount)}`}
                style={[surfaces.card, styles.tile, isIncluded && surfaces.selected]}
                onPress={() => onSelectFace(face)}
              >
                {sides === undefined ? (
                  <Text variant="heading">{face}</Text>
                ) : (
                  <DieFace sides={sides} value={face} size={34} />
                )}
                <Text variant="captionStrong" color={isIncluded ? "accent" : "textSecondary"}>
                  ×{dieCount}
                </Text>
              </Touchable>
            </Column>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Up to 100 faces scroll here, which keeps the actions below them in view.
  scroll: { maxHeight: 176, margin: -SPACING.xxs },
  grid: { gap: 0 },
  cell: { width: "16.66%", padding: SPACING.xxs },
  tile: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
