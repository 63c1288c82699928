const MAX_SIZE_KB = 64;

/** Windows, where a shared file may end up, reserves these names for devices. */
const RESERVED_FILE_STEM_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Keeps only letters and digits, of any script, so the result is never a path or a hidden file. */
export function createEventFileName(eventName: string): string {
  const stem = eventName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join("-") ?? "event";
  return RESERVED_FILE_STEM_PATTERN.test(stem) ? `${stem}-event.txt` : `${stem}.txt`;
}

/** Separate from `getContentError`, so that an oversized file is refused before it is read. */
export function getSizeError(sizeBytes: number): string | null {
  if (sizeBytes <= MAX_SIZE_KB * 1024) return null;
  return `That is too large for an event. The limit is ${MAX_SIZE_KB} KB`;
}

/** Returns the message for oversized, binary or empty text, or null if its lines can be read. */
export function getContentError(text: string): string | null {
  const sizeError = getSizeError(new TextEncoder().encode(text).length);
  if (sizeError) return sizeError;
  if (text.includes("\0")) return "That is not plain text. Use a .txt file saved as UTF-8";
  return text.trim() === "" ? "That is empty. An event needs a name, a pool and a condition" : null;
}
