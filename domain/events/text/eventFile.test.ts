import { createEventFileName } from "./eventFile";

test.each([
  ["Two sixes", "Two-sixes.txt"],
  ["Épée #2: crit?", "Épée-2-crit.txt"],
  ["会心の一撃", "会心の一撃.txt"],
  ["../../boards\\.hidden", "boards-hidden.txt"],
  ["100%\n\u202etxt.exe", "100-txt-exe.txt"],
  ["🎲🎲", "event.txt"],
  ["CON", "CON-event.txt"],
])("the file of the event %j is %j", (eventName, expected) => {
  expect(createEventFileName(eventName)).toBe(expected);
});
