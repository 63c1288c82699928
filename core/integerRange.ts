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
  return isInRange(value, range) ? value : null;
}

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Returns the message for a form field, or null if `text` is valid. */
export function getIntegerError(text: string, range: IntegerRange): string | null {
  if (parseIntegerInRange(text, range) !== null) return null;
  return `Enter a whole number from ${formatInteger(range.min)} to ${formatInteger(range.max)}`;
}

export function getRangeSize({ min, max }: IntegerRange): number {
  return max - min + 1;
}

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}

/** Returns the range of `size` integers that is centred on `center` as far as `bounds` allow. */
export function centerRange(center: number, size: number, bounds: IntegerRange): IntegerRange {
  if (size >= getRangeSize(bounds)) return bounds;
  const min = clampToRange(Math.ceil(center - size / 2), { ...bounds, max: bounds.max - size + 1 });
  return { min, max: min + size - 1 };
}

/** Formats a range as "3–24", or as "7" if it holds one integer. */
export function formatRange({ min, max }: IntegerRange): string {
  return min === max ? formatInteger(min) : `${formatInteger(min)}–${formatInteger(max)}`;
}
