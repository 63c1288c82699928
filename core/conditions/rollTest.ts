import type { IntegerRange } from "../integerRange";
import type { Clause, Condition } from "./condition";
import { CONDITION_KINDS } from "./kinds";
import { createRollTally } from "./rollTally";
import type { TallyTest } from "./types";

type Test<Input> = (input: Input) => boolean;

function joinTests<Input>(tests: Test<Input>[], operator: Condition["operator"]): Test<Input> {
  return tests.reduce((testLeft, testRight) =>
    operator === "and"
      ? (input) => testLeft(input) && testRight(input)
      : (input) => testLeft(input) || testRight(input),
  );
}

export function createTallyTest({ operator, clauses }: Condition): TallyTest {
  const tests = clauses.map(({ kind, values, isNegated }): TallyTest => {
    const testClause = CONDITION_KINDS[kind].createTest(values);
    return isNegated ? (tally) => !testClause(tally) : testClause;
  });
  return joinTests(tests, operator);
}

/** Returns a reusable test of the values of one roll, in any order. */
export function createRollTest(condition: Condition): Test<readonly number[]> {
  const testTally = createTallyTest(condition);
  const tally = createRollTally();
  const { faceCounts } = tally;
  return (faces) => {
    tally.faces = faces;
    tally.total = 0;
    faceCounts.fill(0);
    for (const face of faces) {
      faceCounts[face] = (faceCounts[face] ?? 0) + 1;
      tally.total += face;
    }
    return testTally(tally);
  };
}

/** Returns null unless the clause depends on the total alone. Negation is not applied. */
export function getTotalRange({ kind, values }: Clause, dieCount: number): IntegerRange | null {
  return CONDITION_KINDS[kind].getTotalRange?.(values, dieCount) ?? null;
}

/** Returns null unless `condition` depends on the total alone, for rolls of `dieCount` dice. */
export function createTotalTest(
  { operator, clauses }: Condition,
  dieCount = Infinity,
): Test<number> | null {
  const tests: Test<number>[] = [];
  for (const clause of clauses) {
    const range = getTotalRange(clause, dieCount);
    if (range === null) return null;
    tests.push((total) => (total >= range.min && total <= range.max) !== clause.isNegated);
  }
  return joinTests(tests, operator);
}
