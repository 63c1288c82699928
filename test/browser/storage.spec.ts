import { openRolls, openSeededBoard, readDice } from "./support/boards";
import { expect, getButton, test } from "./support/fixtures";

test.beforeEach(({ page }) => openSeededBoard(page, { count: 3, sides: 100 }));

test("a board keeps its dice after a reload", async ({ page }) => {
  await getButton(page, "Roll all").click();
  const expectedDice = await readDice(page);
  await page.reload();
  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});

test("two tabs show each other's rolls and log them all", async ({ page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());

  await getButton(otherPage, "Roll all").click();
  await expect.poll(() => readDice(page)).toEqual(await readDice(otherPage));
  await getButton(page, "Roll all").click();

  await openRolls(otherPage);
  await expect(otherPage.getByText("3 rolls in all")).toBeVisible();
});

test("a full localStorage is reported, and the roll is saved once there is space", async ({
  page,
}) => {
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? "") + "x".repeat(length);
      } catch {
        // This length exceeds the quota, so the next iteration tries half of it.
      }
    }
  });
  await getButton(page, "Roll all").click();
  const expectedDice = await readDice(page);
  await expect(page.getByText("Changes are not being saved")).toBeVisible();

  await page.evaluate(() => localStorage.removeItem("filler"));

  await expect(page.getByText("Changes are not being saved")).toBeHidden();
  await page.reload();
  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});

test("a corrupt board is reported, and the other board opens", async ({ page }) => {
  const expectedDice = await readDice(page);
  await page.evaluate(() => localStorage.setItem("pipwright:board:corrupt", "{"));
  await page.reload();

  await expect(page.getByText("Could not read 1 board")).toBeVisible();
  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});
