import type { RandomSource } from "@/core/random";

import { refuseCommand, type AppliedCommand, type CommandResult } from "./commandTypes";
import { findNextDie, type Die } from "./die";
import { createAction, type SnapshotAction } from "./snapshot";

function resetRound(dice: readonly Die[]): Die[] {
  return dice.map((die) => (die.isRolledInRound ? { ...die, isRolledInRound: false } : die));
}

function sortDice(dice: readonly Die[]): Die[] {
  return [...dice].sort((a, b) => (a.value ?? 0) - (b.value ?? 0) || a.sides - b.sides);
}

function getUnfrozenDice(dice: readonly Die[]): Die[] {
  return dice.filter((die) => !die.isFrozen);
}

function refuseRoll(dice: readonly Die[]): CommandResult {
  return refuseCommand(dice.length === 0 ? "noDice" : "allFrozen");
}

function throwDice(
  kind: SnapshotAction["kind"],
  dice: readonly Die[],
  thrownDice: readonly Die[],
  random: RandomSource,
): AppliedCommand {
  const thrownDieIds = new Set(thrownDice.map((die) => die.id));
  return {
    status: "applied",
    action: createAction(kind, thrownDice),
    thrownDieIds,
    dice: dice.map((die) =>
      thrownDieIds.has(die.id)
        ? { ...die, value: random.rollDie(die.sides), isRolledInRound: true }
        : die,
    ),
  };
}

export function rollAllDice(dice: readonly Die[], random: RandomSource): CommandResult {
  const unfrozenDice = getUnfrozenDice(dice);
  if (unfrozenDice.length === 0) return refuseRoll(dice);
  const result = throwDice("rollAll", dice, unfrozenDice, random);
  return { ...result, dice: resetRound(result.dice) };
}

export function rollAndSortDice(dice: readonly Die[], random: RandomSource): CommandResult {
  const unfrozenDice = getUnfrozenDice(dice);
  const result = throwDice("rollSort", dice, unfrozenDice, random);
  const sortedDice = sortDice(result.dice);
  if (sortedDice.every((die, index) => die === dice[index])) return refuseRoll(dice);
  const action = unfrozenDice.length > 0 ? result.action : createAction("sort", dice);
  return { ...result, action, dice: resetRound(sortedDice) };
}

/** Starts a new round if every unfrozen die was rolled in the current one. */
function wrapRound(dice: readonly Die[]): readonly Die[] {
  return findNextDie(dice)?.isRolledInRound ? resetRound(dice) : dice;
}

export function rollNextDie(dice: readonly Die[], random: RandomSource): CommandResult {
  const nextDie = findNextDie(dice);
  return nextDie ? throwDice("rollNext", wrapRound(dice), [nextDie], random) : refuseRoll(dice);
}

export function rollSelectedDice(
  dice: readonly Die[],
  selectedDice: readonly Die[],
  random: RandomSource,
): CommandResult {
  if (selectedDice.length === 0) return refuseCommand("noChange");
  const unfrozenDice = getUnfrozenDice(selectedDice);
  if (unfrozenDice.length === 0) return refuseCommand("dieFrozen");
  return throwDice("rollDice", wrapRound(dice), unfrozenDice, random);
}
