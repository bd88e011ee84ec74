import type { AppSession } from "@app/app/session";
import { TransientError } from "@chalkline/common/client/errors";
import { createRetryingTask } from "@chalkline/common/client/retryingTask";

/**
 * Returns a function that runs `work` in the background, again each time the
 * socket opens, and with backoff after a failure, until the session ends.
 */
export const createSessionTask = (
  { api, client, device }: AppSession,
  work: () => Promise<void>,
): (() => void) => {
  const task = createRetryingTask(work, (error) => {
    if (!(error instanceof TransientError)) device.reportError(error);
  });
  api.signal.addEventListener("abort", () => void task.stop());

  const triggerTask = (): void => {
    if (!api.signal.aborted) void task.trigger();
  };
  client.socket.onStateChange((isOpen) => {
    if (isOpen) triggerTask();
  });
  return triggerTask;
};
