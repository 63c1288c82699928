export const MAX_NAME_LENGTH = 40;

/** Returns the message for a name field, or null if valid. Length is in code points. */
export function getNameError(text: string, maxLength = MAX_NAME_LENGTH): string | null {
  const length = [...text.trim()].length;
  if (length === 0) return "Enter a name";
  return length > maxLength ? `Use at most ${maxLength} characters` : null;
}

export function createCopyName(name: string): string {
  const suffix = " copy";
  const prefix = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join("");
  return prefix.trimEnd() + suffix;
}
