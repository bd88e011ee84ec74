import type { ProjectSummary } from "../schemas/projects";
import {
  COLLECTIONS,
  type Collection,
  type SyncedRecord,
} from "../schemas/records/collections";
import type { Replica } from "./replica";

interface ProjectData {
  cursor: string | null;
  tables: Partial<Record<Collection, Map<string, SyncedRecord>>>;
}

/** The replica of the web workspace, which stores nothing in the browser. */
export const createMemoryReplica = (): Replica => {
  const dataByProjectId = new Map<string, ProjectData>();
  let projectList: ProjectSummary[] | null = null;

  const putRecords: Replica["putRecords"] = (projectId, records, cursor) => {
    const data = dataByProjectId.get(projectId) ?? { cursor: null, tables: {} };
    for (const collection of COLLECTIONS) {
      for (const record of records[collection] ?? []) {
        const table = (data.tables[collection] ??= new Map<
          string,
          SyncedRecord
        >());
        if (record.version > (table.get(record.id)?.version ?? 0))
          table.set(record.id, record);
      }
    }
    dataByProjectId.set(projectId, { ...data, cursor: cursor ?? data.cursor });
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
      const tables = dataByProjectId.get(projectId)?.tables ?? {};
      return Promise.resolve(
        Object.fromEntries(
          collections.map((name) => [
            name,
            [...(tables[name]?.values() ?? [])],
          ]),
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
