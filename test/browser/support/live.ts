import {
  expect,
  getButton,
  getTextbox,
  monitorContext,
  seedStorage,
  test as appTest,
} from "./fixtures";

/** `guestPage` is in a second browser context, with its own storage and sockets. */
export const test = appTest.extend({
  guestPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const problems = monitorContext(context);
    await runTest(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export async function openBoard(page) {
  const boards = [{ name: "Dungeon", pool: [{ sides: 20, count: 3 }], rollCount: 0 }];
  const { boardIds } = await seedStorage(page, { boards });
  await page.goto(`/boards/${boardIds[0]}`);
  await expect(getButton(page, "Share live")).toBeVisible();
}

/** Returns the session's code. */
export async function startSession(page) {
  await openBoard(page);
  await getButton(page, "Share live").click();
  await getButton(page, "Start").click();
  return page.getByTestId("session-code").innerText();
}

export async function submitJoinForm(page, code, nickname) {
  await page.goto("/");
  await getButton(page, "Live session").click();
  await getTextbox(page, "Code").fill(code);
  await getTextbox(page, "Nickname").fill(nickname);
  await getButton(page, "Join").click();
}

export async function joinSession(page, code) {
  await submitJoinForm(page, code.toLowerCase(), "Rogue");
  await expect(page.getByRole("heading", { name: "Dungeon" })).toBeVisible();
}

export function getFeedEntries(page) {
  return page.getByTestId("feed-entry");
}

export function getParticipants(page) {
  return page.getByRole("list", { name: "Participants" }).getByRole("listitem");
}

/** Routes the page's sockets to the real server, except while they are blocked. */
export async function interceptSockets(page) {
  let isBlocked = false;
  let serverRoute;
  await page.routeWebSocket(/./, async (route) => {
    if (isBlocked) await route.close();
    else serverRoute = route.connectToServer();
  });
  return {
    async blockSockets() {
      isBlocked = true;
      await serverRoute.close();
    },
    allowSockets() {
      isBlocked = false;
    },
  };
}
