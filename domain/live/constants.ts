/** Includes the host, and participants who are reconnecting. */
export const MAX_PARTICIPANT_COUNT = 8;

/** How long a client retries a dropped connection, and how long the server keeps its seat. */
export const RECONNECT_WINDOW_MS = 30_000;

export const HEARTBEAT_INTERVAL_MS = 5_000;
