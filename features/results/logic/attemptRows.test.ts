import { createOdds } from "@/core/odds";

import { listAttemptRows } from "./attemptRows";

function getPercents(odds, attempt) {
  const { percentOn, percentBy } = listAttemptRows(odds)[attempt - 1];
  return [percentOn, percentBy];
}

test("1 in 6 follows the geometric distribution", () => {
  expect(getPercents(createOdds(1, 6), 3)).toEqual(["11.57%", "42.13%"]);
});

test("a certain event has no chance of a first success on attempt 2", () => {
  expect(getPercents(createOdds(6, 6), 2)).toEqual(["0%", "100%"]);
});

test("1 in 10^400 never reads 0%", () => {
  expect(getPercents(createOdds(1, 10n ** 400n), 30)).toEqual(["10⁻³⁹⁸%", "3×10⁻³⁹⁷%"]);
});

test("a nearly certain event never reads 100%", () => {
  const odds = createOdds(10n ** 400n - 1n, 10n ** 400n);
  expect(getPercents(odds, 2)).toEqual(["10⁻³⁹⁸%", ">99.999999%"]);
});
