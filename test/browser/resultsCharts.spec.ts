import { expect, getButton, getRadio, test } from "./support/fixtures";
import { defineEvent, dragMouse, locateAxisLabel, openResults } from "./support/results";

const SEVEN = defineEvent("2d6", "totalEq 7");

test.describe("totals", () => {
  const getChart = (page) => page.getByRole("img", { name: "Chart of totals" });

  test("tapping a bar reads out its total", async ({ page }) => {
    await openResults(page, defineEvent("3d8", "totalGte 15 and not containsFace 1"));
    const { x, y } = await locateAxisLabel(getChart(page), 20);
    await page.mouse.click(x, y - 40);
    await expect(page.getByText("Total 20 · 2.93%15 outcomes, 15 succeed")).toBeVisible();
  });

  test("dragging moves the selection", async ({ page }) => {
    await openResults(page, SEVEN);
    await dragMouse(
      page,
      await locateAxisLabel(getChart(page), 3),
      await locateAxisLabel(getChart(page), 11),
    );
    await expect(page.getByText("Total 11 · 5.56%")).toBeVisible();
  });

  test("At least reads out the upper tail", async ({ page }) => {
    await openResults(page, SEVEN);
    await getRadio(page, "At least").click();
    await getButton(page, "Next total").click();
    await expect(page.getByText("At least 8 · 41.67%")).toBeVisible();
  });

  test("200d100 zooms in to one total", async ({ page }) => {
    await openResults(page, defineEvent("200d100", "totalGte 10500"));
    await expect(page.getByText(/^Total 10,500–10,549 · /)).toBeVisible();
    for (let zoomCount = 0; zoomCount < 3; zoomCount++) await getButton(page, "Zoom in").click();
    await expect(page.getByText("Total 10,500 · 0.06%")).toBeVisible();
  });

  test("200d100 zooms out to its whole range", async ({ page }) => {
    await openResults(page, defineEvent("200d100", "totalGte 10500"));
    await getButton(page, "Zoom out").click();
    await getButton(page, "Zoom out").click();
    await expect(getChart(page).getByText("20,000")).toBeVisible();
  });
});

test.describe("first success", () => {
  test("acceptance check 9: P(1) is 16.67% and the expected attempts are 6", async ({ page }) => {
    await openResults(page, SEVEN, "First success");
    await expect(page.getByText("Attempt 1 · 16.67%")).toBeVisible();
    await expect(page.getByLabel("Expected attempts: 6", { exact: true })).toBeVisible();
  });

  test("selecting in the chart selects the table row", async ({ page }) => {
    await openResults(page, SEVEN, "First success");
    const { x, y } = await locateAxisLabel(
      page.getByRole("img", { name: "Chart of first success" }),
      5,
    );
    await page.mouse.click(x, y - 40);
    await expect(getRadio(page, "Attempt 5: 8.04% on it, 59.81% by it")).toBeChecked();
  });

  test("an impossible event never succeeds", async ({ page }) => {
    await openResults(page, defineEvent("2d6", "totalGte 13"), "First success");
    await expect(
      page.getByText("Never succeeds", { exact: true }).filter({ visible: true }),
    ).toBeVisible();
  });
});

test("What if finds the dice for a 90% chance and applies them to the event", async ({ page }) => {
  await openResults(page, defineEvent("6d10", "atLeastKFace 3 8"));
  await getButton(page, "What if").click();
  await expect(page.getByText("16×D10 at least")).toBeVisible();
  await getButton(page, "Show").click();
  await expect(page.getByText("16×D10 · 90.06%")).toBeVisible();

  await getButton(page, "Apply to event").click();

  await expect(page.getByTestId("exact-summary")).toContainText("90.06%");
});
