import { Button, Caption, PrimaryButton, Row, Sheet, useToast } from "@/components";
import { DieTypeGrid } from "@/components/dice";
import { countDice, MAX_DIE_COUNT, type DieSides } from "@/core/dice";
import { addDie, getValidEntries, type PoolDraft } from "@/domain/events";
import { useServices } from "@/services";

interface AddDiceSheetProps {
  pool: PoolDraft;
  onChange: (pool: PoolDraft) => void;
  onClose: () => void;
}

export function AddDiceSheet({ pool, onChange, onClose }: AddDiceSheetProps) {
  const { haptics } = useServices();
  const showToast = useToast();
  const entries = getValidEntries(pool);
  const dieCount = countDice(entries);

  function handleDiePress(sides: DieSides) {
    if (dieCount >= MAX_DIE_COUNT) {
      haptics.playFeedback("refusal");
      showToast(`A pool holds at most ${MAX_DIE_COUNT} dice`);
    } else {
      haptics.playFeedback("selection");
      onChange(addDie(pool, sides));
    }
  }

  return (
    <Sheet
      overline={`${dieCount} of ${MAX_DIE_COUNT} in the pool`}
      title="Add dice"
      onClose={onClose}
    >
      <DieTypeGrid
        countsBySides={Object.fromEntries(
          entries.map(({ sides, count }) => [sides, String(count)]),
        )}
        onPress={handleDiePress}
      />
      <Row justify="space-between">
        <Caption style={{ flexShrink: 1 }}>Each tap adds one die</Caption>
        <Button
          variant="link"
          label="Clear pool"
          disabled={pool.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
      <PrimaryButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
