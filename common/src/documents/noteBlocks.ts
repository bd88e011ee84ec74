import type { TFunction } from "i18next";
import { formatDate, formatDateTime, getDateInZone } from "../format/dates";
import { formatCitation } from "../format/library";
import { formatStagePath, formatUserName } from "../format/notes";
import type { RecordReader } from "../records/recordIndex";
import type { Language } from "../schemas/account";
import type { NoteLink } from "../schemas/records/library";
import {
  PHOTO_KINDS,
  type Note,
  type NotePhoto,
  type Severity,
} from "../schemas/records/notes";
import type { Project } from "../schemas/records/projects";
import type { Block, DocumentHeader, DocumentPhoto, TextSpan } from "./blocks";

export interface DocumentContext {
  records: RecordReader;
  project: Project;
  language: Language;
  t: TFunction;
}

export const EMPTY_VALUE = "—";

export const buildHeader = (
  { project, language }: DocumentContext,
  labels: Pick<DocumentHeader, "kind" | "reference">,
  instant: Date | string,
): DocumentHeader => ({
  ...labels,
  logoUrl: project.logoUrl,
  projectName: project.name,
  projectCode: project.code,
  date: formatDate(getDateInZone(instant, project.timeZone), language),
});

export const buildUserSpan = (
  { records, t }: DocumentContext,
  userId: string | null,
): TextSpan => ({
  text: formatUserName(records, userId, t),
  userId: userId ?? undefined,
});

export const buildSeveritySpan = (
  { t }: DocumentContext,
  severity: Severity,
): TextSpan => ({
  text: t(`common.severities.${severity}`),
  severity,
});

/** Returns a note's links, ordered by code, title and clause. */
export const getNoteLinks = (
  records: RecordReader,
  noteId: string,
): NoteLink[] => {
  const getSortKey = ({ code, title, clause, id }: NoteLink): string =>
    [code, title, clause, id].join(" ");
  return [...records.getByNote("noteLinks", noteId)].sort((a, b) =>
    getSortKey(a) < getSortKey(b) ? -1 : 1,
  );
};

const buildFacts = (context: DocumentContext, note: Note): Block => {
  const { records, project, language, t } = context;
  return {
    type: "facts",
    facts: [
      {
        label: t("common.fields.severity"),
        value: [buildSeveritySpan(context, note.severity)],
      },
      {
        label: t("common.fields.status"),
        value: [{ text: t(`common.statuses.${note.status}`) }],
      },
      {
        label: t("common.fields.dueDate"),
        value: [
          {
            text: note.dueDate
              ? formatDate(note.dueDate, language)
              : EMPTY_VALUE,
          },
        ],
      },
      {
        label: t("common.fields.assignee"),
        value: [buildUserSpan(context, note.assigneeId)],
      },
      {
        label: t("common.fields.author"),
        value: [buildUserSpan(context, note.authorId)],
      },
      {
        label: t("documents.recorded"),
        value: [
          { text: formatDateTime(note.createdAt, project.timeZone, language) },
        ],
      },
      {
        label: t("common.fields.location"),
        value: [{ text: note.location ?? EMPTY_VALUE }],
      },
      {
        label: t("common.fields.stage"),
        value: [{ text: formatStagePath(records, note.stageId, t) }],
      },
    ],
  };
};

const buildPhotoBlocks = (
  context: DocumentContext,
  photos: NotePhoto[],
  links: NoteLink[],
  columnCount: number,
): Block[] => {
  const { t } = context;
  const buildPhoto = (photo: NotePhoto): DocumentPhoto => ({
    id: photo.id,
    url: photo.remoteUrl,
    width: photo.width,
    height: photo.height,
    annotations: photo.annotations,
    placeholder: t("documents.photoUnavailable"),
    caption: [
      {
        text: t("notes.photos.label", { number: photos.indexOf(photo) + 1 }),
        isBold: true,
      },
      ...(photo.caption ? [{ text: ` · ${photo.caption}` }] : []),
      ...links
        .filter(({ photoId }) => photoId === photo.id)
        .map((link) => ({ text: `\n${formatCitation(link)}` })),
    ],
  });
  return PHOTO_KINDS.map((kind) => ({
    type: "photos" as const,
    title: t(`documents.photoKinds.${kind}`),
    columnCount,
    photos: photos.filter((photo) => photo.kind === kind).map(buildPhoto),
  })).filter((block) => block.photos.length > 0);
};

const buildSection = (title: string, content: Block): Block[] => [
  { type: "heading", level: 4, spans: [{ text: title }] },
  content,
];

/** A template is left out, since its text is in the body. Each citation is listed once. */
const buildStandardBlocks = (
  context: DocumentContext,
  links: NoteLink[],
): Block[] => {
  const citedLinks = new Map(
    links
      .filter(({ kind }) => kind !== "template")
      .map((link) => [[link.libraryItemId, link.clause].join(), link]),
  );
  if (citedLinks.size === 0) return [];
  return buildSection(context.t("documents.standards"), {
    type: "list",
    isOrdered: false,
    items: [...citedLinks.values()].map((link) => [
      { type: "paragraph", spans: [{ text: formatCitation(link) }] },
    ]),
  });
};

/** Returns what follows a note's heading: facts, body, `photos` and linked standards. */
export const buildNoteBlocks = (
  context: DocumentContext,
  note: Note,
  photos: NotePhoto[],
  photoColumnCount: number,
): Block[] => {
  const links = getNoteLinks(context.records, note.id);
  return [
    buildFacts(context, note),
    ...(note.body
      ? buildSection(context.t("common.fields.body"), {
          type: "paragraph",
          spans: [{ text: note.body }],
        })
      : []),
    ...buildPhotoBlocks(context, photos, links, photoColumnCount),
    ...buildStandardBlocks(context, links),
  ];
};
