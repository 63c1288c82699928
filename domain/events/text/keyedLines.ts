import { quoteInput } from "./parsedValue";

const EVENT_KEYS = ["name", "pool", "condition", "trials"] as const;

export type EventKey = (typeof EVENT_KEYS)[number];

export interface EventTextError {
  /** One-based. Null for an error of the whole text, such as a missing key. */
  readonly line: number | null;
  readonly message: string;
}

interface KeyedLine {
  readonly line: number;
  readonly valueText: string;
}

interface KeyedLines {
  readonly linesByKey: ReadonlyMap<EventKey, KeyedLine>;
  readonly errors: readonly EventTextError[];
}

const LEADING_KEY_PATTERN = new RegExp(`^(${EVENT_KEYS.join("|")})(?![a-z])`, "i");

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u0085\u2028\u2029]/);
}

/** Finds the line of each key, and reports each other line that is not blank, comment or title. */
export function findKeyedLines(text: string): KeyedLines {
  const linesByKey = new Map<EventKey, KeyedLine>();
  const errors: EventTextError[] = [];

  /** Returns an error message, or null if the line is valid. */
  function readLine(content: string, line: number): string | null {
    if (content === "" || content.startsWith("#")) return null;
    const colonIndex = content.indexOf(":");
    if (colonIndex === -1) {
      const isTitle = linesByKey.size === 0 && !LEADING_KEY_PATTERN.test(content);
      return isTitle ? null : "A colon is missing. Write “key: value”, or start a comment with #";
    }
    const keyText = content.slice(0, colonIndex).trim();
    const key = EVENT_KEYS.find((candidate) => candidate === keyText.toLowerCase());
    if (key === undefined) {
      return `${quoteInput(keyText)} is not a key. Use one of ${EVENT_KEYS.join(", ")}`;
    }
    const previous = linesByKey.get(key);
    if (previous) return `“${key}” is already on line ${previous.line}. Keep only one`;
    linesByKey.set(key, { line, valueText: content.slice(colonIndex + 1).trim() });
    return null;
  }

  splitLines(text).forEach((content, index) => {
    // `trim` also removes a byte order mark.
    const message = readLine(content.trim(), index + 1);
    if (message) errors.push({ line: index + 1, message });
  });
  return { linesByKey, errors };
}
