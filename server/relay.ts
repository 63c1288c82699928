import type { Clock } from "@/core/clock";
import type { RandomSource } from "@/core/random";
import type { ClientMessage, ErrorReason } from "@/domain/live";

import { isPermitted, parseClientMessage } from "./clientMessages";
import { Connection, type ClientSocket } from "./connection";
import { GUEST_MESSAGE_RATE, HOST_MESSAGE_RATE, MAX_CONNECTIONS_PER_ADDRESS } from "./limits";
import { RateLimiter } from "./rateLimiter";
import { RoomRegistry, type Membership } from "./roomRegistry";
import type { Seat } from "./seat";

interface SocketHandler {
  /** `text` is null for a binary frame. */
  handleFrame(text: string | null): void;
  handleClose(): void;
}

export type Relay = ReturnType<typeof createRelay>;

/** The whole server except its sockets. It uses no Node API, so it also runs inside the demo app. */
export function createRelay(clock: Clock, random: RandomSource) {
  const registry = new RoomRegistry(clock, random);
  const connectionCounts = new Map<string, number>();
  const messageLimiters = {
    host: new RateLimiter<Seat>(clock, HOST_MESSAGE_RATE),
    guest: new RateLimiter<Seat>(clock, GUEST_MESSAGE_RATE),
  };

  function updateConnectionCount(address: string, difference: number): number {
    const count = (connectionCounts.get(address) ?? 0) + difference;
    if (count === 0) connectionCounts.delete(address);
    else connectionCounts.set(address, count);
    return count;
  }

  function acceptSocket(socket: ClientSocket): SocketHandler {
    let membership: Membership | null = null;
    const connection: Connection = new Connection(socket, clock, () => {
      updateConnectionCount(socket.address, -1);
      if (membership?.seat.connection === connection) membership.room.reserveSeat(membership.seat);
    });

    function rejectClient(reason: ErrorReason): void {
      connection.closeWithError(reason);
      membership?.room.removeSeat(membership.seat, "hostLost");
    }

    function handleHandshake(message: ClientMessage): void {
      const admission = registry.admitConnection(connection, message);
      if (typeof admission === "string") rejectClient(admission);
      else membership = admission;
    }

    function handleMemberMessage({ room, seat }: Membership, message: ClientMessage): void {
      if (!messageLimiters[seat.role].consumeQuota(seat)) return rejectClient("tooManyMessages");
      if (!isPermitted(seat.role, message)) return rejectClient("forbidden");
      if (message.type === "heartbeat") room.answerHeartbeat(seat, message.lastSeq);
      if (message.type === "leave") room.removeSeat(seat, "hostLeft");
      if (message.type === "roll" || message.type === "board") room.relayMessage(seat, message);
    }

    function handleFrame(text: string | null): void {
      if (!connection.isOpen) return;
      connection.recordActivity();
      const message = text === null ? undefined : parseClientMessage(text);
      if (!message) rejectClient("invalidMessage");
      else if (membership) handleMemberMessage(membership, message);
      else handleHandshake(message);
    }

    if (updateConnectionCount(socket.address, 1) > MAX_CONNECTIONS_PER_ADDRESS) {
      rejectClient("serverFull");
    }
    return { handleFrame, handleClose: () => connection.close() };
  }

  return {
    acceptSocket,
    countRooms: () => registry.rooms.size,
    closeRooms: () => registry.rooms.forEach((room) => room.close("serverStopped")),
  };
}
