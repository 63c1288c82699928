import { Caption, ListCard } from "@/components";
import { DiceRow } from "@/components/dice";
import { getDice, type Board } from "@/domain/boards";
import { useScreenSize } from "@/theme";

import { formatTotal, summarizeDice } from "../../logic/diceText";
import { formatLastUsed } from "../../logic/timeText";

interface BoardCardProps {
  board: Board;
  currentTime: number;
  onOpen: (boardId: string) => void;
  onOpenMenu: (boardId: string) => void;
}

export function BoardCard({ board, currentTime, onOpen, onOpenMenu }: BoardCardProps) {
  const { isNarrow } = useScreenSize();
  const dice = getDice(board);
  return (
    <ListCard
      title={board.name}
      subtitle={summarizeDice(dice)}
      figure={formatTotal(dice)}
      figureLabel="Last total"
      figureColor="accent"
      onPress={() => onOpen(board.id)}
      onOpenMenu={() => onOpenMenu(board.id)}
    >
      <DiceRow dice={dice} size={25} maxCount={isNarrow ? 5 : 8} />
      <Caption align="right" style={{ flexGrow: 1, flexShrink: 0 }}>
        {formatLastUsed(board.updatedAt, currentTime)}
      </Caption>
    </ListCard>
  );
}
