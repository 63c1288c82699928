import type { Clock } from "@/core/clock";

import { HEARTBEAT_INTERVAL_MS } from "./constants";
import {
  parseServerMessage,
  type ClientMessage,
  type Handshake,
  type ServerMessage,
} from "./messages";
import type { LiveTransport } from "./transport";

const HANDSHAKE_TIMEOUT_MS = 8_000;
const HEARTBEAT_TIMEOUT_MS = 5_000;

interface LinkOwner {
  getLastSeq(): number;
  onMessage(message: ServerMessage): void;
  onDrop(): void;
}

/**
 * One connection to the server. It detects a drop by heartbeat, because a phone reports a closed
 * socket late and never passes WebSocket pings to JavaScript.
 */
export class ServerLink {
  private isAdmitted = false;
  private cancelTimer = () => {};
  private readonly disconnect: () => void;

  constructor(
    private readonly transport: LiveTransport,
    private readonly clock: Clock,
    handshake: Handshake,
    private readonly owner: LinkOwner,
  ) {
    transport.onMessage((text) => this.handleText(text));
    this.disconnect = transport.connect({
      onOpen: () => transport.send(JSON.stringify(handshake)),
      onClose: () => this.drop(),
    });
    this.restartTimer(() => this.drop(), HANDSHAKE_TIMEOUT_MS);
  }

  /** Does nothing until the server has accepted the handshake. */
  sendMessage(message: ClientMessage): void {
    if (this.isAdmitted) this.transport.send(JSON.stringify(message));
  }

  sendHeartbeat(): void {
    if (!this.isAdmitted) return;
    this.sendMessage({ type: "heartbeat", lastSeq: this.owner.getLastSeq() });
    this.restartTimer(() => this.drop(), HEARTBEAT_TIMEOUT_MS);
  }

  /** Closes the link and reports it as dropped. */
  drop(): void {
    this.close();
    this.owner.onDrop();
  }

  close(): void {
    this.cancelTimer();
    this.disconnect();
  }

  private handleText(text: string): void {
    const message = parseServerMessage(text);
    if (!message) return;
    if (message.type === "welcome") this.isAdmitted = true;
    if (message.type === "welcome" || message.type === "heartbeat") {
      this.restartTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    }
    this.owner.onMessage(message);
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.clock.startTimer(callback, delayMs);
  }
}
