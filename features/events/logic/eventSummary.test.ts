import { describeLastResult } from "./eventSummary";

test.each([
  [0, true, "0%"],
  [0, false, "No hits"],
  [250, false, "25.00%"],
  [1000, true, "100%"],
  [1000, false, "No misses"],
])("%i of 1,000 with isExact %s reads %s", (favourable, isExact, expected) => {
  const result = { favourable: BigInt(favourable), outcomes: 1000n, isExact };
  expect(describeLastResult(result).figure).toBe(expected);
});
