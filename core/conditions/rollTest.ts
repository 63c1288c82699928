import type { Condition } from "./condition";
import { CONDITION_KINDS } from "./kinds";
import { RollTally } from "./rollTally";
import type { TallyTest } from "./types";

export function createTallyTest({ operator, clauses }: Condition): TallyTest {
  return clauses
    .map(({ kind, values, isNegated }): TallyTest => {
      const testClause = CONDITION_KINDS[kind].createTest(values);
      return isNegated ? (tally) => !testClause(tally) : testClause;
    })
    .reduce((testLeft, testRight) =>
      operator === "and"
        ? (tally) => testLeft(tally) && testRight(tally)
        : (tally) => testLeft(tally) || testRight(tally),
    );
}

/** Returns a reusable test of the values of one roll, in any order. */
export function createRollTest(condition: Condition): (values: readonly number[]) => boolean {
  const testTally = createTallyTest(condition);
  const tally = new RollTally();
  return (values) => {
    tally.setFaces(values);
    return testTally(tally);
  };
}

/** Returns null unless `condition` depends on the total alone. */
export function createTotalTest(condition: Condition): ((total: number) => boolean) | null {
  if (!condition.clauses.every(({ kind }) => CONDITION_KINDS[kind].dependsOnTotalOnly)) return null;
  const testTally = createTallyTest(condition);
  const tally = new RollTally();
  return (total) => {
    tally.total = total;
    return testTally(tally);
  };
}

export function testTotal(condition: Condition, total: number): boolean {
  return createTotalTest(condition)?.(total) ?? false;
}
