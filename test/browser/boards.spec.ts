import { addDice, createBoard, getBoardTotal, readDice } from "./support/boards";
import { expect, getButton, test } from "./support/fixtures";

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 1: a fresh install shows No boards yet and Create board", async ({
  page,
}) => {
  await expect(page.getByText("No boards yet")).toBeVisible();
  await expect(getButton(page, "Create board")).toBeVisible();
});

test("acceptance check 2: 2×D6 and 1×D100 roll within range and sum to the total", async ({
  page,
}) => {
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

test("a board keeps its dice after a reload", async ({ page }) => {
  await createBoard(page, "Test board");
  await addDice(page, 3, 20);
  await getButton(page, "Roll all").click();
  const expectedDice = await readDice(page);

  await page.reload();

  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});
