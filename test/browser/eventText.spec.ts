import { readFile, writeFile } from "node:fs/promises";

import { chooseEventAction, expectEventCards, openEvents, SEVEN_EVENT } from "./support/events";
import { expect, getButton, getTextbox, test } from "./support/fixtures";

const SEVEN_TEXT = "name: Seven\npool: 2d6\ncondition: totalEq 7\ntrials: 100000\n";

async function pickFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Pick a file").click();
  await (await chooser).setFiles(file);
}

function createFile(content) {
  return { name: "event.txt", mimeType: "text/plain", buffer: Buffer.from(content) };
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(({ page }) => openEvents(page, { events: [SEVEN_EVENT] }));

test("acceptance check 10: copied text with trials: 5000 imports as a new event", async ({
  page,
}) => {
  await chooseEventAction(page, "Seven", "Export/share");
  await getButton(page, "Copy text").click();
  await expect(page.getByText("Text copied")).toBeVisible();
  await getButton(page, "Import text").click();
  await getTextbox(page, "Event text").press("ControlOrMeta+V");
  await expect(getTextbox(page, "Event text")).toHaveValue(SEVEN_TEXT);

  await getTextbox(page, "Event text").fill(SEVEN_TEXT.replace("100000", "5000"));
  await getButton(page, "Import").click();

  await expectEventCards(page, ["· 5,000 trials", "· 100,000 trials"]);
});

test("acceptance check 10: a saved file with trials: 5000 imports as a new event", async ({
  page,
}, testInfo) => {
  await chooseEventAction(page, "Seven", "Export/share");
  const pendingDownload = page.waitForEvent("download");
  await getButton(page, "Save as file").click();
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe("Seven.txt");
  const savedText = await readFile(await download.path(), "utf8");
  const editedPath = testInfo.outputPath("Seven.txt");
  await writeFile(editedPath, savedText.replace("trials: 100000", "trials: 5000"));

  await getButton(page, "Import text").click();
  await pickFile(page, editedPath);
  await getButton(page, "Import").click();

  await expectEventCards(page, ["· 5,000 trials", "· 100,000 trials"]);
});

test("acceptance check 10: pool: 2d5 shows an error that names line 2", async ({ page }) => {
  const text = SEVEN_TEXT.replace("2d6", "2d5");
  await getButton(page, "Import text").click();
  await getTextbox(page, "Event text").fill(text);

  await expect(page.getByRole("listitem")).toHaveText([/^Line 2.*unknown die type/]);
  await expect(getButton(page, "Import")).toBeDisabled();
  await expect(getTextbox(page, "Event text")).toHaveValue(text);
});

for (const [description, content, expected] of [
  ["an empty", "", "That is empty"],
  ["a binary", [0x89, 0x50, 0x4e, 0x47, 0, 0], "That is not plain text"],
  ["an oversized", SEVEN_TEXT.padEnd(70_000), "The limit is 64 KB"],
]) {
  test(`${description} file is refused and leaves the typed text`, async ({ page }) => {
    await getButton(page, "Import text").click();
    await getTextbox(page, "Event text").fill("name: Typed");
    await pickFile(page, createFile(content));
    await expect(page.getByRole("dialog")).toContainText(expected);
    await getButton(page, "OK").click();
    await expect(getTextbox(page, "Event text")).toHaveValue("name: Typed");
  });
}

test("a picked file replaces typed text after a confirmation", async ({ page }) => {
  await getButton(page, "Import text").click();
  await getTextbox(page, "Event text").fill("name: Typed");
  await pickFile(page, createFile(SEVEN_TEXT));
  await getButton(page, "Replace text").click();
  await expect(getTextbox(page, "Event text")).toHaveValue(SEVEN_TEXT);
});

test("Save in the text editor includes the unsaved changes of the event editor", async ({
  page,
}) => {
  await chooseEventAction(page, "Seven", "Edit");
  await getButton(page, "Increase Total").click();
  await getButton(page, "Edit as text").click();
  await expect(getTextbox(page, "Event text")).toHaveValue(/totalEq 8/);
  await getButton(page, "Save").click();
  await expectEventCards(page, [/Total is exactly 8/]);
});

test("Import as new leaves the source event unchanged", async ({ page }) => {
  await chooseEventAction(page, "Seven", "Edit as text");
  await getTextbox(page, "Event text").fill(SEVEN_TEXT.replace("2d6", "3d4"));
  await getButton(page, "Import as new").click();
  await expectEventCards(page, [/3×D4/, /2×D6/]);
});
