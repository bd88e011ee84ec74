import type { TFunction } from "i18next";
import { z } from "zod";
import type { JsonApi } from "../client/api";
import { diffFields } from "../drafts/buildDraftOperations";
import { formatDate } from "../format/dates";
import { formatStagePath, formatUserName } from "../format/notes";
import type { RecordReader } from "../records/recordIndex";
import { getStatusHistory } from "../rules/noteState";
import type { Language } from "../schemas/account";
import type { OperationInput } from "../schemas/operations";
import {
  getNoteFields,
  noteVersionSchema,
  type NoteVersion,
  type Status,
  type StatusChange,
} from "../schemas/records/notes";

export interface HistoryItem {
  at: string;
  /** For example "Resolved by Ana". */
  summary: string;
  /** A comment, or the values that an edit replaced. */
  details: { label: string | null; text: string }[];
  status: Status | null;
  version: NoteVersion | null;
}

interface HistoryContext {
  records: RecordReader;
  language: Language;
  t: TFunction;
}

const versionListSchema = z.object({ versions: z.array(noteVersionSchema) });

export const fetchNoteVersions = async (
  api: JsonApi,
  noteId: string,
): Promise<NoteVersion[]> =>
  (
    await api.request({
      method: "GET",
      path: `/notes/${noteId}/versions`,
      schema: versionListSchema,
    })
  ).versions;

const pickFields = <Fields extends object>(
  source: Fields,
  names: string[],
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(source).filter(([name]) => names.includes(name)),
  ) as Partial<Fields>;

const describeStatusChange = (
  { from, to, at, byUserId, comment }: StatusChange,
  { records, t }: HistoryContext,
): HistoryItem => ({
  at,
  summary: t(`history.transitions.${from === "draft" ? "created" : to}`, {
    name: formatUserName(records, byUserId, t),
  }),
  details: comment ? [{ label: null, text: comment }] : [],
  status: to,
  version: null,
});

const describeReplacedValues = (
  version: NoteVersion,
  { records, language, t }: HistoryContext,
): HistoryItem["details"] => {
  const detailsByField = {
    title: { label: t("common.fields.title"), text: version.title },
    body: { label: t("common.fields.body"), text: version.body || null },
    severity: {
      label: t("common.fields.severity"),
      text: t(`common.severities.${version.severity}`),
    },
    stageId: {
      label: t("common.fields.stage"),
      text: formatStagePath(records, version.stageId, t),
    },
    assigneeId: {
      label: t("common.fields.assignee"),
      text: formatUserName(records, version.assigneeId, t),
    },
    dueDate: {
      label: t("common.fields.dueDate"),
      text: version.dueDate && formatDate(version.dueDate, language),
    },
    location: { label: t("common.fields.location"), text: version.location },
    caption: { label: t("history.caption"), text: version.photo?.caption },
    annotations: {
      label: t("history.markup"),
      text: t("history.shapeCount", {
        count: version.photo?.annotations.length ?? 0,
      }),
    },
  };
  return Object.values(pickFields(detailsByField, version.replacedFields)).map(
    ({ label, text }) => ({
      label: t("history.earlierValue", { label }),
      text: text ?? t("history.emptyValue"),
    }),
  );
};

const summarizeVersion = (
  version: NoteVersion,
  { records, t }: HistoryContext,
): string => {
  const name = formatUserName(records, version.replacedBy.byUserId, t);
  if (version.reason === "conflict")
    return t("history.conflict", {
      name,
      loserName: formatUserName(records, version.byUserId, t),
    });
  if (!version.replacedFields.includes("isVoided"))
    return t("history.edited", { name });
  return t(version.isVoided ? "history.restored" : "history.voided", { name });
};

/** Returns a note's status changes and replaced versions, newest first. */
export const buildNoteHistory = (
  noteId: string,
  versions: NoteVersion[],
  context: HistoryContext,
): HistoryItem[] =>
  [
    ...getStatusHistory(context.records, noteId).map((change) =>
      describeStatusChange(change, context),
    ),
    ...versions.map((version) => ({
      at: version.replacedBy.at,
      summary: summarizeVersion(version, context),
      details: describeReplacedValues(version, context),
      status: null,
      version,
    })),
  ]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reverse();

/** Returns the edit that brings back a version's replaced values; `null` when they are current. */
export const buildRestoreOperation = (
  version: NoteVersion,
  records: RecordReader,
  updatedAt: string,
): OperationInput | null => {
  const { noteId, replacedFields } = version;
  if (version.photo) {
    const photo = records.get("notePhotos", version.photo.id);
    if (!photo || photo.deletedAt) return null;
    const { id, width, height, capturedAt } = photo;
    const { changes, previous } = diffFields(
      photo,
      pickFields(version.photo, replacedFields),
    );
    if (Object.keys(changes).length === 0) return null;
    return {
      type: "photo.save",
      payload: {
        id,
        noteId,
        width,
        height,
        capturedAt,
        ...changes,
        previous,
        updatedAt,
      },
    };
  }

  const note = records.get("notes", noteId);
  if (!note) return null;
  const { changes, previous } = diffFields(
    note,
    pickFields(getNoteFields(version), replacedFields),
  );
  if (Object.keys(changes).length === 0) return null;
  return {
    type: "note.update",
    payload: { id: noteId, changes, previous, updatedAt },
  };
};
