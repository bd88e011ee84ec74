import { createStore, type StoreApi } from "zustand/vanilla";
import type { RecordReader } from "../records/recordIndex";
import type { Operation } from "../schemas/operations";
import type { ProjectSummary } from "../schemas/projects";
import type { Records } from "../schemas/records/collections";
import { createProjectRecords } from "./projectRecords";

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
  /** Counts the times that a project was replaced after a restore of the server. */
  restoreCount: number;
}

/** What screens see of the replica: the project list and the active project. */
interface ReplicaView {
  store: StoreApi<ReplicaState>;
  isActive: (projectId: string) => boolean;
  /** True when the project list is known and lacks the project. */
  isRemoved: (projectId: string) => boolean;
  setActiveProject: (projectId: string | null) => void;
  setPendingOperations: (operations: Operation[]) => void;
  /** Keeps each record's higher `version`. */
  showRecords: (projectId: string, records: Records) => void;
  replaceRecords: (projectId: string, records: Records) => void;
}

export const createReplicaView = (userId: string): ReplicaView => {
  let activeRecords = createProjectRecords(userId);
  let pendingOperations: Operation[] = [];

  const store = createStore<ReplicaState>(() => ({
    projects: null,
    activeProjectId: null,
    records: activeRecords.createReader(),
    loadState: "ready",
    isOnline: true,
    restoreCount: 0,
  }));

  const isActive = (projectId: string): boolean =>
    store.getState().activeProjectId === projectId;

  const isRemoved = (projectId: string): boolean =>
    store.getState().projects?.every(({ id }) => id !== projectId) ?? false;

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

  const setActiveProject = (activeProjectId: string | null): void => {
    activeRecords = createProjectRecords(userId);
    store.setState({
      activeProjectId,
      records: activeRecords.createReader(),
      loadState: activeProjectId ? "reading" : "ready",
    });
    setPendingOperations(pendingOperations);
  };

  const replaceRecords = (projectId: string, records: Records): void => {
    if (isActive(projectId)) {
      activeRecords = createProjectRecords(userId);
      activeRecords.mergeConfirmed(records);
      setPendingOperations(pendingOperations);
    }
    store.setState(({ restoreCount }) => ({ restoreCount: restoreCount + 1 }));
  };

  return {
    store,
    isActive,
    isRemoved,
    setActiveProject,
    setPendingOperations,
    showRecords,
    replaceRecords,
  };
};
