import { createOdds } from "@/core/odds";

import { describeEstimate, describeUnseenAttempts, missesExactValue } from "./estimateText";

test.each([
  [0, "No hits in 100,000 trials: likely below 0.003%"],
  [100_000, "No misses in 100,000 trials: likely above 99.997%"],
  [16_590, "95%: 16.36% – 16.82%"],
  [1, "95%: <0.000001% – 0.003%"],
  [99_999, "95%: 99.997% – >99.999999%"],
])("%i hits in 100,000 trials read %j", (hitCount, expected) => {
  expect(describeEstimate({ hitCount, trialCount: 100_000 }).detail).toBe(expected);
});

test("no hits give a lower bound for the expected attempts", () => {
  expect(describeUnseenAttempts(100_000)).toBe("likely over 33,000");
});

test.each([
  [16_590, false],
  [16_000, true],
])("%i hits in 100,000 trials miss 1 in 6: %s", (hitCount, expected) => {
  expect(missesExactValue({ hitCount, trialCount: 100_000 }, createOdds(1, 6))).toBe(expected);
});
