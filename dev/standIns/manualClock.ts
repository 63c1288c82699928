import type { Clock } from "@/core/clock";
import { least } from "d3-array";

interface Timer {
  readonly dueTime: number;
  readonly callback: () => void;
}

/** A clock that moves only when `advanceTime` is called. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time = Date.UTC(2027, 0, 1)) {}

  getTime(): number {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  countTimers(): number {
    return this.timers.size;
  }

  /** Runs the timers that fall due within `durationMs`, in order of their due times. */
  advanceTime(durationMs: number): void {
    const endTime = this.time + durationMs;
    for (;;) {
      const timer = least(this.timers, ({ dueTime }) => dueTime);
      if (!timer || timer.dueTime > endTime) break;
      this.timers.delete(timer);
      this.time = timer.dueTime;
      timer.callback();
    }
    this.time = endTime;
  }
}
