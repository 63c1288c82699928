import { runTaskSync } from "@/core/scheduler";
import { parseQuery } from "@/test/support/countQueries";

import { listWhatIfParameters } from "./whatIfParameters";
import { createChanceCounter, findGoalCrossing } from "./whatIfSearch";

function getParameter(pool, condition, parameterIndex) {
  return listWhatIfParameters(parseQuery(pool, condition))[parameterIndex];
}

function findAnswer(parameter, goalPercent) {
  return runTaskSync(
    findGoalCrossing(createChanceCounter(parameter), parameter.domain, goalPercent),
  );
}

test("three dice at 8 or more need 16 D10 for 90%", () => {
  // Binomial with p = 0.3: 87.32% for 15 dice, 90.06% for 16.
  const parameter = getParameter("6d10", "atLeastKFace 3 8", 0);
  expect(findAnswer(parameter, 90)).toEqual({ kind: "from", value: 16 });
});

test("a sampled domain of totals is refined to the exact crossing", () => {
  // The median total of 20d100 is 1,010.
  const parameter = getParameter("20d100", "totalGte 500", 1);
  expect(findAnswer(parameter, 50)).toEqual({ kind: "upTo", value: 1010 });
});

test("a goal above every chance gives the closest value", () => {
  expect(findAnswer(getParameter("2d6", "totalEq 7", 1), 25)).toEqual({ kind: "never", value: 7 });
});

test("the lower end of a range cannot pass the upper end", () => {
  expect(getParameter("2d6", "totalBetween 7 9", 1).domain).toEqual({ min: 2, max: 9 });
});

test("a die count keeps the pool within 200 dice", () => {
  expect(getParameter("2d6 50d8", "totalGte 7", 0).domain).toEqual({ min: 1, max: 150 });
});
