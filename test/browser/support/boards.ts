import { expect, fixRandomBytes, getButton, getRadio, getTextbox, seedStorage } from "./fixtures";

export async function createBoard(page, name) {
  await getButton(page, "Create board").click();
  await getTextbox(page, "Board name").fill(name);
  await getButton(page.getByRole("dialog"), "Create board").click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

export async function addDice(page, count, sides) {
  await getButton(page, "Add die").click();
  await getRadio(page, `D${sides}`).click();
  await getTextbox(page, "Number of dice").fill(String(count));
  await getButton(page, `Add ${count}×D${sides}`).click();
}

export function getDice(page) {
  return page.getByRole("button", { name: /^D\d+, / });
}

/** Parses each die's accessible name, such as "D6, 4, frozen". */
export async function readDice(page) {
  const names = await getDice(page).evaluateAll((dice) => dice.map((die) => die.ariaLabel));
  return names.map((name) => {
    const [type, value, state] = name.split(", ");
    return {
      sides: Number(type.slice(1)),
      value: Number(value) || null,
      isFrozen: state === "frozen",
    };
  });
}

export function getBoardTotal(page) {
  return page.getByTestId("board-total").filter({ visible: true });
}

export async function readValues(page) {
  return (await readDice(page)).map((die) => die.value);
}

/** Opens a stored board of `count` dice of one type, rolled `rollCount` times. */
export async function openSeededBoard(page, { count, sides = 6, rollCount = 1 }) {
  const board = { name: "Test board", pool: [{ sides, count }], rollCount };
  const { boardIds } = await seedStorage(page, { boards: [board] });
  await fixRandomBytes(page, 11);
  await page.goto(`/boards/${boardIds[0]}`);
  await expect(getDice(page)).toHaveCount(count);
}

/** Long-presses a die and chooses an entry of its menu. */
export async function chooseDieAction(page, dieIndex, actionName) {
  await getDice(page).nth(dieIndex).hover();
  await page.mouse.down();
  await expect(getButton(page, actionName)).toBeVisible();
  await page.mouse.up();
  await getButton(page, actionName).click();
  await expect(getButton(page, actionName)).toBeHidden();
}

export async function openTally(page) {
  await expect(page.getByRole("dialog")).toBeHidden();
  await getBoardTotal(page).click();
}

export async function openRolls(page) {
  await getButton(page, "History").click();
  await getRadio(page, "Rolls").click();
}

/** Returns the visible steps or rolls of History, newest first. */
export function getHistoryEntries(page) {
  return page.getByRole("button", { name: /, \d\d:\d\d, total / });
}
