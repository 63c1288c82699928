import * as fc from "fast-check";

import { CONDITION_KIND_NAMES, CONDITION_KINDS, getClauseError } from "@/core/conditions";
import { DIE_SIDES, normalizePool } from "@/core/dice";
import textCases from "@/test/fixtures/event-text.json";

import { formatConditionText } from "./conditionText";
import { formatEventText, parseEventText } from "./eventText";
import { formatPoolText } from "./poolText";
import { getNameError } from "../../names";

const CLEAN_VALUES = { name: "Strike", pool: "2d6 1d20", condition: "totalGte 15", trials: 5000 };

function createText(changes = {}, lineEnd = "\n") {
  return Object.entries({ ...CLEAN_VALUES, ...changes })
    .map(([key, value]) => `${key}: ${value}${lineEnd}`)
    .join("");
}

/** Returns the event with its pool and condition as export writes them. */
function parseToValues(text) {
  const { event } = parseEventText(text);
  if (!event) return null;
  const { pool, condition } = event;
  return { ...event, pool: formatPoolText(pool), condition: formatConditionText(condition) };
}

describe("parseEventText", () => {
  test.each(textCases.filter((textCase) => textCase.event))("reads: $why", ({ text, event }) => {
    expect(parseToValues(text)).toEqual(event);
  });

  test.each(textCases.filter((textCase) => textCase.errorLines))(
    "rejects: $why",
    ({ text, errorLines }) => {
      const { event, errors } = parseEventText(text);
      expect(event).toBeNull();
      expect(errors.map((error) => error.line)).toEqual(errorLines);
    },
  );

  test.each(["\r", "\r\n", "\u2028", " \t\n"])("reads the line end %j", (lineEnd) => {
    expect(parseToValues(createText({}, lineEnd))).toEqual(CLEAN_VALUES);
  });

  test("reads keys in any order and with any spacing", () => {
    const text = "\tTRIALS :5000\n  condition:totalGte   15\npool\u00a0:\t2d6\t1d20\nname:Strike";
    expect(parseToValues(text)).toEqual(CLEAN_VALUES);
  });

  test.each([
    { pool: "2 d 6 + d 20" },
    { pool: "2 × D6,1 x D20" },
    { pool: "2d6 d20" },
    { pool: "d6 d6 d20" },
    { pool: "2 d 6 d 20" },
    { pool: "2d6+1d20," },
    { condition: "totalgte15" },
    { trials: "5.000" },
    { trials: "5 000" },
    { trials: "5\u202f000" },
  ])("reads %j as the clean value", (changes) => {
    expect(parseToValues(createText(changes))).toEqual(CLEAN_VALUES);
  });

  test.each([
    [{ name: "" }, 1, "Enter a name"],
    [{ name: "x".repeat(41) }, 1, "at most 40"],
    [{ name: "\ufffdp\ufffde" }, 1, "UTF-8"],
    [{ pool: "" }, 2, "at least one die"],
    [{ pool: "2d5" }, 2, "d2, d3, d4, d6"],
    [{ pool: "2d6+3 d20" }, 2, "bonus or penalty"],
    [{ pool: "2d6-1" }, 2, "bonus or penalty"],
    [{ pool: "2d6 - 1d4" }, 2, "“-” is not a die"],
    [{ pool: "1.5d6" }, 2, "is not a die"],
    [{ pool: "4d6kh3" }, 2, "is not a die"],
    [{ pool: "2d61d20" }, 2, "is not a die"],
    [{ pool: "150d6 51d8" }, 2, "this one has 201"],
    [{ condition: "" }, 3, "A condition is missing"],
    [{ condition: "totalGte 15 and" }, 3, "A condition is missing"],
    [{ condition: "constructor" }, 3, "is not a condition"],
    [{ condition: "totalGte 1,000" }, 3, "digits only"],
    [{ condition: "totalGte 3.5" }, 3, "digits only"],
    [{ condition: "totalGte -3" }, 3, "digits only"],
    [{ condition: "totalGte 15 16" }, 3, "takes 1 number"],
    [{ condition: "containsFace 101" }, 3, "from 1 to 100"],
    [{ condition: Array(5).fill("allEqual").join(" or ") }, 3, "at most 4"],
    [{ trials: "3.5" }, 4, "1,000 to 1,000,000"],
    [{ trials: "50,00" }, 4, "1,000 to 1,000,000"],
    [{ trials: "1,000.000" }, 4, "1,000 to 1,000,000"],
  ])("rejects %j on line %i", (changes, line, excerpt) => {
    expect(parseEventText(createText(changes))).toEqual({
      event: null,
      errors: [{ line, message: expect.stringContaining(excerpt) }],
    });
  });

  test.each([
    ["empty", "\ufeff \n", "empty"],
    ["binary", "\ufffdPNG\r\n\u001a\n\0\0", "not plain text"],
    ["oversized", `${createText()}#${"é".repeat(32 * 1024)}`, "64 KB"],
  ])("rejects %s text with one message", (_description, text, excerpt) => {
    expect(parseEventText(text).errors).toEqual([
      { line: null, message: expect.stringContaining(excerpt) },
    ]);
  });

  test("reads text of exactly 64 KB", () => {
    expect(parseToValues(createText().padEnd(64 * 1024))).toEqual(CLEAN_VALUES);
  });

  test("returns either an event or errors for any text, and never throws", () => {
    const fragment = fc.oneof(
      fc.constantFrom(...CONDITION_KIND_NAMES, ..." ,+:#d×\n", " and ", " or ", "not "),
      fc.nat(300).map(String),
      fc.string({ unit: "binary", maxLength: 4 }),
    );
    const noise = fc.array(fragment).map((fragments) => fragments.join(""));
    const damagedText = fc
      .dictionary(fc.constantFrom(...Object.keys(CLEAN_VALUES)), noise)
      .map((changes) => createText(changes));
    fc.assert(
      fc.property(fc.oneof(noise, damagedText), (text) => {
        const { event, errors } = parseEventText(text);
        expect(event === null).toBe(errors.length > 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe("formatEventText", () => {
  const { event: cleanEvent } = parseEventText(createText());

  test("writes exactly four lines", () => {
    expect(formatEventText(cleanEvent)).toBe(
      "name: Strike\npool: 2d6 1d20\ncondition: totalGte 15\ntrials: 5000\n",
    );
  });

  test("keeps a name with a line break on one line", () => {
    const text = formatEventText({ ...cleanEvent, name: "Strike\npool: 1d4" });
    expect(parseToValues(text)).toEqual({ ...CLEAN_VALUES, name: "Strike pool: 1d4" });
  });

  test("writes text that reads back as the same event", () => {
    const clause = fc
      .record({ kind: fc.constantFrom(...CONDITION_KIND_NAMES), optionalLimit: fc.nat(4) })
      .chain(({ kind, optionalLimit }) => {
        const fieldValues = CONDITION_KINDS[kind].fields
          .filter((field, index) => !field.isOptional || index < optionalLimit)
          .map(({ min, max }) => fc.integer({ min, max }));
        const values = fc.tuple(...fieldValues);
        return fc.record({ kind: fc.constant(kind), values, isNegated: fc.boolean() });
      })
      .filter((candidate) => getClauseError(candidate) === null);
    const condition = fc
      .tuple(fc.constantFrom("and", "or"), fc.array(clause, { minLength: 1, maxLength: 4 }))
      .map(([operator, clauses]) => ({ operator: clauses.length > 1 ? operator : "and", clauses }));
    const poolEntry = fc.record({
      sides: fc.constantFrom(...DIE_SIDES),
      count: fc.integer({ min: 1, max: 20 }),
    });
    const anyEvent = fc.record({
      name: fc
        .string({ unit: "grapheme" })
        .map((name) => name.trim())
        .filter((name) => getNameError(name) === null),
      pool: fc.array(poolEntry, { minLength: 1, maxLength: 10 }).map(normalizePool),
      condition,
      trials: fc.integer({ min: 1000, max: 1_000_000 }),
    });
    fc.assert(
      fc.property(anyEvent, (event) => {
        expect(parseEventText(formatEventText(event))).toEqual({ event, errors: [] });
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
