import type { Clock } from "@/core/clock";
import {
  RECONNECT_WINDOW_MS,
  type BoardPayload,
  type CloseReason,
  type MessageBody,
  type PlayMessage,
  type SessionMessage,
} from "@/domain/live";

import type { Connection } from "./connection";
import { INVITATION_WINDOW_MS } from "./limits";
import type { Seat } from "./seat";

type SessionBody = MessageBody<SessionMessage>;

/** Whether a later message of the same type makes `body` obsolete, so that it needs no replay. */
function isTransient(body: SessionBody): boolean {
  return body.type === "presence" || (body.type === "board" && !body.payload.change);
}

/** One live session. Its callers have already validated and authorized each message. */
export class Room {
  seats: readonly Seat[] = [];
  private lastSeq = 0;
  private latestBoard: BoardPayload | null = null;
  private hasHostMetGuest = false;

  constructor(
    private readonly code: string,
    private readonly host: Seat,
    private readonly clock: Clock,
    private readonly onClose: () => void,
  ) {}

  addSeat(seat: Seat, connection: Connection): void {
    this.seats = [...this.seats, seat];
    this.connectSeat(seat, connection);
    this.broadcastParticipants("join", seat);
  }

  resumeSeat(seat: Seat, connection: Connection, lastSeq: number): void {
    this.connectSeat(seat, connection);
    seat.backlog.acknowledgeMessages(lastSeq);
    for (const text of seat.backlog.getTexts()) connection.socket.send(text);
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

  answerHeartbeat(seat: Seat, lastSeq: number): void {
    seat.backlog.acknowledgeMessages(lastSeq);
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
      this.sendMessage(seat, recipients, { type, payload });
    } else if (payload) {
      this.latestBoard = { name: payload.name, dice: payload.dice };
      this.sendMessage(seat, this.seats, { type, payload });
    } else if (this.latestBoard) {
      this.sendMessage(this.host, [seat], { type, payload: this.latestBoard });
    }
  }

  close(reason: CloseReason): void {
    this.sendMessage(this.host, this.seats, { type: "close", payload: { reason } });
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
    this.sendMessage(subject, this.seats, { type, payload: { participants } });
  }

  private sendMessage(sender: Seat, recipients: readonly Seat[], body: SessionBody): void {
    const seq = ++this.lastSeq;
    const at = new Date(this.clock.getTime()).toISOString();
    const text = JSON.stringify({
      from: sender.nickname,
      seq,
      at,
      ...body,
    } satisfies SessionMessage);
    for (const { connection, backlog } of recipients) {
      connection?.socket.send(text);
      if (!isTransient(body)) backlog.addMessage(seq, text);
    }
  }
}
