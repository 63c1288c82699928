import { parseQuery } from "@/test/support/countQueries";

import { countFavourableByTotal, countGridCells, countOdds } from ".";
import { runTaskSync } from "../scheduler";

const countD100Grid = (query) => countGridCells(query, 100, 100);
const countFavourable = (pool, condition) =>
  String(runTaskSync(countOdds(parseQuery(pool, condition))).favourable);

describe.each([
  ["countOdds", countOdds, "3d100 1d2"],
  ["countFavourableByTotal", countFavourableByTotal, "3d100 1d2"],
  ["countGridCells", countD100Grid, "1d100 1d2"],
])("%s", (_name, count, poolAtLimit) => {
  test("completes 2,000,000 outcomes with four clauses", () => {
    const condition = "highestGte 3 170 and lowestGte 3 90 and not straight 2 and totalLte 230";
    expect(runTaskSync(count(parseQuery(poolAtLimit, condition)))).not.toBeNull();
  });

  test("returns null past the budget", () => {
    const query = parseQuery("198d100", "highestGte 100 7500 and lowestGte 50 700");
    expect(runTaskSync(count(query))).toBeNull();
  });
});

test("keeping all 200 dice is counted as a total", () => {
  expect(countFavourable("200d100", "highestGte 200 10500")).toBe(
    countFavourable("200d100", "totalGte 10500"),
  );
});

test("a far total with a face clause is counted although its split by total is not", () => {
  const condition = "totalGte 19999 and straight 2";
  expect(runTaskSync(countFavourableByTotal(parseQuery("200d100", condition)))).toBeNull();
  expect(countFavourable("200d100", condition)).toBe("200");
});
