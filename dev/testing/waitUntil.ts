import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;

type Falsy = false | null | undefined;

/** Polls `getValue`, and returns its first truthy result. */
export const waitUntil = async <Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 20_000,
): Promise<Value> => {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline)
      throw new Error(
        `Condition not met within timeoutMs ${timeoutMs}: ${getValue.toString()}`,
      );
    await sleep(POLL_INTERVAL_MS);
  }
};
