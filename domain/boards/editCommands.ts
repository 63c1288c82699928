import { MAX_DIE_COUNT, type DieSides } from "@/core/dice";
import type { IntegerRange } from "@/core/integerRange";

import { refuseCommand, type CommandResult } from "./commandTypes";
import type { Die } from "./die";
import { createAction, type SnapshotAction } from "./snapshot";

export const ADD_COUNT_RANGE: IntegerRange = { min: 1, max: 50 };

function createResult(dice: readonly Die[], action: SnapshotAction): CommandResult {
  if (action.dieCount === 0) return refuseCommand("noChange");
  return { status: "applied", dice, action, thrownDieIds: new Set() };
}

export function addDice(dice: readonly Die[], sides: DieSides, count: number): CommandResult {
  if (dice.length + count > MAX_DIE_COUNT) return refuseCommand("boardLimit");
  const usedIds = new Set(dice.map((die) => die.id));
  const addedDice: Die[] = [];
  for (let id = 0; addedDice.length < count; id++) {
    if (usedIds.has(id)) continue;
    addedDice.push({ id, sides, value: null, isFrozen: false, isRolledInRound: false });
  }
  return createResult([...dice, ...addedDice], createAction("add", addedDice));
}

export function removeDice(dice: readonly Die[], selectedDice: readonly Die[]): CommandResult {
  const remainingDice = dice.filter((die) => !selectedDice.includes(die));
  const kind = remainingDice.length === 0 && selectedDice.length > 1 ? "clear" : "remove";
  return createResult(remainingDice, createAction(kind, selectedDice));
}

export function setDiceFrozen(
  dice: readonly Die[],
  selectedDice: readonly Die[],
  isFrozen: boolean,
): CommandResult {
  const candidates = selectedDice.filter((die) => die.isFrozen !== isFrozen);
  const changedDice = candidates.filter((die) => die.value !== null);
  if (candidates.length > 0 && changedDice.length === 0) return refuseCommand("notRolled");
  return createResult(
    dice.map((die) => (changedDice.includes(die) ? { ...die, isFrozen } : die)),
    createAction(isFrozen ? "freeze" : "unfreeze", changedDice),
  );
}

export function editDieValue(dice: readonly Die[], dieId: number, value: number): CommandResult {
  const editedDie = dice.find((die) => die.id === dieId);
  if (!editedDie || editedDie.value === value) return refuseCommand("noChange");
  if (!Number.isInteger(value) || value < 1 || value > editedDie.sides) {
    return refuseCommand("invalidValue");
  }
  return createResult(
    dice.map((die) => (die === editedDie ? { ...die, value } : die)),
    { ...createAction("edit", [editedDie]), change: [editedDie.value, value] },
  );
}
