import { getNameError } from "../names";

export const MAX_NICKNAME_LENGTH = 20;

export const DEFAULT_HOST_NICKNAME = "Host";

/** Returns the message for a nickname field, or null if valid. */
export function getNicknameError(text: string): string | null {
  return getNameError(text, MAX_NICKNAME_LENGTH);
}

/** Appends a number to a nickname that is taken in any letter case, within the length limit. */
export function createUniqueNickname(text: string, takenNicknames: readonly string[]): string {
  const takenKeys = new Set(takenNicknames.map((nickname) => nickname.toLowerCase()));
  let nickname = text.trim();
  const codePoints = [...nickname];
  for (let number = 2; takenKeys.has(nickname.toLowerCase()); number++) {
    const suffix = ` ${number}`;
    nickname =
      codePoints
        .slice(0, MAX_NICKNAME_LENGTH - suffix.length)
        .join("")
        .trimEnd() + suffix;
  }
  return nickname;
}
