import { z } from "zod";
import type { User } from "../schemas/account";
import { fetchProfile } from "./account";
import type { JsonApi } from "./api";
import type { ReplicaClient } from "./replicaClient";
import { createRetryingTask } from "./retryingTask";

/**
 * Fetches the user after each `user:updated` event, and whenever the socket
 * opens, since an event may have been missed.
 *
 * @returns A function that stops watching.
 */
export const watchProfile = (
  api: JsonApi,
  { socket, reportError }: Pick<ReplicaClient, "socket" | "reportError">,
  onUser: (user: User) => Promise<void> | void,
): (() => void) => {
  const task = createRetryingTask(async () => {
    const user = await fetchProfile(api);
    if (!api.signal.aborted) await onUser(user);
  }, reportError);
  const unsubscribeFromEvent = socket.onEvent(
    "user:updated",
    z.unknown(),
    () => void task.trigger(),
  );
  const unsubscribeFromState = socket.onStateChange((isOpen) => {
    if (isOpen) void task.trigger();
  });

  return () => {
    unsubscribeFromEvent();
    unsubscribeFromState();
    void task.stop();
  };
};
