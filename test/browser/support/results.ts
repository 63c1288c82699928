import { parseEventText } from "@/domain/events";

import { getRadio, seedStorage } from "./fixtures";

export function defineEvent(pool, condition, { name = "Test event", trials = 2000 } = {}) {
  return parseEventText(`name: ${name}\npool: ${pool}\ncondition: ${condition}\ntrials: ${trials}`)
    .event;
}

/** Stores `event` and opens its results, on the view named `viewName` if there is one. */
export async function openResults(page, event, viewName) {
  const { eventIds } = await seedStorage(page, { events: [event] });
  await page.goto(`/events/results/${eventIds[0]}`);
  if (viewName) await getRadio(page, viewName).click();
}

/** Returns the page position of the centre of the first axis label that reads `text`. */
export async function locateAxisLabel(chart, text, occurrenceIndex = 0) {
  await chart.scrollIntoViewIfNeeded();
  const box = await chart
    .getByText(String(text), { exact: true })
    .nth(occurrenceIndex)
    .boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}
