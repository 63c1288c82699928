import { Icon, Text, Touchable } from "@/components";
import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import type { TrayLayout } from "../../logic/trayLayout";

interface AddDieTileProps {
  layout: TrayLayout;
  cellIndex: number;
  onPress: () => void;
}

/** Lies over a cell of the grid, outside the grid's gesture, which would cancel its press. */
export function AddDieTile({ layout, cellIndex, onPress }: AddDieTileProps) {
  const styles = useStyles();
  const { columnCount, cellWidth, cellHeight } = layout;
  const frame = {
    left: (cellIndex % columnCount) * cellWidth + SPACING.xxs,
    top: Math.floor(cellIndex / columnCount) * cellHeight + SPACING.xxs,
    width: cellWidth - 2 * SPACING.xxs,
    height: cellHeight - 2 * SPACING.xxs,
  };
  return (
    <Touchable aria-label="Add die" style={[styles.tile, frame]} onPress={onPress}>
      <Icon name="add" size={26} color="textSecondary" />
      <Text
        variant={cellWidth < 80 ? "tinyStrong" : "captionStrong"}
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {cellWidth < 60 ? "Add" : "Add die"}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
}));
