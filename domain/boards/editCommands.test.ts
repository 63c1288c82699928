import { createDice } from "@/test/support/dice";

import { applyCommand } from "./applyCommand";
import { getShownTotal } from "./die";

describe("add", () => {
  const dice = createDice(...Array(180).fill(1));

  test("adds dice without a value, which leave the total unchanged", () => {
    const result = applyCommand(dice, { type: "add", sides: 20, count: 20 });
    expect(result.dice.slice(180).map((die) => die.value)).toEqual(Array(20).fill(null));
    expect(getShownTotal(result.dice)).toBe(180);
  });

  test.each([21, 50])("refuses %i more dice on a board of 180", (count) => {
    expect(applyCommand(dice, { type: "add", sides: 6, count }).refusal).toBe("boardLimit");
  });

  test("reuses the ids of removed dice", () => {
    const remainingDice = applyCommand(createDice(1, 2, 3), { type: "remove", dieIds: [1] }).dice;
    const result = applyCommand(remainingDice, { type: "add", sides: 6, count: 2 });
    expect(result.dice.map((die) => die.id)).toEqual([0, 2, 1, 3]);
  });
});

describe("edit", () => {
  const editD100 = (previousValue, value) =>
    applyCommand(createDice({ sides: 100, value: previousValue }), {
      type: "edit",
      dieId: 0,
      value,
    });

  test("gives a value to a die that was not rolled", () => {
    expect(editD100(null, 100).dice[0].value).toBe(100);
  });

  test.each([0, 101, 3.5, NaN])("refuses %p on a D100", (value) => {
    expect(editD100(7, value).refusal).toBe("invalidValue");
  });

  test("refuses the current value as no change", () => {
    expect(editD100(7, 7).refusal).toBe("noChange");
  });
});

test("a die that was not rolled cannot be frozen", () => {
  expect(applyCommand(createDice(null), { type: "freeze", dieIds: [0] }).refusal).toBe("notRolled");
});

test.each(["rollDice", "freeze", "unfreeze", "remove"])("%s ignores an unknown die id", (type) => {
  expect(applyCommand(createDice(1), { type, dieIds: [9] }).refusal).toBe("noChange");
});
