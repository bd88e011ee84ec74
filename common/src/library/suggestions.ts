import type { RecordReader } from "../records/recordIndex";
import { createTagMatcher, deduplicateTags } from "../rules/stageTags";
import { flattenStageTree } from "../rules/stageTree";
import type { LibraryItem } from "../schemas/records/library";
import type { Stage } from "../schemas/records/schedule";
import { listTags } from "./filterItems";

export interface SuggestionGroup {
  reason: "stage" | "cited" | "other";
  items: LibraryItem[];
}

/** Returns the names of a stage and its ancestors. */
const listStageNames = (
  records: RecordReader,
  stageId: string | null,
): string[] => {
  const stage = stageId === null ? undefined : records.get("stages", stageId);
  return stage ? [stage.name, ...listStageNames(records, stage.parentId)] : [];
};

/** By item id: the notes, not voided, that cite the item. */
const getCitingNoteIds = (records: RecordReader): Map<string, Set<string>> => {
  const noteIdsByItemId = new Map<string, Set<string>>();
  for (const { noteId, libraryItemId } of records.getAll("noteLinks")) {
    if (records.get("notes", noteId)?.isVoided) continue;
    noteIdsByItemId.set(
      libraryItemId,
      (noteIdsByItemId.get(libraryItemId) ?? new Set<string>()).add(noteId),
    );
  }
  return noteIdsByItemId;
};

/**
 * Groups `items` for a note in `stageId`: those whose tags match the stage,
 * those that notes cite, and the rest. In each group the most cited come
 * first, then templates. Empty groups are left out.
 */
export const suggestItems = (
  items: readonly LibraryItem[],
  records: RecordReader,
  stageId: string | null,
): SuggestionGroup[] => {
  const noteIdsByItemId = getCitingNoteIds(records);
  const countCitations = ({ id }: LibraryItem): number =>
    noteIdsByItemId.get(id)?.size ?? 0;
  const rankedItems = [...items].sort(
    (a, b) =>
      countCitations(b) - countCitations(a) ||
      Number(b.kind === "template") - Number(a.kind === "template"),
  );
  const stageItems = new Set(
    createTagMatcher(rankedItems)(listStageNames(records, stageId)),
  );
  const remainingItems = rankedItems.filter((item) => !stageItems.has(item));

  const groups: SuggestionGroup[] = [
    { reason: "stage", items: [...stageItems] },
    {
      reason: "cited",
      items: remainingItems.filter((item) => countCitations(item) > 0),
    },
    {
      reason: "other",
      items: remainingItems.filter((item) => countCitations(item) === 0),
    },
  ];
  return groups.filter((group) => group.items.length > 0);
};

/** Returns the stages' names in WBS order, then the other tags that `items` use. */
export const suggestTags = (
  stages: readonly Stage[],
  items: readonly LibraryItem[],
): string[] =>
  deduplicateTags([
    ...flattenStageTree(stages).map(({ stage }) => stage.name),
    ...listTags(items),
  ]);
