import { getBackoffDelay } from "./backoff";

export interface RetryingTask {
  /**
   * Resolves when a run that started after this call has ended, with whether
   * that run succeeded. Calls made during a run share the next one.
   */
  trigger: () => Promise<boolean>;
  /** Prevents further runs, and resolves when the current one has ended. */
  stop: () => Promise<void>;
}

/** Runs `work` one run at a time, and repeats a failed run with backoff. */
export const createRetryingTask = (
  work: () => Promise<void>,
  onError: (error: unknown) => void,
): RetryingTask => {
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const handleFailure = (error: unknown): void => {
    if (isStopped) return;
    failureCount += 1;
    retryTimer = setTimeout(
      () => void trigger(),
      getBackoffDelay(failureCount),
    );
    onError(error);
  };

  const runOnce = async (): Promise<boolean> => {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return false;
    try {
      await work();
      failureCount = 0;
      return true;
    } catch (error) {
      handleFailure(error);
      return false;
    }
  };

  const trigger = (): Promise<boolean> => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runOnce);
    }
    return lastRun;
  };

  return {
    trigger,
    stop: async () => {
      isStopped = true;
      clearTimeout(retryTimer);
      await lastRun;
    },
  };
};
