import { formatInteger } from "./format";

/** Both bounds are inclusive. */
export interface IntegerRange {
  readonly min: number;
  readonly max: number;
}

/** Returns null unless `text` is plain decimal digits within `range`: "3.5" and "1e1" are not. */
export function parseIntegerInRange(text: string, range: IntegerRange): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return value >= range.min && value <= range.max ? value : null;
}

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Returns the message for a form field, or null if `text` is valid. */
export function getIntegerError(text: string, range: IntegerRange): string | null {
  if (parseIntegerInRange(text, range) !== null) return null;
  return `Enter a whole number from ${formatInteger(range.min)} to ${formatInteger(range.max)}`;
}
