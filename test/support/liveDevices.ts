import { RandomSource } from "@/core/random";
import { createPersistence } from "@/data/persistence";
import { ManualClock } from "@/dev/standIns/manualClock";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { MemoryTransport } from "@/dev/standIns/memoryTransport";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { createStandInServices } from "@/dev/standIns/services";
import { getDice } from "@/domain/boards";
import { createBoardsStore } from "@/features/boards/boardsStore";
import { createLiveStore } from "@/features/live/liveStore";
import { createRelay } from "@/server/relay";

async function createDevice(relay, clock) {
  const storedValues = new Map();
  const transport = new MemoryTransport(relay, clock);
  const allowSleep = jest.fn();
  const services = {
    ...createStandInServices({
      clock,
      liveTransport: transport,
      keepAwake: jest.fn(() => allowSleep),
    }),
    persistence: createPersistence(createMemoryStorage(storedValues), clock),
    random: new RandomSource(createSeededBytes(2)),
  };
  const boardsStore = createBoardsStore(services);
  const liveStore = createLiveStore(services, boardsStore);
  await boardsStore.getState().loadBoards();

  const getSession = () => liveStore.getState().session;
  return {
    ...services,
    ...liveStore.getState(),
    transport,
    allowSleep,
    storedValues,
    boardsStore,
    getSession,
    getLocalBoards: () => Object.values(boardsStore.getState().boards),
    /** Oldest first, without the joins. */
    getFeedLines: () =>
      getSession()
        .feed.filter(({ title }) => title !== "Joined")
        .map(({ nickname, title }) => `${nickname}: ${title}`)
        .reverse(),
  };
}

/** Starts a session on a board of 3×D20. Each device has its own stores, storage and network. */
export async function startTestSession(guestNicknames = ["Rogue"], hostNickname = "") {
  const clock = new ManualClock();
  const relay = createRelay(clock, new RandomSource(createSeededBytes(1)));
  const deliverMessages = () => clock.advanceTime(1);

  const host = await createDevice(relay, clock);
  const hostBoards = host.boardsStore.getState();
  const boardId = hostBoards.addBoard("Dungeon");
  hostBoards.runCommand(boardId, { type: "add", sides: 20, count: 3 });
  host.startSession(host.getLocalBoards()[0], hostNickname);
  deliverMessages();

  async function joinGuest(nickname, transportSettings = {}) {
    const guest = await createDevice(relay, clock);
    Object.assign(guest.transport, transportSettings);
    guest.joinSession(host.getSession().code, nickname);
    deliverMessages();
    return guest;
  }

  function runHostCommand(command) {
    hostBoards.runCommand(boardId, command);
    deliverMessages();
  }

  const guests = [];
  for (const nickname of guestNicknames) guests.push(await joinGuest(nickname));
  return {
    clock,
    relay,
    host,
    hostBoards,
    boardId,
    guests,
    guest: guests[0],
    joinGuest,
    deliverMessages,
    runHostCommand,
    getHostDice: () => getDice(host.getLocalBoards()[0]),
  };
}

/** Closes the connection of `device`, and makes its retries fail. */
export function disconnectDevice({ transport }) {
  transport.condition = "refusing";
  transport.resetConnection();
}
