import { range } from "d3-array";

import { BOARD, ROLL_REQUEST, ROLL_RESULT } from "@/test/support/liveMessages";
import { createTestRelay } from "@/test/support/testRelay";

describe("entering a session", () => {
  test("start is answered with a code of 6 unambiguous characters", () => {
    const { enterSession } = createTestRelay();

    const codes = range(20).map(() => enterSession({ type: "start" }).messages[0].code);

    expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{6}$/.test(code))).toEqual([]);
  });

  test("a join is announced with the list of participants", () => {
    const { host, joinGuest } = createTestRelay();

    joinGuest("Rogue");

    expect(host.messages.at(-1)).toEqual({
      type: "join",
      from: "Rogue",
      seq: 2,
      at: "2027-01-01T00:00:00.000Z",
      payload: {
        participants: [
          { nickname: "Host", role: "host", isConnected: true },
          { nickname: "Rogue", role: "guest", isConnected: true },
        ],
      },
    });
  });

  test("a code is read in any letter case", () => {
    const { code, enterSession } = createTestRelay();

    const guest = enterSession({ type: "join", code: ` ${code.toLowerCase()}`, nickname: "Rogue" });

    expect(guest.messages[0]).toMatchObject({ type: "welcome", code });
  });

  test("a guest who takes the host's nickname gets a suffix", () => {
    expect(createTestRelay().joinGuest("Host").messages[0].nickname).toBe("Host 2");
  });

  test("the ninth participant is refused", () => {
    const { joinGuest } = createTestRelay();

    const reasons = range(8).map(() => joinGuest().getErrorReason());

    expect(reasons).toEqual([...Array(7), "sessionFull"]);
  });

  test("an unknown code is refused", () => {
    const guest = createTestRelay().enterSession({
      type: "join",
      code: "000000",
      nickname: "Rogue",
    });

    expect(guest.getErrorReason()).toBe("unknownCode");
  });

  test.each(["", "   ", "x".repeat(21)])("the nickname %j is refused", (nickname) => {
    expect(createTestRelay().joinGuest(nickname).getErrorReason()).toBe("badNickname");
  });

  test("a token reaches only its owner", () => {
    const { host, joinGuest } = createTestRelay();

    const guest = joinGuest();

    expect(JSON.stringify(guest.messages)).not.toContain(host.messages[0].token);
    expect(JSON.stringify(host.messages)).not.toContain(guest.messages[0].token);
  });
});

describe("relaying", () => {
  test("a request reaches only the host", () => {
    const { host, joinGuest } = createTestRelay();
    const [rogue, bard] = [joinGuest("Rogue"), joinGuest("Bard")];

    rogue.send({ type: "roll", id: 1, payload: ROLL_REQUEST });

    expect(host.getMessages("roll")).toMatchObject([{ from: "Rogue", payload: ROLL_REQUEST }]);
    expect(bard.getMessages("roll")).toEqual([]);
  });

  test("a request with a repeated id is relayed once", () => {
    const { host, joinGuest } = createTestRelay();
    const guest = joinGuest();

    for (const id of [1, 1, 2, 1]) guest.send({ type: "roll", id, payload: ROLL_REQUEST });

    expect(host.getMessages("roll")).toHaveLength(2);
  });

  test("results reach a guest with rising seq", () => {
    const { host, joinGuest } = createTestRelay();
    const guest = joinGuest();

    for (const id of [1, 2, 3]) host.send({ type: "roll", id, payload: ROLL_RESULT });

    expect(guest.getMessages("roll").map((message) => message.seq)).toEqual([3, 4, 5]);
  });

  test("the latest board is served while the host is disconnected", () => {
    const { host, joinGuest } = createTestRelay();
    host.send({ type: "board", id: 1, payload: { ...BOARD, thrownDieIds: [0] } });
    host.disconnect();
    const guest = joinGuest();

    guest.send({ type: "board", id: 1, payload: null });

    expect(guest.messages.at(-1).payload).toEqual(BOARD);
  });
});

describe("leaving and reconnecting", () => {
  test("a host who leaves closes the session at once", () => {
    const { relay, host, joinGuest } = createTestRelay();
    const guest = joinGuest();

    host.send({ type: "leave" });

    expect(guest.messages.at(-1)).toMatchObject({ type: "close", payload: { reason: "hostLeft" } });
    expect(relay.countRooms()).toBe(0);
  });

  test("the seat of a dropped guest is released after exactly 30 s", () => {
    const { clock, host, joinGuest } = createTestRelay();
    joinGuest("Rogue").disconnect();

    clock.advanceTime(29_999);
    expect(host.getMessages("leave")).toEqual([]);
    clock.advanceTime(1);
    expect(host.getMessages("leave")).toMatchObject([{ from: "Rogue" }]);
  });

  test("a host who has not met a guest keeps the seat for exactly 5 minutes", () => {
    const { clock, relay, host, joinGuest } = createTestRelay();
    host.disconnect();
    joinGuest();

    clock.advanceTime(299_999);
    expect(relay.countRooms()).toBe(1);
    clock.advanceTime(1);
    expect(relay.countRooms()).toBe(0);
  });

  test("resuming closes a connection that still holds the seat", () => {
    const { clock, joinGuest, resumeClient } = createTestRelay();
    const guest = joinGuest();

    const resumedGuest = resumeClient(guest);
    clock.advanceTime(60_000);

    expect([guest.isOpen, resumedGuest.isOpen]).toEqual([false, true]);
  });

  test("resuming replays the messages after lastSeq that were addressed to the seat", () => {
    const { host, joinGuest, resumeClient } = createTestRelay();
    const [rogue, bard] = [joinGuest("Rogue"), joinGuest("Bard")];
    host.send({ type: "roll", id: 1, payload: ROLL_RESULT });
    rogue.disconnect();
    bard.send({ type: "roll", id: 1, payload: ROLL_REQUEST });
    host.send({ type: "roll", id: 2, payload: { ...ROLL_RESULT, rolledBy: "Bard" } });

    const resumedRogue = resumeClient(rogue, rogue.messages.at(-1).seq);

    expect(resumedRogue.getMessages("roll")).toMatchObject([{ payload: { rolledBy: "Bard" } }]);
  });

  test("a wrong token and an unknown code get the same refusal", () => {
    const { code, enterSession } = createTestRelay();

    const reasons = [code, "000000"].map((candidate) =>
      enterSession({
        type: "resume",
        code: candidate,
        token: "wrong",
        lastSeq: 0,
      }).getErrorReason(),
    );

    expect(reasons).toEqual(["seatExpired", "seatExpired"]);
  });
});
