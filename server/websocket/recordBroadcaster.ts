import { setTimeout as sleep } from "node:timers/promises";
import { MAX_SOCKET_RECORDS } from "@chalkline/common/schemas/limits";
import type { ServerContext } from "../context";
import { broadcastRecords, type Commit } from "./broadcastRecords";

// One organization's socket writes may take 1% of the process's time.
const PAUSE_FACTOR = 100;
const MAX_PAUSE_MS = 250;

/** Joins consecutive commits for as long as their records fit in one event. */
const mergeCommits = (commits: Commit[]): Commit[] => {
  const mergedCommits: Commit[] = [];
  for (const commit of commits) {
    const previous = mergedCommits.at(-1);
    if (
      previous &&
      commit.lastVersion - previous.afterVersion <= MAX_SOCKET_RECORDS
    ) {
      previous.lastVersion = commit.lastVersion;
      previous.scopeIds = [...previous.scopeIds, ...commit.scopeIds];
    } else {
      mergedCommits.push({ ...commit });
    }
  }
  return mergedCommits;
};

/**
 * Returns the handler of RECORDS_TOPIC. A commit in a quiet organization is
 * sent at once. In a busy one with many sockets, commits share an event.
 */
export const createRecordBroadcaster = (
  context: ServerContext,
): ((commit: Commit) => Promise<void>) => {
  const queuesByOrganizationId = new Map<string, Commit[]>();

  const drainQueue = async (queue: Commit[]): Promise<void> => {
    while (queue.length > 0) {
      let writeMs = 0;
      for (const commit of mergeCommits(queue.splice(0)))
        writeMs += await broadcastRecords(context, commit);
      await sleep(Math.min(MAX_PAUSE_MS, writeMs * PAUSE_FACTOR));
    }
  };

  return async (commit) => {
    const activeQueue = queuesByOrganizationId.get(commit.organizationId);
    if (activeQueue) {
      activeQueue.push(commit);
      return;
    }
    const queue = [commit];
    queuesByOrganizationId.set(commit.organizationId, queue);
    try {
      await drainQueue(queue);
    } catch (error) {
      // Clients pull only when they connect, so they would never get the lost events.
      context.sockets.disconnectAll();
      throw error;
    } finally {
      queuesByOrganizationId.delete(commit.organizationId);
    }
  };
};
