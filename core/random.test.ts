import { DIE_SIDES } from "./dice";
import { DRAW_RANGE, RandomSource } from "./random";

/** Rolls one die whose first draw is `draw`. Returns null if the sampler rejects that draw. */
function rollFromDraw(sides, draw) {
  let fillCount = 0;
  const random = new RandomSource((target) => {
    new Uint16Array(target.buffer)[0] = fillCount++ === 0 ? draw : 0;
  }, 1);
  const face = random.rollDie(sides);
  return fillCount === 1 ? face : null;
}

test.each(DIE_SIDES)("all 65,536 draws give each face of a D%i equally often", (sides) => {
  const faceCounts = new Array(sides).fill(0);
  for (let draw = 0; draw < DRAW_RANGE; draw++) {
    const face = rollFromDraw(sides, draw);
    if (face !== null) faceCounts[face - 1]++;
  }
  expect(faceCounts).toEqual(new Array(sides).fill(Math.floor(DRAW_RANGE / sides)));
});

test("each buffered draw is used once, across refills", () => {
  let nextDraw = 0;
  const random = new RandomSource((target) => {
    new Uint16Array(target.buffer).set([nextDraw++, nextDraw++]);
  }, 2);
  expect(Array.from({ length: 5 }, () => random.rollDie(100))).toEqual([1, 2, 3, 4, 5]);
});
