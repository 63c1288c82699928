import { HEARTBEAT_INTERVAL_MS } from "@/domain/live";

export const MAX_MESSAGE_BYTES = 64 * 1024;

/** Unsent data for one socket, past which the client counts as not reading. */
export const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Total length of the unacknowledged messages that are kept for one participant. */
export const MAX_BACKLOG_LENGTH = 64 * 1024;

export const MAX_ROOM_COUNT = 1_000;
export const MAX_CONNECTION_COUNT = 10_000;
export const MAX_CONNECTIONS_PER_ADDRESS = 100;

export const IDLE_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** How long the seat of a host is kept while they are in another app, sending the code. */
export const INVITATION_WINDOW_MS = 5 * 60_000;

/** Starts and unknown codes, per client address. */
export const ATTEMPT_RATE = { maxCount: 30, windowMs: 60_000 };

export const GUEST_MESSAGE_RATE = { maxCount: 300, windowMs: 10_000 };

/** Covers two replies to every message of seven guests, and the host's own play. */
export const HOST_MESSAGE_RATE = { maxCount: 5_000, windowMs: 10_000 };

/** WebSocket ping and pong frames, per socket. The app sends none, but a proxy may. */
export const CONTROL_FRAME_RATE = { maxCount: 50, windowMs: 10_000 };
