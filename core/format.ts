/** Groups thousands with commas. `Intl.NumberFormat` on Hermes does not accept a bigint. */
export function formatInteger(value: number | bigint): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns the count with its noun, such as "1 roll" or "2,000 rolls". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatDieCount(dieCount: number): string {
  return formatQuantity(dieCount, "die", "dice");
}

/** Formats a non-negative number with up to two decimals, such as "13.5" or "10,100". */
export function formatDecimal(value: number): string {
  return String(Number(value.toFixed(2))).replace(/^\d+/, (digits) =>
    formatInteger(Number(digits)),
  );
}
