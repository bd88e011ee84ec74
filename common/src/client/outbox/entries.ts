import { z } from "zod";
import { messageRequestSchema } from "../../schemas/chat";
import { errorBodySchema } from "../../schemas/errors";
import { forwardRequestSchema } from "../../schemas/forward";
import { operationSchema, type Operation } from "../../schemas/operations";
import { createReportRequestSchema } from "../../schemas/reports";

const photoFileSchema = z.object({
  photoId: z.string(),
  /** Relative to the documents directory, which an app upgrade may move. */
  path: z.string(),
  /** The server refused the bytes; only Retry sends them again. */
  isRefused: z.boolean().optional(),
});
export type PhotoFile = z.infer<typeof photoFileSchema>;

const baseEntrySchema = z.object({
  sequence: z.number(),
  projectId: z.string(),
  /** `projectName` and `title` let an entry be shown without the replica. */
  projectName: z.string(),
  title: z.string(),
  queuedAt: z.string(),
  failure: errorBodySchema.nullable(),
});

/**
 * The stored format of the outbox. Every later release must parse what an
 * earlier one wrote, so add only optional fields and tighten no rule.
 */
export const outboxEntrySchema = z.discriminatedUnion("kind", [
  baseEntrySchema.extend({
    kind: z.literal("save"),
    noteId: z.string(),
    operations: z.array(operationSchema),
    confirmedOperationIds: z.array(z.string()),
    /** The photos whose bytes are not on the server yet. */
    photoFiles: z.array(photoFileSchema),
  }),
  baseEntrySchema.extend({
    kind: z.literal("forward"),
    noteId: z.string(),
    request: forwardRequestSchema,
  }),
  baseEntrySchema.extend({
    kind: z.literal("message"),
    request: messageRequestSchema,
    pdfName: z.string().optional(),
    /** The file of `request.pdfUrl`, until its bytes are on the server. */
    pdfPath: z.string().optional(),
  }),
  baseEntrySchema.extend({
    kind: z.literal("report"),
    request: createReportRequestSchema,
  }),
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type SaveEntry = Extract<OutboxEntry, { kind: "save" }>;
export type MessageEntry = Extract<OutboxEntry, { kind: "message" }>;
export type RequestEntry = Exclude<OutboxEntry, SaveEntry>;

/** An entry without the fields that the outbox fills in. */
export type NewEntry<Entry = OutboxEntry> = Entry extends unknown
  ? Omit<Entry, "sequence" | "projectName" | "queuedAt" | "failure">
  : never;

export const isSaveEntry = (entry: OutboxEntry): entry is SaveEntry =>
  entry.kind === "save";

/** Only `requeueAfterRestore` queues entries ahead of the first. */
export const isRequeuedEntry = ({ sequence }: OutboxEntry): boolean =>
  sequence < 0;

export const getUnconfirmedOperations = (entry: SaveEntry): Operation[] =>
  entry.operations.filter(
    ({ id }) => !entry.confirmedOperationIds.includes(id),
  );

/** Returns the files whose metadata the server has confirmed. */
export const getConfirmedPhotoFiles = (entry: SaveEntry): PhotoFile[] =>
  entry.photoFiles.filter(({ photoId }) =>
    getUnconfirmedOperations(entry).every(
      ({ type, payload }) => type !== "photo.save" || payload.id !== photoId,
    ),
  );

export const clearFailure = (entry: OutboxEntry): OutboxEntry =>
  isSaveEntry(entry)
    ? {
        ...entry,
        failure: null,
        photoFiles: entry.photoFiles.map(({ photoId, path }) => ({
          photoId,
          path,
        })),
      }
    : { ...entry, failure: null };

/** Returns the notes that must be on the server before `entry` can be. */
export const getEntryNoteIds = (entry: OutboxEntry): string[] => {
  switch (entry.kind) {
    case "message":
      return [entry.request.chatId];
    case "report":
      return entry.request.noteIds;
    default:
      return [entry.noteId];
  }
};

/**
 * Returns the operations to show on top of the replica. A failed entry keeps
 * its text and photos on screen, but not a status that the server refused.
 */
export const getVisibleOperations = (
  entries: readonly OutboxEntry[],
): Operation[] =>
  entries
    .filter(isSaveEntry)
    .flatMap((entry) =>
      getUnconfirmedOperations(entry).filter(
        ({ type }) => !entry.failure || type !== "note.changeStatus",
      ),
    );
