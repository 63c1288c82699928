import { listSeriousViolations } from "./support/axe";
import { getBoardTotal, getDice, readDice } from "./support/boards";
import { expect, getButton, getTextbox, openTab } from "./support/fixtures";
import {
  getFeedEntries,
  getParticipants,
  interceptSockets,
  joinSession,
  openBoard,
  startSession,
  submitJoinForm,
  test,
} from "./support/live";

async function expectSameRoll(host, guest, expectedTitle, options) {
  await expect(getFeedEntries(guest).filter({ hasText: expectedTitle })).toBeVisible(options);
  const total = await getBoardTotal(host).innerText();
  for (const page of [host, guest]) {
    const entry = getFeedEntries(page).filter({ hasText: expectedTitle });
    await expect(entry).toHaveText(new RegExp(`\\d\\d:\\d\\d:\\d\\d${total}$`));
  }
  await expect.poll(() => readDice(guest)).toEqual(await readDice(host));
}

test.describe("with a host and a guest", () => {
  test.beforeEach(async ({ page, guestPage }) => joinSession(guestPage, await startSession(page)));

  test("acceptance check 11: the guest's feed shows the host's roll within 2 s", async ({
    page,
    guestPage,
  }) => {
    await getButton(page, "Roll all").click();

    await expectSameRoll(page, guestPage, "Host · Roll all", { timeout: 2_000 });
  });

  test("a guest's roll shows on both devices", async ({ page, guestPage }) => {
    await getButton(guestPage, "Roll all").click();

    await expectSameRoll(page, guestPage, "Rogue · Roll all");
  });

  test("a guest rolls one die by tapping it", async ({ page, guestPage }) => {
    await getDice(guestPage).first().click();

    await expectSameRoll(page, guestPage, "Rogue · Roll D20");
  });

  test("the host's undo on the Board screen reaches the guest's feed", async ({
    page,
    guestPage,
  }) => {
    await getButton(page, "Open board").click();
    await getButton(page, "Undo").click();

    await expect(getFeedEntries(guestPage).filter({ hasText: "Host · Undo" })).toBeVisible();
  });

  test("the host freezes a die on the Live screen", async ({ page, guestPage }) => {
    await getButton(page, "Roll all").click();
    await page.getByRole("switch", { name: "Freeze mode" }).click();
    await getDice(page).first().click();

    await expect(getDice(guestPage).first()).toHaveAccessibleName(/, frozen$/);
  });

  test("the session goes on while the host is on another tab", async ({ page, guestPage }) => {
    await openTab(page, "Simulate");
    await getButton(guestPage, "Roll all").click();
    await expect(getBoardTotal(guestPage)).toHaveText(/\d/);
    await openTab(page, "Roll");

    await expectSameRoll(page, guestPage, "Rogue · Roll all");
  });

  test("when the host leaves, the guest keeps the board and no nickname is stored", async ({
    page,
    guestPage,
  }) => {
    await getButton(guestPage, "Roll all").click();
    await expectSameRoll(page, guestPage, "Rogue · Roll all");
    const expectedDice = await readDice(page);

    await getButton(page, "Leave").click();
    await getButton(page, "Leave session").click();
    await expect(guestPage.getByText("The host closed the session.")).toBeVisible();
    await getButton(guestPage, "Open board").click();

    await expect.poll(() => readDice(guestPage)).toEqual(expectedDice);
    for (const device of [page, guestPage]) {
      const readStorage = () => device.evaluate(() => JSON.stringify(localStorage));
      await expect.poll(readStorage).toContain("Dungeon");
      expect(await readStorage()).not.toContain("Rogue");
    }
  });

  test("Share live is not offered during a session", async ({ page }) => {
    await getButton(page, "Open board").click();

    await expect(getButton(page, "Live session")).toBeVisible();
    await expect(getButton(page, "Share live")).toBeHidden();
  });

  test("deleting the shared board asks first, and ends the session", async ({
    page,
    guestPage,
  }) => {
    await getButton(page, "Open board").click();
    await expect(getButton(page, "Undo")).toBeVisible();
    await getButton(page, "Back").click();
    await getButton(page, "Options for Dungeon").click();
    await getButton(page, "Delete").click();
    await expect(page.getByText("This also ends the live session")).toBeVisible();

    await getButton(page, "Delete board").click();

    await expect(guestPage.getByText("The host closed the session.")).toBeVisible();
  });

  test("a session has no serious accessibility fault on a small phone", async ({ guestPage }) => {
    await guestPage.setViewportSize({ width: 320, height: 568 });
    await getButton(guestPage, "Roll all").click({ clickCount: 4 });
    await expect(getBoardTotal(guestPage)).toHaveText(/\d/);

    expect(await listSeriousViolations(guestPage)).toEqual([]);
  });
});

test("a guest sees Host reconnecting until the host is back", async ({ page, guestPage }) => {
  const hostSockets = await interceptSockets(page);
  await joinSession(guestPage, await startSession(page));

  await hostSockets.blockSockets();
  await expect(page.getByText("Reconnecting", { exact: true })).toBeVisible();
  await expect(guestPage.getByText("Host reconnecting")).toBeVisible();
  await expect(getButton(guestPage, "Roll all")).toBeDisabled();
  hostSockets.allowSockets();

  await expect(getParticipants(guestPage)).toHaveText(["Host", "Rogue (you)"]);
  await expect(getButton(guestPage, "Roll all")).toBeEnabled();
});

test("acceptance check 12: offline, Start and Join are disabled with No connection", async ({
  page,
  context,
}) => {
  await openBoard(page);
  await context.setOffline(true);

  await getButton(page, "Share live").click();

  await expect(page.getByText("No connection")).toBeVisible();
  await expect(getButton(page, "Start")).toBeDisabled();
  await expect(getButton(page, "Join")).toBeDisabled();
});

test("Start and Join come back with the network", async ({ page, context }) => {
  await openBoard(page);
  await getButton(page, "Share live").click();
  await context.setOffline(true);
  await expect(getButton(page, "Start")).toBeDisabled();

  await context.setOffline(false);

  await expect(getButton(page, "Start")).toBeEnabled();
  await expect(getButton(page, "Join")).toBeEnabled();
});

test("an unknown code is explained, and the typed text is kept", async ({ page }) => {
  await submitJoinForm(page, "000000", "Rogue");

  await expect(page.getByRole("alert")).toContainText("No session has this code.");
  await expect(getTextbox(page, "Nickname")).toHaveValue("Rogue");
});

test("a short code and a long nickname are explained beside their fields", async ({ page }) => {
  await submitJoinForm(page, "ACD", "x".repeat(21));

  await expect(page.getByRole("alert")).toHaveText([
    "Use at most 20 characters",
    "Enter the 6 characters that the host sees",
  ]);
});
