import { countOdds } from "@/core/counting";
import { formatPercent } from "@/core/oddsFormat";
import { runTaskSync } from "@/core/scheduler";
import { parseQuery } from "@/test/support/countQueries";

import { describeFrequency } from "./oddsText";

test.each([
  ["60d6", "containsFace 6", "99.998%", "Fails 1 in 56,348"],
  ["10d6", "totalEq 60", "0.000002%", "1 in 60,466,176"],
  ["200d100", "totalEq 200", "10⁻³⁹⁸%", "1 in 10⁴⁰⁰"],
  ["2d6", "totalGte 13", "0%", "Never succeeds"],
  ["3d9", "totalLte 27", "100%", "Always succeeds"],
])("%s with %s reads %s and %j", (pool, condition, ...expected) => {
  const odds = runTaskSync(countOdds(parseQuery(pool, condition)));
  expect([formatPercent(odds), describeFrequency(odds)]).toEqual(expected);
});
