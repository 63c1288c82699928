import { sort, sum } from "d3-array";

import {
  addDice,
  chooseDieAction,
  createBoard,
  getBoardTotal,
  getDice,
  openRolls,
  openSeededBoard,
  openTally,
  readDice,
  readValues,
} from "./support/boards";
import { expect, getButton, getRadio, getTextbox, test } from "./support/fixtures";

async function editDie(page, dieIndex, value) {
  await chooseDieAction(page, dieIndex, "Edit value");
  await getTextbox(page, "Value").fill(String(value));
  await getButton(page, "Save").click();
}

test("acceptance check 1: a fresh install shows No boards yet and Create board", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByText("No boards yet")).toBeVisible();
  await expect(getButton(page, "Create board")).toBeVisible();
});

test("acceptance check 2: 2×D6 and 1×D100 roll within range and sum to the total", async ({
  page,
}) => {
  await page.goto("/");
  await createBoard(page, "Test board");
  await addDice(page, 2, 6);
  await addDice(page, 1, 100);
  await getButton(page, "Roll all").click();

  const dice = await readDice(page);
  expect(dice.map((die) => die.sides)).toEqual([6, 6, 100]);
  for (const { sides, value } of dice) {
    expect(value).toBeGreaterThanOrEqual(1);
    expect(value).toBeLessThanOrEqual(sides);
  }
  await expect(getBoardTotal(page)).toHaveText(
    String(dice[0].value + dice[1].value + dice[2].value),
  );
});

test("acceptance check 3: a die frozen at 4 stays 4 through 20 rolls", async ({ page }) => {
  await openSeededBoard(page, { count: 3 });
  await editDie(page, 1, 4);
  await chooseDieAction(page, 1, "Freeze");

  for (let rollIndex = 0; rollIndex < 20; rollIndex++) {
    await getButton(page, "Roll all").click();
    await expect(getDice(page).nth(1)).toHaveAccessibleName("D6, 4, frozen");
  }
});

test("acceptance check 4: two undos and a redo restore the second of three rolls", async ({
  page,
}) => {
  await openSeededBoard(page, { count: 4, sides: 100, rollCount: 2 });
  const expectedDice = await readDice(page);
  await getButton(page, "Roll all").click();

  for (const name of ["Undo", "Undo", "Redo"]) await getButton(page, name).click();

  expect(await readDice(page)).toEqual(expectedDice);
});

test("acceptance check 5: a roll after an undo disables Redo", async ({ page }) => {
  await openSeededBoard(page, { count: 2 });
  await getButton(page, "Undo").click();
  await expect(getButton(page, "Redo")).toBeEnabled();

  await getButton(page, "Roll all").click();

  await expect(getButton(page, "Redo")).toBeDisabled();
});

test("acceptance check 6: a D8 refuses 9, saves 8 and logs no roll", async ({ page }) => {
  await openSeededBoard(page, { count: 1, sides: 8, rollCount: 0 });
  await chooseDieAction(page, 0, "Edit value");
  await getTextbox(page, "Value").fill("9");
  await expect(getButton(page, "Save")).toBeDisabled();

  await getTextbox(page, "Value").fill("8");
  await getButton(page, "Save").click();

  await expect(getDice(page)).toHaveAccessibleName("D8, 8");
  await openRolls(page);
  await expect(page.getByText("No rolls yet")).toBeVisible();
});

test("acceptance check 7: Roll & sort shows five dice in ascending order", async ({ page }) => {
  await openSeededBoard(page, { count: 5, sides: 20, rollCount: 0 });
  await getButton(page, "Roll & sort").click();

  const values = await readValues(page);
  expect(values).not.toContain(null);
  expect(values).toEqual(sort(values));
});

test("a five-dice turn takes one tap for each kept die", async ({ page }) => {
  await openSeededBoard(page, { count: 5 });
  const firstRoll = await readValues(page);
  await page.getByRole("switch", { name: "Freeze mode" }).click();
  for (const dieIndex of [0, 3]) await getDice(page).nth(dieIndex).click();
  await expect(getButton(page, "Roll all")).toContainText("3 dice · 2 frozen");
  await getButton(page, "Roll all").click();
  const secondRoll = await readValues(page);
  expect([secondRoll[0], secondRoll[3]]).toEqual([firstRoll[0], firstRoll[3]]);

  for (const dieIndex of [1, 2, 4]) await getDice(page).nth(dieIndex).click();
  await getButton(page, "Roll all").click();
  await expect(page.getByText("All dice frozen")).toBeVisible();

  await openTally(page);
  await getButton(page, "Unfreeze all").click();
  const expectedDice = secondRoll.map((value) => ({ sides: 6, value, isFrozen: false }));
  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});

test("a 40×D6 volley rerolls its 1s and removes up to 3, in one step each", async ({ page }) => {
  await openSeededBoard(page, { count: 40 });
  const volley = await readValues(page);
  await openTally(page);
  await getRadio(page, `Face 1, ${volley.filter((value) => value === 1).length} dice`).click();
  await getButton(page, "Reroll").click();
  const rerolled = await readValues(page);
  const isKept = (_, index) => volley[index] !== 1;
  expect(rerolled).not.toEqual(volley);
  expect(rerolled.filter(isKept)).toEqual(volley.filter(isKept));

  await openTally(page);
  await page.getByRole("radio", { name: /^Face 3,/ }).click();
  await getRadio(page, "3 and below").click();
  await getButton(page, "Remove").click();
  expect(await readValues(page)).toEqual(rerolled.filter((value) => value > 3));

  await getButton(page, "Undo").click();
  await getButton(page, "Undo").click();
  await expect.poll(() => readValues(page)).toEqual(volley);
});

test("the board and the list show the right total after freeze, roll, edit and undo", async ({
  page,
}) => {
  async function expectTotal(expected) {
    await expect(getBoardTotal(page)).toHaveText(String(expected));
    await getButton(page, "Back").click();
    await getButton(page, `Test board, 5×D100, Last total ${expected}`).click();
  }
  await openSeededBoard(page, { count: 5, sides: 100 });
  const firstRoll = await readValues(page);

  for (const dieIndex of [0, 1]) await chooseDieAction(page, dieIndex, "Freeze");
  await expectTotal(sum(firstRoll));

  await getButton(page, "Roll all").click();
  const rolledTotal = sum([...firstRoll.slice(0, 2), ...(await readValues(page)).slice(2)]);
  await expectTotal(rolledTotal);

  await editDie(page, 0, 100);
  await expectTotal(rolledTotal - firstRoll[0] + 100);

  await getButton(page, "Undo").click();
  await expectTotal(rolledTotal);
});
