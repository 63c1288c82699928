import { createDice } from "@/test/support/dice";

import { applyCommand } from "./applyCommand";
import { describeAction } from "./describeAction";

test.each([
  ["Roll all", { type: "rollAll" }],
  ["Roll & sort", { type: "rollSort" }],
  ["Roll next, D6", { type: "rollNext" }],
  ["Roll 2×D6", { type: "rollDice", dieIds: [0, 1, 2] }],
  ["Add 3×D8", { type: "add", sides: 8, count: 3 }],
  ["Edit D6, 4 to 3", { type: "edit", dieId: 0, value: 3 }],
  ["Edit D6 to 3", { type: "edit", dieId: 1, value: 3 }],
  ["Freeze D6", { type: "freeze", dieIds: [0] }],
  ["Unfreeze D20", { type: "unfreeze", dieIds: [0, 1, 2] }],
  ["Remove 2 dice", { type: "remove", dieIds: [0, 2] }],
  ["Clear board", { type: "remove", dieIds: [0, 1, 2] }],
])("describes a step as %s", (expected, command) => {
  const dice = createDice(4, null, { sides: 20, value: 17, isFrozen: true });
  const { action } = applyCommand(dice, command, { rollDie: () => 1 });
  expect(describeAction(action)).toBe(expected);
});
