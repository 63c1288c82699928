import { chooseDieAction, getDice, openTally } from "./support/boards";
import { expect, getButton, getTextbox, seedStorage, test } from "./support/fixtures";
import { defineEvent } from "./support/results";

async function editDice(page, values) {
  for (const [dieIndex, value] of values.entries()) {
    await chooseDieAction(page, dieIndex, "Edit value");
    await getTextbox(page, "Value").fill(String(value));
    await getButton(page, "Save").click();
  }
}

async function chooseInPinSheet(page, actionName) {
  await openTally(page);
  await getButton(page, "Pin odds").click();
  await getButton(page, actionName).click();
}

test.beforeEach(async ({ page }) => {
  const { boardIds } = await seedStorage(page, {
    boards: [{ name: "Five dice", pool: [{ sides: 6, count: 5 }], rollCount: 1 }],
    events: [defineEvent("5d6", "ofAKind 3 2", { name: "Full house" })],
  });
  await page.goto(`/boards/${boardIds[0]}`);
  await chooseInPinSheet(page, "Full house");
});

test("a pinned event survives a reload", async ({ page }) => {
  await page.reload();
  await expect(page.getByTestId("pinned-odds")).toContainText("3.86% · 300 of 7,776");
});

test("with three 3s frozen, a full house is 5 of 36", async ({ page }) => {
  await editDice(page, [3, 3, 3, 3]);
  await page.getByRole("switch", { name: "Freeze mode" }).click();
  for (const dieIndex of [0, 1, 2]) await getDice(page).nth(dieIndex).click();
  await expect(page.getByTestId("pinned-odds")).toContainText("Not metNext roll 13.89% · 5 of 36");
});

test("the board says when its dice meet the event", async ({ page }) => {
  await editDice(page, [3, 3, 3, 5, 5]);
  await expect(page.getByTestId("pinned-odds").getByText("Met", { exact: true })).toBeVisible();
});

test("unpinning removes the odds", async ({ page }) => {
  await chooseInPinSheet(page, "Unpin Full house");
  await expect(page.getByTestId("pinned-odds")).toBeHidden();
});

test("an example that uses the board's dice is pinned in one tap", async ({ page }) => {
  await chooseInPinSheet(page, "Large straight");
  await expect(page.getByTestId("pinned-odds")).toContainText("3.09% · 240 of 7,776");
});
