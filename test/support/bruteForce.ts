// A second, naive statement of the rules. It shares no code with the engine that it checks.
import { range, sum } from "d3-array";

const countWhere = (values, predicate) => values.filter(predicate).length;
const sortDescending = (values) => [...values].sort((left, right) => right - left);

const RULES = {
  totalGte: (roll, total) => sum(roll) >= total,
  totalLte: (roll, total) => sum(roll) <= total,
  totalEq: (roll, total) => sum(roll) === total,
  totalBetween: (roll, min, max) => sum(roll) >= min && sum(roll) <= max,
  atLeastKFace: (roll, count, face) => countWhere(roll, (value) => value >= face) >= count,
  exactlyKFace: (roll, count, face) => countWhere(roll, (value) => value >= face) === count,
  atLeastKEqual: (roll, count, face) => countWhere(roll, (value) => value === face) >= count,
  containsFace: (roll, face) => roll.includes(face),
  allEqual: (roll) => roll.every((value) => value === roll[0]),
  ofAKind(roll, ...setSizes) {
    const faces = roll.filter((value, index) => roll.indexOf(value) === index);
    const counts = sortDescending(faces.map((face) => countWhere(roll, (value) => value === face)));
    return sortDescending(setSizes).every((size, index) => counts[index] >= size);
  },
  straight: (roll, length) =>
    roll.some((first) => range(first, first + length).every((face) => roll.includes(face))),
  highestGte: (roll, count, total) => sum(sortDescending(roll).slice(0, count)) >= total,
  lowestGte: (roll, count, total) => sum(sortDescending(roll).slice(-count)) >= total,
};

export function testRollNaively({ operator, clauses }, roll) {
  const testClause = ({ kind, values, isNegated }) => RULES[kind](roll, ...values) !== isNegated;
  return operator === "and" ? clauses.every(testClause) : clauses.some(testClause);
}

/** Filters the full product of the dice. Each roll starts with the held values. */
export function listFavourableRolls({ pool, condition, heldValues = [] }) {
  return pool
    .flatMap(({ sides, count }) => new Array(count).fill(range(1, sides + 1)))
    .reduce(
      (rolls, faces) => rolls.flatMap((roll) => faces.map((face) => [...roll, face])),
      [heldValues],
    )
    .filter((roll) => testRollNaively(condition, roll));
}
