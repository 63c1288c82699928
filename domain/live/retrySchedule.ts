import type { Clock } from "@/core/clock";

import { RECONNECT_WINDOW_MS } from "./constants";

const FIRST_DELAY_MS = 250;
const MAX_DELAY_MS = 3_000;

/** Exponential backoff with a deadline. */
export class RetrySchedule {
  private retryCount = 0;
  private isDeadlineSuspended = false;
  private cancelRetry = () => {};
  private cancelDeadline = () => {};

  constructor(
    private readonly clock: Clock,
    private readonly listener: { onRetry(): void; onDeadline(): void },
  ) {}

  /** The first call after a reset also starts the deadline. */
  scheduleRetry(): void {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.retryCount, MAX_DELAY_MS);
    this.cancelRetry = this.clock.startTimer(this.listener.onRetry, delayMs);
    this.retryCount++;
    if (this.retryCount === 1) this.restartDeadline();
  }

  retryNow(): void {
    this.cancelRetry();
    this.listener.onRetry();
  }

  /** A deadline that was suspended starts again in full. */
  setDeadlineSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isDeadlineSuspended) return;
    this.isDeadlineSuspended = isSuspended;
    this.restartDeadline();
  }

  reset(): void {
    this.retryCount = 0;
    this.cancelRetry();
    this.cancelDeadline();
  }

  private restartDeadline(): void {
    this.cancelDeadline();
    if (this.retryCount === 0 || this.isDeadlineSuspended) return;
    this.cancelDeadline = this.clock.startTimer(this.listener.onDeadline, RECONNECT_WINDOW_MS);
  }
}
