import isEqual from "fast-deep-equal";
import type { RecordReader } from "../records/recordIndex";
import type { OperationInput } from "../schemas/operations";
import { createEditDraft, type Draft, type DraftContent } from "./draft";

/** Returns the entries of `values` that differ from `base`, and what `base` had there. */
export const diffFields = <Fields extends object>(
  base: Fields,
  values: Partial<Fields>,
): { changes: Partial<Fields>; previous: Partial<Fields> } => {
  const changes: Partial<Fields> = {};
  const previous: Partial<Fields> = {};
  for (const field of Object.keys(values) as (keyof Fields)[]) {
    if (isEqual(values[field], base[field])) continue;
    changes[field] = values[field];
    previous[field] = base[field];
  }
  return { changes, previous };
};

const findById = <Item extends { id: string }>(
  items: Item[],
  id: string,
): Item | undefined => items.find((item) => item.id === id);

// Deletions go first, so that replacing a photo works on a note that has ten.
const buildPhotoOperations = (
  noteId: string,
  base: DraftContent,
  content: DraftContent,
  now: string,
): OperationInput[] => [
  ...base.photos
    .filter(({ id }) => !findById(content.photos, id))
    .map(({ id }): OperationInput => ({
      type: "photo.delete",
      payload: { id },
    })),
  ...content.photos.flatMap((photo): OperationInput[] => {
    const basePhoto = findById(base.photos, photo.id);
    if (!basePhoto)
      return [{ type: "photo.save", payload: { ...photo, noteId } }];
    if (isEqual(photo, basePhoto)) return [];
    const { caption, annotations, ...metadata } = photo;
    const { changes, previous } = diffFields(basePhoto, {
      caption,
      annotations,
    });
    return [
      {
        type: "photo.save",
        payload: { ...metadata, ...changes, noteId, previous, updatedAt: now },
      },
    ];
  }),
];

const buildLinkOperations = (
  noteId: string,
  base: DraftContent,
  content: DraftContent,
): OperationInput[] => [
  ...base.links
    .filter(({ id }) => !findById(content.links, id))
    .map(({ id }): OperationInput => ({
      type: "link.delete",
      payload: { id },
    })),
  ...content.links
    .filter((link) => !isEqual(link, findById(base.links, link.id)))
    .map((link): OperationInput => ({
      type: "link.save",
      payload: { ...link, noteId },
    })),
];

/** Returns the operations that save what the user changed in `draft`. */
export const buildDraftOperations = (
  draft: Draft,
  records: RecordReader,
  now: string,
): OperationInput[] => {
  const { kind, noteId, content } = draft;
  const note = records.get("notes", noteId);
  // The note of a new draft exists when the app ended between Save and the draft's deletion.
  const { base } =
    kind === "new" && note ? createEditDraft(note, records) : draft;

  const operations: OperationInput[] = [];
  if (kind === "new" && !note) {
    operations.push({
      type: "note.create",
      payload: { ...content.fields, id: noteId, createdAt: now },
    });
  } else if (!isEqual(content.fields, base.fields)) {
    operations.push({
      type: "note.update",
      payload: {
        ...diffFields(base.fields, content.fields),
        id: noteId,
        updatedAt: now,
      },
    });
  }
  operations.push(
    ...buildPhotoOperations(noteId, draft.base, content, now),
    ...buildLinkOperations(noteId, draft.base, content),
  );
  if (kind === "resolution") {
    operations.push({
      type: "note.changeStatus",
      payload: {
        noteId,
        from: "in_progress",
        to: "resolved",
        at: now,
        comment: content.comment,
      },
    });
  }
  return operations;
};
