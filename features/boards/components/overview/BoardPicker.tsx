import { useState } from "react";
import { StyleSheet } from "react-native";

import { ActionSheet, Icon, Text, Touchable } from "@/components";
import { SPACING, useScreenSize } from "@/theme";

import type { BoardSwitcherProps } from "./BoardStrip";
import { useBoardNames } from "../../hooks/useBoardNames";

/** The title of a board as a button, which replaces the strip on a short screen. */
export function BoardPicker({ boardId, onSwitchBoard }: BoardSwitcherProps) {
  const { isNarrow } = useScreenSize();
  const boards = useBoardNames();
  const [isOpen, setIsOpen] = useState(false);
  const boardName = boards.find(({ id }) => id === boardId)?.name;
  return (
    <>
      <Touchable
        aria-label={`${boardName}, switch board`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text
          role="heading"
          variant={isNarrow ? "captionStrong" : "bodyStrong"}
          numberOfLines={2}
          style={styles.title}
        >
          {boardName}
        </Text>
        <Icon name="chevron-down" size={14} color="accent" />
      </Touchable>
      {isOpen && (
        <ActionSheet
          title="Switch board"
          actions={boards.map(({ id, name }) => ({
            label: name,
            icon: id === boardId ? "checkmark-circle" : "ellipse-outline",
            onPress: () => onSwitchBoard(id),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
  title: { flexShrink: 1, minWidth: 0 },
});
