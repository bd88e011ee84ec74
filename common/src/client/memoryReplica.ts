import type { ProjectSummary } from "../schemas/projects";
import {
  flattenRecords,
  groupRecords,
  type RecordEntry,
} from "../schemas/records/collections";
import type { Replica } from "./replica";

interface ProjectData {
  cursor: string | null;
  entries: Map<string, RecordEntry>;
}

/** The replica of the web workspace, which stores nothing in the browser. */
export const createMemoryReplica = (): Replica => {
  const dataByProjectId = new Map<string, ProjectData>();
  let projectList: ProjectSummary[] | null = null;

  return {
    isPersistent: false,
    getProjects: () => Promise.resolve(projectList),
    setProjects: (projects) => {
      projectList = projects;
      return Promise.resolve();
    },
    getCursor: (projectId) =>
      Promise.resolve(dataByProjectId.get(projectId)?.cursor ?? null),
    getRecords: (projectId) =>
      Promise.resolve(
        groupRecords(dataByProjectId.get(projectId)?.entries.values() ?? []),
      ),
    putRecords: (projectId, records, cursor) => {
      const data: ProjectData = dataByProjectId.get(projectId) ?? {
        cursor: null,
        entries: new Map(),
      };
      for (const entry of flattenRecords(records)) {
        const key = `${entry.collection}/${entry.record.id}`;
        const storedVersion = data.entries.get(key)?.record.version ?? 0;
        if (entry.record.version > storedVersion) data.entries.set(key, entry);
      }
      dataByProjectId.set(projectId, {
        ...data,
        cursor: cursor ?? data.cursor,
      });
      return Promise.resolve();
    },
    deleteProject: (projectId) => {
      dataByProjectId.delete(projectId);
      return Promise.resolve();
    },
  };
};
