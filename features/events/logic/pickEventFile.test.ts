import { pickEventFile } from "./pickEventFile";

test("an oversized file is refused without being read", async () => {
  const file = { sizeBytes: 2 ** 30, readText: jest.fn() };
  const outcome = await pickEventFile({ pickFile: async () => file });
  expect(outcome).toEqual({ status: "rejected", message: expect.stringContaining("64 KB") });
  expect(file.readText).not.toHaveBeenCalled();
});

test("an oversized file that reports no size is refused after reading", async () => {
  const file = { sizeBytes: 0, readText: async () => "#".repeat(70_000) };
  const outcome = await pickEventFile({ pickFile: async () => file });
  expect(outcome).toEqual({ status: "rejected", message: expect.stringContaining("64 KB") });
});

test("a failed read becomes a message", async () => {
  const file = { sizeBytes: 10, readText: () => Promise.reject(new Error("Unknown encoding")) };
  const outcome = await pickEventFile({ pickFile: async () => file });
  expect(outcome).toEqual({ status: "rejected", message: expect.stringContaining("UTF-8") });
});
