import { parseIntegerInRange } from "./integerRange";

const RANGE = { min: 1, max: 100 };

test.each(["0", "101", "3.5", "1e1", "", " ", "-1", "0x10", "1 0"])("%j is rejected", (text) => {
  expect(parseIntegerInRange(text, RANGE)).toBeNull();
});

test.each([
  ["1", 1],
  [" 42 ", 42],
  ["100", 100],
])("%j is parsed as %i", (text, expected) => {
  expect(parseIntegerInRange(text, RANGE)).toBe(expected);
});
