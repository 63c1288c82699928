export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
