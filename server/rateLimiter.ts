import type { Clock } from "@/core/clock";

/** Counts events per key in fixed windows. A key is released when its window ends. */
export class RateLimiter<Key> {
  private readonly counts = new Map<Key, number>();

  constructor(
    private readonly clock: Clock,
    private readonly rate: { maxCount: number; windowMs: number },
  ) {}

  isExhausted(key: Key): boolean {
    return this.counts.get(key) === this.rate.maxCount;
  }

  /** Counts one event. Returns false if the limit of `key` was already reached. */
  consumeQuota(key: Key): boolean {
    if (this.isExhausted(key)) return false;
    const count = this.counts.get(key) ?? 0;
    if (count === 0) this.clock.startTimer(() => this.counts.delete(key), this.rate.windowMs);
    this.counts.set(key, count + 1);
    return true;
  }
}
