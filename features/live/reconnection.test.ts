import { pairs, range } from "d3-array";
import * as fc from "fast-check";

import { getDice } from "@/domain/boards";
import { disconnectDevice, startTestSession } from "@/test/support/liveDevices";

const ROLL_ALL = { type: "rollAll" };

describe("a guest who drops", () => {
  test("from a full room returns to the same seat and the latest board", async () => {
    const { clock, host, guests, joinGuest, runHostCommand, getHostDice } = await startTestSession(
      Array(7).fill("Rogue"),
    );
    const expectedParticipants = host.getSession().participants;
    disconnectDevice(guests[2]);
    clock.advanceTime(20_000);
    runHostCommand(ROLL_ALL);
    expect((await joinGuest("Bard")).getSession().endReason).toBe("sessionFull");

    guests[2].transport.condition = "healthy";
    clock.advanceTime(3_000);

    expect(guests[2].getSession()).toMatchObject({
      state: "live",
      nickname: "Rogue 3",
      participants: expectedParticipants,
      board: { dice: getHostDice() },
    });
  });

  test("retries with a growing delay", async () => {
    const { clock, guest } = await startTestSession();
    const attemptTimes = [clock.getTime()];
    guest.transport.connect = ({ onClose }) => {
      attemptTimes.push(clock.getTime());
      return clock.startTimer(onClose, 0);
    };

    guest.transport.resetConnection();
    clock.advanceTime(10_000);

    expect(pairs(attemptTimes, (a, b) => b - a)).toEqual([250, 500, 1000, 2000, 3000, 3000]);
  });

  test("closes after exactly 30 s and keeps the board", async () => {
    const { clock, guest, runHostCommand, getHostDice } = await startTestSession();
    runHostCommand(ROLL_ALL);
    disconnectDevice(guest);

    clock.advanceTime(29_999);
    expect(guest.getSession().state).toBe("reconnecting");
    clock.advanceTime(1);

    expect(guest.getSession()).toMatchObject({ state: "closed", endReason: "connectionLost" });
    expect(guest.getLocalBoards().map(getDice)).toEqual([getHostDice()]);
  });

  test("without a close event notices by heartbeat", async () => {
    const { clock, guest } = await startTestSession();

    guest.transport.condition = "dropping";
    clock.advanceTime(10_000);

    expect(guest.getSession().state).toBe("reconnecting");
  });

  test("reconnects at once when the network returns", async () => {
    const { clock, guest, deliverMessages } = await startTestSession();
    guest.transport.condition = "refusing";
    guest.deviceStatus.setState({ isOnline: false });
    clock.advanceTime(10_000);
    expect(guest.getSession().state).toBe("reconnecting");

    guest.transport.condition = "healthy";
    guest.deviceStatus.setState({ isOnline: true });
    deliverMessages();

    expect(guest.getSession().state).toBe("live");
  });

  test.each([
    ["request", "dropping"],
    ["reply", "healthy"],
  ])("and loses the %s rolls exactly once", async (_, conditionOnSend) => {
    const { clock, guest } = await startTestSession();
    guest.transport.condition = conditionOnSend;
    guest.requestRoll(ROLL_ALL);
    guest.transport.condition = "dropping";
    clock.advanceTime(1_000);

    guest.transport.condition = "healthy";
    clock.advanceTime(10_000);

    expect(guest.getFeedLines()).toEqual(["Rogue: Roll all"]);
  });
});

describe("a host who drops", () => {
  test("is shown to guests as disconnected", async () => {
    const { host, guest, deliverMessages } = await startTestSession();

    disconnectDevice(host);
    deliverMessages();

    expect(guest.getSession().participants[0]).toMatchObject({ role: "host", isConnected: false });
  });

  test("and returns publishes every action made in between", async () => {
    const { clock, host, guest, runHostCommand, getHostDice } = await startTestSession();
    disconnectDevice(host);
    clock.advanceTime(20_000);
    runHostCommand(ROLL_ALL);
    runHostCommand({ type: "freeze", dieIds: [0] });

    host.transport.condition = "healthy";
    clock.advanceTime(60_000);

    expect(guest.getFeedLines()).toEqual(["Host: Roll all", "Host: Freeze D20"]);
    expect(guest.getSession()).toMatchObject({ state: "live", board: { dice: getHostDice() } });
  });

  test("for 30 s closes the session, and the board stays local on both devices", async () => {
    const { clock, host, guest, runHostCommand, getHostDice } = await startTestSession();
    runHostCommand(ROLL_ALL);
    const expectedDice = getHostDice();

    disconnectDevice(host);
    clock.advanceTime(30_000);

    expect(host.getSession().endReason).toBe("connectionLost");
    expect(guest.getSession().endReason).toBe("hostLost");
    expect(host.getLocalBoards().map(getDice)).toEqual([expectedDice]);
    expect(guest.getLocalBoards().map(getDice)).toEqual([expectedDice]);
  });
});

describe("a host who spends four minutes in another app before the first guest", () => {
  async function suspendHost() {
    const testSession = await startTestSession([]);
    const { clock, host, joinGuest } = testSession;
    host.deviceStatus.setState({ isForeground: false });
    host.transport.condition = "dropping";
    // The guest joins before the server has noticed that the host's socket is dead.
    const guest = await joinGuest("Rogue");
    clock.advanceTime(4 * 60_000);
    return { ...testSession, guest };
  }

  test("returns to the waiting guest", async () => {
    const { clock, host } = await suspendHost();

    host.transport.condition = "healthy";
    host.deviceStatus.setState({ isForeground: true });
    clock.advanceTime(11_000);

    expect(host.getSession()).toMatchObject({
      state: "live",
      participants: [{ nickname: "Host" }, { nickname: "Rogue" }],
    });
  });

  test("gets 30 s of retries from the return", async () => {
    const { clock, host } = await suspendHost();

    host.deviceStatus.setState({ isForeground: true });

    clock.advanceTime(29_999);
    expect(host.getSession().state).toBe("reconnecting");
    clock.advanceTime(1);
    expect(host.getSession().state).toBe("closed");
  });
});

test("under random delays and drops, every roll appears once, in one order for all", async () => {
  const deviceIndex = fc.nat(2);
  const step = fc.record({
    rollerIndex: deviceIndex,
    faultyIndex: deviceIndex,
    isReset: fc.boolean(),
    outageMs: fc.nat(400),
    pauseMs: fc.nat(800),
  });
  const delays = fc.tuple(...range(3).map(() => fc.nat(300)));

  const property = fc.asyncProperty(
    delays,
    fc.array(step, { minLength: 1 }),
    async (delaysMs, steps) => {
      const { clock, host, guests, runHostCommand, getHostDice } = await startTestSession([
        "Rogue",
        "Bard",
      ]);
      const devices = [host, ...guests];
      devices.forEach(({ transport }, index) => (transport.delayMs = delaysMs[index]));

      for (const { rollerIndex, faultyIndex, isReset, outageMs, pauseMs } of steps) {
        const { transport } = devices[faultyIndex];
        if (isReset) transport.resetConnection();
        else transport.condition = "dropping";
        if (rollerIndex === 0) runHostCommand(ROLL_ALL);
        else devices[rollerIndex].requestRoll(ROLL_ALL);
        clock.advanceTime(outageMs);
        transport.condition = "healthy";
        clock.advanceTime(pauseMs);
      }
      clock.advanceTime(30_000);

      expect(host.getFeedLines()).toHaveLength(steps.length);
      for (const guest of guests) {
        expect(guest.getFeedLines()).toEqual(host.getFeedLines());
        expect(guest.getSession().board.dice).toEqual(getHostDice());
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
