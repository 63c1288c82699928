import { createPoolFromDice, formatPool, type DieSides } from "@/core/dice";
import { formatInteger } from "@/core/format";
import { getShownTotal, type Die } from "@/domain/boards";

/** Returns the accessible name of a die: "D6, 4", "D6, 4, frozen" or "D6, not rolled". */
export function describeDie({ sides, value, isFrozen }: Die): string {
  return `D${sides}, ${value ?? "not rolled"}${isFrozen ? ", frozen" : ""}`;
}

export function summarizeDice(dice: readonly { sides: DieSides }[]): string {
  return formatPool(createPoolFromDice(dice)) || "No dice yet";
}

export function formatTotal(dice: readonly Die[]): string {
  const total = getShownTotal(dice);
  return total === null ? "–" : formatInteger(total);
}
