import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

test("Roll all on a new board plays the roll haptic", async () => {
  const haptics = { playFeedback: jest.fn() };
  await renderApp({}, { haptics });
  await userEvent.press(screen.getByRole("button", { name: "Create board" }));
  await userEvent.type(await screen.findByLabelText("Board name"), "!", { submitEditing: true });
  await userEvent.press(await screen.findByRole("button", { name: "Add die" }));
  await userEvent.press(await screen.findByRole("button", { name: "Add 1×D6" }));

  await userEvent.press(await screen.findByRole("button", { name: "Roll all" }));

  expect(haptics.playFeedback).toHaveBeenLastCalledWith("roll");
});
