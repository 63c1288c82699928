export interface ConnectionListener {
  onOpen(): void;
  /** Also called if the connection never opens. */
  onClose(): void;
}

/** One connection to the live server at a time. No listener is called synchronously. */
export interface LiveTransport {
  /** Returns a function that closes the connection, after which no listener is called for it. */
  connect(listener: ConnectionListener): () => void;
  /** Does nothing unless the connection is open. */
  send(text: string): void;
  /** Replaces the previous listener. */
  onMessage(listener: (text: string) => void): void;
}
