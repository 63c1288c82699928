import { expect, getButton, getRadio, test } from "./support/fixtures";
import { defineEvent, dragMouse, locateAxisLabel, openResults } from "./support/results";

const HIGH_WITHOUT_ONE = defineEvent("3d8", "totalGte 15 and not containsFace 1");

const getGrid = (page) => page.getByRole("img", { name: "Grid of outcomes" });
const getReadout = (page) => page.getByTestId("cell-readout");

/** Column headers precede row headers, which precede the cells. */
async function tapCell(page, row, column) {
  const { x } = await locateAxisLabel(getGrid(page), column, 0);
  const { y } = await locateAxisLabel(getGrid(page), row, 1);
  await page.mouse.click(x, y);
}

test("a cell of two dice reads out its outcome", async ({ page }) => {
  await openResults(page, defineEvent("2d6", "totalEq 7"), "Grid");
  await tapCell(page, 3, 5);
  await expect(getReadout(page)).toContainText("Chance 2.78%1 of 5 ways to roll 8Fails");
});

test("one die is a strip", async ({ page }) => {
  await openResults(page, defineEvent("1d20", "totalGte 15"), "Grid");
  await getButton(page, "Previous cell").click();
  await expect(getReadout(page)).toContainText("The only way to roll 14Fails");
});

test("a heat map cell reads out the chance given its two dice", async ({ page }) => {
  await openResults(page, HIGH_WITHOUT_ONE, "Grid");
  await tapCell(page, 4, 6);
  await expect(getReadout(page)).toContainText("50.00%4 of 8 succeed");
});

test("Open holds a cell's dice, and Release returns to that cell", async ({ page }) => {
  await openResults(page, HIGH_WITHOUT_ONE, "Grid");
  await tapCell(page, 4, 6);
  await getButton(page, "Open").click();
  await expect(getReadout(page).getByRole("img", { name: "D8 4, D8 6, D8 5" })).toBeVisible();

  await getButton(page, "Release").click();

  await expect(getReadout(page)).toContainText("4 of 8 succeed");
});

test("the user chooses the dice of a heat map", async ({ page }) => {
  await openResults(page, defineEvent("2d6 1d20", "totalGte 15"), "Grid");
  await getButton(page, "Columns: D6").click();
  await getRadio(page, "D20").click();
  await expect(getReadout(page).getByRole("img", { name: "D6 1, D20 13" })).toBeVisible();
  await expect(getReadout(page)).toContainText("6 of 6 succeed");
});

test("a zoomed D100×D100 grid pans with its headers", async ({ page }) => {
  await openResults(page, defineEvent("2d100", "allEqual"), "Grid");
  await getButton(page, "Zoom in").click();
  await getButton(page, "Zoom in").click();
  const firstHeader = getGrid(page).locator("text").first();
  await expect(firstHeader).toHaveText("1");

  await dragMouse(
    page,
    await locateAxisLabel(getGrid(page), 9),
    await locateAxisLabel(getGrid(page), 2),
  );

  await expect(firstHeader).toHaveText(/^[78]$/);
});
