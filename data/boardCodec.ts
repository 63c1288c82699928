import * as z from "zod/mini";

import { actionSchema, type Board, type Die } from "@/domain/boards";

import type { DocumentCodec } from "./collectionSync";
import { packFace, unpackFace } from "./packedFaces";
import { PACKED_INTEGER_LENGTH, packInteger, unpackInteger } from "./packedIntegers";

const FROZEN_FLAG = 1;
const ROLLED_IN_ROUND_FLAG = 2;
/** A die is its id followed by its face. */
const PACKED_DIE_LENGTH = 2 * PACKED_INTEGER_LENGTH;

const snapshotSchema = z.object({
  seq: z.int(),
  at: z.int(),
  action: actionSchema,
  dice: z.string().check(z.regex(/^(?:[0-9a-z]{4})*$/)),
});

const boardSchema = z
  .object({
    name: z.string(),
    createdAt: z.int(),
    updatedAt: z.int(),
    openedAt: z.nullable(z.int()),
    pinnedEventId: z.nullable(z.string()),
    historyIndex: z.int(),
    history: z.array(snapshotSchema),
  })
  .check(z.refine(({ history, historyIndex }) => history[historyIndex] !== undefined));

/** Snapshots are immutable, so a save packs only the dice of the newest one. */
const packedDiceCache = new WeakMap<readonly Die[], string>();

function packDie({ id, sides, value, isFrozen, isRolledInRound }: Die): string {
  const flags = (isFrozen ? FROZEN_FLAG : 0) | (isRolledInRound ? ROLLED_IN_ROUND_FLAG : 0);
  return packInteger(id) + packFace(sides, value, flags);
}

function packDice(dice: readonly Die[]): string {
  const text = packedDiceCache.get(dice) ?? dice.map(packDie).join("");
  packedDiceCache.set(dice, text);
  return text;
}

function unpackDice(text: string): Die[] {
  const dice: Die[] = [];
  for (let offset = 0; offset < text.length; offset += PACKED_DIE_LENGTH) {
    const { sides, value, flags } = unpackFace(text, offset + PACKED_INTEGER_LENGTH);
    dice.push({
      id: unpackInteger(text, offset),
      sides,
      value,
      isFrozen: (flags & FROZEN_FLAG) !== 0,
      isRolledInRound: (flags & ROLLED_IN_ROUND_FLAG) !== 0,
    });
  }
  packedDiceCache.set(dice, text);
  return dice;
}

export const boardCodec: DocumentCodec<Board> = {
  collection: "board",
  encodeDocument: ({ id, history, ...fields }) => ({
    ...fields,
    history: history.map((snapshot) => ({ ...snapshot, dice: packDice(snapshot.dice) })),
  }),
  decodeDocument(data, id) {
    const { history, ...fields } = boardSchema.parse(data);
    return {
      ...fields,
      id,
      history: history.map((snapshot) => ({ ...snapshot, dice: unpackDice(snapshot.dice) })),
    };
  },
};
