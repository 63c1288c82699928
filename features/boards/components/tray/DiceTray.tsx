import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useLayoutSize } from "@/components";
import { SPACING } from "@/theme";

import { AddDieTile } from "./AddDieTile";
import { DiceGrid } from "./DiceGrid";
import { OverflowBadge } from "./OverflowBadge";
import type { DiceTrayProps } from "./types";
import { getTrayLayout } from "../../logic/trayLayout";

const SCROLL_STEPS_PER_ROW = 3;

/** Fills its parent with the largest dice that fit, and scrolls once they are at their smallest. */
export function DiceTray({ onAddDie, ...gridProps }: DiceTrayProps) {
  const estimatedWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const { width, height, handleLayout } = useLayoutSize();
  const [scrollOffset, setScrollOffset] = useState(0);
  const cellCount = gridProps.dice.length + (onAddDie ? 1 : 0);
  const layout = getTrayLayout(cellCount, width || estimatedWidth, height);
  const { columnCount, cellWidth, cellHeight } = layout;
  const visibleIndexes = {
    min: (Math.floor(scrollOffset / cellHeight) - 1) * columnCount,
    max: (Math.ceil((scrollOffset + height) / cellHeight) + 1) * columnCount - 1,
  };
  const scrollStep = cellHeight / SCROLL_STEPS_PER_ROW;
  // A row counts as shown if no more than its label is cut off.
  const shownRowCount = Math.floor((scrollOffset + height + scrollStep) / cellHeight);
  const hiddenDieCount = gridProps.dice.length - shownRowCount * columnCount;
  const contentStyle = {
    width: columnCount * cellWidth,
    height: Math.ceil(cellCount / columnCount) * cellHeight,
    // The dice change size once the tray is measured.
    opacity: width === 0 ? 0 : 1,
  };

  return (
    <View style={styles.tray}>
      <ScrollView
        testID="dice-tray"
        style={styles.tray}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={50}
        onLayout={handleLayout}
        // Rounded up, so that scrolling renders only a few times per row.
        onScroll={({ nativeEvent }) =>
          setScrollOffset(Math.ceil(nativeEvent.contentOffset.y / scrollStep) * scrollStep)
        }
      >
        <View style={contentStyle}>
          <DiceGrid {...gridProps} layout={layout} visibleIndexes={visibleIndexes} />
          {onAddDie && <AddDieTile layout={layout} cellIndex={cellCount - 1} onPress={onAddDie} />}
        </View>
      </ScrollView>
      {height > 0 && hiddenDieCount > 0 && <OverflowBadge dieCount={hiddenDieCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flex: 1 },
  content: { alignItems: "center" },
});
