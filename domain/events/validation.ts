import { countDice, MAX_DIE_COUNT, type PoolEntry } from "@/core/dice";
import { formatInteger } from "@/core/format";
import { getIntegerError, parseIntegerInRange, type IntegerRange } from "@/core/integerRange";

import { TRIALS_RANGE } from "./event";

export const DIE_COUNT_RANGE: IntegerRange = { min: 1, max: MAX_DIE_COUNT };

/** Returns the message for a pool with too few or too many dice, or null if it is valid. */
export function getPoolError(entries: readonly PoolEntry[]): string | null {
  const dieCount = countDice(entries);
  if (dieCount === 0) return "Add at least one die";
  if (dieCount <= MAX_DIE_COUNT) return null;
  return `A pool holds at most ${MAX_DIE_COUNT} dice, and this one has ${formatInteger(dieCount)}`;
}

/** Only one separator between groups of three digits counts as grouping, so "3.5" is unchanged. */
function removeDigitGrouping(text: string): string {
  const isGrouped = /^[1-9]\d{0,2}([,.\s])\d{3}(\1\d{3})*$/.test(text.trim());
  return isGrouped ? text.replace(/\D/g, "") : text;
}

export function parseTrials(text: string): number | null {
  return parseIntegerInRange(removeDigitGrouping(text), TRIALS_RANGE);
}

export function getTrialsError(text: string): string | null {
  return getIntegerError(removeDigitGrouping(text), TRIALS_RANGE);
}
