import { sort } from "d3-array";

import { ActionSheet, type SheetAction } from "@/components";
import { describeCondition } from "@/core/conditions";
import { createPoolFromDice } from "@/core/dice";
import { getDice, type Board } from "@/domain/boards";
import { EXAMPLE_EVENTS, getOddsKey, type EventDefinition } from "@/domain/events";
import { useBoards } from "@/features/boards";
import { useEvents } from "@/features/events";

interface PinEventSheetProps {
  board: Board;
  onCreateEvent: () => void;
  onClose: () => void;
}

/** Returns the examples that use exactly the board's dice and are not saved yet. */
function listSuggestions(board: Board, savedEvents: readonly EventDefinition[]): EventDefinition[] {
  const pool = createPoolFromDice(getDice(board));
  const savedKeys = savedEvents.map(getOddsKey);
  return EXAMPLE_EVENTS.filter((example) => {
    const key = getOddsKey(example);
    return key === getOddsKey({ ...example, pool }) && !savedKeys.includes(key);
  });
}

export function PinEventSheet({ board, onCreateEvent, onClose }: PinEventSheetProps) {
  const eventsById = useEvents((state) => state.events);
  const saveEvent = useEvents((state) => state.saveEvent);
  const pinEvent = useBoards((state) => state.pinEvent);
  const events = sort(Object.values(eventsById), (event) => -event.updatedAt);

  const savedActions = events.map(({ id, name, condition }): SheetAction => {
    const isPinned = id === board.pinnedEventId;
    return {
      label: isPinned ? `Unpin ${name}` : name,
      icon: isPinned ? "close-circle" : "flask-outline",
      caption: describeCondition(condition),
      onPress: () => pinEvent(board.id, isPinned ? null : id),
    };
  });
  const exampleActions = listSuggestions(board, events).map((example): SheetAction => ({
    label: example.name,
    icon: "sparkles-outline",
    caption: describeCondition(example.condition),
    onPress: () => pinEvent(board.id, saveEvent(example)),
  }));
  const createAction: SheetAction = {
    label: "Create an event",
    icon: "add",
    caption: "Save it under Simulate, then pin it here",
    onPress: onCreateEvent,
  };

  return (
    <ActionSheet
      overline="Counted on this board's dice"
      title="Pin odds"
      actions={[...savedActions, ...exampleActions, createAction]}
      onClose={onClose}
    />
  );
}
