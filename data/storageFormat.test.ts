// Every later version must open this fixture. Never regenerate it: add one for a new format.
import { FaultyStorage } from "@/dev/standIns/faultyStorage";
import { describeAction, getDice } from "@/domain/boards";
import storedValues from "@/test/fixtures/storage-format-1.json";
import { createDice } from "@/test/support/dice";
import { startStores } from "@/test/support/startStores";

const EVERY_DIE_BOARD_ID = "myc8e8o8jmm2tu";
const EVERY_ACTION_BOARD_ID = "myc90gtsmifpae";

let app;

beforeAll(async () => {
  app = await startStores(new FaultyStorage(new Map(Object.entries(storedValues))));
});

function findEvent(name) {
  return Object.values(app.eventsStore.getState().events).find((event) => event.name === name);
}

describe("format 1 opens", () => {
  test("without a notice", () => {
    expect(app.getNoticeTitles()).toEqual([]);
  });

  test("with every die type and flag", () => {
    expect(getDice(app.getBoards()[EVERY_DIE_BOARD_ID])).toEqual(
      createDice(
        { sides: 2, value: 2, isRolledInRound: true },
        { sides: 3, value: 3 },
        { sides: 4, value: 3 },
        { sides: 6, value: 4 },
        { sides: 7, value: 2 },
        { sides: 8, value: 3 },
        { sides: 9, value: 9 },
        { sides: 10, value: 10 },
        { sides: 11, value: 11 },
        { sides: 12, value: 6 },
        { sides: 20, value: 16 },
        { sides: 40, value: 24 },
        { sides: 100, value: 59, isFrozen: true },
        { sides: 20, value: null },
      ),
    );
  });

  test("with the fields of a board", () => {
    expect(app.getBoards()[EVERY_ACTION_BOARD_ID]).toMatchObject({
      name: "Every action",
      createdAt: 1798762942000,
      updatedAt: 1798763613000,
      openedAt: 1798763613000,
      pinnedEventId: findEvent("Seven").id,
      historyIndex: 10,
    });
  });

  test("with every kind of action", () => {
    const { history } = app.getBoards()[EVERY_ACTION_BOARD_ID];
    expect(history.map(({ action }) => describeAction(action))).toEqual([
      "Create board",
      "Add 3×D6",
      "Roll all",
      "Roll & sort",
      "Roll next, D6",
      "Roll D6",
      "Edit D6, 6 to 1",
      "Freeze 3×D6",
      "Sort",
      "Unfreeze 2×D6",
      "Remove D6",
      "Clear board",
    ]);
  });

  test("with the roll log", async () => {
    const records = await app.readRecords(EVERY_ACTION_BOARD_ID);
    expect(records.map((record) => record.total)).toEqual([11, 13, 12, 12]);
    expect(records[3]).toMatchObject({
      at: 1798763247000,
      actor: "guest",
      dice: [
        { sides: 6, value: 1, isThrown: false },
        { sides: 6, value: 5, isThrown: true },
        { sides: 6, value: 6, isThrown: false },
      ],
    });
  });

  test("with an event of four clauses", () => {
    expect(findEvent("Clean hit")).toMatchObject({
      pool: [
        { sides: 6, count: 2 },
        { sides: 20, count: 2 },
      ],
      condition: {
        operator: "and",
        clauses: [
          { kind: "totalGte", values: [15], isNegated: false },
          { kind: "containsFace", values: [1], isNegated: true },
          { kind: "highestGte", values: [1, 12], isNegated: false },
          { kind: "lowestGte", values: [2, 5], isNegated: false },
        ],
      },
      trials: 1_000_000,
    });
  });

  test.each([
    ["All ones", { favourable: 1n, outcomes: 10n ** 400n, isExact: true }],
    ["Big hand", { favourable: 1260n, outcomes: 5000n, isExact: false }],
    ["Middling", null],
  ])("with the last result of %s", (name, expected) => {
    expect(findEvent(name).lastResult).toEqual(expected);
  });

  test("with the settings", () => {
    expect(app.settingsStore.getState().settings).toMatchObject({
      theme: "light",
      motion: "reduced",
      isHapticsEnabled: false,
      shouldAlwaysCountExactly: true,
    });
  });
});
