import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";
import type { StoreApi } from "zustand/vanilla";
import type { Operation } from "../schemas/operations";
import { projectListSchema, type ProjectSummary } from "../schemas/projects";
import type { Records } from "../schemas/records/collections";
import { recordsEventSchema, removalEventSchema } from "../schemas/sync";
import type { JsonApi } from "./api";
import { RefusalError, TransientError } from "./errors";
import { createPuller, pullSnapshot } from "./pull";
import type { Replica } from "./replica";
import { createReplicaView, type ReplicaState } from "./replicaView";
import { createRetryingTask } from "./retryingTask";
import {
  addListener,
  createReconnectingSocket,
  type CreateSocket,
  type Socket,
} from "./socket";

export interface ReplicaClientOptions {
  api: JsonApi;
  userId: string;
  replica: Replica;
  createSocket: CreateSocket;
  /** Deletes whatever else is cached for a project that the user has lost. */
  onProjectRemoved?: (projectId: string) => Promise<void>;
  /** Runs after `cursor_invalid`, before `restoredRecords` replace the replica's. */
  onRestore?: (projectId: string, restoredRecords: Records) => Promise<void>;
  /** Receives the background failures that are not connection problems. */
  onError: (error: unknown) => void;
}

/** The reading half of sync, shared by the phone and the web workspace. */
export interface ReplicaClient {
  store: StoreApi<ReplicaState>;
  socket: Socket;
  /** Reads the stored project list. Never waits for the network. */
  load: () => Promise<void>;
  /** Resolves once the project is read from the replica; a pull follows. */
  openProject: (projectId: string) => Promise<void>;
  /** Fetches the project list and the active project; resolves with success. */
  refresh: () => Promise<boolean>;
  /** Stores records that the server returned from another route. */
  storeRecords: (projectId: string, records: Records) => Promise<void>;
  /** Reads the confirmed records of any project, active or not. */
  readRecords: Replica["getRecords"];
  readCursor: Replica["getCursor"];
  /** Reports each write to any project. Returns the function that unsubscribes. */
  onRecordsStored: (listener: (records: Records) => void) => () => void;
  setPendingOperations: (operations: Operation[]) => void;
  /** Shows a connection problem as offline, and passes anything else to `onError`. */
  reportError: (error: unknown) => void;
  stop: () => Promise<void>;
}

