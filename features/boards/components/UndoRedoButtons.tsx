import { IconButton } from "@/components";
import type { Board } from "@/domain/boards";

export interface HistoryControlProps {
  board: Board;
  onTravel: (historyIndex: number) => void;
}

export function UndoButton({ board: { historyIndex }, onTravel }: HistoryControlProps) {
  return (
    <IconButton
      icon="arrow-undo"
      label="Undo"
      disabled={historyIndex === 0}
      onPress={() => onTravel(historyIndex - 1)}
    />
  );
}

export function RedoButton({ board: { history, historyIndex }, onTravel }: HistoryControlProps) {
  return (
    <IconButton
      icon="arrow-redo"
      label="Redo"
      disabled={historyIndex === history.length - 1}
      onPress={() => onTravel(historyIndex + 1)}
    />
  );
}
