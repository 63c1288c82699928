import type { Pool } from "@/core/dice";
import { RandomSource } from "@/core/random";
import { createPersistence } from "@/data/persistence";
import type { EventDefinition } from "@/domain/events";
import type { Settings } from "@/domain/settings";
// The store modules, unlike the features' index files, load in Node without React Native.
import { createBoardsStore } from "@/features/boards/boardsStore";
import { createEventsStore } from "@/features/events/eventsStore";
import { createSettingsStore } from "@/features/settings/settingsStore";

import { ManualClock } from "./standIns/manualClock";
import { createMemoryStorage } from "./standIns/memoryStorage";
import { createSeededBytes } from "./standIns/seededBytes";

export interface SampleData {
  readonly boards?: readonly { name: string; pool: Pool; rollCount: number }[];
  readonly events?: readonly EventDefinition[];
  readonly settings?: Partial<Settings>;
}

const ROLL_INTERVAL_MS = 40_000;

/** Plays `SampleData` through the app's own stores, and returns what they saved. */
export async function createSampleStorage({ boards = [], events = [], settings }: SampleData) {
  const values = new Map<string, string>();
  const rollCount = boards.reduce((sum, board) => sum + board.rollCount, 0);
  const clock = new ManualClock(Date.now() - rollCount * ROLL_INTERVAL_MS);
  const persistence = createPersistence(createMemoryStorage(values), clock);
  const services = { persistence, clock, random: new RandomSource(createSeededBytes(7)) };
  const { loadBoards, addBoard, runCommand } = createBoardsStore(services).getState();
  const { loadEvents, saveEvent } = createEventsStore(services).getState();
  const { loadSettings, updateSettings } = createSettingsStore(services).getState();
  await Promise.all([loadBoards(), loadEvents(), loadSettings()]);

  if (settings) updateSettings(settings);
  const eventIds = events.map((definition) => saveEvent(definition));
  const boardIds = boards.map((board) => {
    const boardId = addBoard(board.name);
    for (const entry of board.pool) runCommand(boardId, { type: "add", ...entry });
    for (let rollIndex = 0; rollIndex < board.rollCount; rollIndex++) {
      clock.advanceTime(ROLL_INTERVAL_MS);
      runCommand(boardId, { type: "rollAll" });
    }
    return boardId;
  });
  await persistence.waitUntilFlushed();
  return { values, boardIds, eventIds };
}
