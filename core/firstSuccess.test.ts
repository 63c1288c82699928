import { countAttemptsNeeded } from "./firstSuccess";
import { createOdds } from "./odds";
import { formatCount } from "./oddsFormat";

test.each([
  ["4", 0.5, 1, 6],
  ["17", 0.95, 1, 6],
  ["1", 0.5, 1, 2],
  ["1", 0.95, 19, 20],
  ["1", 0.95, 6, 6],
  ["6.93×10³⁹⁹", 0.5, 1, 10n ** 400n],
])("%s attempts reach a probability of %d", (expected, targetProbability, favourable, outcomes) => {
  expect(
    formatCount(countAttemptsNeeded(createOdds(favourable, outcomes), targetProbability)),
  ).toBe(expected);
});
