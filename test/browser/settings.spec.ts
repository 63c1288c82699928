import { expect, getButton, getRadio, seedStorage, test } from "./support/fixtures";

const LIGHT_THEME_TEXT = "rgb(34, 28, 43)";
const BOARD = { name: "Test board", pool: [{ sides: 6, count: 5 }], rollCount: 5000 };

async function chooseSetting(page, settingName, optionName) {
  await getRadio(page.getByRole("radiogroup", { name: settingName }), optionName).click();
}

test("the light theme survives a reload", async ({ page }) => {
  await page.goto("/settings");
  await chooseSetting(page, "Theme", "Light");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    LIGHT_THEME_TEXT,
  );
});

test("the system theme follows the device", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto("/settings");
  await chooseSetting(page, "Theme", "System");
  await page.emulateMedia({ colorScheme: "light" });
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    LIGHT_THEME_TEXT,
  );
});

test("storage used includes the roll log", async ({ page }) => {
  await seedStorage(page, { boards: [BOARD] });
  await page.goto("/");
  const storedLength = await page.evaluate(
    () => Object.entries(localStorage).flat().join("").length,
  );
  await getButton(page, "Settings").click();
  await expect(page.getByText(`${Math.ceil(storedLength / 1000)} KB of 5 MB`)).toBeVisible();
});

test("About has the version", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText(/^About Pipwright \d+\.\d+\.\d+$/)).toBeVisible();
});
