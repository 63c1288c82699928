import { listSeriousViolations } from "./support/axe";
import { expect, test } from "./support/fixtures";
import { openScene, SCENES } from "./support/scenes";

const VARIANTS = [
  { theme: "dark", viewport: { width: 390, height: 844 } },
  { theme: "light", viewport: { width: 320, height: 568 } },
];

for (const { theme, viewport } of VARIANTS) {
  test.describe(`${theme} theme at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    for (const sceneName of Object.keys(SCENES)) {
      test(`${sceneName} has no serious or critical axe violation`, async ({ page }) => {
        await openScene(page, sceneName, { settings: { theme, motion: "reduced" } });
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
