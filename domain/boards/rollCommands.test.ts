import { createDice } from "@/test/support/dice";

import { applyCommand } from "./applyCommand";
import { findNextDie } from "./die";
import { createRollRecord } from "./rollRecord";

const ROLL_ALL = { type: "rollAll" };
const ROLL_SORT = { type: "rollSort" };
const ROLL_NEXT = { type: "rollNext" };

const createFrozenDie = (value) => ({ value, isFrozen: true });
const createTap = (dieId) => ({ type: "rollDice", dieIds: [dieId] });
const getValues = ({ dice }) => dice.map((die) => die.value);

/** Applies `command` with a random source that returns `values` in order. */
function applyRoll(dice, command, values = []) {
  return applyCommand(dice, command, { rollDie: () => values.shift() });
}

function getNextDieId(initialDice, commands) {
  const random = { rollDie: () => 1 };
  const finalDice = commands.reduce(
    (dice, command) => applyCommand(dice, command, random).dice,
    initialDice,
  );
  return findNextDie(finalDice).id;
}

describe("Roll all", () => {
  test("skips frozen dice", () => {
    const result = applyRoll(createDice(1, createFrozenDie(4), null), ROLL_ALL, [5, 6]);
    expect(getValues(result)).toEqual([5, 4, 6]);
    expect(result.thrownDieIds).toEqual(new Set([0, 2]));
  });

  test("is a roll even if every value repeats", () => {
    expect(applyRoll(createDice(3), ROLL_ALL, [3]).thrownDieIds).toEqual(new Set([0]));
  });
});

describe.each([ROLL_ALL, ROLL_SORT, ROLL_NEXT])("$type", (command) => {
  test("is refused without dice", () => {
    expect(applyRoll([], command).refusal).toBe("noDice");
  });

  test("is refused if all dice are frozen and in order", () => {
    const dice = createDice(createFrozenDie(1), createFrozenDie(2));
    expect(applyRoll(dice, command).refusal).toBe("allFrozen");
  });
});

describe("Roll & sort", () => {
  test("sorts 2, 10 and 9 as 2, 9, 10", () => {
    const dice = createDice({ sides: 12 }, { sides: 12 }, { sides: 12 });
    expect(getValues(applyRoll(dice, ROLL_SORT, [2, 10, 9]))).toEqual([2, 9, 10]);
  });

  test("sorts equal values by type", () => {
    const dice = createDice({ sides: 100 }, { sides: 20 }, { sides: 4 });
    const result = applyRoll(dice, ROLL_SORT, [3, 3, 3]);
    expect(result.dice.map((die) => die.sides)).toEqual([4, 20, 100]);
  });

  test("includes frozen dice in the sort", () => {
    const dice = createDice(createFrozenDie(4), null, null);
    expect(getValues(applyRoll(dice, ROLL_SORT, [6, 1]))).toEqual([1, 4, 6]);
  });

  test("sorts without a throw if all dice are frozen", () => {
    const result = applyRoll(createDice(createFrozenDie(5), createFrozenDie(2)), ROLL_SORT);
    expect(getValues(result)).toEqual([2, 5]);
    expect(result.thrownDieIds.size).toBe(0);
  });
});

describe("Roll next", () => {
  const dice = createDice(1, createFrozenDie(2), 3, 4);

  test("throws only the next die", () => {
    expect(getValues(applyRoll(dice, ROLL_NEXT, [6]))).toEqual([6, 2, 3, 4]);
  });

  test.each([
    ["skips a frozen die", [ROLL_NEXT], 2],
    ["wraps after a complete round", [ROLL_NEXT, ROLL_NEXT, ROLL_NEXT], 0],
    ["advances in the second round", [ROLL_NEXT, ROLL_NEXT, ROLL_NEXT, ROLL_NEXT], 2],
    ["skips a die that was tapped in this round", [createTap(2), ROLL_NEXT], 3],
    ["restarts after Roll all", [ROLL_NEXT, ROLL_ALL], 0],
    ["restarts after Roll & sort", [ROLL_NEXT, ROLL_SORT], 0],
  ])("%s", (_, commands, expectedId) => {
    expect(getNextDieId(dice, commands)).toBe(expectedId);
  });
});

test("a tap on a frozen die is refused", () => {
  expect(applyRoll(createDice(createFrozenDie(4), 1), createTap(0)).refusal).toBe("dieFrozen");
});

test("a record holds the valued dice and their total, and marks the thrown ones", () => {
  const result = applyRoll(createDice(createFrozenDie(4), 1, null), createTap(1), [5]);
  expect(createRollRecord(result, "me", 1000)).toEqual({
    at: 1000,
    actor: "me",
    total: 9,
    dice: [
      { sides: 6, value: 4, isThrown: false },
      { sides: 6, value: 5, isThrown: true },
    ],
  });
});
