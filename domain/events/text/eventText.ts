import { sort } from "d3-array";

import { formatInteger } from "@/core/format";

import { getNameError } from "../../names";
import { DEFAULT_TRIALS, TRIALS_RANGE, type EventDefinition } from "../event";
import { parseTrials } from "../validation";
import { formatConditionText, parseConditionText } from "./conditionText";
import { getContentError } from "./eventFile";
import { findKeyedLines, type EventKey, type EventTextError } from "./keyedLines";
import type { ParsedValue } from "./parsedValue";
import { formatPoolText, parsePoolText } from "./poolText";

export interface ParsedEventText {
  /** Null if and only if there are errors. */
  readonly event: EventDefinition | null;
  /** In line order, and then those without a line. */
  readonly errors: readonly EventTextError[];
}

/** The result of each key whose line is absent. */
const MISSING_NAME = { messages: ["The name is missing. Add a line like “name: Two sixes”"] };
const MISSING_POOL = { messages: ["The pool is missing. Add a line like “pool: 2d6 1d20”"] };
const MISSING_CONDITION = {
  messages: ["The condition is missing. Add a line like “condition: totalGte 15”"],
};
const MISSING_TRIALS = { value: DEFAULT_TRIALS };

export function formatEventText({ name, pool, condition, trials }: EventDefinition): string {
  // A pasted name can contain line breaks and other characters that `parseEventText` rejects.
  const printableName = name.replace(/[\0\n\r\u0085\u2028\u2029\ufffd]/g, " ");
  return [
    `name: ${printableName}\n`,
    `pool: ${formatPoolText(pool)}\n`,
    `condition: ${formatConditionText(condition)}\n`,
    `trials: ${trials}\n`,
  ].join("");
}

/** Never throws. The format is described in docs/event-format.md. */
export function parseEventText(text: string): ParsedEventText {
  const contentError = getContentError(text);
  if (contentError) return { event: null, errors: [{ line: null, message: contentError }] };
  const { linesByKey, errors: lineErrors } = findKeyedLines(text);
  const errors = [...lineErrors];

  function readValue<Value>(
    key: EventKey,
    parseValue: (valueText: string) => ParsedValue<Value>,
    resultIfMissing: ParsedValue<Value>,
  ): Value | undefined {
    const keyedLine = linesByKey.get(key);
    const { value, messages } = keyedLine ? parseValue(keyedLine.valueText) : resultIfMissing;
    for (const message of new Set(messages))
      errors.push({ line: keyedLine?.line ?? null, message });
    return value;
  }

  const name = readValue("name", parseNameText, MISSING_NAME);
  const pool = readValue("pool", parsePoolText, MISSING_POOL);
  const condition = readValue("condition", parseConditionText, MISSING_CONDITION);
  const trials = readValue("trials", parseTrialsText, MISSING_TRIALS);
  if (name && pool && condition && trials && errors.length === 0) {
    return { event: { name, pool, condition, trials }, errors };
  }
  return { event: null, errors: sort(errors, (error) => error.line ?? Infinity) };
}

function parseNameText(text: string): ParsedValue<string> {
  // A UTF-8 decoder substitutes U+FFFD for each accented letter of a legacy encoding.
  const message = text.includes("\ufffd")
    ? "The name has a letter that could not be read. Retype it, or save the file as UTF-8"
    : getNameError(text);
  return message ? { messages: [message] } : { value: text };
}

function parseTrialsText(text: string): ParsedValue<number> {
  const value = parseTrials(text);
  if (value !== null) return { value };
  const range = `${formatInteger(TRIALS_RANGE.min)} to ${formatInteger(TRIALS_RANGE.max)}`;
  return { messages: [`Trials must be a whole number from ${range}`] };
}
