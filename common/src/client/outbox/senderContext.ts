import type { Api } from "../api";
import type { ReplicaClient } from "../replicaClient";
import type { Outbox } from "./outbox";

/** What the senders of operations, photos and requests share. */
export interface SenderContext {
  api: Api;
  outbox: Outbox;
  replicaClient: ReplicaClient;
  getNow: () => Date;
  /** Runs requests and the recording of their results, never during `requeueAfterRestore`. */
  runAttempt: (attempt: () => Promise<void>) => Promise<void>;
}
