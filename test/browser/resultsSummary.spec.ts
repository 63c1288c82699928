import { expect, getButton, seedStorage, test } from "./support/fixtures";
import { defineEvent, openResults } from "./support/results";

const PAST_LIMIT_EVENT = defineEvent("30d10", "atLeastKFace 10 8");

test("the summary has the percentage, the count and 1 in N", async ({ page }) => {
  await openResults(page, defineEvent("3d8", "totalGte 15 and not containsFace 1"));
  await expect(page.getByTestId("exact-summary")).toContainText("37.11%190 of 512 · 1 in 2.7");
});

test("past 2,000,000 outcomes a result is Simulated only until Count exactly", async ({ page }) => {
  await openResults(page, PAST_LIMIT_EVENT);
  await expect(page.getByTestId("exact-summary")).toContainText("Simulated only");
  await expect(page.getByText("The split into successes and failures is simulated")).toBeVisible();

  await getButton(page, "Count exactly").click();

  await expect(page.getByTestId("exact-summary")).toContainText("41.12%");
});

test("Always count exactly needs no tap", async ({ page }) => {
  const settings = { shouldAlwaysCountExactly: true };
  const { eventIds } = await seedStorage(page, { events: [PAST_LIMIT_EVENT], settings });
  await page.goto(`/events/results/${eventIds[0]}`);
  await expect(page.getByTestId("exact-summary")).toContainText("41.12%");
});

test("a count past its budget says so and keeps the simulated result", async ({ page }) => {
  await openResults(
    page,
    defineEvent("200d100", "highestGte 100 7500 and ofAKind 6 5 4 and straight 12"),
  );
  await getButton(page, "Count exactly").click();
  await expect(page.getByTestId("exact-summary")).toContainText("Too large to count");
  await expect(page.getByTestId("simulated-summary")).toContainText("95%:");
});

test("cancelling 1,000,000 trials of 200d100 stores no result", async ({ page }) => {
  // Under a throttled CPU, the run cannot finish before the tap.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  await openResults(page, defineEvent("200d100", "totalGte 10500", { trials: 1_000_000 }));

  await getButton(page, "Cancel").click();

  await expect(page.getByTestId("simulated-summary")).toContainText("Cancelled");
  await expect(page.getByTestId("exact-summary")).toContainText("16.40%");
  await getButton(page, "Back").click();
  await expect(page.getByText("Not run")).toBeVisible();
});

test("a completed run shows as the last probability in the list", async ({ page }) => {
  await openResults(page, defineEvent("2d6", "totalEq 7"));
  await expect(page.getByTestId("simulated-summary")).toContainText("95%:");
  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /^Test event.*16\.67%/ })).toBeVisible();
});

test("a 401-digit count is copied in full", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openResults(page, defineEvent("200d100", "totalEq 200"));

  await page.getByText("1 of 10⁴⁰⁰ · 1 in 10⁴⁰⁰").click();

  await expect(page.getByText("Exact count copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`1 of ${10n ** 400n}`);
});
