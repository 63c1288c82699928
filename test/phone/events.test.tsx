import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { EXAMPLE_EVENTS } from "@/domain/events";

import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";

const FULL_HOUSE = EXAMPLE_EVENTS.find((event) => event.name === "Full house");

async function openEvents(serviceOverrides = {}) {
  await renderApp({ events: [FULL_HOUSE] }, serviceOverrides);
  await pressControl("Simulate", "tab");
}

async function shareFullHouse() {
  await pressControl("Options for Full house");
  await pressControl("Export/share");
  await pressControl("Share");
}

afterEach(() => jest.restoreAllMocks());

test("an event that is built by tapping runs with the chance that the editor showed", async () => {
  await openEvents();
  await pressControl("New event");
  await pressControl("Increase D6 count");
  await pressControl(/change condition$/);
  await pressControl("All dice equal", "radio");
  await pressControl("1k", "radio");
  expect(await screen.findByText("Exact 2.78% · 6 of 216 outcomes")).toBeOnTheScreen();

  // Synchronous, so that the run updates the screen only while `findByText` waits.
  fireEvent.press(screen.getByRole("button", { name: "Run" }));

  await screen.findByText(/^95%: /);
  expect(screen.getByTestId("exact-summary")).toHaveTextContent(/2\.78%/);
});

test("the hardware back button asks before it discards changes", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openEvents();
  await pressControl("New event");
  await pressControl("Increase Total");

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("Share passes the event's text to the share sheet", async () => {
  const shareFile = jest.fn(async () => {});
  await openEvents({ files: { shareFile } });
  await shareFullHouse();
  expect(shareFile).toHaveBeenCalledWith({
    name: "Full-house.txt",
    text: "name: Full house\npool: 5d6\ncondition: ofAKind 3 2\ntrials: 100000\n",
  });
});

test("a failed share is reported", async () => {
  await openEvents({ files: { shareFile: () => Promise.reject(new Error("No space")) } });
  await shareFullHouse();
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test("a cancelled pick leaves the typed text and opens no sheet", async () => {
  await openEvents({ files: { pickFile: async () => null } });
  await pressControl("Import text");
  await userEvent.paste(screen.getByLabelText("Event text"), "name: Typed");
  await pressControl("Pick a file");
  expect(screen.getByLabelText("Event text")).toHaveDisplayValue("name: Typed");
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("the keyboard neither capitalises nor corrects event text", async () => {
  await openEvents();
  await pressControl("Import text");
  expect(screen.getByLabelText("Event text").props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
  });
});
