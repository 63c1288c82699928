export { countFavourableByTotal } from "./favourableByTotal";
export { countGridCells } from "./grid";
export { countOdds } from "./odds";
export { isExactByDefault, MAX_ENUMERATED_OUTCOMES, type CountQuery } from "./query";
export { countTotals, type TotalCounts } from "./totals";
