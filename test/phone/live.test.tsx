import { act, screen } from "@testing-library/react-native";

import { RandomSource } from "@/core/random";
import { ManualClock } from "@/dev/standIns/manualClock";
import { MemoryTransport } from "@/dev/standIns/memoryTransport";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { createRelay } from "@/server/relay";

import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";

const SAMPLE_DATA = { boards: [{ name: "Dungeon", pool: [{ sides: 6, count: 2 }], rollCount: 0 }] };

async function pressStart(serviceOverrides, condition = "healthy") {
  const clock = new ManualClock();
  const relay = createRelay(clock, new RandomSource(createSeededBytes(1)));
  const liveTransport = Object.assign(new MemoryTransport(relay, clock), { condition });
  await renderApp(SAMPLE_DATA, { clock, liveTransport, ...serviceOverrides });
  await pressControl(/^Dungeon/);
  await pressControl("Share live");
  await pressControl("Start");
  await act(async () => clock.advanceTime(1));
}

test("a build without a server says so and disables Join", async () => {
  await renderApp({}, { liveTransport: null });

  await pressControl("Live session");

  expect(await screen.findByText("No live server is set")).toBeVisible();
  expect(screen.getByRole("button", { name: "Join" })).toBeDisabled();
});

test("an unreachable server is explained", async () => {
  await pressStart({}, "refusing");

  expect(screen.getByText(/The live server could not be reached/)).toBeVisible();
});

test("Share code passes the code to the share sheet", async () => {
  const shareText = jest.fn(async () => true);
  await pressStart({ shareText });

  await pressControl("Share code");

  const code = screen.getByTestId("session-code").props.children;
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(code));
});

test("without a share sheet, Share code copies the code", async () => {
  await pressStart({ shareText: async () => false });

  await pressControl("Share code");

  expect(await screen.findByText("Code copied")).toBeVisible();
});
