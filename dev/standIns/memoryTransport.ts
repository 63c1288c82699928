import type { Clock } from "@/core/clock";
import type { ConnectionListener, LiveTransport } from "@/domain/live";
import type { Relay } from "@/server/relay";

/** Connects to the server's own relay in the same process, over a network that can misbehave. */
export class MemoryTransport implements LiveTransport {
  /** The latency in each direction. Lowering it while messages are in flight reorders them. */
  delayMs = 0;
  /**
   * While "dropping", messages vanish. As with TCP, a connection that has lost one delivers nothing
   * more. While "refusing", new connections fail.
   */
  condition: "healthy" | "dropping" | "refusing" = "healthy";
  send: (text: string) => void = () => {};
  /** Closes the current connection so that both ends notice. */
  resetConnection = () => {};
  /** Passes `text` to the client as if the server had sent it. */
  receiveText: (text: string) => void = () => {};

  constructor(
    private readonly relay: Relay,
    private readonly clock: Clock,
  ) {}

  connect({ onOpen, onClose }: ConnectionListener): () => void {
    if (this.condition === "refusing") return this.clock.startTimer(onClose, this.delayMs);
    let isBroken = false;
    let isListening = true;

    const transmit = (deliver: () => void) => {
      isBroken ||= this.condition === "dropping";
      if (!isBroken) this.clock.startTimer(deliver, this.delayMs);
    };
    const notifyClient = (notify: () => void) => transmit(() => isListening && notify());
    const { handleFrame, handleClose } = this.relay.acceptSocket({
      address: "memory",
      send: (text) => notifyClient(() => this.receiveText(text)),
      close: () => notifyClient(onClose),
    });

    this.send = (text) => transmit(() => handleFrame(text));
    this.resetConnection = handleClose;
    notifyClient(onOpen);
    return () => {
      isListening = false;
      transmit(handleClose);
    };
  }

  onMessage(listener: (text: string) => void): void {
    this.receiveText = listener;
  }
}
