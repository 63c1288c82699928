export const DIE = { id: 0, sides: 6, value: 4, isFrozen: false, isRolledInRound: false };

export const BOARD = { name: "Dungeon", dice: [DIE] };

export const ROLL_REQUEST = { kind: "request", command: { type: "rollAll" } };

export const ROLL_RESULT = {
  kind: "result",
  rolledBy: "Host",
  action: { kind: "rollAll", dieCount: 1, sides: 6 },
  thrownDice: [{ sides: 6, value: 4 }],
  total: 4,
};
