import {
  CONDITION_KINDS,
  getClauseError,
  type Clause,
  type Condition,
  type ConditionField,
  type ConditionKind,
} from "@/core/conditions";
import { countDice, getMaxTotal, type Pool } from "@/core/dice";
import { parseIntegerInRange } from "@/core/integerRange";

export interface ClauseDraft {
  readonly kind: ConditionKind;
  /** One text per field of the kind, without the optional fields that are not in use. */
  readonly valueTexts: readonly string[];
  readonly isNegated: boolean;
}

export interface ConditionDraft {
  readonly operator: Condition["operator"];
  readonly clauses: readonly ClauseDraft[];
}

interface FieldDraft extends ConditionField {
  readonly text: string;
}

/** The default values of the kinds suit 2d6, which has this mean total. */
const DEFAULT_MEAN_TOTAL = 7;

export function createConditionDraft({ operator, clauses }: Condition): ConditionDraft {
  return {
    operator,
    clauses: clauses.map(({ values, ...clause }) => ({
      ...clause,
      valueTexts: values.map(String),
    })),
  };
}

/**
 * Creates a clause whose totals start near the mean of `pool`. Negation, and each field with the
 * same label, carry over from `replacedClause`.
 */
export function createClauseDraft(
  kind: ConditionKind,
  pool: Pool | null,
  replacedClause?: ClauseDraft,
): ClauseDraft {
  const { fields } = CONDITION_KINDS[kind];
  const hasOnlyTotals = fields.every((field) => field.unit === "total");
  const meanTotal = pool ? (countDice(pool) + getMaxTotal(pool)) / 2 : DEFAULT_MEAN_TOTAL;
  const offset = hasOnlyTotals ? Math.round(meanTotal) - DEFAULT_MEAN_TOTAL : 0;
  const previousFields = replacedClause ? getFieldDrafts(replacedClause) : [];
  const valueTexts = fields
    .filter((field) => !field.isOptional)
    .map(({ label, defaultValue }) => {
      const previousField = previousFields.find((field) => field.label === label);
      return previousField?.text ?? String(defaultValue + offset);
    });
  return { kind, valueTexts, isNegated: replacedClause?.isNegated ?? false };
}

/** Returns each field in use with its text. */
export function getFieldDrafts({ kind, valueTexts }: ClauseDraft): FieldDraft[] {
  return CONDITION_KINDS[kind].fields.flatMap((field, index) => {
    const text = valueTexts[index];
    return text === undefined ? [] : [{ ...field, text }];
  });
}

/** Returns null if a field is invalid. `getClauseError` checks the rules between fields. */
export function parseClauseFields(draft: ClauseDraft): Clause | null {
  const values = getFieldDrafts(draft).map((field) => parseIntegerInRange(field.text, field));
  if (!values.every((value) => value !== null)) return null;
  return { kind: draft.kind, values, isNegated: draft.isNegated };
}

export function parseConditionDraft({ operator, clauses }: ConditionDraft): Condition | null {
  const validClauses = clauses
    .map(parseClauseFields)
    .filter((clause) => clause !== null)
    .filter((clause) => getClauseError(clause) === null);
  return validClauses.length === clauses.length ? { operator, clauses: validClauses } : null;
}
