import { DEMO_DATA } from "@/dev/demoData";

import { getBoardTotal, getDice, getHistoryEntries } from "./boards";
import { expect, getButton, getRadio, getTextbox, seedStorage } from "./fixtures";
import { defineEvent } from "./results";

const SCENE_DATA = {
  boards: DEMO_DATA.boards,
  events: [...DEMO_DATA.events, defineEvent("2d8 1d12", "totalGte 15 and not containsFace 1")],
};

const pressButton = (name) => (page) => getButton(page, name).first().click();
const chooseRadio = (name) => (page) => getRadio(page, name).click();
const fillField = (name, text) => (page) => getTextbox(page, name).fill(text);
const openDieMenu = (page) => getDice(page).first().dispatchEvent("contextmenu");
const openTally = (page) => getBoardTotal(page).click();
const openFirstRoll = (page) => getHistoryEntries(page).first().click();
const openOptions = pressButton(/^Options for/);

/** Every screen and sheet: its path, a text that shows once it is ready, and the steps to it. */
// prettier-ignore
export const SCENES = {
  "Boards": ["/", /Last total/],
  "New board": ["/", /Board name/, pressButton("Create board")],
  "Board options": ["/", /Rename/, openOptions],
  "Delete board": ["/", /for good/, openOptions, pressButton("Delete")],
  "Board": ["/boards/:boardId", /Roll all/],
  "Add die": ["/boards/:boardId", /How many/, pressButton("Add die")],
  "Die menu": ["/boards/:boardId", /Edit value/, openDieMenu],
  "Edit value": ["/boards/:boardId", /Save/, openDieMenu, pressButton("Edit value")],
  "Tally": ["/boards/:boardId", /Whole board/, openTally],
  "Pin odds": ["/boards/:boardId", /Create an event/, openTally, pressButton("Pin odds")],
  "Steps": ["/boards/:boardId/history", /Now/],
  "Rolls": ["/boards/:boardId/history", /Clear/, chooseRadio("Rolls")],
  "One roll": ["/boards/:boardId/history", /Thrown/, chooseRadio("Rolls"), openFirstRoll],
  "Join": ["/live", /Nickname/],
  "Live session": ["/live?boardId=:boardId", /Roll all/, pressButton("Start")],
  "Settings": ["/settings", /Theme/],
  "Stats": ["/stats", /throws/],
  "Events": ["/events", /Not run/],
  "Event options": ["/events", /Duplicate/, openOptions],
  "Export": ["/events", /Copy/, openOptions, pressButton("Export/share")],
  "Examples": ["/events/editor", /Well-known/, pressButton("Start from an example")],
  "Event editor": ["/events/editor/:eventId", /Dice pool/],
  "Add dice": ["/events/editor/:eventId", /^D40$/, pressButton("Add dice")],
  "Condition kinds": ["/events/editor/:eventId", /Total is at most/, pressButton(/change condition$/)],
  "Text editor": ["/events/text/:eventId", /Import as new/],
  "Text errors": ["/events/text", /Line 2/, fillField("Event text", "name: Test\npool: 2d5")],
  "Totals": ["/events/results/:eventId", /Simulated: /],
  "Grid": ["/events/results/:eventId", /^Open$/, chooseRadio("Grid")],
  "Outcomes": ["/events/results/:eventId", /\d outcomes|Too many/, chooseRadio("Outcomes")],
  "First success": ["/events/results/:eventId", /Expected attempts/, chooseRadio("First success")],
  "What if": ["/events/what-if/:eventId", /at least$|^Any value|^Out of reach/],
};

/** Opens a scene on the last board and the last event of `sampleData`. */
export async function openScene(page, sceneName, sampleData) {
  const [path, readyText, ...steps] = SCENES[sceneName];
  const { boardIds, eventIds } = await seedStorage(page, { ...SCENE_DATA, ...sampleData });
  await page.goto(path.replace(":boardId", boardIds.at(-1)).replace(":eventId", eventIds.at(-1)));
  for (const runStep of steps) await runStep(page);
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
}
