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

export function testTotal({ operator, clauses }: Condition, total: number): boolean {
  const testClause = ({ kind, values, isNegated }: Clause) =>
    CONDITION_KINDS[kind].testTotal(values, total) !== isNegated;
  return operator === "and" ? clauses.every(testClause) : clauses.some(testClause);
}
