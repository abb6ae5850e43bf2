import { RequestError } from '../services/requestError';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

/** Exponential backoff with jitter, and never sooner than the server's Retry-After. */
function computeRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof RequestError ? error.retryAfterSec * 1000 : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterMs);
}

/** Runs one sync at a time and retries a failed one with backoff. */
export class SyncScheduler {
  private activeRun: Promise<void> | undefined;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly synchronize: () => Promise<void>,
    private readonly onStatusChange: () => void,
  ) {}

  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  /** Resolves once a sync that started after this call has ended, whether or not it succeeded. */
  requestSync(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      await this.runOnce();
    }
    this.activeRun = undefined;
  }

  private async runOnce(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await this.synchronize();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (!this.isStopped) {
        this.retryTimer = setTimeout(
          () => void this.requestSync(),
          computeRetryDelayMs(this.failureCount, error),
        );
      }
    }
    this.onStatusChange();
  }
}
