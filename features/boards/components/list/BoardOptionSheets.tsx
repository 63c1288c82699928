import { ActionSheet, ConfirmSheet, useToast } from "@/components";
import { getDice, type Board } from "@/domain/boards";
import { createCopyName } from "@/domain/names";

import { BoardNameSheet } from "./BoardNameSheet";
import { useBoards } from "../../hooks/useBoards";

export type BoardSheetName = "menu" | "rename" | "delete";

interface BoardOptionSheetsProps {
  board: Board;
  isShared: boolean;
  sheetName: BoardSheetName;
  onOpenSheet: (sheetName: BoardSheetName) => void;
  onClose: () => void;
}

export function BoardOptionSheets(props: BoardOptionSheetsProps) {
  const { board, isShared, sheetName, onOpenSheet, onClose } = props;
  const showToast = useToast();
  const addBoard = useBoards((state) => state.addBoard);
  const renameBoard = useBoards((state) => state.renameBoard);
  const deleteBoard = useBoards((state) => state.deleteBoard);

  function duplicateBoard() {
    const copyName = createCopyName(board.name);
    addBoard(copyName, getDice(board));
    showToast(`Created ${copyName}`);
  }

  switch (sheetName) {
    case "menu":
      return (
        <ActionSheet
          overline="Board"
          title={board.name}
          actions={[
            { label: "Rename", icon: "create-outline", onPress: () => onOpenSheet("rename") },
            {
              label: "Duplicate",
              icon: "copy-outline",
              caption: "The same dice with a fresh history",
              onPress: duplicateBoard,
            },
            {
              label: "Delete",
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => onOpenSheet("delete"),
            },
          ]}
          onClose={onClose}
        />
      );
    case "rename":
      return (
        <BoardNameSheet
          title="Rename board"
          initialName={board.name}
          submitLabel="Save"
          onSubmit={(name) => {
            renameBoard(board.id, name);
            onClose();
          }}
          onClose={onClose}
        />
      );
    case "delete": {
      const sessionWarning = isShared ? " This also ends the live session for everyone." : "";
      return (
        <ConfirmSheet
          title={`Delete ${board.name}?`}
          message={`Its dice, history and rolls are deleted for good.${sessionWarning}`}
          confirmLabel="Delete board"
          onConfirm={() => deleteBoard(board.id)}
          onClose={onClose}
        />
      );
    }
  }
}
