import { DIE_SIDES, normalizePool, type Pool, type PoolEntry } from "@/core/dice";
import { parseIntegerInRange } from "@/core/integerRange";

import { DIE_COUNT_RANGE, getPoolError } from "../validation";
import { combineParsedValues, quoteInput, type ParsedValue } from "./parsedValue";

export function formatPoolText(pool: Pool): string {
  return pool.map(({ sides, count }) => `${count}d${sides}`).join(" ");
}

export function parsePoolText(text: string): ParsedValue<Pool> {
  const entries = combineParsedValues(splitPoolTerms(text).map(parsePoolTerm));
  if (entries.messages) return entries;
  const message = getPoolError(entries.value);
  return message ? { messages: [message] } : { value: normalizePool(entries.value) };
}

/**
 * Joins the parts of each term first, so that "3 × D6, d 20" gives "3d6" and "d20". The 3 in
 * "2d6+3 d20" is a modifier and not a count, so it stays a term of its own.
 */
function splitPoolTerms(text: string): string[] {
  return text
    .replace(/\s+/g, " ")
    .replace(/(\+\d+) (?=d)/gi, "$1,")
    .replace(/\b(?:(\d+) ?[x×]? ?)?d ?(\d+)/gi, "$1d$2")
    .split(/[ ,+]/)
    .filter((term) => term !== "");
}

function parsePoolTerm(term: string): ParsedValue<PoolEntry> {
  const match = /^(\d*)d(\d+)$/.exec(term);
  if (!match) {
    const advice = /(^|-)\d+$/.test(term)
      ? "A pool takes no bonus or penalty, so change the total in the condition instead"
      : "Write dice like 2d6 1d20";
    return { messages: [`${quoteInput(term)} is not a die. ${advice}`] };
  }
  const sides = DIE_SIDES.find((candidate) => candidate === Number(match[2]));
  if (sides === undefined) {
    const dieTypes = DIE_SIDES.map((candidate) => `d${candidate}`).join(", ");
    return { messages: [`${quoteInput(term)} has an unknown die type. Use one of ${dieTypes}`] };
  }
  const count = parseIntegerInRange(match[1] || "1", DIE_COUNT_RANGE);
  if (count === null) {
    const { min, max } = DIE_COUNT_RANGE;
    return { messages: [`${quoteInput(term)} needs a count from ${min} to ${max}`] };
  }
  return { value: { sides, count } };
}
