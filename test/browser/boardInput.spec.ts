import { sum } from "d3-array";

import {
  addDice,
  chooseDieAction,
  getBoardTotal,
  getDice,
  getHistoryEntries,
  openRolls,
  openSeededBoard,
  readDice,
  readValues,
} from "./support/boards";
import { expect, getButton, getTextbox, test } from "./support/fixtures";

/** Returns a handle to the set of indexes of the dice whose transform changes from now on. */
function observeMovedDice(page) {
  return page.evaluateHandle(() => {
    const movedIndexes = new Set();
    document.querySelectorAll("[data-testid=die-body]").forEach((body, index) => {
      new MutationObserver(() => {
        if (!new DOMMatrix(body.style.transform).isIdentity) movedIndexes.add(index);
      }).observe(body, { attributeFilter: ["style"] });
    });
    return movedIndexes;
  });
}

test("adding 50 dice to 180 adds none and shows Board limit reached", async ({ page }) => {
  await openSeededBoard(page, { count: 180 });
  await expect(getButton(page, "Add die")).toBeInViewport();
  await addDice(page, 50, 6);

  await expect(page.getByText("Board limit reached")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getDice(page)).toHaveCount(180);
});

test("Save is disabled for each value that a D100 lacks", async ({ page }) => {
  await openSeededBoard(page, { count: 1, sides: 100 });
  await chooseDieAction(page, 0, "Edit value");
  for (const text of ["0", "101", "3.5", "1e1", ""]) {
    await getTextbox(page, "Value").fill("100");
    await expect(getButton(page, "Save")).toBeEnabled();
    await getTextbox(page, "Value").fill(text);
    await expect(getButton(page, "Save")).toBeDisabled();
  }
});

test("ten fast taps on Roll all log ten rolls, and the board shows the last", async ({ page }) => {
  await openSeededBoard(page, { count: 5, sides: 100, rollCount: 0 });
  await getButton(page, "Roll all").click({ clickCount: 10 });
  const shownTotal = sum(await readValues(page));

  await openRolls(page);

  await expect(page.getByText("10 rolls in all")).toBeVisible();
  await expect(getHistoryEntries(page).first()).toHaveAccessibleName(RegExp(` ${shownTotal}$`));
});

test("ten fast taps on one die log ten rolls", async ({ page }) => {
  await openSeededBoard(page, { count: 2, rollCount: 0 });
  await getDice(page).last().click({ clickCount: 10 });
  await openRolls(page);
  await expect(page.getByText("10 rolls in all")).toBeVisible();
});

test("tapping one of ten dice leaves the other nine unchanged", async ({ page }) => {
  await openSeededBoard(page, { count: 10, sides: 100 });
  const previousValues = await readValues(page);
  await getDice(page).nth(6).click();

  await expect.poll(() => readValues(page)).not.toEqual(previousValues);
  expect((await readValues(page)).toSpliced(6, 1)).toEqual(previousValues.toSpliced(6, 1));
});

test("a D2 that repeats its value tumbles, and a frozen die does not move", async ({ page }) => {
  await openSeededBoard(page, { count: 6, sides: 2 });
  await chooseDieAction(page, 0, "Freeze");
  const previousValues = await readValues(page);
  const movedIndexes = await observeMovedDice(page);

  await getButton(page, "Roll all").click();

  const values = await readValues(page);
  expect(values.some((value, index) => index > 0 && value === previousValues[index])).toBe(true);
  await expect.poll(() => movedIndexes.evaluate((set) => [...set].sort())).toEqual([1, 2, 3, 4, 5]);
});

test("a die whose tumble is interrupted by the next roll ends upright", async ({ page }) => {
  await openSeededBoard(page, { count: 4 });
  await getButton(page, "Roll next").click({ clickCount: 4, delay: 60 });

  const areUpright = (bodies) =>
    bodies.map(({ style }) => new DOMMatrix(style.transform).isIdentity);
  await expect
    .poll(() => page.getByTestId("die-body").evaluateAll(areUpright))
    .toEqual(Array(4).fill(true));
});

test("the die that Roll next would roll is marked", async ({ page }) => {
  await openSeededBoard(page, { count: 3 });
  await getButton(page, "Roll next").click();
  await expect(getDice(page).nth(1)).toHaveAttribute("aria-current", "true");
});

test("dice that are out of view are rolled too", async ({ page }) => {
  await openSeededBoard(page, { count: 200, rollCount: 0 });
  await getButton(page, "Roll all").click();
  const expectedTotal = Number(await getBoardTotal(page).textContent());
  await expect.poll(async () => sum(await readValues(page))).toBe(expectedTotal);
});

for (const key of ["Enter", "Space"]) {
  test(`${key} rolls the focused die once`, async ({ page }) => {
    await openSeededBoard(page, { count: 3, rollCount: 0 });
    await getDice(page).last().press(key);

    expect(await readValues(page)).toEqual([null, null, expect.any(Number)]);
    await openRolls(page);
    await expect(page.getByText("1 roll in all")).toBeVisible();
  });
}

test("F freezes the focused die, and a tap then says why it does not roll", async ({ page }) => {
  await openSeededBoard(page, { count: 2 });
  await getDice(page).last().press("f");
  await getDice(page).last().click();
  await expect(page.getByText("Frozen dice keep their value")).toBeVisible();
});

test("a right click opens the menu of a die", async ({ page }) => {
  await openSeededBoard(page, { count: 3, sides: 100 });
  // react-native-web logs a warning if the first click on a page is a right click.
  await getButton(page, "Roll all").click();
  const expectedDice = (await readDice(page)).toSpliced(1, 1);
  await getDice(page).nth(1).click({ button: "right" });
  await getButton(page, "Remove").click();
  expect(await readDice(page)).toEqual(expectedDice);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a swipe scrolls a full tray and rolls no die", async ({ page, context }) => {
    await openSeededBoard(page, { count: 200, rollCount: 0 });
    const { x, y } = await getDice(page).nth(38).boundingBox();
    const session = await context.newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });

    await sendTouch("touchStart", [{ x, y }]);
    for (const distance of [20, 100, 200]) await sendTouch("touchMove", [{ x, y: y - distance }]);
    await sendTouch("touchEnd", []);

    await expect(getDice(page).first()).not.toBeInViewport();
    await expect(getBoardTotal(page)).toHaveText("–");
  });

  test("a tap in a scrolled tray rolls the die under the finger", async ({ page }) => {
    await openSeededBoard(page, { count: 200, rollCount: 0 });
    await getDice(page).last().tap();
    await expect
      .poll(() => readValues(page))
      .toEqual([...Array(199).fill(null), expect.any(Number)]);
  });
});
