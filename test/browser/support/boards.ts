import { expect, getButton, getRadio, getTextbox } from "./fixtures";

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
