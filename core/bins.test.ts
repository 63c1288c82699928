import { createBins } from "./bins";

test("a short range has one bin per value", () => {
  expect(createBins({ min: 2, max: 12 }, 50)).toHaveLength(11);
});

test("a long range has round bins that stay within it", () => {
  const bins = createBins({ min: 1, max: 20_000 }, 50);
  expect([bins[0], bins[1], bins.at(-1)]).toEqual([
    { min: 1, max: 499 },
    { min: 500, max: 999 },
    { min: 20_000, max: 20_000 },
  ]);
});
