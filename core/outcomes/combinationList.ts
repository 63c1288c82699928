import { listDieSides } from "../dice";
import type { Task } from "../scheduler";
import {
  createOutcomeMatcher,
  PAGE_SIZE,
  type OutcomeList,
  type OutcomeQuery,
  type OutcomeRow,
} from "./outcomeList";

// A combination is an outcome whose values do not decrease among dice of the same type.

const COMBINATIONS_PER_YIELD = 500;

/** Changes `values` to the next combination. Returns false if it was the last one. */
function advanceCombination(values: number[], dieSides: readonly number[]): boolean {
  let pivotIndex = values.length - 1;
  while (pivotIndex >= 0 && values[pivotIndex] === dieSides[pivotIndex]) pivotIndex--;
  const pivotValue = values[pivotIndex];
  if (pivotValue === undefined) return false;
  for (let index = pivotIndex; index < values.length; index++) {
    values[index] = dieSides[index] === dieSides[pivotIndex] ? pivotValue + 1 : 1;
  }
  return true;
}

/** Returns the number of orderings: the product of each die type's multinomial coefficient. */
function countWays(values: readonly number[], dieSides: readonly number[]): number {
  let wayCount = 1;
  let sameTypeCount = 1;
  let sameValueCount = 1;
  for (let index = 1; index < values.length; index++) {
    const isSameType = dieSides[index] === dieSides[index - 1];
    sameTypeCount = isSameType ? sameTypeCount + 1 : 1;
    sameValueCount = isSameType && values[index] === values[index - 1] ? sameValueCount + 1 : 1;
    wayCount = (wayCount * sameTypeCount) / sameValueCount;
  }
  return wayCount;
}

/** Lists combinations. One scan records where each page starts, and a page resumes from there. */
export function* createCombinationList(query: OutcomeQuery): Task<OutcomeList> {
  const { matchesQuery, createRow } = createOutcomeMatcher(query);
  const dieSides = listDieSides(query.pool);

  /** Visits at most `matchLimit` matching combinations, starting at `values`. */
  function* scanMatches(
    values: number[],
    matchLimit: number,
    visitMatch: (values: readonly number[]) => void,
  ): Task<void> {
    let matchCount = 0;
    let scannedCount = 0;
    do {
      if (matchesQuery(values)) {
        visitMatch(values);
        matchCount++;
      }
      if (++scannedCount % COMBINATIONS_PER_YIELD === 0) yield;
    } while (matchCount < matchLimit && advanceCombination(values, dieSides));
  }

  /** The values of the first row of every page, concatenated. */
  const pageStarts: number[] = [];
  let rowCount = 0;
  let outcomeCount = 0;
  yield* scanMatches(
    dieSides.map(() => 1),
    Infinity,
    (values) => {
      if (rowCount % PAGE_SIZE === 0) pageStarts.push(...values);
      rowCount++;
      outcomeCount += countWays(values, dieSides);
    },
  );

  function* createPage(pageIndex: number): Task<OutcomeRow[]> {
    const rows: OutcomeRow[] = [];
    const pageRowCount = Math.min(PAGE_SIZE, rowCount - pageIndex * PAGE_SIZE);
    if (pageRowCount <= 0) return rows;
    const firstValues = pageStarts.slice(
      pageIndex * dieSides.length,
      (pageIndex + 1) * dieSides.length,
    );
    yield* scanMatches(firstValues, pageRowCount, (values) =>
      rows.push(createRow(values, countWays(values, dieSides))),
    );
    return rows;
  }

  return { rowCount, outcomeCount, createPage };
}
