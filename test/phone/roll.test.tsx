import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";

const haptics = { playFeedback: jest.fn() };

const getDice = () => screen.getAllByRole("button", { name: /^D6, / });

/** The tray has two columns of 180 points. */
async function touchSecondDie(gestureTestId) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 270, y: 50 }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

beforeEach(async () => {
  haptics.playFeedback.mockClear();
  await renderApp({}, { haptics });
  await pressControl("Create board");
  await userEvent.type(await screen.findByLabelText("Board name"), "!", { submitEditing: true });
  await pressControl("Add die");
  await pressControl("Increase Number of dice");
  await pressControl("Add 2×D6");
  fireEvent(await screen.findByTestId("dice-tray"), "layout", {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
  // The gesture handler library takes over new callbacks in a `setImmediate`.
  await act(() => new Promise(setImmediate));
});

test("Roll all gives every die a value and plays the roll haptic", async () => {
  await pressControl("Roll all");

  expect(screen.getAllByRole("button", { name: /^D6, [1-6]$/ })).toHaveLength(2);
  expect(haptics.playFeedback).toHaveBeenLastCalledWith("roll");
});

test("a tap rolls only the die under the finger", async () => {
  await touchSecondDie("die-tap");

  expect(getDice()[0]).toHaveAccessibleName("D6, not rolled");
  expect(getDice()[1]).toHaveAccessibleName(/^D6, [1-6]$/);
});

test("a long press leads to Edit value, which changes the total", async () => {
  await touchSecondDie("die-long-press");
  await pressControl("Edit value");
  await userEvent.type(await screen.findByLabelText("Value"), "5");
  await pressControl("Save");

  expect(getDice()[1]).toHaveAccessibleName("D6, 5");
  expect(screen.getByTestId("board-total")).toHaveTextContent("5");
});

test("a screen reader rolls and freezes a die through its actions", () => {
  for (const actionName of ["activate", "toggleFreeze"]) {
    fireEvent(getDice()[0], "accessibilityAction", { nativeEvent: { actionName } });
  }
  expect(getDice()[0]).toHaveAccessibleName(/^D6, [1-6], frozen$/);
});

test("History keeps an undone roll in its steps and in its log", async () => {
  await pressControl("Roll all");
  await pressControl("Undo");
  await pressControl("History");
  expect(await screen.findByText("Step 2 of 3")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("radio", { name: "Rolls" }));
  expect(await screen.findByText("1 roll in all")).toBeOnTheScreen();
});
