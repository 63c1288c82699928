import * as z from "zod/mini";

import {
  clientMessageSchema,
  createMessageParser,
  type ClientMessage,
  type Role,
} from "@/domain/live";

/** Compiled, because the interpreted schema costs more than the JSON work on a large board. */
export const parseClientMessage = createMessageParser(z.compile(clientMessageSchema));

/** Whether a participant may send `message`. Only the host publishes, and only guests request. */
export function isPermitted(role: Role, message: ClientMessage): boolean {
  switch (message.type) {
    case "roll":
      return role === (message.payload.kind === "request" ? "guest" : "host");
    case "board":
      return role === (message.payload === null ? "guest" : "host");
    case "heartbeat":
    case "leave":
      return true;
    case "start":
    case "join":
    case "resume":
      return false;
  }
}
