const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter; `failureCount` starts at 1. */
export const getBackoffDelay = (failureCount: number): number =>
  Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1)) *
  (0.5 + Math.random() / 2);
