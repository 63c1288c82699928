import { addDice, createBoard, getDice } from "./support/boards";
import { expect, getButton, getRadio, openTab, seedStorage, test } from "./support/fixtures";
import { locateAxisLabel } from "./support/results";

const TWO_D6 = [{ sides: 6, count: 2 }];

/** Opens a board of 2×D6 and rolls (1, 2), (3, 4), (6, 1) and (5, 6): totals 3, 7, 7 and 11. */
async function rollKnownValues(page, otherBoards = []) {
  const boards = [{ name: "Known rolls", pool: TWO_D6, rollCount: 0 }, ...otherBoards];
  const { boardIds } = await seedStorage(page, { boards });
  await page.addInitScript(() => {
    crypto.getRandomValues = (target) => {
      new Uint16Array(target.buffer).set([1, 2, 3, 4, 6, 1, 5, 6, 2].map((face) => face - 1));
      return target;
    };
  });
  await page.goto(`/boards/${boardIds[0]}`);
  for (let rollIndex = 0; rollIndex < 4; rollIndex++) await getButton(page, "Roll all").click();
}

const getFigure = (page, name) => page.getByLabel(name, { exact: true });

test("without rolls, Stats says Roll to see stats", async ({ page }) => {
  await page.goto("/stats");
  await expect(page.getByText("Roll to see stats")).toBeVisible();
  await expect(getRadio(page, "This board")).toBeDisabled();
});

test("the summary has the count, mean, minimum, maximum and standard deviation", async ({
  page,
}) => {
  await rollKnownValues(page);
  await openTab(page, "Stats");
  // The population variance is (16 + 0 + 0 + 16) / 4 = 8.
  for (const figure of ["Rolls: 4", "Mean: 7", "Min: 3", "Max: 11", "Std dev: 2.83"]) {
    await expect(getFigure(page, figure)).toBeVisible();
  }
});

test("tapping a total's bar shows its count and percentage", async ({ page }) => {
  await rollKnownValues(page);
  await openTab(page, "Stats");
  for (const [total, expected] of [
    [3, "25.00%1 of 4"],
    [4, "0%0 of 4"],
    [7, "50.00%2 of 4"],
    [11, "25.00%1 of 4"],
  ]) {
    const { x, y } = await locateAxisLabel(page.getByRole("img", { name: "Rolled totals" }), total);
    await page.mouse.click(x, y - 40);
    await expect(page.getByText(`Total ${total} · ${expected} rolls`)).toBeVisible();
  }
});

test("each face has its count and percentage, beside a fair die's", async ({ page }) => {
  await rollKnownValues(page);
  await openTab(page, "Stats");
  await expect(page.getByText("A fair die: 16.67%")).toBeVisible();
  await expect(page.getByText("Face 1 · 25.00%2 of 8 throws")).toBeVisible();
  for (const face of [2, 3, 4, 5]) {
    await getButton(page, "Next face").click();
    await expect(page.getByText(`Face ${face} · 12.50%1 of 8 throws`)).toBeVisible();
  }
  await getButton(page, "Next face").click();
  await expect(page.getByText("Face 6 · 25.00%2 of 8 throws")).toBeVisible();
});

test("rolling one die adds one throw", async ({ page }) => {
  await rollKnownValues(page);
  await getDice(page).first().click();
  await openTab(page, "Stats");
  await expect(page.getByText("2 of 9 throws")).toBeVisible();
});

test("undo and redo change nothing", async ({ page }) => {
  await rollKnownValues(page);
  await getButton(page, "Undo").click();
  await getButton(page, "Undo").click();
  await getButton(page, "Redo").click();
  await openTab(page, "Stats");
  await expect(getFigure(page, "Rolls: 4")).toBeVisible();
});

test("Stats includes a roll that was made since it was last shown", async ({ page }) => {
  await page.goto("/");
  await createBoard(page, "Percentile");
  await addDice(page, 1, 100);
  await openTab(page, "Stats");
  await expect(page.getByText("Roll to see stats")).toBeVisible();
  await openTab(page, "Roll");
  await getButton(page, "Roll all").click();
  await openTab(page, "Stats");
  await expect(getFigure(page, "Rolls: 1")).toBeVisible();
});

test("a deleted board's rolls leave All boards", async ({ page }) => {
  await rollKnownValues(page, [{ name: "Other", pool: TWO_D6, rollCount: 10 }]);
  await openTab(page, "Stats");
  await getRadio(page, "All boards").click();
  await expect(getFigure(page, "Rolls: 14")).toBeVisible();

  await openTab(page, "Roll");
  await getButton(page, "Back").click();
  await getButton(page, "Options for Other").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete board").click();
  await openTab(page, "Stats");

  await expect(getFigure(page, "Rolls: 4")).toBeVisible();
});
