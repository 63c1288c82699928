import { sum } from "d3-array";
import * as fc from "fast-check";

import {
  CONDITION_KIND_NAMES,
  CONDITION_KINDS,
  getClauseError,
  MAX_CLAUSE_COUNT,
} from "@/core/conditions";
import { countOutcomes, createPoolFromDice, DIE_SIDES } from "@/core/dice";
import { parseEventText } from "@/domain/events";

export function parseQuery(pool, condition) {
  return parseEventText(`name: Query\npool: ${pool}\ncondition: ${condition}`).event;
}

/** Mostly small dice, on which sets and straights are common. */
export const sidesArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(2, 3, 4, 6), weight: 4 },
  { arbitrary: fc.constantFrom(...DIE_SIDES), weight: 1 },
);

/** Values stay near what the dice can show, so that few clauses are certain or impossible. */
function createClauseArbitrary(kind, maxFaces) {
  const maxByUnit = { total: sum(maxFaces), count: maxFaces.length, face: Math.max(...maxFaces) };
  const valueArbitraries = CONDITION_KINDS[kind].fields.map(({ min, unit, isOptional }) => {
    if (isOptional) return fc.constantFrom(null, null, null, null, 2, 3);
    return fc.noBias(fc.integer({ min, max: maxByUnit[unit] + 1 }));
  });
  return fc
    .record({
      kind: fc.constant(kind),
      values: fc
        .tuple(...valueArbitraries)
        .map((values) => values.filter((value) => value !== null)),
      isNegated: fc.boolean(),
    })
    .filter((clause) => getClauseError(clause) === null);
}

/** `extraSides` are dice that the condition applies to but that the query leaves out. */
export function createQueryArbitrary({
  maxOutcomes,
  kinds = CONDITION_KIND_NAMES,
  maxClauseCount = MAX_CLAUSE_COUNT,
  maxHeldCount = 3,
  extraSides = [],
}) {
  const createPool = (dieSides) => createPoolFromDice(dieSides.map((sides) => ({ sides })));
  const faceArbitrary = sidesArbitrary.chain((sides) => fc.integer({ min: 1, max: sides }));
  return fc
    .tuple(
      fc
        .array(sidesArbitrary, { maxLength: 8 })
        .filter((dieSides) => countOutcomes(createPool(dieSides)) <= maxOutcomes),
      fc.array(faceArbitrary, { maxLength: maxHeldCount }),
    )
    .filter(([dieSides, heldValues]) => dieSides.length + heldValues.length + extraSides.length > 0)
    .chain(([dieSides, heldValues]) => {
      const maxFaces = [...dieSides, ...heldValues, ...extraSides];
      const clause = fc
        .constantFrom(...kinds)
        .chain((kind) => createClauseArbitrary(kind, maxFaces));
      return fc.record({
        pool: fc.constant(createPool(dieSides)),
        heldValues: fc.constant(heldValues),
        condition: fc.record({
          operator: fc.constantFrom("and", "or"),
          clauses: fc.array(clause, { minLength: 1, maxLength: maxClauseCount }),
        }),
      });
    });
}
