import { useState } from "react";

import { PrimaryButton } from "@/components";

import { BoardNameSheet } from "./BoardNameSheet";
import { useBoards } from "../../hooks/useBoards";

export function CreateBoardButton({ onCreated }: { onCreated: (boardId: string) => void }) {
  const addBoard = useBoards((state) => state.addBoard);
  const boardCount = useBoards((state) => Object.keys(state.boards).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSubmit(name: string) {
    setIsSheetOpen(false);
    onCreated(addBoard(name));
  }

  return (
    <>
      <PrimaryButton label="Create board" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BoardNameSheet
          title="New board"
          initialName={`Board ${boardCount + 1}`}
          submitLabel="Create board"
          onSubmit={handleSubmit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
