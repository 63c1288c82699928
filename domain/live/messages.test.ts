import { BOARD, DIE } from "@/test/support/liveMessages";

import { parseServerMessage } from "./messages";

const ENVELOPE = { from: "Host", seq: 1, at: "2027-01-01T00:00:00.000Z" };

function parseBoardMessage(boardFields, envelopeFields = {}) {
  const payload = { ...BOARD, ...boardFields };
  return parseServerMessage(
    JSON.stringify({ type: "board", ...ENVELOPE, ...envelopeFields, payload }),
  );
}

function createDice(length) {
  return Array.from({ length }, (_, id) => ({ ...DIE, id }));
}

test("a board of 200 dice is accepted", () => {
  expect(parseBoardMessage({ dice: createDice(200) }).payload.dice).toEqual(createDice(200));
});

test.each([
  ["201 dice", { dice: createDice(201) }],
  ["an unknown die type", { dice: [{ ...DIE, sides: 5 }] }],
  ["a value above the die's sides", { dice: [{ ...DIE, value: 7 }] }],
  ["a value of 0", { dice: [{ ...DIE, value: 0 }] }],
  ["a repeated die id", { dice: [DIE, DIE] }],
  ["null in place of a die", { dice: [null] }],
  ["null in place of its dice", { dice: null }],
  ["a blank name", { name: " " }],
  ["a name of 41 characters", { name: "x".repeat(41) }],
])("a board with %s is rejected", (_, boardFields) => {
  expect(parseBoardMessage(boardFields)).toBeUndefined();
});

test.each([{ at: "yesterday" }, { seq: "1" }, { from: "" }])(
  "an envelope with %j is rejected",
  (envelopeFields) => {
    expect(parseBoardMessage({}, envelopeFields)).toBeUndefined();
  },
);
