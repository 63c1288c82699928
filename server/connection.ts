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
  private cancelIdleTimer = () => {};

  constructor(
    readonly socket: ClientSocket,
    private readonly clock: Clock,
    private readonly onClose: () => void,
  ) {
    this.restartIdleTimer();
  }

  restartIdleTimer(): void {
    this.cancelIdleTimer();
    this.cancelIdleTimer = this.clock.startTimer(() => this.close(), IDLE_TIMEOUT_MS);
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
}
