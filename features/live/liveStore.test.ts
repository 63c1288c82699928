import { getDice, getTotal } from "@/domain/boards";
import { startTestSession } from "@/test/support/liveDevices";
import { BOARD, DIE } from "@/test/support/liveMessages";

const ROLL_ALL = { type: "rollAll" };

describe("playing", () => {
  test("a guest who joins sees the host's board", async () => {
    const { guest, getHostDice } = await startTestSession();

    expect(guest.getSession()).toMatchObject({
      state: "live",
      board: { name: "Dungeon", dice: getHostDice() },
    });
  });

  test("a guest's roll is in both feeds with the host's dice and total", async () => {
    const { host, guest, deliverMessages, getHostDice } = await startTestSession();

    guest.requestRoll(ROLL_ALL);
    deliverMessages();

    const expectedEntry = {
      nickname: "Rogue",
      thrownDice: getHostDice().map(({ sides, value }) => ({ sides, value })),
      total: getTotal(getHostDice()),
    };
    expect(host.getSession().feed[0]).toMatchObject(expectedEntry);
    expect(guest.getSession().feed[0]).toMatchObject(expectedEntry);
  });

  test("the host's edits, undo and redo appear in the feed", async () => {
    const { guest, hostBoards, boardId, runHostCommand, deliverMessages } =
      await startTestSession();

    runHostCommand({ type: "edit", dieId: 0, value: 20 });
    runHostCommand({ type: "freeze", dieIds: [0] });
    hostBoards.moveInHistory(boardId, 1);
    hostBoards.moveInHistory(boardId, 2);
    deliverMessages();

    expect(guest.getFeedLines()).toEqual([
      "Host: Edit D20 to 20",
      "Host: Freeze D20",
      "Host: Undo 2 steps",
      "Host: Redo",
    ]);
  });

  test.each([
    { type: "rollSort" },
    { type: "rollNext" },
    { type: "rollDice", dieIds: [0, 1] },
    { type: "add", sides: 100, count: 197 },
    { type: "remove", dieIds: [0] },
    { type: "remove", dieIds: [0, 1, 2] },
  ])("the command %j of the host is mirrored to a guest", async (command) => {
    const { guest, runHostCommand, getHostDice } = await startTestSession();

    runHostCommand(command);

    expect(guest.getFeedLines()).toHaveLength(1);
    expect(guest.getSession().board.dice).toEqual(getHostDice());
  });

  test("renaming the shared board reaches a guest", async () => {
    const { guest, hostBoards, boardId, deliverMessages } = await startTestSession();

    hostBoards.renameBoard(boardId, "Crypt");
    deliverMessages();

    expect(guest.getSession().board.name).toBe("Crypt");
  });

  test("a roll on another board of the host is not shared", async () => {
    const { guest, hostBoards, deliverMessages } = await startTestSession();
    const expectedSession = guest.getSession();

    hostBoards.runCommand(hostBoards.addBoard("Private", [DIE]), ROLL_ALL);
    deliverMessages();

    expect(guest.getSession()).toBe(expectedSession);
  });

  test("a guest's roll on frozen dice is refused with the reason", async () => {
    const { guest, runHostCommand } = await startTestSession();
    runHostCommand(ROLL_ALL);
    runHostCommand({ type: "freeze", dieIds: [0, 1, 2] });

    expect(guest.requestRoll(ROLL_ALL)).toBe("allFrozen");
  });

  test("repeated and stale messages change nothing", async () => {
    const { host, guest, deliverMessages, runHostCommand, getHostDice } = await startTestSession();
    const receivers = [host, guest].map(({ transport }) => jest.spyOn(transport, "receiveText"));
    guest.requestRoll(ROLL_ALL);
    deliverMessages();
    runHostCommand(ROLL_ALL);
    const getState = () => [getHostDice(), host.getSession(), guest.getSession()];
    const expectedState = getState();

    for (const receiveText of receivers) {
      for (const [text] of [...receiveText.mock.calls].reverse()) receiveText(text);
    }
    deliverMessages();

    expect(guest.getFeedLines()).toEqual(["Rogue: Roll all", "Host: Roll all"]);
    expect(getState()).toEqual(expectedState);
  });

  test("an invalid message is ignored, and its seq does not hide later ones", async () => {
    const { guest, runHostCommand, getHostDice } = await startTestSession();
    const envelope = { from: "Host", seq: 1000, at: "2027-01-01T00:00:00.000Z" };
    const payload = { ...BOARD, dice: [{ ...DIE, sides: 5 }] };

    guest.transport.receiveText(JSON.stringify({ type: "board", ...envelope, payload }));
    runHostCommand(ROLL_ALL);

    expect(guest.getSession().board.dice).toEqual(getHostDice());
  });
});

describe("ending", () => {
  test.each(["refusing", "dropping"])(
    "joining over a %s network ends as unreachable",
    async (condition) => {
      const { clock, joinGuest } = await startTestSession([]);

      const guest = await joinGuest("Rogue", { condition });
      clock.advanceTime(8_000);

      expect(guest.getSession()).toMatchObject({ state: "closed", endReason: "unreachable" });
      expect(guest.getLocalBoards()).toEqual([]);
    },
  );

  test("a guest who leaves does not end the host's session", async () => {
    const { host, guest, deliverMessages } = await startTestSession();

    guest.leaveSession();
    deliverMessages();

    expect(host.getSession()).toMatchObject({
      state: "live",
      participants: [{ nickname: "Host" }],
    });
  });

  test("when the host leaves, a guest keeps the board as a local one", async () => {
    const { host, guest, runHostCommand, deliverMessages, getHostDice } = await startTestSession();
    runHostCommand(ROLL_ALL);

    host.leaveSession();
    deliverMessages();

    expect(guest.getSession().endReason).toBe("hostLeft");
    expect(guest.getLocalBoards().map(getDice)).toEqual([getHostDice()]);
  });

  test("deleting the shared board ends the session", async () => {
    const { host, guest, hostBoards, boardId, deliverMessages } = await startTestSession();

    hostBoards.deleteBoard(boardId);
    deliverMessages();

    expect([host.getSession().state, guest.getSession().state]).toEqual(["closed", "closed"]);
  });

  test("the device stays awake until its session ends", async () => {
    const { guest } = await startTestSession();
    expect(guest.keepAwake).toHaveBeenCalledTimes(1);
    expect(guest.allowSleep).not.toHaveBeenCalled();

    guest.leaveSession();

    expect(guest.allowSleep).toHaveBeenCalledTimes(1);
  });

  test("an ended session leaves no timer running", async () => {
    const { clock, host } = await startTestSession();

    host.leaveSession();
    clock.advanceTime(60_000);

    expect(clock.countTimers()).toBe(0);
  });

  test("after a session, no nickname is in storage or in the store", async () => {
    const { host, guest, runHostCommand, deliverMessages } = await startTestSession(
      ["Rogue"],
      "Keeper",
    );
    guest.requestRoll(ROLL_ALL);
    runHostCommand(ROLL_ALL);
    host.leaveSession();
    deliverMessages();

    for (const { persistence, storedValues, getSession } of [host, guest]) {
      await persistence.waitUntilFlushed();
      expect(JSON.stringify([...storedValues])).toContain("Dungeon");
      expect(JSON.stringify([...storedValues, getSession()])).not.toMatch(/Rogue|Keeper/);
    }
  });
});
