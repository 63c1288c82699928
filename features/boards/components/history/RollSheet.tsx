import dayjs from "dayjs";

import { Caption, Column, Label, Sheet } from "@/components";
import { DiceRow } from "@/components/dice";
import { formatInteger } from "@/core/format";
import type { RecordedDie, RollRecord } from "@/domain/boards";

import { summarizeDice } from "../../logic/diceText";

export function RollSheet({ record, onClose }: { record: RollRecord; onClose: () => void }) {
  return (
    <Sheet
      overline={dayjs(record.at).format("ddd D MMM YYYY · HH:mm:ss")}
      title={`Total ${formatInteger(record.total)}`}
      onClose={onClose}
    >
      <DiceGroup
        label={record.actor === "guest" ? "Thrown by a guest" : "Thrown"}
        dice={record.dice.filter((die) => die.isThrown)}
      />
      <DiceGroup label="Kept" dice={record.dice.filter((die) => !die.isThrown)} />
    </Sheet>
  );
}

function DiceGroup({ label, dice }: { label: string; dice: readonly RecordedDie[] }) {
  if (dice.length === 0) return null;
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Label>{label}</Label>
      <DiceRow dice={dice} size={dice.length > 24 ? 34 : 52} />
      <Caption>{summarizeDice(dice)}</Caption>
    </Column>
  );
}
