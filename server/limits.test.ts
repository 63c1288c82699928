import { range } from "d3-array";

import { BOARD, ROLL_REQUEST, ROLL_RESULT } from "@/test/support/liveMessages";
import { createTestRelay } from "@/test/support/testRelay";

import * as limits from "./limits";

test.each(["not JSON", "null", "[]", '{"type":"chat"}', '{"type":"join","code":1}'])(
  "the frame %s gets an error and closes the connection",
  (text) => {
    const client = createTestRelay().connectClient();

    client.sendFrame(text);

    expect(client).toMatchObject({ isOpen: false, messages: [{ reason: "invalidMessage" }] });
  },
);

test("a message before the handshake is forbidden", () => {
  const client = createTestRelay().connectClient();

  client.send({ type: "heartbeat", lastSeq: 0 });

  expect(client.getErrorReason()).toBe("forbidden");
});

test.each([
  { type: "roll", id: 1, payload: ROLL_RESULT },
  { type: "board", id: 1, payload: BOARD },
  { type: "start" },
])("a guest who sends the host's $type message is removed", (message) => {
  const { host, joinGuest } = createTestRelay();
  const guest = joinGuest();

  guest.send(message);

  expect(guest.getErrorReason()).toBe("forbidden");
  expect(host.getMessages(message.type)).toEqual([]);
  expect(host.messages.at(-1)).toMatchObject({ type: "leave", from: "Rogue" });
});

test("a flooding guest is removed at the message limit", () => {
  const { host, joinGuest } = createTestRelay();
  const guest = joinGuest();

  for (const id of range(1, 1000)) guest.send({ type: "roll", id, payload: ROLL_REQUEST });

  expect(guest.getErrorReason()).toBe("tooManyMessages");
  expect(host.getMessages("roll")).toHaveLength(limits.GUEST_MESSAGE_RATE.maxCount);
});

test("ten requests a second stay within the message limit", () => {
  const { clock, host, joinGuest } = createTestRelay();
  const guest = joinGuest();

  for (const id of range(1, 601)) {
    guest.send({ type: "roll", id, payload: ROLL_REQUEST });
    clock.advanceTime(100);
  }

  expect(host.getMessages("roll")).toHaveLength(600);
});

describe("after too many unknown codes from one address", () => {
  function exhaustAttempts() {
    const { clock, code, enterSession } = createTestRelay();
    const joinFrom = (address, candidate = code) =>
      enterSession({ type: "join", code: candidate, nickname: "Rogue" }, address).messages[0];
    range(limits.ATTEMPT_RATE.maxCount).forEach(() => joinFrom("second", "000000"));
    return { clock, joinFrom };
  }

  test("a correct code is refused too", () => {
    expect(exhaustAttempts().joinFrom("second").reason).toBe("tooManyAttempts");
  });

  test("another address can join", () => {
    expect(exhaustAttempts().joinFrom("third").type).toBe("welcome");
  });

  test("the address can join a minute later", () => {
    const { clock, joinFrom } = exhaustAttempts();

    clock.advanceTime(60_000);

    expect(joinFrom("second").type).toBe("welcome");
  });
});

test("a socket that sends nothing is closed at the idle timeout", () => {
  const { clock, connectClient } = createTestRelay();
  const client = connectClient();

  clock.advanceTime(limits.IDLE_TIMEOUT_MS);

  expect(client.isOpen).toBe(false);
});

test("the connection limit of an address counts only open connections", () => {
  const { connectClient } = createTestRelay();
  const clients = range(limits.MAX_CONNECTIONS_PER_ADDRESS).map(() => connectClient("second"));

  expect(connectClient("second").getErrorReason()).toBe("serverFull");
  clients[0].disconnect();
  expect(connectClient("second").isOpen).toBe(true);
});

test("a start past the room limit is refused", () => {
  const { enterSession } = createTestRelay();
  range(limits.MAX_ROOM_COUNT - 1).forEach((index) => enterSession({ type: "start" }, `${index}`));

  expect(enterSession({ type: "start" }).getErrorReason()).toBe("serverFull");
});

test("a replay holds only the newest messages that fit the backlog", () => {
  const { host, joinGuest, resumeClient } = createTestRelay();
  const guest = joinGuest();
  for (const id of range(1, 1001)) host.send({ type: "roll", id, payload: ROLL_RESULT });

  const replayedRolls = resumeClient(guest).getMessages("roll");

  const replayedText = replayedRolls.map((message) => JSON.stringify(message)).join("");
  expect(replayedText.length).toBeLessThanOrEqual(limits.MAX_BACKLOG_LENGTH);
  expect(replayedRolls.at(-1)).toEqual(guest.getMessages("roll").at(-1));
});

test("messages that a heartbeat acknowledged are no longer kept", () => {
  const { host, joinGuest, resumeClient } = createTestRelay();
  const guest = joinGuest();
  host.send({ type: "roll", id: 1, payload: ROLL_RESULT });

  guest.send({ type: "heartbeat", lastSeq: guest.messages.at(-1).seq });

  expect(resumeClient(guest, 0).getMessages("roll")).toEqual([]);
});

test("an abandoned session leaves no room and no timer", () => {
  const { clock, relay, host, joinGuest } = createTestRelay();
  const guest = joinGuest();
  clock.advanceTime(10_000);

  host.disconnect();
  guest.disconnect();
  clock.advanceTime(60_000);

  expect([relay.countRooms(), clock.countTimers()]).toEqual([0, 0]);
});
