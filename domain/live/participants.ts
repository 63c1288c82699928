import type { Participant, Role } from "./payloads";

export function isRoleConnected(participants: readonly Participant[], role: Role): boolean {
  return participants.some((participant) => participant.role === role && participant.isConnected);
}
