import { v4 as createUuid } from "uuid";
import { setDraftContent, setDraftFields, type Draft } from "../drafts/draft";
import type { RecordReader } from "../records/recordIndex";
import { MAX_NOTE_TITLE_LENGTH } from "../schemas/limits";
import type { LibraryItem } from "../schemas/records/library";

/** Whether a template can attach `item`: a standard or reference that is not deleted. */
export const isAttachable = (item: LibraryItem): boolean =>
  item.kind !== "template" && item.deletedAt === null;

/** Returns the items of `standardIds` that are still attachable. */
export const listStandards = (
  records: RecordReader,
  standardIds: readonly string[],
): LibraryItem[] =>
  standardIds
    .flatMap((id) => records.get("libraryItems", id) ?? [])
    .filter(isAttachable);

const addLinks = (draft: Draft, items: LibraryItem[]): Draft =>
  setDraftContent(draft, {
    links: [
      ...draft.content.links,
      ...items.map((item) => ({
        id: createUuid(),
        libraryItemId: item.id,
        photoId: null,
        clause: null,
      })),
    ],
  });

const toNoteTitle = (title: string): string =>
  title.length > MAX_NOTE_TITLE_LENGTH
    ? `${title.slice(0, MAX_NOTE_TITLE_LENGTH - 1).replace(/\s+\S*$/, "")}…`
    : title;

const appendText = (body: string, text: string): string => {
  if (body.includes(text)) return body;
  return body.trim() === "" ? text : `${body.trimEnd()}\n\n${text}`;
};

const applyTemplate = (
  draft: Draft,
  template: LibraryItem,
  records: RecordReader,
): Draft => {
  const { fields, links } = draft.content;
  const filledDraft = setDraftFields(draft, {
    title:
      fields.title.trim() === "" ? toNoteTitle(template.title) : fields.title,
    body: appendText(fields.body, template.body),
    severity: draft.isSeverityChosen
      ? fields.severity
      : (template.defaultSeverity ?? fields.severity),
  });
  const unlinkedItems = [
    template,
    ...listStandards(records, template.standardIds),
  ].filter(({ id }) => !links.some((link) => link.libraryItemId === id));
  return addLinks(filledDraft, unlinkedItems);
};

/**
 * Links `item` to a note's draft. A template also adds its text, title,
 * severity and standards, without replacing anything that the user entered.
 * A standard can be linked again once its earlier link has a clause or photo.
 */
export const linkLibraryItem = (
  draft: Draft,
  item: LibraryItem,
  records: RecordReader,
): Draft => {
  if (item.kind === "template") return applyTemplate(draft, item, records);
  const hasPlainLink = draft.content.links.some(
    ({ libraryItemId, clause, photoId }) =>
      libraryItemId === item.id && !clause && !photoId,
  );
  return hasPlainLink ? draft : addLinks(draft, [item]);
};
