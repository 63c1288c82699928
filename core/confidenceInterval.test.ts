import { getConfidenceInterval } from "./confidenceInterval";

test("5,000 hits in 10,000 trials give 50% ± 0.98%", () => {
  const { low, high } = getConfidenceInterval({ hitCount: 5000, trialCount: 10_000 });
  expect([low.toFixed(4), high.toFixed(4)]).toEqual(["0.4902", "0.5098"]);
});

test("the interval is clamped to [0, 1]", () => {
  expect(getConfidenceInterval({ hitCount: 1, trialCount: 1000 }).low).toBe(0);
  expect(getConfidenceInterval({ hitCount: 999, trialCount: 1000 }).high).toBe(1);
});
