import { formatInteger, formatQuantity } from "../format";
import { parseIntegerInRange } from "../integerRange";
import { CONDITION_KINDS, type ConditionKind } from "./kinds";

export const MAX_CLAUSE_COUNT = 4;

export interface Clause {
  readonly kind: ConditionKind;
  /** One number per field of the kind. */
  readonly values: readonly number[];
  readonly isNegated: boolean;
}

export interface Condition {
  readonly operator: "and" | "or";
  readonly clauses: readonly Clause[];
}

export function createCondition(kind: ConditionKind, ...values: number[]): Condition {
  return { operator: "and", clauses: [{ kind, values, isNegated: false }] };
}

/** Returns the condition as a sentence in the player's language. */
export function describeCondition({ operator, clauses }: Condition): string {
  const sentence = clauses
    .map(({ kind, values, isNegated }) => CONDITION_KINDS[kind].describeClause(values, isNegated))
    .join(` ${operator} `);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

/** Returns a message for the player, or null if the clause is valid. */
export function getClauseError({ kind, values }: Clause): string | null {
  const definition = CONDITION_KINDS[kind];
  const { fields } = definition;
  const minValueCount = fields.filter((field) => !field.isOptional).length;
  if (values.length < minValueCount || values.length > fields.length) {
    if (fields.length === 0) return `${kind} takes no numbers`;
    const range = minValueCount < fields.length ? `${minValueCount} to ` : "";
    const example = fields.slice(0, minValueCount).map((field) => field.defaultValue);
    const quantity = formatQuantity(fields.length, "number");
    return `${kind} takes ${range}${quantity}, as in “${kind} ${example.join(" ")}”`;
  }
  for (const [index, field] of fields.slice(0, values.length).entries()) {
    if (parseIntegerInRange(String(values[index]), field) === null) {
      return `${field.label} must be a whole number from ${field.min} to ${formatInteger(field.max)}`;
    }
  }
  return definition.getValuesError?.(values) ?? null;
}
