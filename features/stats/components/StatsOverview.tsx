import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { Caption, EmptyState, LoadingCard, SegmentedControl } from "@/components";
import { formatQuantity } from "@/core/format";
import { tallyRolls, type RollTally } from "@/domain/stats";
import { selectCurrentBoard, useBoards, useRollLogs } from "@/features/boards";

import { TallyCharts } from "./TallyCharts";

export function StatsOverview({ isFocused }: { isFocused: boolean }) {
  // The id and name alone, so that a roll does not render this tab again.
  const currentBoard = useBoards(
    useShallow((state) => {
      const board = selectCurrentBoard(state);
      return board && { id: board.id, name: board.name };
    }),
  );
  const [preferredScope, setPreferredScope] = useState<"board" | "all">("board");
  const scopedBoard = preferredScope === "board" ? currentBoard : undefined;
  const boardIds = useBoards(
    useShallow(({ boards }) => (scopedBoard ? [scopedBoard.id] : Object.keys(boards))),
  );
  const tally = useRollLogs(boardIds, tallyRolls, isFocused);

  return (
    <>
      <SegmentedControl
        label="Scope"
        options={[
          { value: "board", label: "This board", isDisabled: !currentBoard },
          { value: "all", label: "All boards" },
        ]}
        value={scopedBoard ? "board" : "all"}
        onChange={setPreferredScope}
      />
      <Caption align="center">
        {currentBoard
          ? (scopedBoard?.name ?? formatQuantity(boardIds.length, "board"))
          : "Open a board to see its own stats"}
      </Caption>
      <StatsContent tally={tally} />
    </>
  );
}

function StatsContent({ tally }: { tally: RollTally | "loading" | "failed" }) {
  if (tally === "loading") return <LoadingCard />;
  if (tally === "failed") {
    return (
      <EmptyState
        title="The rolls could not be read"
        message="Nothing was deleted. Open Stats again to retry."
      />
    );
  }
  if (tally.totals.size === 0) {
    return (
      <EmptyState title="Roll to see stats" message="Totals and faces are counted as you play." />
    );
  }
  return <TallyCharts tally={tally} />;
}
