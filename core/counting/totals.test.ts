import { runTaskSync } from "../scheduler";
import { countTotals } from "./totals";

test("a mixed pool has the convolution of its dice as its totals", () => {
  const pool = [
    { sides: 2, count: 1 },
    { sides: 4, count: 2 },
  ];
  expect(runTaskSync(countTotals(pool)).counts.map(Number)).toEqual([1, 3, 5, 7, 7, 5, 3, 1]);
});

test("the totals of 200d100 sum to 100^200", () => {
  const { counts } = runTaskSync(countTotals([{ sides: 100, count: 200 }]));
  expect(String(counts.reduce((sum, count) => sum + count))).toBe(String(100n ** 200n));
});
