import type { IntegerRange } from "../integerRange";
import type { RollTally } from "./rollTally";

/** One number of a clause, in the order that event text writes it. */
export interface ConditionField extends IntegerRange {
  readonly label: string;
  /** What the number measures, which bounds its useful values for a given pool. */
  readonly unit: "total" | "count" | "face";
  readonly defaultValue: number;
  /** Optional fields come last and may be omitted from `Clause.values`. */
  readonly isOptional?: boolean;
}

export type TallyTest = (tally: RollTally) => boolean;

export interface ConditionKindDefinition {
  readonly title: string;
  readonly example: string;
  readonly fields: readonly ConditionField[];
  /** Checks a rule between fields. Returns a message for the player, or null. */
  getValuesError?(values: readonly number[]): string | null;
  /** Returns a lower-case phrase in the player's language. */
  describeClause(values: readonly number[], isNegated: boolean): string;
  readonly dependsOnTotalOnly?: boolean;
  createTest(values: readonly number[]): TallyTest;
}
