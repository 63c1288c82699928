import type { ClientMessage, Role } from "@/domain/live";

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
