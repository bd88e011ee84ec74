import type { RecordReader } from "../records/recordIndex";
import { createTagMatcher, deduplicateTags } from "../rules/stageTags";
import type { LibraryScope } from "../schemas/library";
import {
  LIBRARY_KINDS,
  type LibraryItem,
  type LibraryKind,
} from "../schemas/records/library";

export interface LibraryFilter {
  tag: string | null;
  scope: LibraryScope | null;
}

export const EMPTY_LIBRARY_FILTER: LibraryFilter = { tag: null, scope: null };

export type ItemsByKind = Record<LibraryKind, LibraryItem[]>;

export const getItemScope = ({ projectId }: LibraryItem): LibraryScope =>
  projectId === null ? "organization" : "project";

/** Returns the distinct WBS tags of `items`, in alphabetical order. */
export const listTags = (items: readonly LibraryItem[]): string[] =>
  deduplicateTags(items.flatMap(({ stageTags }) => stageTags)).sort((a, b) =>
    a.localeCompare(b),
  );

/** Returns the `items` that pass `filter`, by kind and in their given order. */
export const filterItemsByKind = (
  items: readonly LibraryItem[],
  { tag, scope }: LibraryFilter,
): ItemsByKind => {
  const itemsByKind: ItemsByKind = {
    standard: [],
    reference: [],
    template: [],
  };
  for (const item of tag === null ? items : createTagMatcher(items)([tag])) {
    if (scope === null || getItemScope(item) === scope)
      itemsByKind[item.kind].push(item);
  }
  return itemsByKind;
};

export interface TabChoice {
  kind: LibraryKind;
  /** Identifies the query and filter under which the user chose the tab. */
  searchKey?: string;
}

/** A new search moves to a tab with results; a tab chosen since then stays, even if empty. */
export const getVisibleKind = (
  itemsByKind: ItemsByKind,
  choice: TabChoice,
  searchKey: string,
): LibraryKind => {
  if (choice.searchKey === searchKey) return choice.kind;
  return (
    [choice.kind, ...LIBRARY_KINDS].find(
      (kind) => itemsByKind[kind].length > 0,
    ) ?? choice.kind
  );
};

/** Returns the deleted items, the most recently deleted first. */
export const listDeletedItems = (records: RecordReader): LibraryItem[] =>
  [...records.getDeleted("libraryItems")].sort((a, b) => b.version - a.version);
