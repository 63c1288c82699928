import * as z from "zod/mini";

import { DIE_SIDES, MAX_DIE_COUNT } from "@/core/dice";

import { MAX_PARTICIPANT_COUNT } from "./constants";
import { MAX_NICKNAME_LENGTH } from "./nickname";
import { actionSchema } from "../boards/actionSchema";
import { getNameError, MAX_NAME_LENGTH } from "../names";

function createNameSchema(maxLength: number) {
  return z.string().check(
    z.trim(),
    z.refine((text) => getNameError(text, maxLength) === null),
  );
}

/** Checks the length first, so that an oversized array is refused without visiting its items. */
function createListSchema<Item extends z.ZodMiniType>(itemSchema: Item, maxLength = MAX_DIE_COUNT) {
  return z.pipe(
    z.custom<z.input<Item>[]>((value) => Array.isArray(value) && value.length <= maxLength),
    z.array(itemSchema),
  );
}

function hasValidFace({ sides, value }: { sides: number; value: number | null }): boolean {
  return value === null || (value >= 1 && value <= sides);
}

export const nicknameSchema = createNameSchema(MAX_NICKNAME_LENGTH);

const dieIdSchema = z.int().check(z.gte(0), z.lt(MAX_DIE_COUNT));

const dieSchema = z
  .object({
    id: dieIdSchema,
    sides: z.literal(DIE_SIDES),
    value: z.nullable(z.int()),
    isFrozen: z.boolean(),
    isRolledInRound: z.boolean(),
  })
  .check(z.refine(hasValidFace));

const faceSchema = z
  .object({ sides: z.literal(DIE_SIDES), value: z.int() })
  .check(z.refine(hasValidFace));

const rollRequestSchema = z.object({
  kind: z.literal("request"),
  command: z.discriminatedUnion("type", [
    z.object({ type: z.enum(["rollAll", "rollSort", "rollNext"]) }),
    z.object({ type: z.literal("rollDice"), dieIds: z.readonly(createListSchema(dieIdSchema, 1)) }),
  ]),
});

const rollResultSchema = z.object({
  kind: z.literal("result"),
  rolledBy: nicknameSchema,
  action: actionSchema,
  thrownDice: createListSchema(faceSchema),
  /** The total of the whole board, including the dice that kept their value. */
  total: z.int().check(z.positive()),
});

export const rollPayloadSchema = z.discriminatedUnion("kind", [
  rollRequestSchema,
  rollResultSchema,
]);

const boardChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("action"), action: actionSchema }),
  z.object({ kind: z.enum(["undo", "redo"]), stepCount: z.int().check(z.positive()) }),
]);

export const boardPayloadSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  dice: z
    .readonly(createListSchema(dieSchema))
    .check(z.refine((dice) => new Set(dice.map((die) => die.id)).size === dice.length)),
  /** Set if a roll produced this board. */
  thrownDieIds: z.optional(createListSchema(dieIdSchema)),
  /** Set if the host changed the dice in another way. */
  change: z.optional(boardChangeSchema),
});

const participantSchema = z.object({
  nickname: nicknameSchema,
  role: z.enum(["host", "guest"]),
  isConnected: z.boolean(),
});

export const presencePayloadSchema = z.object({
  participants: createListSchema(participantSchema, MAX_PARTICIPANT_COUNT),
});

export const closePayloadSchema = z.object({
  reason: z.enum(["hostLeft", "hostLost", "serverStopped"]),
});

export type RollResult = z.infer<typeof rollResultSchema>;
export type BoardChange = z.infer<typeof boardChangeSchema>;
export type BoardPayload = z.infer<typeof boardPayloadSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Role = Participant["role"];
export type CloseReason = z.infer<typeof closePayloadSchema>["reason"];
