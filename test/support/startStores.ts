import { RandomSource } from "@/core/random";
import { createPersistence } from "@/data/persistence";
import { FaultyStorage } from "@/dev/standIns/faultyStorage";
import { ManualClock } from "@/dev/standIns/manualClock";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { createBoardsStore } from "@/features/boards/boardsStore";
import { createEventsStore } from "@/features/events/eventsStore";
import { createSettingsStore } from "@/features/settings/settingsStore";
import { listStorageNotices } from "@/features/storage/storageNotices";

/** Loads the stores from `storage` as a start of the app does, without any screen. */
export async function startStores(
  storage = new FaultyStorage(),
  { clock = new ManualClock(), random = new RandomSource(createSeededBytes(3)) } = {},
) {
  const persistence = createPersistence(storage, clock);
  const services = { persistence, clock, random };
  const boardsStore = createBoardsStore(services);
  const eventsStore = createEventsStore(services);
  const settingsStore = createSettingsStore(services);
  await boardsStore.getState().loadBoards();
  await eventsStore.getState().loadEvents();
  await settingsStore.getState().loadSettings();
  await persistence.measureUnreadValues();

  const { boards, lastThrow, ...boardActions } = boardsStore.getState();
  return {
    ...boardActions,
    storage,
    clock,
    persistence,
    eventsStore,
    settingsStore,
    getBoards: () => boardsStore.getState().boards,
    readRecords: (boardId) => persistence.rollLog.readRecords(boardId),
    getNoticeTitles: () =>
      listStorageNotices(persistence.status.getState()).map((notice) => notice.title),

    rollAll(boardId, rollCount = 1) {
      for (let rollIndex = 0; rollIndex < rollCount; rollIndex++) {
        boardActions.runCommand(boardId, { type: "rollAll" });
      }
    },

    /** Returns the id of the board, once it is stored. */
    async addRolledBoard({ sides = 6, count = 5, rollCount = 3 } = {}) {
      const boardId = boardActions.addBoard("Test board");
      boardActions.runCommand(boardId, { type: "add", sides, count });
      this.rollAll(boardId, rollCount);
      await persistence.waitUntilFlushed();
      return boardId;
    },

    /** Starts another instance on the stored values, with storage that has no faults. */
    async restart() {
      await persistence.waitUntilFlushed();
      return startStores(new FaultyStorage(storage.values), { clock, random });
    },
  };
}
