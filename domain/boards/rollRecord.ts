import type { DieSides } from "@/core/dice";

import type { AppliedCommand } from "./commandTypes";
import { getTotal } from "./die";

/** Nicknames are never stored, so a record only tells the owner from a live guest. */
export type RollActor = "me" | "guest";

export interface RecordedDie {
  readonly sides: DieSides;
  readonly value: number;
  /** False for a die that kept its value during this roll. */
  readonly isThrown: boolean;
}

export interface RollRecord {
  readonly at: number;
  readonly actor: RollActor;
  /** Every die of the board that had a value after the roll. */
  readonly dice: readonly RecordedDie[];
  readonly total: number;
}

export function createRollRecord(
  { dice, thrownDieIds }: AppliedCommand,
  actor: RollActor,
  at: number,
): RollRecord {
  const recordedDice = dice.flatMap(({ id, sides, value }) =>
    value === null ? [] : [{ sides, value, isThrown: thrownDieIds.has(id) }],
  );
  return { at, actor, dice: recordedDice, total: getTotal(recordedDice) };
}
