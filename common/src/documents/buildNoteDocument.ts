import { formatNoteLabel } from "../format/notes";
import { getNotePhotos } from "../rules/noteState";
import type { Note } from "../schemas/records/notes";
import type { BlockDocument } from "./blocks";
import {
  buildHeader,
  buildNoteBlocks,
  type DocumentContext,
} from "./noteBlocks";

/** Returns a note's preliminary report. Photos that are not uploaded are left out. */
export const buildNoteDocument = (
  context: DocumentContext,
  note: Note,
  now: Date,
): BlockDocument => {
  const { records, language, t } = context;
  const photos = getNotePhotos(records, note.id).filter(
    ({ remoteUrl }) => remoteUrl !== null,
  );
  return {
    language,
    title: formatNoteLabel(note),
    header: buildHeader(
      context,
      {
        kind: t("documents.preliminaryReport"),
        reference: t("notes.detail.title", { number: note.noteNumber }),
      },
      now,
    ),
    photoVariant: "original",
    blocks: [
      {
        type: "heading",
        level: 1,
        spans: [{ text: note.title.replace(/\s+/g, " ") }],
      },
      ...buildNoteBlocks(context, note, photos, photos.length === 1 ? 1 : 2),
    ],
  };
};
