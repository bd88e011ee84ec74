import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { RecordReader } from "../records/recordIndex";
import type { Operation } from "../schemas/operations";
import { projectListSchema, type ProjectSummary } from "../schemas/projects";
import type { Records } from "../schemas/records/collections";
import { recordsEventSchema } from "../schemas/sync";
import type { JsonApi } from "./api";
import { RefusalError, TransientError } from "./errors";
import { createProjectRecords } from "./projectRecords";
import { createPuller } from "./pull";
import type { Replica } from "./replica";
import { createRetryingTask } from "./retryingTask";
import {
  createReconnectingSocket,
  type CreateSocket,
  type Socket,
} from "./socket";

export interface ReplicaState {
  /** `null` until the list has been fetched once. */
  projects: ProjectSummary[] | null;
  activeProjectId: string | null;
  /** The active project's records; a new object after every change. */
  records: RecordReader;
  /** `reading` the replica, `pulling` a project that it lacks, or `ready`. */
  loadState: "reading" | "pulling" | "ready";
  /** False from a failed attempt to reach the server until a successful one. */
  isOnline: boolean;
}

export interface ReplicaClientOptions {
  api: JsonApi;
  userId: string;
  replica: Replica;
  createSocket: CreateSocket;
  /** Deletes whatever else is cached for a project that the user has lost. */
  onProjectRemoved?: (projectId: string) => Promise<void>;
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
  onError,
}: ReplicaClientOptions): ReplicaClient => {
  const socket = createReconnectingSocket(api, createSocket);
  const pullChanges = createPuller(api);
  const projectLocks = new Map<string, Mutex>();
  let activeRecords = createProjectRecords(userId);
  let pendingOperations: Operation[] = [];

  const store = createStore<ReplicaState>(() => ({
    projects: null,
    activeProjectId: null,
    records: activeRecords.createReader(),
    loadState: "ready",
    isOnline: true,
  }));

  const isActive = (projectId: string): boolean =>
    store.getState().activeProjectId === projectId;

  const isRemoved = (projectId: string): boolean =>
    store.getState().projects?.every(({ id }) => id !== projectId) ?? false;

  /** Keeps a page from restoring the cursor of a project that is being deleted. */
  const withProjectLock = (
    projectId: string,
    work: () => Promise<void>,
  ): Promise<void> => {
    const lock = projectLocks.get(projectId) ?? new Mutex();
    projectLocks.set(projectId, lock);
    return lock.runExclusive(work);
  };

  const setPendingOperations = (operations: Operation[]): void => {
    pendingOperations = operations;
    activeRecords.setPendingOperations(
      operations.filter(({ projectId }) => isActive(projectId)),
    );
    store.setState({ records: activeRecords.createReader() });
  };

  const showRecords = (projectId: string, records: Records): void => {
    if (!isActive(projectId)) return;
    activeRecords.mergeConfirmed(records);
    store.setState({ records: activeRecords.createReader() });
  };

  const storeRecords = async (
    projectId: string,
    records: Records,
    cursor?: string,
  ): Promise<void> => {
    if (isRemoved(projectId)) return;
    await replica.putRecords(projectId, records, cursor);
    showRecords(projectId, records);
    store.setState({ isOnline: true });
  };

  const setActiveProject = (activeProjectId: string | null): void => {
    activeRecords = createProjectRecords(userId);
    store.setState({
      activeProjectId,
      records: activeRecords.createReader(),
      loadState: activeProjectId ? "reading" : "ready",
    });
    setPendingOperations(pendingOperations);
  };

  const setProjects = async (projects: ProjectSummary[]): Promise<void> => {
    const previousProjects = store.getState().projects;
    if (isEqual(projects, previousProjects)) return;
    if (!projects.some(({ id }) => isActive(id))) setActiveProject(null);
    store.setState({ projects });
    for (const { id } of previousProjects?.filter((project) =>
      isRemoved(project.id),
    ) ?? []) {
      await withProjectLock(id, () => replica.deleteProject(id));
      await onProjectRemoved?.(id);
    }
    await replica.setProjects(projects);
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
      if (records && !isRemoved(projectId))
        storeRecords(projectId, records).catch(onError);
      else void refresh();
    },
  );

  return {
    store,
    socket,
    refresh,
    storeRecords,
    setPendingOperations,
    reportError,
    load: async () => {
      store.setState({ projects: await replica.getProjects() });
    },
    openProject: async (projectId) => {
      if (isActive(projectId) || isRemoved(projectId)) return;
      setActiveProject(projectId);
      const cursor = await replica.getCursor(projectId);
      showRecords(projectId, await replica.getRecords(projectId));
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
