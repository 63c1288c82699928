import { expect, getButton, getRadio, getTextbox, test } from "./support/fixtures";
import { defineEvent, openResults } from "./support/results";

const LARGEST_LIST = defineEvent("3d100 1d2", "containsFace 2");

const getRows = (page) => page.getByTestId("outcome-list").getByRole("button");

test("in any order, a full house is 30 combinations of 10 ways", async ({ page }) => {
  await openResults(page, defineEvent("5d6", "ofAKind 3 2"), "Outcomes");
  await getRadio(page, "Succeeds").click();
  await page.getByRole("switch", { name: "Any order" }).click();
  await expect(page.getByText("30 combinations · 300 outcomes")).toBeVisible();

  await getRows(page).first().click();

  await expect(page.getByText("Succeeds · 10 of 7,776 outcomes · 1 in 778")).toBeVisible();
});

test("the list filters by the total that is selected in the chart", async ({ page }) => {
  await openResults(page, defineEvent("3d8", "totalGte 15 and not containsFace 1"));
  await getButton(page, "Next total").click();
  await getRadio(page, "Outcomes").click();
  await page.getByRole("switch", { name: "Total 16 only" }).click();
  await getRadio(page, "Fails").click();
  await expect(getRows(page)).toHaveCount(6);
});

test("Last page reaches outcome 2,000,000", async ({ page }) => {
  await openResults(page, LARGEST_LIST, "Outcomes");
  await getButton(page, "Last page").click();
  await expect(getRows(page).last()).toHaveAccessibleName(/^2 \+ 100 \+ 100 \+ 100 = 302/);
});

test("Go to row selects the outcome of that rank", async ({ page }) => {
  await openResults(page, LARGEST_LIST, "Outcomes");
  await page.getByRole("button", { name: "Go to row" }).click();
  await getTextbox(page, "Row number").fill("1000001");
  await getButton(page, "Go").click();
  await expect(page.getByText("Succeeds · 1 of 4 ways to roll 5")).toBeVisible();
});

test("past 2,000,000 outcomes it says why there is no list", async ({ page }) => {
  await openResults(page, defineEvent("3d100 1d3", "totalGte 150"), "Outcomes");
  await expect(page.getByText("These dice have 3,000,000 outcomes")).toBeVisible();
});
