/** Builds a board's dice. Each entry is the value of a D6, or the fields that differ from one. */
export function createDice(...entries) {
  return entries.map((entry, id) => ({
    id,
    sides: 6,
    value: null,
    isFrozen: false,
    isRolledInRound: false,
    ...(typeof entry === "number" ? { value: entry } : entry),
  }));
}
