import { fireEvent, screen } from "@testing-library/react-native";

import { parseQuery } from "../support/countQueries";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";

const EVENT = { ...parseQuery("3d8", "totalGte 15 and not containsFace 1"), trials: 1000 };

/** Charts draw their SVG only once they are measured. */
async function layOutPicture(name) {
  fireEvent(await screen.findByLabelText(name), "layout", {
    nativeEvent: { layout: { width: 330, height: 200 } },
  });
}

beforeEach(async () => {
  await renderApp({ events: [EVENT] });
  await pressControl("Simulate", "tab");
  await pressControl(new RegExp(`^${EVENT.name}`));
});

test("Totals reads out the next total", async () => {
  await layOutPicture("Chart of totals");
  await pressControl("Next total");
  expect(await screen.findByText("42 outcomes, 36 succeed")).toBeOnTheScreen();
});

test("Grid opens a cell down to single outcomes", async () => {
  await pressControl("Grid", "radio");
  await layOutPicture("Grid of outcomes");
  await pressControl("Open");
  expect(await screen.findByText("1 of 46 ways to roll 15")).toBeOnTheScreen();
});

test("Outcomes filters the successes", async () => {
  await pressControl("Outcomes", "radio");
  await pressControl("Succeeds", "radio");
  expect(await screen.findByText("190 outcomes")).toBeOnTheScreen();
});

test("First success has the expected attempts", async () => {
  await pressControl("First success", "radio");
  expect(await screen.findByLabelText("Expected attempts: 2.7")).toBeOnTheScreen();
});

test("What if reads out the chance with one die fewer", async () => {
  await pressControl("What if");
  await pressControl("Previous value");
  expect(await screen.findByText("2×D8 · 4.69%")).toBeOnTheScreen();
});
