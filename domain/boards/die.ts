import type { DieSides } from "@/core/dice";

/** A die's order on the board is its index in `Snapshot.dice`. */
export interface Die {
  /** Unique within a snapshot, below `MAX_DIE_COUNT`, and unchanged by sorting. */
  readonly id: number;
  readonly sides: DieSides;
  /** Null until the die is first rolled or edited. */
  readonly value: number | null;
  readonly isFrozen: boolean;
  /** Whether the die was rolled in the current round of Roll next. */
  readonly isRolledInRound: boolean;
}

export function getTotal(dice: readonly Pick<Die, "value">[]): number {
  return dice.reduce((total, die) => total + (die.value ?? 0), 0);
}

/** Returns the total to display, or null while no die has a value. */
export function getShownTotal(dice: readonly Die[]): number | null {
  return dice.some((die) => die.value !== null) ? getTotal(dice) : null;
}

/** Returns the die that Roll next would roll, wrapping to the start after a complete round. */
export function findNextDie(dice: readonly Die[]): Die | undefined {
  const unfrozenDice = dice.filter((die) => !die.isFrozen);
  return unfrozenDice.find((die) => !die.isRolledInRound) ?? unfrozenDice[0];
}

/** Returns the type that all of `dice` have, if there is one. */
export function getCommonSides(dice: readonly Die[]): DieSides | undefined {
  const sides = dice[0]?.sides;
  return dice.every((die) => die.sides === sides) ? sides : undefined;
}
