import * as z from "zod/mini";

import { parseIntegerInRange } from "@/core/integerRange";

export interface ServerConfig {
  /** Undefined listens on every interface. */
  readonly host?: string;
  readonly port: number;
  /** Whether to take the client's address from `X-Forwarded-For`. */
  readonly isBehindProxy: boolean;
}

const DEFAULT_PORT = 8787;
const PORT_RANGE = { min: 0, max: 65_535 };

export function readConfig({ HOST, PORT, TRUST_PROXY }: NodeJS.Dict<string>): ServerConfig {
  const port = PORT ? parseIntegerInRange(PORT, PORT_RANGE) : DEFAULT_PORT;
  if (port === null) {
    throw new RangeError(`PORT must be an integer from 0 to ${PORT_RANGE.max}, got "${PORT}"`);
  }
  const isBehindProxy = z.stringbool().safeParse(TRUST_PROXY || "false").data;
  if (isBehindProxy === undefined) {
    throw new TypeError(`TRUST_PROXY must be true or false, got "${TRUST_PROXY}"`);
  }
  return { host: HOST || undefined, port, isBehindProxy };
}
