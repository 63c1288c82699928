import { BOARD, DIE, ROLL_RESULT } from "@/test/support/liveMessages";

import { parseClientMessage } from "./clientMessages";

test("a client cannot set from, seq or at", () => {
  const message = { type: "roll", id: 1, payload: ROLL_RESULT };

  expect(
    parseClientMessage(
      JSON.stringify({ ...message, from: "Host", seq: 99, at: "2027-01-01T00:00:00.000Z" }),
    ),
  ).toEqual(message);
});

test.each([
  { type: "edit", dieId: 0, value: 6 },
  { type: "remove", dieIds: [0] },
  { type: "rollDice", dieIds: [0, 1] },
])("a request for %j is rejected", (command) => {
  const message = { type: "roll", id: 1, payload: { kind: "request", command } };

  expect(parseClientMessage(JSON.stringify(message))).toBeUndefined();
});

test("a board with an impossible face is rejected", () => {
  const message = { type: "board", id: 1, payload: { ...BOARD, dice: [{ ...DIE, value: 7 }] } };

  expect(parseClientMessage(JSON.stringify(message))).toBeUndefined();
});
