import { Caption, Column, Text } from "@/components";
import { DiceRow } from "@/components/dice";
import { getDice, type Board } from "@/domain/boards";
import { MAX_PARTICIPANT_COUNT } from "@/domain/live";

export function BoardPreview({ board }: { board: Board | undefined }) {
  if (!board) return <Caption>Open a board first, then tap Share live on it.</Caption>;
  return (
    <Column gap="sm">
      <Text variant="bodyStrong" color="accent">
        {board.name}
      </Text>
      <DiceRow dice={getDice(board)} maxCount={8} />
      <Caption>
        Up to {MAX_PARTICIPANT_COUNT - 1} friends can watch this board and roll on it.
      </Caption>
    </Column>
  );
}
