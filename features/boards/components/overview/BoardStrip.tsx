import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip, Row } from "@/components";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme";

import { useBoardNames } from "../../hooks/useBoardNames";

export interface BoardSwitcherProps {
  boardId: string;
  onSwitchBoard: (boardId: string) => void;
}

export function BoardStrip({ boardId, onSwitchBoard }: BoardSwitcherProps) {
  const boards = useBoardNames();
  const scrollViewRef = useRef<ScrollView>(null);
  // The strip scrolls to the open board once, and then stays still under the player's thumb.
  const [initialChipOffset, setInitialChipOffset] = useState<number>();
  useEffect(() => {
    const x = Math.max(0, (initialChipOffset ?? 0) - 2 * MIN_TOUCH_SIZE);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [initialChipOffset]);

  if (boards.length < 2) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label="Board" style={styles.chips}>
        {boards.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === boardId}
            style={styles.chip}
            onPress={() => onSwitchBoard(id)}
            onLayout={({ nativeEvent }) => {
              if (id === boardId) setInitialChipOffset(initialChipOffset ?? nativeEvent.layout.x);
            }}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chip: { maxWidth: 160 },
  chips: { paddingHorizontal: SPACING.lg },
});
