import { render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { createStandInServices } from "@/dev/standIns/services";

import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";

const BOARDS = [{ name: "Five dice", pool: [{ sides: 6, count: 5 }], rollCount: 12 }];

test("Stats counts the stored rolls", async () => {
  await renderApp({ boards: BOARDS });
  await pressControl("Stats", "tab");
  expect(await screen.findByLabelText("Rolls: 12")).toBeOnTheScreen();
});

test("with haptics off, a roll plays no feedback", async () => {
  const haptics = { playFeedback: jest.fn() };
  await renderApp({ boards: BOARDS, settings: { isHapticsEnabled: false } }, { haptics });
  await pressControl(/^Five dice/);
  await pressControl("Roll all");
  expect(haptics.playFeedback).not.toHaveBeenCalled();
});

test("Try again opens the app after storage failed at start-up", async () => {
  const listKeys = jest.fn().mockRejectedValue(new Error("The database is locked"));
  render(
    <App services={createStandInServices({ storage: { ...createMemoryStorage(), listKeys } })} />,
  );
  await screen.findByText("Storage could not be opened");

  listKeys.mockResolvedValue([]);
  await pressControl("Try again");

  expect(await screen.findByText("No boards yet")).toBeOnTheScreen();
});
