import type { Clock } from "@/core/clock";
import {
  RECONNECT_WINDOW_MS,
  type BoardPayload,
  type CloseReason,
  type PlayMessage,
} from "@/domain/live";

import { Channel } from "./channel";
import type { Connection } from "./connection";
import { INVITATION_WINDOW_MS } from "./limits";
import type { Seat } from "./seat";

/** One live session. Its callers have already validated and authorized each message. */
export class Room {
  seats: readonly Seat[] = [];
  private readonly channel: Channel;
  private latestBoard: BoardPayload | null = null;
  private hasHostMetGuest = false;

  constructor(
    private readonly code: string,
    private readonly host: Seat,
    private readonly clock: Clock,
    private readonly onClose: () => void,
  ) {
    this.channel = new Channel(clock);
  }

  addSeat(seat: Seat, connection: Connection): void {
    this.seats = [...this.seats, seat];
    this.connectSeat(seat, connection);
    this.broadcastParticipants("join", seat);
  }

  resumeSeat(seat: Seat, connection: Connection, lastSeq: number): void {
    this.connectSeat(seat, connection);
    this.channel.replayMessages(seat, lastSeq);
    this.broadcastParticipants("presence", seat);
  }

  /** Keeps the seat of a dropped connection until it is resumed or expires. */
  reserveSeat(seat: Seat): void {
    const isInviting = seat === this.host && !this.hasHostMetGuest;
    seat.replaceConnection(null);
    seat.cancelExpiry = this.clock.startTimer(
      () => this.removeSeat(seat, "hostLost"),
      isInviting ? INVITATION_WINDOW_MS : RECONNECT_WINDOW_MS,
    );
    this.broadcastParticipants("presence", seat);
  }

  /** Removing the host closes the room with `closeReason`. */
  removeSeat(seat: Seat, closeReason: CloseReason): void {
    if (seat === this.host) return this.close(closeReason);
    this.seats = this.seats.filter((other) => other !== seat);
    seat.replaceConnection(null);
    this.broadcastParticipants("leave", seat);
  }

  answerHeartbeat(seat: Seat): void {
    // An open socket does not prove that the host is there: a suspended app leaves it half-open.
    this.hasHostMetGuest ||=
      seat === this.host && this.seats.some((other) => other !== seat && other.connection);
    seat.connection?.sendMessage({ type: "heartbeat", lastId: seat.lastId });
  }

  relayMessage(seat: Seat, { id, type, payload }: PlayMessage): void {
    if (id <= seat.lastId) return;
    seat.lastId = id;
    if (type === "roll") {
      const recipients = payload.kind === "request" ? [this.host] : this.seats;
      this.channel.sendMessage(seat, recipients, { type, payload });
    } else if (payload) {
      this.latestBoard = { name: payload.name, dice: payload.dice };
      this.channel.sendMessage(seat, this.seats, { type, payload });
    } else if (this.latestBoard) {
      this.channel.sendMessage(this.host, [seat], { type, payload: this.latestBoard });
    }
  }

  close(reason: CloseReason): void {
    this.channel.sendMessage(this.host, this.seats, { type: "close", payload: { reason } });
    for (const seat of this.seats) seat.replaceConnection(null);
    this.onClose();
  }

  private connectSeat(seat: Seat, connection: Connection): void {
    const { token, nickname, lastId } = seat;
    seat.replaceConnection(connection);
    connection.sendMessage({ type: "welcome", code: this.code, token, nickname, lastId });
  }

  private broadcastParticipants(type: "join" | "leave" | "presence", subject: Seat): void {
    const participants = this.seats.map(({ nickname, role, connection }) => ({
      nickname,
      role,
      isConnected: connection !== null,
    }));
    this.channel.sendMessage(subject, this.seats, { type, payload: { participants } });
  }
}
