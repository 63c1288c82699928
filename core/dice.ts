export const DIE_SIDES = [2, 3, 4, 6, 7, 8, 9, 10, 11, 12, 20, 40, 100] as const;

export type DieSides = (typeof DIE_SIDES)[number];

/** Upper limit for the dice on a board and in an event's pool. */
export const MAX_DIE_COUNT = 200;

export interface PoolEntry {
  readonly sides: DieSides;
  readonly count: number;
}

/** One entry per die type, in ascending order of `sides`, each with a positive `count`. */
export type Pool = readonly PoolEntry[];

export function normalizePool(entries: readonly PoolEntry[]): Pool {
  return DIE_SIDES.map((sides) => ({
    sides,
    count: countDice(entries.filter((entry) => entry.sides === sides)),
  })).filter((entry) => entry.count > 0);
}

export function createPoolFromDice(dice: readonly { sides: DieSides }[]): Pool {
  return normalizePool(dice.map(({ sides }) => ({ sides, count: 1 })));
}

export function countDice(entries: readonly PoolEntry[]): number {
  return entries.reduce((dieCount, entry) => dieCount + entry.count, 0);
}

export function countOutcomes(pool: Pool): bigint {
  return pool.reduce((product, { sides, count }) => product * BigInt(sides) ** BigInt(count), 1n);
}

export function getMaxTotal(pool: Pool): number {
  return pool.reduce((total, { sides, count }) => total + sides * count, 0);
}

/** Returns the summary that players see, such as "3×D6, 1×D20". */
export function formatPool(pool: Pool): string {
  return pool.map(({ sides, count }) => `${count}×D${sides}`).join(", ");
}

/** Returns the sides of each die of `pool`, in ascending order. */
export function listDieSides(pool: Pool): DieSides[] {
  return pool.flatMap(({ sides, count }) => new Array<DieSides>(count).fill(sides));
}

/** Returns `pool` with one die fewer for each element of `removedSides`. */
export function removeFromPool(pool: Pool, removedSides: readonly DieSides[]): Pool {
  return normalizePool([...pool, ...removedSides.map((sides) => ({ sides, count: -1 }))]);
}
