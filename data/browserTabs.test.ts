import { startStores } from "@/test/support/startStores";

let firstTab;
let secondTab;
let boardId;

beforeEach(async () => {
  firstTab = await startStores();
  boardId = await firstTab.addRolledBoard({ rollCount: 3 });
  secondTab = await firstTab.restart();
});

async function notifySecondTab(key = `pipwright:board:${boardId}`) {
  await firstTab.persistence.waitUntilFlushed();
  secondTab.storage.emitExternalChange(key);
}

test("a tab continues from the history and the log that another tab saved", async () => {
  firstTab.rollAll(boardId, 2);
  await notifySecondTab();
  await secondTab.persistence.waitUntilFlushed();
  secondTab.rollAll(boardId);

  const restartedTab = await secondTab.restart();
  const { history } = restartedTab.getBoards()[boardId];
  expect(history.slice(0, -1)).toEqual(firstTab.getBoards()[boardId].history);
  expect(await restartedTab.readRecords(boardId)).toHaveLength(6);
});

test("a tab drops a board that another tab deleted", async () => {
  firstTab.deleteBoard(boardId);
  await notifySecondTab();
  await secondTab.persistence.waitUntilFlushed();
  expect(secondTab.getBoards()).toEqual({});
});

test("a change during the reload of a board does not overwrite the newer board", async () => {
  firstTab.rollAll(boardId, 2);
  secondTab.storage.latency = new Promise(setImmediate);
  await notifySecondTab();
  secondTab.renameBoard(boardId, "Stale");
  expect((await secondTab.restart()).getBoards()).toEqual(firstTab.getBoards());
});

test("a save that waits behind another does not overwrite the newer board", async () => {
  secondTab.storage.latency = new Promise(setImmediate);
  secondTab.addBoard("Saved first");
  secondTab.renameBoard(boardId, "Stale");
  firstTab.rollAll(boardId, 2);
  await notifySecondTab();
  expect((await secondTab.restart()).getBoards()[boardId]).toEqual(firstTab.getBoards()[boardId]);
});

test("a tab counts the space that another tab freed", async () => {
  firstTab.persistence.rollLog.clearRecords(boardId);
  await notifySecondTab(`pipwright:rolls:${boardId}:0`);
  await secondTab.persistence.waitUntilFlushed();
  expect(secondTab.persistence.status.getState()).toEqual(firstTab.persistence.status.getState());
});
