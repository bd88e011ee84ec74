import type { SyncedRecord } from "../schemas/records/collections";

/**
 * Returns a function that makes records share their equal id strings, in place.
 * `JSON.parse` allocates each occurrence, about a fifth of a project's memory.
 */
export const createIdInterner = (): ((record: SyncedRecord) => void) => {
  const ids = new Map<string, string>();
  const internId = (id: string): string => {
    const internedId = ids.get(id);
    if (!internedId) ids.set(id, id);
    return internedId ?? id;
  };

  return (record) => {
    if ("projectId" in record) record.projectId &&= internId(record.projectId);
    if ("noteId" in record) record.noteId = internId(record.noteId);
    if ("byUserId" in record) record.byUserId = internId(record.byUserId);
    if ("createdBy" in record) record.createdBy = internId(record.createdBy);
  };
};
