import {
  CONDITION_KIND_NAMES,
  getClauseError,
  MAX_CLAUSE_COUNT,
  type Clause,
  type Condition,
} from "@/core/conditions";

import { combineParsedValues, quoteInput, type ParsedValue } from "./parsedValue";

export function formatConditionText({ operator, clauses }: Condition): string {
  return clauses.map(formatClauseText).join(` ${operator} `);
}

function formatClauseText({ kind, values, isNegated }: Clause): string {
  return `${isNegated ? "not " : ""}${[kind, ...values].join(" ")}`;
}

export function parseConditionText(text: string): ParsedValue<Condition> {
  const clauseTexts = text.split(/\b(?:and|or)\b/i);
  const clauses = combineParsedValues(clauseTexts.map(parseClauseText));
  const operator = /\bor\b/i.test(text) ? "or" : "and";

  const messages = [...(clauses.messages ?? [])];
  if (operator === "or" && /\band\b/i.test(text)) {
    messages.push("Join all conditions with “and”, or all with “or”, but not with both");
  }
  if (clauseTexts.length > MAX_CLAUSE_COUNT) {
    messages.push(`Join at most ${MAX_CLAUSE_COUNT} conditions`);
  }
  if (clauses.messages || messages.length > 0) return { messages };
  return { value: { operator, clauses: clauses.value } };
}

function parseClauseText(text: string): ParsedValue<Clause> {
  // A keyword needs no space before its first number, as in "totalGte15".
  const words = text.match(/[a-z]+(?=\d)|\S+/gi) ?? [];
  const isNegated = words[0]?.toLowerCase() === "not";
  const [keyword, ...valueTexts] = words.slice(isNegated ? 1 : 0);
  if (keyword === undefined) {
    return { messages: ["A condition is missing. Write one like totalGte 15"] };
  }
  const kind = CONDITION_KIND_NAMES.find((name) => name.toLowerCase() === keyword.toLowerCase());
  if (kind === undefined) {
    const keywords = CONDITION_KIND_NAMES.join(", ");
    return { messages: [`${quoteInput(keyword)} is not a condition. Use one of ${keywords}`] };
  }
  const values = combineParsedValues(valueTexts.map(parseDigits));
  if (values.messages) return values;
  const clause = { kind, values: values.value, isNegated };
  const message = getClauseError(clause);
  return message ? { messages: [message] } : { value: clause };
}

function parseDigits(text: string): ParsedValue<number> {
  if (/^\d+$/.test(text)) return { value: Number(text) };
  return { messages: [`${quoteInput(text)} is not a whole number. Use digits only`] };
}
