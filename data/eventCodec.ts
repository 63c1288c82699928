import * as z from "zod/mini";

import { CONDITION_KIND_NAMES, getClauseError, MAX_CLAUSE_COUNT } from "@/core/conditions";
import { DIE_SIDES, normalizePool } from "@/core/dice";
import { getPoolError, TRIALS_RANGE, type SimEvent } from "@/domain/events";

import type { DocumentCodec } from "./collectionSync";

/** JSON has no bigint, so counts are stored as decimal strings. */
const countSchema = z.pipe(
  z.string().check(z.regex(/^\d+$/)),
  z.transform((digits: string) => BigInt(digits)),
);

const poolSchema = z.pipe(
  z
    .array(z.object({ sides: z.literal(DIE_SIDES), count: z.int().check(z.positive()) }))
    .check(z.refine((entries) => getPoolError(entries) === null)),
  z.transform((entries) => normalizePool(entries)),
);

const clauseSchema = z
  .object({ kind: z.enum(CONDITION_KIND_NAMES), values: z.array(z.int()), isNegated: z.boolean() })
  .check(z.refine((clause) => getClauseError(clause) === null));

const eventSchema = z.object({
  name: z.string(),
  pool: poolSchema,
  condition: z.object({
    operator: z.enum(["and", "or"]),
    clauses: z.array(clauseSchema).check(z.minLength(1), z.maxLength(MAX_CLAUSE_COUNT)),
  }),
  trials: z.int().check(z.gte(TRIALS_RANGE.min), z.lte(TRIALS_RANGE.max)),
  lastResult: z.nullable(
    z
      .object({ favourable: countSchema, outcomes: countSchema, isExact: z.boolean() })
      .check(z.refine(({ favourable, outcomes }) => outcomes > 0n && favourable <= outcomes)),
  ),
  updatedAt: z.int(),
});

export const eventCodec: DocumentCodec<SimEvent> = {
  collection: "event",
  encodeDocument: ({ id, lastResult, ...fields }) => ({
    ...fields,
    lastResult: lastResult && {
      favourable: String(lastResult.favourable),
      outcomes: String(lastResult.outcomes),
      isExact: lastResult.isExact,
    },
  }),
  decodeDocument: (data, id) => ({ ...eventSchema.parse(data), id }),
};
