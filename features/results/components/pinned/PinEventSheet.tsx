import { ActionSheet, Sheet, Text, type SheetAction } from "@/components";
import { describeCondition } from "@/core/conditions";
import type { Board } from "@/domain/boards";
import { useBoards } from "@/features/boards";
import { useEvents } from "@/features/events";

interface PinEventSheetProps {
  board: Board;
  onClose: () => void;
}

export function PinEventSheet({ board, onClose }: PinEventSheetProps) {
  const eventsById = useEvents((state) => state.events);
  const pinEvent = useBoards((state) => state.pinEvent);
  const events = Object.values(eventsById).sort((a, b) => b.updatedAt - a.updatedAt);
  const sheetProps = { overline: "Odds at the table", title: "Pin odds", onClose };

  if (events.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <Text color="textSecondary">
          Save an event under Simulate, such as a full house. Pin it here, and this board shows its
          exact chance before every roll.
        </Text>
      </Sheet>
    );
  }

  const actions = events.map(({ id, name, condition }): SheetAction => {
    const isPinned = id === board.pinnedEventId;
    return {
      label: isPinned ? `Unpin ${name}` : name,
      icon: isPinned ? "close-circle" : "flask-outline",
      caption: describeCondition(condition),
      onPress: () => pinEvent(board.id, isPinned ? null : id),
    };
  });
  return <ActionSheet {...sheetProps} actions={actions} />;
}
