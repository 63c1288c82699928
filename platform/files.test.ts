import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { files } from "./files";

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { name: "Strike.txt", text: "name: Épée\n" };
const directory = new Directory(Paths.document, "picked");

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
});

afterEach(() => directory.delete());

describe("saveFile", () => {
  test("writes the file into the picked directory", async () => {
    expect(await files.saveFile(TEXT_FILE)).toBe(true);
    expect(await new File(directory, "Strike.txt").text()).toBe(TEXT_FILE.text);
  });

  test("resolves to false if the picker is cancelled", async () => {
    // Expo derives each code from the name of the native exception class.
    const code = { ios: "ERR_FILE_PICKING_CANCELLED", android: "ERR_PICKER_CANCELLED" }[
      Platform.OS
    ];
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await files.saveFile(TEXT_FILE)).toBe(false);
  });

  test("rejects if the picker fails", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error("No view controller"));
    await expect(files.saveFile(TEXT_FILE)).rejects.toThrow("No view controller");
  });

  if (Platform.OS === "ios") {
    test("numbers a name that exists, and keeps the earlier files", async () => {
      for (const text of ["first", "second", "third"]) await files.saveFile({ ...TEXT_FILE, text });
      expect(directory.list().map((file) => [file.name, file.textSync()])).toEqual([
        ["Strike.txt", "first"],
        ["Strike-2.txt", "second"],
        ["Strike-3.txt", "third"],
      ]);
    });
  }
});

describe("shareFile", () => {
  test("shares a cached plain-text file with the latest text", async () => {
    await files.shareFile({ ...TEXT_FILE, text: "An earlier and longer text" });
    await files.shareFile(TEXT_FILE);

    const cachedFile = new File(Paths.cache, "Strike.txt");
    expect(await cachedFile.text()).toBe(TEXT_FILE.text);
    expect(shareAsync).toHaveBeenLastCalledWith(cachedFile.uri, {
      mimeType: "text/plain",
      UTI: "public.plain-text",
    });
  });
});

describe("pickFile", () => {
  test("returns the size in bytes and the text of the picked file", async () => {
    const file = new File(directory, "Strike.txt");
    file.write(TEXT_FILE.text);
    jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });

    const pickedFile = await files.pickFile();

    expect(pickedFile.sizeBytes).toBe(13);
    expect(await pickedFile.readText()).toBe(TEXT_FILE.text);
  });

  test("resolves to null if the picker is cancelled", async () => {
    jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });
    expect(await files.pickFile()).toBeNull();
  });
});
