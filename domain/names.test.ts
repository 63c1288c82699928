import { createCopyName, getNameError } from "./names";

test("a name of only spaces is rejected", () => {
  expect(getNameError("   ")).toBe("Enter a name");
});

test("name length is measured in code points", () => {
  expect(getNameError("🎲".repeat(40))).toBeNull();
  expect(getNameError("🎲".repeat(41))).toBe("Use at most 40 characters");
});

test("the copy of a 40-character name is truncated to fit", () => {
  expect(createCopyName("🎲".repeat(40))).toBe(`${"🎲".repeat(35)} copy`);
});
