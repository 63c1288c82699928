import { EXAMPLE_EVENTS } from "@/domain/events";

import {
  chooseConditionKind,
  chooseEventAction,
  expectEventCards,
  getClauseCard,
  getEventCards,
  openEvents,
  SEVEN_EVENT,
} from "./support/events";
import {
  expect,
  fixRandomBytes,
  getButton,
  getRadio,
  getTextbox,
  openTab,
  test,
} from "./support/fixtures";

test("acceptance check 8: 2d6 with total 7 is 16.67%, inside the simulated interval", async ({
  page,
}) => {
  await fixRandomBytes(page, 1);
  await page.goto("/");
  await openTab(page, "Simulate");
  await expect(page.getByText("Create your first event")).toBeVisible();
  await getButton(page, "New event").click();
  await getTextbox(page, "D6 count").fill("2");
  await chooseConditionKind(page, "Total is exactly");
  await getTextbox(page, "Total").fill("7");
  await getButton(page, "Run").click();

  await expect(page.getByTestId("exact-summary")).toContainText("16.67%");
  const intervalText = await page.getByText(/^95%: /).textContent();
  const [low, high] = intervalText.match(/\d+\.\d+/g).map(Number);
  expect(low).toBeLessThan(16.67);
  expect(high).toBeGreaterThan(16.67);
});

test.describe("the editor", () => {
  test("builds a joined event by tapping, which is still there after a reload", async ({
    page,
  }) => {
    await openEvents(page);
    await getButton(page, "New event").click();
    await getTextbox(page, "Name").fill("High without a one");
    await getButton(page, "Remove D6").click();
    await getButton(page, "Add dice").click();
    await getButton(page, "D8").click();
    await getButton(page, "D8, 1 in the pool").click();
    await getButton(page, "Done").click();
    await getButton(page, "Increase D8 count").click();
    for (let total = 7; total < 15; total++) await getButton(page, "Increase Total").click();
    await getButton(page, "Add condition").click();
    await getRadio(page, "Contains a face").click();
    for (let face = 6; face > 1; face--) await getButton(page, "Decrease Face").click();
    await getClauseCard(page, 2).getByRole("switch", { name: "Not" }).click();
    await expect(getButton(page, "Run")).toContainText("Exact 37.11% · 190 of 512 outcomes");
    await getButton(page, "Save").click();
    await expect(page).toHaveURL("/events");

    await page.reload();

    await expect(getEventCards(page)).toContainText("Total is at least 15 and no die shows a 1");
    await expect(getEventCards(page)).toContainText("Not run");
    await chooseEventAction(page, "High without a one", "Edit");
    await expect(getButton(page, "Run")).toContainText("190 of 512");
  });

  test("counts again when Any becomes All", async ({ page }) => {
    await openEvents(page);
    await getButton(page, "Start from an example").click();
    await getButton(page, "Natural in craps").click();
    await expect(getButton(page, "Run")).toContainText("22.22% · 8 of 36");
    await getRadio(page, "All").click();
    await expect(getButton(page, "Run")).toContainText("Never succeeds");
  });

  test("adds an optional field to make a full house", async ({ page }) => {
    await page.goto("/events/editor");
    await getTextbox(page, "D6 count").fill("5");
    await chooseConditionKind(page, "Matching sets");
    await getButton(page, "Increase Set size").click();
    await getButton(page, "Add second set").click();
    await expect(getButton(page, "Run")).toContainText("300 of 7,776");
  });

  for (const [shouldAlwaysCountExactly, expected] of [
    [false, "Simulated only"],
    [true, "Exact 99.998%"],
  ]) {
    test(`reads "${expected}" for 60d6 with a 6, as the setting says`, async ({ page }) => {
      await openEvents(page, { settings: { shouldAlwaysCountExactly } });
      await getButton(page, "New event").click();
      await getTextbox(page, "D6 count").fill("60");
      await chooseConditionKind(page, "Contains a face");
      await expect(getButton(page, "Run")).toContainText(expected);
    });
  }

  for (const [label, text, expected] of [
    ["Name", "x".repeat(41), "Use at most 40 characters"],
    ["D6 count", "201", "Enter a whole number from 1 to 200"],
    ["Total", "3.5", "Enter a whole number from 0 to 20,000"],
    ["Trials", "999", "Enter a whole number from 1,000 to 1,000,000"],
  ]) {
    test(`keeps and explains an invalid ${label}, and disables Run`, async ({ page }) => {
      await page.goto("/events/editor");
      await getTextbox(page, label).fill(text);
      await getTextbox(page, label).blur();
      await expect(page.getByRole("alert")).toHaveText(expected);
      await expect(getTextbox(page, label)).toHaveValue(text);
      await expect(getButton(page, "Run")).toBeDisabled();
    });
  }

  test("copies the dice of the board that was opened last", async ({ page }) => {
    const board = { name: "Rogue", pool: [{ sides: 20, count: 3 }], rollCount: 0 };
    await openEvents(page, { boards: [board] });
    await getButton(page, "New event").click();
    await expect(getButton(page, "Use current board")).toBeDisabled();
    await openTab(page, "Roll");
    await page.getByRole("button", { name: /^Rogue,/ }).click();
    await openTab(page, "Simulate");
    await getButton(page, "Use current board").click();
    await expect(page.getByText("3 dice · totals 3–60")).toBeVisible();
  });
});

