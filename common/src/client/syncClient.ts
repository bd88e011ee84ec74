import { Semaphore } from "async-mutex";
import { uploadMessagePdfs } from "../chat/uploadMessagePdfs";
import { createRecordIndex } from "../records/recordIndex";
import type { Records } from "../schemas/records/collections";
import type { Api } from "./api";
import type { KeyValueStore } from "./keyValueStore";
import { getVisibleOperations } from "./outbox/entries";
import { createOutbox, type Outbox } from "./outbox/outbox";
import {
  createOutboxActions,
  type OutboxActions,
} from "./outbox/outboxActions";
import { createOperationPusher } from "./outbox/pushOperations";
import { requeueAfterRestore } from "./outbox/requeueAfterRestore";
import { retryWaitingEntries } from "./outbox/retryWaitingEntries";
import { sendRequests } from "./outbox/sendRequests";
import { createPhotoUploader, type PhotoStorage } from "./outbox/uploadPhotos";
import {
  createReplicaClient,
  type ReplicaClient,
  type ReplicaClientOptions,
} from "./replicaClient";
import { createRetryingTask } from "./retryingTask";

// More than the senders ever take together, so that they never wait for each other.
const ATTEMPT_PERMITS = 16;

interface SyncClientOptions extends Omit<ReplicaClientOptions, "onRestore"> {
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
  const { api, userId, replica, storage, photoStorage, getNow } = options;
  const outbox = createOutbox(storage, userId);
  const attemptLock = new Semaphore(ATTEMPT_PERMITS);
  const runAttempt = (attempt: () => Promise<void>): Promise<void> =>
    attemptLock.runExclusive(attempt);

  /** Takes every permit, so that no rejection by the restored server is recorded afterwards. */
  const onRestore = (
    projectId: string,
    restoredRecords: Records,
  ): Promise<void> =>
    attemptLock.runExclusive(async () => {
      await requeueAfterRestore({
        outbox,
        photoStorage,
        projectId,
        userId,
        previous: createRecordIndex(await replica.getRecords(projectId)),
        restored: createRecordIndex(restoredRecords),
        now: getNow(),
      });
    }, ATTEMPT_PERMITS);

  const replicaClient = createReplicaClient({ ...options, onRestore });
  const context = { api, outbox, replicaClient, getNow, runAttempt };

  // Separate tasks, so that text never waits for a photo or another request.
  const senderTasks = [
    createOperationPusher(context),
    () => runAttempt(() => sendRequests(context, "message")),
    () => runAttempt(() => sendRequests(context, "report")),
    createPhotoUploader(context, photoStorage),
    () => runAttempt(() => sendRequests(context, "forward")),
    () => uploadMessagePdfs(context, photoStorage),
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
  replicaClient.onRecordsStored((records) => {
    retryWaitingEntries(outbox, records).catch(options.onError);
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
      await outbox.load(options.onError);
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
