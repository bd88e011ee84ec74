import type { Api } from "./api";
import type { KeyValueStore } from "./keyValueStore";
import { getVisibleOperations } from "./outbox/entries";
import { createOutbox, type Outbox } from "./outbox/outbox";
import {
  createOutboxActions,
  type OutboxActions,
} from "./outbox/outboxActions";
import { createOperationPusher } from "./outbox/pushOperations";
import { sendRequests } from "./outbox/sendRequests";
import { createPhotoUploader, type PhotoStorage } from "./outbox/uploadPhotos";
import {
  createReplicaClient,
  type ReplicaClient,
  type ReplicaClientOptions,
} from "./replicaClient";
import { createRetryingTask } from "./retryingTask";

interface SyncClientOptions extends ReplicaClientOptions {
  api: Api;
  storage: KeyValueStore;
  photoStorage: PhotoStorage;
  getNow: () => Date;
}

/** The phone's client: the replica, with one account's outbox on top. */
export interface SyncClient
  extends Omit<ReplicaClient, "setPendingOperations">, OutboxActions {
  outbox: Outbox;
  /** Sends what is queued and refreshes; resolves with whether all of it worked. */
  syncNow: () => Promise<boolean>;
}

export const createSyncClient = (options: SyncClientOptions): SyncClient => {
  const { api, userId, storage, photoStorage, getNow } = options;
  const replicaClient = createReplicaClient(options);
  const outbox = createOutbox(storage, userId);
  const context = { api, outbox, replicaClient, getNow };

  // Separate tasks, so that text never waits for a photo or another request.
  const senderTasks = [
    createOperationPusher(context),
    () => sendRequests(context, "message"),
    () => sendRequests(context, "report"),
    createPhotoUploader(context, photoStorage),
    () => sendRequests(context, "forward"),
  ].map((send) => createRetryingTask(send, replicaClient.reportError));

  const triggerSenders = (): void => {
    for (const task of senderTasks) void task.trigger();
  };

  /** Awaits the tasks in order, since each one can unblock those after it. */
  const drainOutbox = async (): Promise<boolean> => {
    triggerSenders();
    for (const task of senderTasks) {
      if (!(await task.trigger())) return false;
    }
    return true;
  };

  outbox.store.subscribe(({ entries }, previous) => {
    if (entries === previous.entries) return;
    replicaClient.setPendingOperations(getVisibleOperations(entries));
    triggerSenders();
  });
  replicaClient.socket.onStateChange((isOpen) => {
    if (isOpen) triggerSenders();
  });

  return {
    ...replicaClient,
    ...createOutboxActions(context, userId, photoStorage),
    outbox,
    load: async () => {
      await replicaClient.load();
      await outbox.load();
    },
    syncNow: async () => {
      const results = await Promise.all([
        drainOutbox(),
        replicaClient.refresh(),
      ]);
      return results.every(Boolean);
    },
    stop: async () => {
      await Promise.all([
        ...senderTasks.map((task) => task.stop()),
        replicaClient.stop(),
      ]);
    },
  };
};
