import type { Clock } from "@/core/clock";

import type {
  Handshake,
  MessageBody,
  PlayMessage,
  ServerMessage,
  SessionMessage,
  Welcome,
} from "./messages";
import { isRoleConnected } from "./participants";
import type { Participant } from "./payloads";
import { RetrySchedule } from "./retrySchedule";
import { ServerLink } from "./serverLink";
import type { EndReason, SessionEvent } from "./session";
import type { LiveTransport } from "./transport";

export interface DeviceStatus {
  readonly isOnline: boolean;
  readonly isForeground: boolean;
}

/** Holds one seat across dropped connections, and passes each message on exactly once. */
export class LiveClient {
  private link: ServerLink | null = null;
  private welcome: Welcome | null = null;
  private lastSeq = 0;
  private lastId = 0;
  private unacknowledgedMessages: PlayMessage[] = [];
  /** True for a host who has not yet been connected together with a guest. */
  private isInviting: boolean;
  private readonly retrySchedule: RetrySchedule;

  constructor(
    private readonly transport: LiveTransport,
    private readonly clock: Clock,
    private readonly firstHandshake: Handshake,
    private readonly onEvent: (event: SessionEvent) => void,
  ) {
    this.isInviting = firstHandshake.type === "start";
    this.retrySchedule = new RetrySchedule(clock, {
      onRetry: () => this.openLink(),
      onDeadline: () => this.endSession("connectionLost"),
    });
    this.openLink();
  }

  sendMessage(body: MessageBody<PlayMessage>): void {
    const message = { ...body, id: ++this.lastId };
    this.unacknowledgedMessages.push(message);
    this.link?.sendMessage(message);
  }

  leaveSession(): void {
    this.link?.sendMessage({ type: "leave" });
    this.endSession("left");
  }

  handleStatusChange({ isOnline, isForeground }: DeviceStatus): void {
    this.retrySchedule.setDeadlineSuspended(this.isInviting && !isForeground);
    if (!isOnline) this.link?.drop();
    else if (isForeground && this.link) this.link.sendHeartbeat();
    else if (isForeground) this.retrySchedule.retryNow();
  }

  private openLink(): void {
    const { welcome, lastSeq } = this;
    const handshake: Handshake = welcome
      ? { type: "resume", code: welcome.code, token: welcome.token, lastSeq }
      : this.firstHandshake;
    this.link = new ServerLink(this.transport, this.clock, handshake, {
      getLastSeq: () => this.lastSeq,
      onMessage: (message) => this.handleMessage(message),
      onDrop: () => this.handleDrop(),
    });
  }

  private handleDrop(): void {
    this.link = null;
    if (!this.welcome) return this.endSession("unreachable");
    this.retrySchedule.scheduleRetry();
    this.onEvent({ type: "drop" });
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === "error") this.endSession(message.reason);
    else if (message.type === "heartbeat") this.acknowledgeMessages(message.lastId);
    else if (message.type === "welcome") this.handleWelcome(message);
    else if (message.seq > this.lastSeq) this.handleSessionMessage(message);
  }

  private acknowledgeMessages(lastId: number): void {
    this.unacknowledgedMessages = this.unacknowledgedMessages.filter(({ id }) => id > lastId);
  }

  private handleWelcome(welcome: Welcome): void {
    this.welcome = welcome;
    this.retrySchedule.reset();
    this.acknowledgeMessages(welcome.lastId);
    for (const message of this.unacknowledgedMessages) this.link?.sendMessage(message);
    this.onEvent(welcome);
  }

  private handleSessionMessage(message: SessionMessage): void {
    this.lastSeq = message.seq;
    if (message.type === "close") return this.endSession(message.payload.reason);
    if ("participants" in message.payload) this.detectFirstGuest(message.payload.participants);
    this.onEvent(message);
  }

  private detectFirstGuest(participants: readonly Participant[]): void {
    const areBothConnected =
      isRoleConnected(participants, "host") && isRoleConnected(participants, "guest");
    if (!this.isInviting || !areBothConnected) return;
    this.isInviting = false;
    // The server ends its longer invitation window on the host's next heartbeat.
    this.link?.sendHeartbeat();
  }

  private endSession(reason: EndReason): void {
    this.link?.close();
    this.retrySchedule.reset();
    this.onEvent({ type: "end", reason });
  }
}
