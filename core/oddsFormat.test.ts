import { createOdds, divideCounts } from "./odds";
import { formatFraction, formatPercent, formatReciprocal } from "./oddsFormat";

test.each([
  ["16.67%", 6n, 36n],
  ["0%", 0n, 36n],
  ["100%", 36n, 36n],
  ["99.998%", 6n ** 60n - 5n ** 60n, 6n ** 60n],
  ["0.000002%", 1n, 6n ** 10n],
  ["10⁻³⁹⁸%", 1n, 10n ** 400n],
  [">99.999999%", 10n ** 400n - 1n, 10n ** 400n],
])("formatPercent returns %s", (expected, favourable, outcomes) => {
  expect(formatPercent({ favourable, outcomes })).toBe(expected);
});

test.each([
  ["6", 6n, 36n],
  ["2.7", 190n, 512n],
  ["2.0", 382n, 768n],
  ["1.54", 468n, 720n],
  ["60,466,176", 1n, 6n ** 10n],
  ["10⁴⁰⁰", 1n, 10n ** 400n],
])("formatReciprocal returns %s", (expected, favourable, outcomes) => {
  expect(formatReciprocal({ favourable, outcomes })).toBe(expected);
});

test("an abbreviated near-certain fraction names the failing outcomes", () => {
  expect(formatFraction(createOdds(10n ** 400n - 1n, 10n ** 400n))).toBe("all but 1 of 10⁴⁰⁰");
});

test("counts beyond the range of a double divide correctly", () => {
  expect(divideCounts(10n ** 400n, 8n * 10n ** 400n)).toBeCloseTo(0.125, 14);
});