test.describe("leaving the editor with unsaved changes", () => {
  test.beforeEach(async ({ page }) => {
    await openEvents(page, { events: [SEVEN_EVENT] });
    await chooseEventAction(page, "Seven", "Edit");
    await getButton(page, "Increase Total").click();
  });

  for (const [control, leaveEditor] of Object.entries({
    "the header's Back": (page) => getButton(page, "Back").click(),
    "the browser's Back": (page) => page.goBack(),
    "the Simulate tab": (page) => openTab(page, "Simulate"),
  })) {
    test(`by ${control} can be cancelled`, async ({ page }) => {
      await leaveEditor(page);
      await getButton(page, "Keep editing").click();
      await expect(getTextbox(page, "Total")).toHaveValue("8");
      await expect(page).toHaveURL(/\/events\/editor\//);
    });

    test(`by ${control} discards them once confirmed`, async ({ page }) => {
      await leaveEditor(page);
      await getButton(page, "Discard changes").click();
      await expect(getEventCards(page)).toContainText("Total is exactly 7");
    });
  }

  test("by a reload makes the browser ask", async ({ page }) => {
    const dialogTypes = [];
    page.on("dialog", (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await page.reload();
    expect(dialogTypes).toEqual(["beforeunload"]);
  });

  test("does not ask once the changes are reverted", async ({ page }) => {
    await getButton(page, "Decrease Total").click();
    await getButton(page, "Back").click();
    await expect(getEventCards(page)).toBeVisible();
  });
});

test.describe("the list", () => {
  test("duplicates an event", async ({ page }) => {
    await openEvents(page, { events: [SEVEN_EVENT] });
    await chooseEventAction(page, "Seven", "Duplicate");
    await expectEventCards(page, [/^Seven copy2×D6/, /^Seven2×D6/]);
  });

  test("deletes an event after a confirmation", async ({ page }) => {
    await openEvents(page, { events: [SEVEN_EVENT] });
    await chooseEventAction(page, "Seven", "Delete");
    await getButton(page, "Delete event").click();
    await expect(page.getByText("Create your first event")).toBeVisible();
  });

  test("finds an event by its dice", async ({ page }) => {
    await openEvents(page, { events: EXAMPLE_EVENTS });
    await getTextbox(page, "Search events").fill("7d10");
    await expectEventCards(page, [/^Three successes/]);
  });
});
