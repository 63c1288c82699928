import {
  expect,
  fixRandomBytes,
  getButton,
  getRadio,
  getTextbox,
  openTab,
  test,
} from "./support/fixtures";

test("acceptance check 8: 2d6 with total 7 is 16.67%, inside the simulated interval", async ({
  page,
}) => {
  await fixRandomBytes(page, 1);
  await page.goto("/");
  await openTab(page, "Simulate");
  await expect(page.getByText("Create your first event")).toBeVisible();
  await getButton(page, "New event").click();
  await getTextbox(page, "D6 count").fill("2");
  await getRadio(page, "Total is exactly").click();
  await getTextbox(page, "Total").fill("7");
  await getButton(page, "Run").click();

  await expect(page.getByTestId("exact-summary")).toContainText("16.67%");
  const intervalText = await page.getByText(/^95%: /).textContent();
  const [low, high] = intervalText.match(/\d+\.\d+/g).map(Number);
  expect(low).toBeLessThan(16.67);
  expect(high).toBeGreaterThan(16.67);
});
