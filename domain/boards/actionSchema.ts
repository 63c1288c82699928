import * as z from "zod/mini";

import { DIE_SIDES } from "@/core/dice";

import { ACTION_KINDS } from "./snapshot";

/** Validates a `SnapshotAction` that was stored or received. */
export const actionSchema = z.object({
  kind: z.enum(ACTION_KINDS),
  dieCount: z.int(),
  sides: z.optional(z.literal(DIE_SIDES)),
  change: z.optional(z.readonly(z.tuple([z.nullable(z.int()), z.int()]))),
});
