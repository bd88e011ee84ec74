import type { ProjectSummary } from "../schemas/projects";
import type { Collection, Records } from "../schemas/records/collections";

/** Storage for the records that the server has confirmed. */
export interface Replica {
  /** A persistent replica is kept current for every project, not just the open one. */
  isPersistent: boolean;
  /** Returns `null` until the list has been fetched once. */
  getProjects: () => Promise<ProjectSummary[] | null>;
  setProjects: (projects: ProjectSummary[]) => Promise<void>;
  getCursor: (projectId: string) => Promise<string | null>;
  /** @param collections - All of them by default. */
  getRecords: (
    projectId: string,
    collections?: readonly Collection[],
  ) => Promise<Records>;
  /** Keeps each record's higher `version`; stores `cursor` atomically with them. */
  putRecords: (
    projectId: string,
    records: Records,
    cursor?: string,
  ) => Promise<void>;
  /** Atomically replaces all of the project's records, whatever their versions. */
  replaceRecords: (
    projectId: string,
    records: Records,
    cursor: string,
  ) => Promise<void>;
  /** Deletes the project's records together with its cursor. */
  deleteProject: (projectId: string) => Promise<void>;
}
