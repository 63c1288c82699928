import type { Clock } from "@/core/clock";

import type { StorageStatusStore } from "./storageStatus";

const RETRY_DELAY_MS = 3000;

type SaveJob = () => Promise<void>;

/** Serializes storage operations, and retries a failed save until it succeeds or is replaced. */
export class SaveQueue {
  private readonly pendingJobs = new Map<string, SaveJob>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isFlushQueued = false;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly status: StorageStatusStore,
  ) {}

  /** Queues `job`, replacing a pending job with the same `jobKey`. */
  enqueueJob(jobKey: string, job: SaveJob): void {
    // Deleting first moves a replaced job behind the jobs that were queued since.
    this.pendingJobs.delete(jobKey);
    this.pendingJobs.set(jobKey, job);
    this.queueFlush();
  }

  cancelJob(jobKey: string): void {
    this.pendingJobs.delete(jobKey);
  }

  /** Runs `operation` after all earlier operations, with no save in progress. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  /** Resolves when every job queued so far has been attempted. */
  waitUntilFlushed(): Promise<void> {
    return this.runExclusive(() => Promise.resolve());
  }

  private queueFlush(): void {
    if (this.isFlushQueued) return;
    this.isFlushQueued = true;
    void this.runExclusive(() => this.flushJobs());
  }

  private async flushJobs(): Promise<void> {
    this.isFlushQueued = false;
    this.cancelRetry?.();
    let isSaveFailing = false;
    for (const [jobKey, job] of [...this.pendingJobs]) {
      // The job may have been cancelled while an earlier one ran.
      if (!this.pendingJobs.has(jobKey)) continue;
      try {
        await job();
        if (this.pendingJobs.get(jobKey) === job) this.pendingJobs.delete(jobKey);
      } catch {
        // Later jobs still run: one of them may be the deletion that frees space.
        isSaveFailing = true;
      }
    }
    this.status.setState({ isSaveFailing });
    if (isSaveFailing) {
      this.cancelRetry = this.clock.startTimer(() => this.queueFlush(), RETRY_DELAY_MS);
    }
  }
}
