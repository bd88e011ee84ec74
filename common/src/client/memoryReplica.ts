import type { ProjectSummary } from "../schemas/projects";
import {
  COLLECTIONS,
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

  const putRecords: Replica["putRecords"] = (projectId, records, cursor) => {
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
  };

  return {
    isPersistent: false,
    getProjects: () => Promise.resolve(projectList),
    setProjects: (projects) => {
      projectList = projects;
      return Promise.resolve();
    },
    getCursor: (projectId) =>
      Promise.resolve(dataByProjectId.get(projectId)?.cursor ?? null),
    getRecords: (projectId, collections = COLLECTIONS) => {
      const entries = [
        ...(dataByProjectId.get(projectId)?.entries.values() ?? []),
      ];
      return Promise.resolve(
        groupRecords(
          entries.filter(({ collection }) => collections.includes(collection)),
        ),
      );
    },
    putRecords,
    replaceRecords: (projectId, records, cursor) => {
      dataByProjectId.delete(projectId);
      return putRecords(projectId, records, cursor);
    },
    deleteProject: (projectId) => {
      dataByProjectId.delete(projectId);
      return Promise.resolve();
    },
  };
};