export const createReplicaClient = ({
  api,
  userId,
  replica,
  createSocket,
  onProjectRemoved,
  onRestore,
  onError,
}: ReplicaClientOptions): ReplicaClient => {
  const socket = createReconnectingSocket(api, createSocket);
  const pullChanges = createPuller(api);
  const projectLocks = new Map<string, Mutex>();
  const recordListeners = new Set<(records: Records) => void>();
  const view = createReplicaView(userId);
  const { store, isActive, isRemoved } = view;

  /** Keeps a page from restoring the cursor of a project that is being deleted. */
  const withProjectLock = (
    projectId: string,
    work: () => Promise<void>,
  ): Promise<void> => {
    const lock = projectLocks.get(projectId) ?? new Mutex();
    projectLocks.set(projectId, lock);
    return lock.runExclusive(work);
  };

  const notifyListeners = (records: Records): void => {
    for (const listener of recordListeners) listener(records);
  };

  const storeRecords = async (
    projectId: string,
    records: Records,
    cursor?: string,
  ): Promise<void> => {
    if (isRemoved(projectId)) return;
    await replica.putRecords(projectId, records, cursor);
    view.showRecords(projectId, records);
    store.setState({ isOnline: true });
    notifyListeners(records);
  };

  const setProjects = async (projects: ProjectSummary[]): Promise<void> => {
    const previousProjects = store.getState().projects;
    if (isEqual(projects, previousProjects)) return;
    if (!projects.some(({ id }) => isActive(id))) view.setActiveProject(null);
    store.setState({ projects });
    for (const { id } of previousProjects?.filter((project) =>
      isRemoved(project.id),
    ) ?? []) {
      await withProjectLock(id, () => replica.deleteProject(id));
      await onProjectRemoved?.(id);
    }
    await replica.setProjects(projects);
  };

  /** A restored server's versions are lower than the replica's, so merging would ignore them. */
  const replaceProject = async (projectId: string): Promise<void> => {
    const { records, cursor } = await pullSnapshot(pullChanges, projectId);
    await onRestore?.(projectId, records);
    await replica.replaceRecords(projectId, records, cursor);
    view.replaceRecords(projectId, records);
    notifyListeners(records);
    // Fetches what replies and events had stored since the snapshot.
    void refresh();
  };

  const pullProject = async (projectId: string): Promise<void> => {
    try {
      await withProjectLock(projectId, async () => {
        const since = await replica.getCursor(projectId);
        await pullChanges({
          projectId,
          since,
          storePage: (records, cursor) =>
            storeRecords(projectId, records, cursor),
        }).catch((error: unknown) => {
          if (error instanceof RefusalError && error.code === "cursor_invalid")
            return replaceProject(projectId);
          throw error;
        });
      });
    } catch (error) {
      if (!(error instanceof RefusalError && error.status === 403)) throw error;
      await setProjects(
        store.getState().projects?.filter(({ id }) => id !== projectId) ?? [],
      );
    }
    if (isActive(projectId) && store.getState().loadState === "pulling")
      store.setState({ loadState: "ready" });
  };

  const refreshProjectList = async (): Promise<void> => {
    const { projects } = await api.request({
      method: "GET",
      path: "/projects",
      schema: projectListSchema,
    });
    await setProjects(projects);
    store.setState({ isOnline: true });
  };

  const reportError = (error: unknown): void => {
    if (error instanceof TransientError) store.setState({ isOnline: false });
    else onError(error);
  };

  const projectListTask = createRetryingTask(refreshProjectList, reportError);
  const pullTask = createRetryingTask(async () => {
    const { activeProjectId } = store.getState();
    if (activeProjectId) await pullProject(activeProjectId);
  }, reportError);

  /** Keeps the other projects current, so that each one opens offline. */
  const prefetchTask = createRetryingTask(async () => {
    for (const { id, cursor } of store.getState().projects ?? []) {
      if (!isActive(id) && cursor !== (await replica.getCursor(id)))
        await pullProject(id);
    }
  }, reportError);

  const refresh = async (): Promise<boolean> => {
    const results = await Promise.all([
      projectListTask.trigger(),
      pullTask.trigger(),
    ]);
    const isSuccess = results.every(Boolean);
    if (isSuccess && replica.isPersistent) void prefetchTask.trigger();
    return isSuccess;
  };

  // After a close, the refresh tells whether the network or the session ended.
  socket.onStateChange(() => void refresh());
  socket.onEvent(
    "note:updated",
    recordsEventSchema,
    ({ projectId, records }) => {
      if (!records || isRemoved(projectId)) void refresh();
      else if (replica.isPersistent || isActive(projectId))
        storeRecords(projectId, records).catch(onError);
    },
  );
  socket.onEvent("project:removed", removalEventSchema, () => void refresh());

  return {
    store,
    socket,
    refresh,
    storeRecords,
    setPendingOperations: view.setPendingOperations,
    readRecords: replica.getRecords,
    readCursor: replica.getCursor,
    onRecordsStored: (listener) => addListener(recordListeners, listener),
    reportError,
    load: async () => {
      store.setState({ projects: await replica.getProjects() });
    },
    openProject: async (projectId) => {
      if (isActive(projectId) || isRemoved(projectId)) return;
      view.setActiveProject(projectId);
      const cursor = await replica.getCursor(projectId);
      view.showRecords(projectId, await replica.getRecords(projectId));
      if (!isActive(projectId)) return;
      store.setState({ loadState: cursor ? "ready" : "pulling" });
      void pullTask.trigger();
    },
    stop: async () => {
      const stopping = [projectListTask, pullTask, prefetchTask].map((task) =>
        task.stop(),
      );
      api.abortAll();
      socket.close();
      await Promise.all(stopping);
    },
  };
};
