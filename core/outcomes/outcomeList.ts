import { sum } from "d3-array";

import { createRollTest, type Condition } from "../conditions";
import type { Pool } from "../dice";
import { isInRange, type IntegerRange } from "../integerRange";
import type { Task } from "../scheduler";

export const PAGE_SIZE = 10;

/** Selects rows from a pool of at most `MAX_ENUMERATED_OUTCOMES` outcomes. */
export interface OutcomeQuery {
  readonly pool: Pool;
  readonly condition: Condition;
  readonly verdict: "all" | "succeeds" | "fails";
  /** Null selects every total. */
  readonly totals: IntegerRange | null;
}

export interface OutcomeRow {
  /** One value per die, in the order of `listDieSides`. */
  readonly values: readonly number[];
  readonly total: number;
  readonly isSuccess: boolean;
  /** Number of ordered outcomes that the row stands for. */
  readonly wayCount: number;
}

export interface OutcomeList {
  readonly rowCount: number;
  /** The sum of `wayCount` over all rows. */
  readonly outcomeCount: number;
  createPage(pageIndex: number): Task<OutcomeRow[]>;
}

/** Returns the functions that filter and describe single outcomes for `query`. */
export function createOutcomeMatcher({ condition, verdict, totals }: OutcomeQuery) {
  const testRoll = createRollTest(condition);
  return {
    matchesQuery: (values: readonly number[]): boolean =>
      (totals === null || isInRange(sum(values), totals)) &&
      (verdict === "all" || testRoll(values) === (verdict === "succeeds")),
    createRow: (values: readonly number[], wayCount: number): OutcomeRow => ({
      values: [...values],
      total: sum(values),
      isSuccess: testRoll(values),
      wayCount,
    }),
  };
}
