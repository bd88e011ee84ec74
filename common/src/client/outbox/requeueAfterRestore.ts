import type { Note } from "../../schemas/records/notes";
import {
  clearFailure,
  getUnconfirmedOperations,
  isSaveEntry,
  type NewEntry,
  type OutboxEntry,
  type SaveEntry,
} from "./entries";
import { rebuildChanges } from "./lostChanges";
import {
  listLostPhotos,
  rebuildRecords,
  type RestoreDiff,
} from "./lostRecords";
import { dropLostReferences } from "./lostReferences";
import type { Outbox } from "./outbox";
import type { PhotoStorage } from "./uploadPhotos";

/** What a restored server answers to an entry that names a record that it lost. */
const LOST_RECORD_CODES = ["not_found", "invalid_reference"];

interface RequeueContext extends RestoreDiff {
  outbox: Outbox;
  photoStorage: PhotoStorage;
  projectId: string;
  now: Date;
}

/** Each change is an entry of its own, since one may be rejected until another user's phone has synced. */
const buildEntries = async (
  context: RequeueContext,
  note: Note,
  queuedOperationIds: Set<string>,
): Promise<NewEntry<SaveEntry>[]> => {
  const { photoStorage, projectId } = context;
  const lostPhotos = listLostPhotos(context, note.id);
  const files = await Promise.all(lostPhotos.map(photoStorage.reclaimFile));
  const photos = lostPhotos.filter((_, index) => files[index]);
  return [
    {
      operations: rebuildRecords(context, note, photos),
      photoFiles: files.filter((file) => file !== null),
    },
    ...rebuildChanges(context, note)
      .filter(({ id }) => !queuedOperationIds.has(id))
      .map((operation) => ({ operations: [operation], photoFiles: [] })),
  ]
    .filter(({ operations }) => operations.length > 0)
    .map((content) => ({
      ...content,
      kind: "save",
      projectId,
      noteId: note.id,
      title: note.title,
      confirmedOperationIds: [],
    }));
};

/**
 * Queues the user's notes, changes and cached photos that a restored server lacks,
 * ahead of the entries that may depend on them. Every operation in them is
 * idempotent, so an interrupted run is simply repeated.
 */
export const requeueAfterRestore = async (
  context: RequeueContext,
): Promise<void> => {
  const { previous, restored, outbox, projectId, now } = context;
  const queuedOperationIds = new Set(
    outbox
      .getEntries()
      .filter(isSaveEntry)
      .flatMap(getUnconfirmedOperations)
      .map(({ id }) => id),
  );
  const newEntries: NewEntry<SaveEntry>[] = [];
  for (const note of previous.getAll("notes"))
    newEntries.push(...(await buildEntries(context, note, queuedOperationIds)));
  const projectName = restored.get("projects", projectId)?.name ?? "";
  await outbox.prependEntries(
    newEntries.map((entry) => ({
      ...entry,
      projectName,
      queuedAt: now.toISOString(),
    })),
  );

  // A file stays with the first entry that names it, which has its metadata.
  const queuedPhotoIds = new Set<string>();
  const adaptEntry = (entry: OutboxEntry): OutboxEntry => {
    if (!isSaveEntry(entry)) return entry;
    const photoFiles = entry.photoFiles.filter(
      ({ photoId }) => !queuedPhotoIds.has(photoId),
    );
    for (const { photoId } of photoFiles) queuedPhotoIds.add(photoId);
    return {
      ...entry,
      photoFiles,
      operations: entry.operations.map((operation) =>
        dropLostReferences(operation, restored),
      ),
    };
  };
  await outbox.updateEntries((entry) => {
    if (entry.projectId !== projectId) return entry;
    const isRetried =
      entry.failure && LOST_RECORD_CODES.includes(entry.failure.code);
    return adaptEntry(isRetried ? clearFailure(entry) : entry);
  });
};
