import isEqual from "fast-deep-equal";
import { z } from "zod";
import type { RecordReader } from "../records/recordIndex";
import { getNotePhotos } from "../rules/noteState";
import { noteLinkSchema } from "../schemas/records/library";
import {
  notePhotoSchema,
  noteSchema,
  type Note,
} from "../schemas/records/notes";

const draftPhotoSchema = notePhotoSchema.pick({
  id: true,
  kind: true,
  width: true,
  height: true,
  capturedAt: true,
  caption: true,
  annotations: true,
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

const draftContentSchema = z.object({
  fields: noteSchema.pick({
    title: true,
    body: true,
    severity: true,
    stageId: true,
    assigneeId: true,
    dueDate: true,
    location: true,
  }),
  photos: z.array(draftPhotoSchema),
  links: z.array(
    noteLinkSchema.pick({
      id: true,
      libraryItemId: true,
      photoId: true,
      clause: true,
    }),
  ),
  /** The comment of a resolution. */
  comment: z.string(),
});
export type DraftContent = z.infer<typeof draftContentSchema>;
export type DraftFields = DraftContent["fields"];

/** The stored format of unsaved work. Add only optional fields, and tighten no rule. */
export const draftSchema = z.object({
  kind: z.enum(["new", "edit", "resolution"]),
  noteId: z.string(),
  projectId: z.string(),
  content: draftContentSchema,
  /** The content with which the editor opened. */
  base: draftContentSchema,
  /** A template's default severity applies only while this is false. */
  isSeverityChosen: z.boolean(),
  /** A picker is open; its result belongs here if the app is ended meanwhile. */
  isAwaitingPhoto: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

const BLANK_FIELDS: DraftFields = {
  title: "",
  body: "",
  severity: "medium",
  stageId: null,
  assigneeId: null,
  dueDate: null,
  location: null,
};

export const getDraftKey = ({
  kind,
  noteId,
}: Pick<Draft, "kind" | "noteId">): string => `${kind}/${noteId}`;

export const hasDraftChanges = ({ content, base }: Draft): boolean =>
  !isEqual(content, base);

/** Returns the photos whose only copy is the draft's. */
export const getNewPhotos = ({ content, base }: Draft): DraftPhoto[] =>
  content.photos.filter(
    ({ id }) => !base.photos.some((photo) => photo.id === id),
  );

export const setDraftContent = (
  draft: Draft,
  changes: Partial<DraftContent>,
): Draft => ({ ...draft, content: { ...draft.content, ...changes } });

export const setDraftFields = (
  draft: Draft,
  changes: Partial<DraftFields>,
): Draft =>
  setDraftContent(draft, { fields: { ...draft.content.fields, ...changes } });

export const createNewDraft = (
  projectId: string,
  noteId: string,
  defaults: Partial<DraftFields>,
): Draft => {
  const content = {
    fields: { ...BLANK_FIELDS, ...defaults },
    photos: [],
    links: [],
    comment: "",
  };
  return {
    kind: "new",
    noteId,
    projectId,
    content,
    base: content,
    isSeverityChosen: false,
    isAwaitingPhoto: false,
  };
};

export const createEditDraft = (note: Note, records: RecordReader): Draft => {
  const content = draftContentSchema.parse({
    fields: note,
    photos: getNotePhotos(records, note.id),
    links: records.getByNote("noteLinks", note.id),
    comment: "",
  });
  return {
    kind: "edit",
    noteId: note.id,
    projectId: note.projectId,
    content,
    base: content,
    isSeverityChosen: true,
    isAwaitingPhoto: false,
  };
};

/** Holds only the comment and the repair photos; the title is for lists of drafts. */
export const createResolutionDraft = (note: Note): Draft => ({
  ...createNewDraft(note.projectId, note.id, { title: note.title }),
  kind: "resolution",
});
