import { findCurrentBoard, findNextDie, getDice } from "@/domain/boards";
import { startStores } from "@/test/support/startStores";

let app;
let boardId;

beforeEach(async () => {
  app = await startStores();
  boardId = await app.addRolledBoard({ rollCount: 3 });
});

test("history keeps the latest 200 snapshots, and the log keeps every roll", async () => {
  app.rollAll(boardId, 247);
  expect(app.getBoards()[boardId].history).toHaveLength(200);
  expect(await app.readRecords(boardId)).toHaveLength(250);
});

test("a refused command adds no snapshot and no record", async () => {
  app.runCommand(boardId, { type: "freeze", dieIds: [0, 1, 2, 3, 4] });
  const expectedBoard = app.getBoards()[boardId];
  app.rollAll(boardId);
  expect(app.getBoards()[boardId]).toBe(expectedBoard);
  expect(await app.readRecords(boardId)).toHaveLength(3);
});

test("undo restores the round of Roll next", () => {
  app.runCommand(boardId, { type: "rollNext" });
  app.runCommand(boardId, { type: "rollNext" });
  app.moveInHistory(boardId, app.getBoards()[boardId].historyIndex - 1);
  expect(findNextDie(getDice(app.getBoards()[boardId])).id).toBe(1);
});

test("a new name is trimmed and stored", async () => {
  app.renameBoard(boardId, "  Ranger 🏹 ");
  expect((await app.restart()).getBoards()[boardId].name).toBe("Ranger 🏹");
});

test("deleting a board removes all of its keys", async () => {
  app.deleteBoard(boardId);
  await app.persistence.waitUntilFlushed();
  expect([...app.storage.values.keys()]).toEqual([]);
});

test("the current board is the one opened last, even within one millisecond", () => {
  const otherBoardId = app.addBoard("Other");
  app.markBoardOpened(boardId);
  app.markBoardOpened(otherBoardId);
  expect(findCurrentBoard(Object.values(app.getBoards())).id).toBe(otherBoardId);
});
