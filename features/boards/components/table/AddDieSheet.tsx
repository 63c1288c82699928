import { useState } from "react";

import { Card, FieldError, PrimaryButton, Row, Sheet, Stepper, Text } from "@/components";
import { DieTypeGrid } from "@/components/dice";
import { formatPool, MAX_DIE_COUNT, type DieSides } from "@/core/dice";
import { getIntegerError, parseIntegerInRange } from "@/core/integerRange";
import { ADD_COUNT_RANGE } from "@/domain/boards";
import { SPACING } from "@/theme";

interface AddDieSheetProps {
  dieCount: number;
  onAdd: (sides: DieSides, count: number) => void;
  onClose: () => void;
}

export function AddDieSheet({ dieCount, onAdd, onClose }: AddDieSheetProps) {
  return (
    <Sheet
      title="Add die"
      overline={`${dieCount} of ${MAX_DIE_COUNT} on this board`}
      onClose={onClose}
    >
      <AddDieForm dieCount={dieCount} onAdd={onAdd} />
    </Sheet>
  );
}

function AddDieForm({ dieCount, onAdd }: Omit<AddDieSheetProps, "onClose">) {
  const [sides, setSides] = useState<DieSides>(6);
  const [countText, setCountText] = useState("1");
  const count = parseIntegerInRange(countText, ADD_COUNT_RANGE);
  const freeCount = MAX_DIE_COUNT - dieCount;
  const limitCaption = freeCount === 0 ? "This board is full" : `Room for only ${freeCount} more`;
  return (
    <>
      <DieTypeGrid selectedSides={sides} onPress={setSides} />
      <Card gap="xs" style={{ paddingVertical: SPACING.sm }}>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong">How many</Text>
          <Stepper
            label="Number of dice"
            text={countText}
            range={ADD_COUNT_RANGE}
            onChangeText={setCountText}
          />
        </Row>
        <FieldError message={getIntegerError(countText, ADD_COUNT_RANGE)} />
      </Card>
      {count === null ? (
        <PrimaryButton label="Add" disabled />
      ) : (
        <PrimaryButton
          label={`Add ${formatPool([{ sides, count }])}`}
          caption={count > freeCount ? limitCaption : undefined}
          onPress={() => onAdd(sides, count)}
        />
      )}
    </>
  );
}
