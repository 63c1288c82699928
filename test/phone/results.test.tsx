import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { parseQuery } from "../support/countQueries";
import { renderApp } from "../support/renderApp";

const EVENT = { ...parseQuery("3d8", "totalGte 15 and not containsFace 1"), trials: 1000 };

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Charts draw their SVG only once they are measured. */
async function layOutPicture(name) {
  fireEvent(await screen.findByLabelText(name), "layout", {
    nativeEvent: { layout: { width: 330, height: 200 } },
  });
}

beforeEach(async () => {
  await renderApp({ events: [EVENT] });
  await pressControl("tab", "Simulate");
  await pressControl("button", new RegExp(`^${EVENT.name}`));
});

test("Totals reads out the next total", async () => {
  await layOutPicture("Chart of totals");
  await pressControl("button", "Next total");
  expect(await screen.findByText("42 outcomes, 36 succeed")).toBeOnTheScreen();
});

test("Grid opens a cell down to single outcomes", async () => {
  await pressControl("radio", "Grid");
  await layOutPicture("Grid of outcomes");
  await pressControl("button", "Open");
  expect(await screen.findByText("1 of 46 ways to roll 15")).toBeOnTheScreen();
});

test("Outcomes filters the successes", async () => {
  await pressControl("radio", "Outcomes");
  await pressControl("radio", "Succeeds");
  expect(await screen.findByText("190 outcomes")).toBeOnTheScreen();
});

test("First success has the expected attempts", async () => {
  await pressControl("radio", "First success");
  expect(await screen.findByLabelText("Expected attempts: 2.7")).toBeOnTheScreen();
});

test("What if reads out the chance with one die fewer", async () => {
  await pressControl("button", "What if");
  await pressControl("button", "Previous value");
  expect(await screen.findByText("2×D8 · 4.69%")).toBeOnTheScreen();
});
