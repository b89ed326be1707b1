import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/api/client';

import { SignInRequiredError } from './identity';

const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type TaskOutcome = 'succeeded' | 'offline' | 'failed' | 'signInRequired';

/** Doubles with each failure. `jitter`, in [0, 1), spreads devices over the second half of the delay. */
export function getRetryDelayMs(failureCount: number, jitter: number, retryAfterMs = 0): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return retryAfterMs + (backoffMs * (1 + jitter)) / 2;
}

/** Runs a network task one run at a time, and retries a failure with backoff while started. */
export class RetryingTask {
  readonly state = createStore<{ isRunning: boolean; outcome: TaskOutcome | null }>(() => ({
    isRunning: false,
    outcome: null,
  }));
  private isStarted = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<TaskOutcome> | undefined;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly logWarning: (message: string) => void,
  ) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.clearTimer();
  }

  /** Resolves after a run that began after this call. Calls made during a run share the next one. */
  run(): Promise<TaskOutcome> {
    this.queuedRun ??= this.lastRun.then(() => this.execute());
    this.lastRun = this.queuedRun;
    return this.queuedRun;
  }

  /** Runs after `delayMs`, unless a run is already scheduled. */
  schedule(delayMs: number): void {
    if (this.isStarted) this.timer ??= setTimeout(() => void this.run(), delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async execute(): Promise<TaskOutcome> {
    this.queuedRun = undefined;
    this.clearTimer();
    this.state.setState({ isRunning: true });
    let outcome: TaskOutcome = 'succeeded';
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      outcome = this.handleFailure(error);
    }
    this.state.setState({ isRunning: false, outcome });
    return outcome;
  }

  private handleFailure(error: unknown): TaskOutcome {
    if (error instanceof SignInRequiredError) return 'signInRequired';
    this.failureCount += 1;
    this.clearTimer();
    this.schedule(
      getRetryDelayMs(
        this.failureCount,
        Math.random(),
        error instanceof ApiError ? error.retryAfterMs : 0,
      ),
    );
    if (hasErrorCode(error, 'unreachable')) return 'offline';
    this.logWarning(String(error));
    return 'failed';
  }
}
