import type { Clock } from "@/core/clock";
import type { MessageBody, SessionMessage } from "@/domain/live";

import { MAX_BACKLOG_LENGTH } from "./limits";
import type { Seat } from "./seat";

type SessionBody = MessageBody<SessionMessage>;

/** Whether a later message of the same type makes `body` obsolete. */
function isTransient(body: SessionBody): boolean {
  return body.type === "presence" || (body.type === "board" && !body.payload.change);
}

/** Numbers and sends the messages of one room, and keeps the most recent ones for replay. */
export class Channel {
  private lastSeq = 0;
  private readonly backlog: { seq: number; text: string; recipients: readonly Seat[] }[] = [];
  private backlogLength = 0;

  constructor(private readonly clock: Clock) {}

  sendMessage(sender: Seat, recipients: readonly Seat[], body: SessionBody): void {
    const seq = ++this.lastSeq;
    const at = new Date(this.clock.getTime()).toISOString();
    const message: SessionMessage = { from: sender.nickname, seq, at, ...body };
    const text = JSON.stringify(message);
    for (const seat of recipients) seat.connection?.socket.send(text);
    if (isTransient(body)) return;

    this.backlog.push({ seq, text, recipients });
    this.backlogLength += text.length;
    while (this.backlogLength > MAX_BACKLOG_LENGTH) {
      this.backlogLength -= this.backlog.shift()?.text.length ?? 0;
    }
  }

  replayMessages(seat: Seat, lastSeenSeq: number): void {
    for (const { seq, text, recipients } of this.backlog) {
      if (seq > lastSeenSeq && recipients.includes(seat)) seat.connection?.socket.send(text);
    }
  }
}
