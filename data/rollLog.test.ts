import { countStoredBytes } from "@/dev/standIns/faultyStorage";
import { getDice, getTotal } from "@/domain/boards";
import { startStores } from "@/test/support/startStores";

let app;
let boardId;

const getPageKey = (pageIndex) => `pipwright:rolls:${boardId}:${pageIndex}`;
const getPages = () => new Map([...app.storage.values].filter(([key]) => key.includes(":rolls:")));

beforeEach(async () => {
  app = await startStores();
  boardId = await app.addRolledBoard({ count: 5, rollCount: 3 });
});

test("records keep their order across more than ten pages", async () => {
  const expectedTotals = Array.from({ length: 9000 }, () => {
    app.rollAll(boardId);
    return getTotal(getDice(app.getBoards()[boardId]));
  });
  const records = await (await app.restart()).readRecords(boardId);
  expect(getPages().size).toBeGreaterThan(10);
  expect(records.slice(3).map((record) => record.total)).toEqual(expectedTotals);
});

test("a five-dice roll takes at most 25 bytes", async () => {
  app.rollAll(boardId, 1997);
  await app.persistence.waitUntilFlushed();
  expect(countStoredBytes(getPages()) / 2000).toBeLessThanOrEqual(25);
});

test("a roll reads only the last page, and writes only that page and the board", async () => {
  app.rollAll(boardId, 2000);
  await app.persistence.waitUntilFlushed();
  const readValue = jest.spyOn(app.storage, "readValue");
  const writeValue = jest.spyOn(app.storage, "writeValue");

  app.rollAll(boardId);
  await app.persistence.waitUntilFlushed();

  expect(readValue.mock.calls).toEqual([[getPageKey(2)]]);
  const writtenKeys = writeValue.mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual([`pipwright:board:${boardId}`, getPageKey(2)]);
});

test("a roll directly after clearing is the only record", async () => {
  app.persistence.rollLog.clearRecords(boardId);
  app.runCommand(boardId, { type: "rollAll" }, "guest");
  const records = await (await app.restart()).readRecords(boardId);
  expect(records.map((record) => record.actor)).toEqual(["guest"]);
});

test.each([
  ["truncated", '{"format":1,"data":"m0'],
  ["well formed with an invalid face code", '{"format":1,"data":"m000000000zz;"}'],
  ["in a newer format", '{"format":2,"data":[]}'],
])("a last page that is %s is left untouched, and new rolls are kept", async (_, pageText) => {
  app.storage.values.set(getPageKey(0), pageText);
  app.rollAll(boardId, 2);
  expect(await (await app.restart()).readRecords(boardId)).toHaveLength(2);
  expect(app.storage.values.get(getPageKey(0))).toBe(pageText);
  expect(app.getNoticeTitles()).toEqual([expect.stringContaining("some rolls")]);
});

test("a roll that is made while every read fails is stored once reads succeed", async () => {
  app.storage.isReadFailing = () => true;
  app.rollAll(boardId);
  await app.persistence.waitUntilFlushed();
  expect(app.getNoticeTitles()).toContain("Changes are not being saved");

  app.storage.isReadFailing = () => false;
  app.clock.advanceTime(3000);

  expect(await (await app.restart()).readRecords(boardId)).toHaveLength(4);
});
