import type { Clock } from "@/core/clock";
import type { ErrorReason, ServerMessage } from "@/domain/live";

import { IDLE_TIMEOUT_MS } from "./limits";

/** What the relay needs from a WebSocket. */
export interface ClientSocket {
  readonly address: string;
  send(text: string): void;
  close(): void;
}

/** A socket that closes itself when the client is idle. `onClose` is called exactly once. */
export class Connection {
  isOpen = true;
  private lastActivityTime = 0;
  private cancelIdleTimer = () => {};

  constructor(
    readonly socket: ClientSocket,
    private readonly clock: Clock,
    private readonly onClose: () => void,
  ) {
    this.recordActivity();
    this.closeWhenIdle();
  }

  recordActivity(): void {
    this.lastActivityTime = this.clock.getTime();
  }

  sendMessage(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  closeWithError(reason: ErrorReason): void {
    this.sendMessage({ type: "error", reason });
    this.close();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.cancelIdleTimer();
    this.socket.close();
    this.onClose();
  }

  /** One timer per timeout period. A new timer per message would lengthen garbage collection. */
  private closeWhenIdle(): void {
    const remainingMs = this.lastActivityTime + IDLE_TIMEOUT_MS - this.clock.getTime();
    if (remainingMs <= 0) this.close();
    else this.cancelIdleTimer = this.clock.startTimer(() => this.closeWhenIdle(), remainingMs);
  }
}
