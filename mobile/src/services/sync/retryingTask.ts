const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Resolves once an attempt that started after this call has ended. Never rejects. */
  run: () => Promise<void>;
  stop: () => void;
}

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `operation` one attempt at a time, and repeats a failed attempt with backoff. */
export function createRetryingTask(
  operation: () => Promise<void>,
  onError: (error: unknown) => void,
): RetryingTask {
  let latestAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runAttempt(): Promise<void> {
    isAttemptQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await operation();
      failureCount = 0;
    } catch (error) {
      if (isStopped) return;
      failureCount += 1;
      retryTimer = setTimeout(() => void run(), getRetryDelayMs(failureCount));
      onError(error);
    }
  }

  function run(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      latestAttempt = latestAttempt.then(runAttempt);
    }
    return latestAttempt;
  }

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
