/** The value of one line of event text, or every message about what is wrong with it. */
export type ParsedValue<Value> =
  | { readonly value: Value; readonly messages?: never }
  | { readonly value?: never; readonly messages: readonly string[] };

export function combineParsedValues<Value>(
  parts: readonly ParsedValue<Value>[],
): ParsedValue<Value[]> {
  const messages = parts.flatMap((part) => part.messages ?? []);
  if (messages.length > 0) return { messages };
  return { value: parts.flatMap((part) => (part.messages ? [] : [part.value])) };
}

const MAX_QUOTE_LENGTH = 24;

/** Quotes the user's input in a message, truncated to `MAX_QUOTE_LENGTH` code points. */
export function quoteInput(text: string): string {
  const excerpt = [...text].slice(0, MAX_QUOTE_LENGTH).join("");
  return `“${excerpt}${excerpt === text ? "" : "…"}”`;
}
