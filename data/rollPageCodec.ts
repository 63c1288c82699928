import * as z from "zod/mini";

import { getTotal, type RecordedDie, type RollRecord } from "@/domain/boards";

import { packFace, unpackFace } from "./packedFaces";
import { PACKED_INTEGER_LENGTH } from "./packedIntegers";

// A page is a string of records. A record is an actor letter, a time, the faces and a terminator.
const TERMINATOR = ";";
const TIME_RADIX = 36;
const TIME_LENGTH = 9;
const DICE_OFFSET = 1 + TIME_LENGTH;
const THROWN_FLAG = 1;

const pageSchema = z.string().check(z.regex(/^(?:[mg][0-9a-z]{9}(?:[0-9a-z]{2})+;)*$/));

export function packRollRecord({ actor, at, dice }: RollRecord): string {
  const time = at.toString(TIME_RADIX).padStart(TIME_LENGTH, "0");
  const faces = dice.map((die) => packFace(die.sides, die.value, die.isThrown ? THROWN_FLAG : 0));
  return (actor === "guest" ? "g" : "m") + time + faces.join("") + TERMINATOR;
}

function unpackRollRecord(text: string): RollRecord {
  const dice: RecordedDie[] = [];
  for (let offset = DICE_OFFSET; offset < text.length; offset += PACKED_INTEGER_LENGTH) {
    const { sides, value, flags } = unpackFace(text, offset);
    if (value === null) throw new RangeError(`Recorded die at offset ${offset} has no value`);
    dice.push({ sides, value, isThrown: flags === THROWN_FLAG });
  }
  return {
    at: parseInt(text.slice(1, DICE_OFFSET), TIME_RADIX),
    actor: text.startsWith("g") ? "guest" : "me",
    dice,
    total: getTotal(dice),
  };
}

export function unpackRollPage(data: unknown): RollRecord[] {
  return pageSchema.parse(data).split(TERMINATOR).slice(0, -1).map(unpackRollRecord);
}
