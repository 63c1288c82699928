import { createFeedEntry, type FeedEntry } from "./feed";
import type { ErrorReason, SessionMessage, Welcome } from "./messages";
import type { CloseReason, Participant, Role } from "./payloads";
import type { Die } from "../boards";

const MAX_FEED_LENGTH = 200;

export type EndReason = ErrorReason | CloseReason | "left" | "unreachable" | "connectionLost";

export type SessionEvent =
  | Welcome
  | Exclude<SessionMessage, { type: "close" }>
  | { readonly type: "drop" }
  | { readonly type: "end"; readonly reason: EndReason };

export interface SharedBoard {
  readonly name: string;
  readonly dice: readonly Die[];
  /** A new set for each roll, and null before the first. */
  readonly thrownDieIds: ReadonlySet<number> | null;
}

export interface LiveSession {
  readonly state: "idle" | "connecting" | "live" | "reconnecting" | "closed";
  readonly role: Role;
  /** Null until the server has given this device a seat. */
  readonly code: string | null;
  readonly nickname: string | null;
  readonly participants: readonly Participant[];
  /** The host's board as last received. */
  readonly board: SharedBoard | null;
  /** Newest first. */
  readonly feed: readonly FeedEntry[];
  readonly endReason: EndReason | null;
}

export const IDLE_SESSION: LiveSession = {
  state: "idle",
  role: "guest",
  code: null,
  nickname: null,
  participants: [],
  board: null,
  feed: [],
  endReason: null,
};

export function isSessionActive({ state }: LiveSession): boolean {
  return state !== "idle" && state !== "closed";
}

function extendFeed(session: LiveSession, message: SessionMessage): LiveSession {
  const entry = createFeedEntry(message);
  if (!entry) return session;
  return { ...session, feed: [entry, ...session.feed].slice(0, MAX_FEED_LENGTH) };
}

export function applyEvent(session: LiveSession, event: SessionEvent): LiveSession {
  switch (event.type) {
    case "welcome":
      return { ...session, state: "live", code: event.code, nickname: event.nickname };
    case "drop":
      return { ...session, state: "reconnecting" };
    case "end":
      return {
        ...session,
        state: "closed",
        endReason: event.reason,
        nickname: null,
        participants: [],
        feed: [],
      };
    case "join":
    case "leave":
    case "presence":
      return extendFeed({ ...session, participants: event.payload.participants }, event);
    case "board": {
      const { name, dice, thrownDieIds } = event.payload;
      const lastThrownIds = thrownDieIds
        ? new Set(thrownDieIds)
        : (session.board?.thrownDieIds ?? null);
      return extendFeed({ ...session, board: { name, dice, thrownDieIds: lastThrownIds } }, event);
    }
    case "roll":
      return extendFeed(session, event);
  }
}
