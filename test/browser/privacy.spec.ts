import { expect, test } from "@playwright/test";

import { monitorContext } from "./support/fixtures";
import { openScene } from "./support/scenes";

test("a live session connects only to the app's origin and the live server", async ({
  context,
}) => {
  const problems = monitorContext(context);
  await openScene(await context.newPage(), "Live session");
  expect(problems).toEqual([]);
});

test("the monitor that every browser test runs under reports a third party", async ({
  context,
}) => {
  const problems = monitorContext(context);
  // Answered by this route, so the request never reaches the network.
  await context.route("**", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  const page = await context.newPage();
  await page.goto("http://third-party.invalid/");
  expect(problems).toContain("Request to a third party: http://third-party.invalid/");
});
