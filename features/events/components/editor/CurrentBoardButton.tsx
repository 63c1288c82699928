import { Badge, Button, Row } from "@/components";
import { createPoolFromDice, formatPool, type Pool } from "@/core/dice";
import { getDice } from "@/domain/boards";
import { useCurrentBoard } from "@/features/boards";

export function CurrentBoardButton({ onPress }: { onPress: (boardPool: Pool) => void }) {
  const board = useCurrentBoard();
  const pool = createPoolFromDice(board ? getDice(board) : []);
  const isDisabled = pool.length === 0;
  const disabledReason = board ? "No dice" : "No board";
  return (
    <Row style={{ flexShrink: 1 }}>
      <Button
        variant="link"
        label="Use current board"
        accessibilityHint={isDisabled ? disabledReason : formatPool(pool)}
        disabled={isDisabled}
        style={{ flexShrink: 1 }}
        onPress={() => onPress(pool)}
      />
      {isDisabled && <Badge label={disabledReason} color="textSecondary" />}
    </Row>
  );
}
