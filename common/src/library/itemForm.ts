import isEqual from "fast-deep-equal";
import type { TFunction } from "i18next";
import { diffFields } from "../drafts/buildDraftOperations";
import type { RecordReader } from "../records/recordIndex";
import {
  libraryItemInputSchema,
  MAX_LIBRARY_TITLE_LENGTH,
  type LibraryItemInput,
  type LibraryScope,
} from "../schemas/library";
import type { LibraryItem, LibraryKind } from "../schemas/records/library";
import type { Note } from "../schemas/records/notes";
import { getItemScope } from "./filterItems";
import { listStandards } from "./templates";

/** What the phone's and the web's editors hold; `libraryItemInputSchema` parses it. */
export interface ItemFormValues extends Pick<
  LibraryItem,
  | "kind"
  | "title"
  | "body"
  | "stageTags"
  | "fileUrl"
  | "file"
  | "defaultSeverity"
  | "standardIds"
> {
  scope: LibraryScope;
  code: string;
  edition: string;
  baseVersion: number;
}

const LABELED_FIELDS = [
  "kind",
  "title",
  "code",
  "edition",
  "body",
  "defaultSeverity",
  "standardIds",
  "stageTags",
  "fileUrl",
  "scope",
] as const;

export const createBlankValues = (kind: LibraryKind): ItemFormValues => ({
  kind,
  scope: "project",
  title: "",
  code: "",
  edition: "",
  body: "",
  stageTags: [],
  fileUrl: null,
  file: null,
  defaultSeverity: null,
  standardIds: [],
  baseVersion: 0,
});

export const getItemValues = (item: LibraryItem): ItemFormValues => {
  const {
    kind,
    title,
    body,
    stageTags,
    fileUrl,
    file,
    defaultSeverity,
    standardIds,
  } = item;
  return {
    kind,
    title,
    body,
    stageTags,
    fileUrl,
    file,
    defaultSeverity,
    standardIds,
    scope: getItemScope(item),
    code: item.code ?? "",
    edition: item.edition ?? "",
    baseVersion: item.version,
  };
};

/** The copy starts in the project, since a scope can widen but not narrow. */
export const createCopyValues = (
  item: LibraryItem,
  t: TFunction,
): ItemFormValues => ({
  ...getItemValues(item),
  title: t("library.editor.copyTitle", { title: item.title }).slice(
    0,
    MAX_LIBRARY_TITLE_LENGTH,
  ),
  scope: "project",
  baseVersion: 0,
});

/** Returns a template with a note's text, severity, stage and linked standards. */
export const createTemplateValues = (
  note: Note,
  records: RecordReader,
): ItemFormValues => {
  const stage =
    note.stageId === null ? undefined : records.get("stages", note.stageId);
  const linkedItemIds = new Set(
    records.getByNote("noteLinks", note.id).map((link) => link.libraryItemId),
  );
  return {
    ...createBlankValues("template"),
    title: note.title,
    body: note.body,
    defaultSeverity: note.severity,
    stageTags: stage ? [stage.name] : [],
    standardIds: listStandards(records, [...linkedItemIds]).map(({ id }) => id),
  };
};

const parseContent = (values: ItemFormValues): LibraryItemInput | undefined =>
  libraryItemInputSchema.safeParse({ ...values, baseVersion: 0 }).data;

export interface EditConflict {
  /** What happened to the item, in the user's words. */
  message: string;
  latestValues: ItemFormValues;
  /** The latest version with the user's changes on top. */
  mergedValues: ItemFormValues;
}

/** Returns `null` unless `item` is newer than `baseValues`, from which the user's edit started. */
export const findEditConflict = (
  item: LibraryItem | undefined,
  baseValues: ItemFormValues,
  values: ItemFormValues,
  t: TFunction,
): EditConflict | null => {
  if (!item || item.version === baseValues.baseVersion) return null;
  const latestValues = getItemValues(item);
  // The newer version is the user's own save, whose response was lost.
  if (
    !item.deletedAt &&
    isEqual(parseContent(values), parseContent(latestValues))
  )
    return null;
  const { changes } = diffFields(baseValues, latestValues);
  const fields = LABELED_FIELDS.filter((field) => field in changes)
    .map((field) => t(`library.fields.${field}`))
    .join(", ");
  const changeMessage = fields
    ? t("library.conflict.changedFields", { fields })
    : t("library.conflict.changed");
  return {
    message: item.deletedAt ? t("library.conflict.deleted") : changeMessage,
    latestValues,
    mergedValues: {
      ...latestValues,
      ...diffFields(baseValues, values).changes,
    },
  };
};

/** Explains what sharing with the whole company does, including to a template's standards. */
export const describeSharing = (
  records: RecordReader,
  standardIds: readonly string[],
  t: TFunction,
): string => {
  const count = listStandards(records, standardIds).filter(
    (standard) => getItemScope(standard) === "project",
  ).length;
  const message = t("library.sharing.message");
  return count > 0
    ? `${message} ${t("library.sharing.standards", { count })}`
    : message;
};
