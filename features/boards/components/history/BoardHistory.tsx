import { useState } from "react";

import { SegmentedControl } from "@/components";
import type { Board } from "@/domain/boards";

import { RollsView } from "./RollsView";
import { StepsView } from "./StepsView";

const VIEW_OPTIONS = [
  { value: "steps", label: "Steps" },
  { value: "rolls", label: "Rolls" },
] as const;

export function BoardHistory({ board }: { board: Board }) {
  const [view, setView] = useState<"steps" | "rolls">("steps");
  return (
    <>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === "steps" ? <StepsView board={board} /> : <RollsView boardId={board.id} />}
    </>
  );
}
