import type { IntegerRange } from "../integerRange";
import type { RollTally } from "./rollTally";
import type { Verdict } from "./verdict";

/** One number of a clause, in the order that event text writes it. */
export interface ConditionField extends IntegerRange {
  readonly label: string;
  /** What the number measures, which bounds its useful values for a given pool. */
  readonly unit: "total" | "count" | "face";
  readonly defaultValue: number;
  /** Optional fields come last and may be omitted from `Clause.values`. */
  readonly isOptional?: boolean;
}

/** Holds when the number of dice that show a face in `faceRange` is in `countRange`. */
export interface MatchRule {
  readonly faceRange: IntegerRange;
  readonly countRange: IntegerRange;
}

export type TallyTest = (tally: RollTally) => boolean;

/** Bounds on the dice, free and held, that show less than the current face. */
export interface RemainingDice {
  readonly dieCount: number;
  readonly maxFace: number;
  readonly minTotal: number;
  readonly maxTotal: number;
}

/** A non-negative integer that summarises the faces read so far, or the verdict once certain. */
export type AutomatonState = number | Verdict;

/** Reads a roll as the number of dice on each face, from the highest face down to 1. */
export interface FaceAutomaton {
  readonly initialState: number;
  /** The result that large counts lead to. It affects speed only: the other result is counted. */
  readonly holdsForLargeCounts: boolean;
  /** Whether `face` and `face - 1` must be read separately. Merged faces are read as the lowest. */
  isBoundary(face: number): boolean;
  /** Reads that `count` dice show `face`. It must return a verdict when no dice remain. */
  readFace(state: number, face: number, count: number, remaining: RemainingDice): AutomatonState;
}

/** In both `dieCount` parameters, held dice are included. */
export interface ConditionKindDefinition {
  readonly title: string;
  readonly example: string;
  readonly fields: readonly ConditionField[];
  /** Checks a rule between fields. Returns a message for the player, or null. */
  getValuesError?(values: readonly number[]): string | null;
  /** Returns a lower-case phrase in the player's language. */
  describeClause(values: readonly number[], isNegated: boolean): string;
  /** Returns the totals for which the clause holds, if it depends on the total alone. */
  getTotalRange?(values: readonly number[], dieCount: number): IntegerRange | null;
  /** Defined if the clause depends on the number of matching dice alone. */
  getMatchRule?(values: readonly number[]): MatchRule;
  /** Creates the test of one roll, for simulation. */
  createTest(values: readonly number[]): TallyTest;
  /** Creates the step of exact counting. */
  createAutomaton(values: readonly number[], dieCount: number): FaceAutomaton;
}
