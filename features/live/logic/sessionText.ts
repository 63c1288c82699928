import {
  DEFAULT_HOST_NICKNAME,
  isRoleConnected,
  MAX_NICKNAME_LENGTH,
  MAX_PARTICIPANT_COUNT,
  type EndReason,
  type LiveSession,
  type Participant,
} from "@/domain/live";

const INCOMPATIBLE_MESSAGE = "The live server did not understand this app. Check for an update.";

export const END_MESSAGES: Record<EndReason, string> = {
  sessionFull: `This session is full. It holds ${MAX_PARTICIPANT_COUNT} players.`,
  unknownCode: "No session has this code. Check it with the host.",
  badNickname: `Use a nickname of 1 to ${MAX_NICKNAME_LENGTH} characters.`,
  tooManyAttempts: "Too many tries. Wait a minute, then try again.",
  serverFull: "The live server is busy. Try again in a moment.",
  unreachable: "The live server could not be reached. Try again in a moment.",
  left: "You left the session.",
  hostLeft: "The host closed the session.",
  hostLost: "The host lost their connection.",
  connectionLost: "Your connection did not come back in time.",
  seatExpired: "The session ended, or went on without you, while you were away.",
  serverStopped: "The live server was shut down.",
  tooManyMessages: "This device sent too many actions at once.",
  invalidMessage: INCOMPATIBLE_MESSAGE,
  forbidden: INCOMPATIBLE_MESSAGE,
};

/** Returns what is holding up play, or null if nothing is. */
export function describeInterruption({ state, participants }: LiveSession): string | null {
  if (state === "reconnecting") return "Reconnecting";
  // The first list of participants arrives just after the seat.
  const isHostMissing = participants.length > 0 && !isRoleConnected(participants, "host");
  return isHostMissing ? "Host reconnecting" : null;
}

/** Returns a label such as "Rogue (you)" or "Keeper (host, away)". */
export function describeParticipant(
  { nickname, role, isConnected }: Participant,
  ownNickname: string | null,
): string {
  const notes = [
    role === "host" && nickname !== DEFAULT_HOST_NICKNAME && "host",
    nickname === ownNickname && "you",
    !isConnected && "away",
  ].filter(Boolean);
  return notes.length === 0 ? nickname : `${nickname} (${notes.join(", ")})`;
}
