import { createUniqueNickname } from "./nickname";

test.each([
  [" Rogue ", ["Host"], "Rogue"],
  ["rogue", ["Rogue"], "rogue 2"],
  ["Rogue", ["Rogue", "Rogue 2"], "Rogue 3"],
  ["Wandering Warlock II", ["Wandering Warlock II"], "Wandering Warlock 2"],
  ["🎲".repeat(20), ["🎲".repeat(20)], `${"🎲".repeat(18)} 2`],
])("%j among %j becomes %j", (text, takenNicknames, expectedNickname) => {
  expect(createUniqueNickname(text, takenNicknames)).toBe(expectedNickname);
});
