import isEqual from "fast-deep-equal";
import type { NoteFilter } from "../schemas/noteFilter";
import type { Mark } from "./chart";

/** True when `filter` already has every criterion of `mark`. */
export const isMarkSelected = (
  filter: NoteFilter,
  { criteria }: Mark,
): boolean =>
  Object.keys(criteria).length > 0 &&
  isEqual({ ...filter, ...criteria }, filter);

/** Returns the filter of the mark's notes or, for a selected mark, `filter` without its criteria. */
export const toggleMarkFilter = (filter: NoteFilter, mark: Mark): NoteFilter =>
  isMarkSelected(filter, mark)
    ? Object.fromEntries(
        Object.entries(filter).filter(([field]) => !(field in mark.criteria)),
      )
    : mark.getFilter();
