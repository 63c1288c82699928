import { getDice, openRolls, openSeededBoard, readDice } from "./support/boards";
import { expect, getButton, getRadio, getTextbox, seedStorage, test } from "./support/fixtures";

const getCards = (page) => page.getByRole("button", { name: /, Last total / });

async function chooseBoardOption(page, optionName) {
  await getButton(page, "Options for Test board").click();
  await getButton(page, optionName).click();
}

/** Stores "Board 1" with one die, "Board 2" with two, and so on. */
function seedBoards(page, boardCount) {
  const boards = Array.from({ length: boardCount }, (_, index) => ({
    name: `Board ${index + 1}`,
    pool: [{ sides: 6, count: index + 1 }],
    rollCount: 1,
  }));
  return seedStorage(page, { boards });
}

test.describe("a board's menu", () => {
  let dice;

  test.beforeEach(async ({ page }) => {
    await openSeededBoard(page, { count: 3, sides: 20 });
    dice = await readDice(page);
    await getButton(page, "Back").click();
  });

  test("renames it to at most 40 characters", async ({ page }) => {
    await chooseBoardOption(page, "Rename");
    await getTextbox(page, "Board name").fill("é".repeat(41));
    await expect(getButton(page, "Save")).toBeDisabled();
    await getTextbox(page, "Board name").fill("é".repeat(40));
    await getButton(page, "Save").click();
    await expect(getCards(page)).toContainText("é".repeat(40));
  });

  test("duplicates its dice, with a fresh history and an empty log", async ({ page }) => {
    await chooseBoardOption(page, "Duplicate");
    await getCards(page).filter({ hasText: "Test board copy" }).click();

    await expect.poll(() => readDice(page)).toEqual(dice);
    await expect(getButton(page, "Undo")).toBeDisabled();
    await openRolls(page);
    await expect(page.getByText("No rolls yet")).toBeVisible();
  });

  test("deletes it only after confirmation", async ({ page }) => {
    await chooseBoardOption(page, "Delete");
    await getButton(page, "Cancel").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);

    await chooseBoardOption(page, "Delete");
    await getButton(page, "Delete board").click();
    await expect(page.getByText("No boards yet")).toBeVisible();
  });
});

test("a long list can be searched by its dice", async ({ page }) => {
  await seedBoards(page, 8);
  await page.goto("/");
  await getTextbox(page, "Search boards").fill("3d6");
  await expect(getCards(page)).toHaveText([/^Board 3/]);
});

test("the strip switches to another board in one tap", async ({ page }) => {
  const { boardIds } = await seedBoards(page, 3);
  await page.goto(`/boards/${boardIds[0]}`);
  await getRadio(page, "Board 3").click();
  await expect(getDice(page)).toHaveCount(3);
});

test.describe("on a short screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("the title switches to another board", async ({ page }) => {
    const { boardIds } = await seedBoards(page, 3);
    await page.goto(`/boards/${boardIds[0]}`);
    await getButton(page, "Board 1, switch board").click();
    await getButton(page, "Board 3").click();
    await expect(getDice(page)).toHaveCount(3);
  });

  test("the dice keep half the height", async ({ page }) => {
    await openSeededBoard(page, { count: 200 });
    const { height } = await page.getByTestId("dice-tray").boundingBox();
    expect(height).toBeGreaterThanOrEqual(568 / 2);
  });
});
