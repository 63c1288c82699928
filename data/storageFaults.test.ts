import { range } from "d3-array";

import { countStoredBytes, FaultyStorage } from "@/dev/standIns/faultyStorage";
import { startStores } from "@/test/support/startStores";

let app;
let boardId;
let otherBoardId;
let boardKey;

beforeEach(async () => {
  app = await startStores();
  boardId = await app.addRolledBoard({ rollCount: 3 });
  otherBoardId = await app.addRolledBoard({ rollCount: 800 });
  boardKey = `pipwright:board:${boardId}`;
});

test("a start writes nothing", async () => {
  const storage = Object.assign(new FaultyStorage(app.storage.values), { remainingWriteCount: 9 });
  await (await startStores(storage)).persistence.waitUntilFlushed();
  expect(storage.remainingWriteCount).toBe(9);
});

test("slow storage receives every roll that is made during a write", async () => {
  for (let rollIndex = 0; rollIndex < 10; rollIndex++) {
    app.storage.latency = new Promise(setImmediate);
    app.rollAll(boardId);
    await app.storage.latency;
  }
  const restartedApp = await app.restart();
  expect(restartedApp.getBoards()).toEqual(app.getBoards());
  expect(await restartedApp.readRecords(boardId)).toHaveLength(13);
});

test("the user is warned while the fullest board still fits", async () => {
  await app.addRolledBoard({ count: 200, rollCount: 9400 });
  app = await app.restart();
  expect(app.getNoticeTitles()).toEqual(["Storage is filling up"]);

  const fullBoardId = await app.addRolledBoard({ count: 200, rollCount: 200 });

  expect((await app.restart()).getBoards()[fullBoardId].history).toHaveLength(200);
});

describe("full storage", () => {
  let storedValues;

  beforeEach(async () => {
    storedValues = new Map(app.storage.values);
    app.storage.capacityBytes = countStoredBytes(storedValues);
    app.rollAll(boardId, 2);
    await app.persistence.waitUntilFlushed();
  });

  test("is reported, and nothing is dropped to make room", () => {
    expect(app.getNoticeTitles()).toEqual(["Changes are not being saved"]);
    expect(app.storage.values).toEqual(storedValues);
  });

  test("still lists the unsaved rolls", async () => {
    expect(await app.readRecords(boardId)).toHaveLength(5);
  });

  test("receives the unsaved changes once space is freed", async () => {
    app.persistence.rollLog.clearRecords(otherBoardId);
    await app.persistence.waitUntilFlushed();
    app.clock.advanceTime(3000);

    const restartedApp = await app.restart();
    expect(app.getNoticeTitles()).toEqual([]);
    expect(restartedApp.getBoards()).toEqual(app.getBoards());
    expect(await restartedApp.readRecords(boardId)).toHaveLength(5);
  });
});

test.each([
  ["truncated", /.{20}$/, "", "Could not read 1 board"],
  ["outside its history", '"historyIndex":4', '"historyIndex":5', "Could not read 1 board"],
  ["invalid in a face code", /..("}]}})$/, "zz$1", "Could not read 1 board"],
  ["in a newer format", '"format":1', '"format":2', "A newer Pipwright saved 1 board"],
])("a board that is %s is reported and left untouched", async (_, pattern, replacement, title) => {
  const { values } = app.storage;
  const invalidText = values.get(boardKey).replace(pattern, replacement);
  values.set(boardKey, invalidText);

  app = await app.restart();
  app.rollAll(otherBoardId);
  await app.persistence.waitUntilFlushed();

  expect(Object.keys(app.getBoards())).toEqual([otherBoardId]);
  expect(app.getNoticeTitles()).toEqual([title]);
  expect(values.get(boardKey)).toBe(invalidText);
});

describe("a read that fails only at start", () => {
  beforeEach(async () => {
    app.settingsStore.getState().updateSettings({ theme: "light" });
    await app.persistence.waitUntilFlushed();
    const storage = new FaultyStorage(app.storage.values);
    const failingKeys = new Set([boardKey, "pipwright:settings:app"]);
    storage.isReadFailing = (key) => failingKeys.delete(key);
    app = await startStores(storage);
  });

  test("stays reported after the storage size is measured", () => {
    expect(app.getNoticeTitles()).toEqual(["Could not read 1 board, your settings"]);
  });

  test("never leads to default values being stored", async () => {
    app.settingsStore.getState().updateSettings({ isHapticsEnabled: false });
    expect((await app.restart()).settingsStore.getState().settings.theme).toBe("light");
  });

  test("succeeds on a retry", async () => {
    app.persistence.retryFailedReads();
    await app.persistence.waitUntilFlushed();
    expect(app.getBoards()[boardId].history).toHaveLength(5);
    expect(app.getNoticeTitles()).toEqual([]);
  });
});

describe("a cut-off", () => {
  // Two boards and two pages are written, and two pages and a board are removed.
  const TOTAL_WRITE_COUNT = 7;

  test.each(range(TOTAL_WRITE_COUNT + 1))("after %i writes loses nothing", async (writeCount) => {
    const previousBoard = app.getBoards()[boardId];
    const previousRecords = await app.readRecords(boardId);
    app.storage.remainingWriteCount = writeCount;
    app.rollAll(boardId, 800);
    app.addBoard("New board");
    app.deleteBoard(otherBoardId);

    const restartedApp = await app.restart();

    expect(writeCount - app.storage.remainingWriteCount).toBe(TOTAL_WRITE_COUNT);
    const boards = restartedApp.getBoards();
    expect(boards[boardId]).toEqual(writeCount === 0 ? previousBoard : app.getBoards()[boardId]);
    expect((await restartedApp.readRecords(boardId)).slice(0, 3)).toEqual(previousRecords);
    const orphanedKeys = [...app.storage.values.keys()].filter((key) => !boards[key.split(":")[2]]);
    expect(orphanedKeys).toEqual([]);
    expect(restartedApp.getNoticeTitles()).toEqual([]);
  });
});
