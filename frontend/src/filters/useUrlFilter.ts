import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import { useProject } from "@web/context/ProjectContext";
import { useMemo } from "react";
import { useLocation, useNavigate, type To } from "react-router-dom";
import {
  formatFilterUrl,
  parseFilterHash,
  parseFilterSearch,
} from "./filterUrl";

interface UrlFilter {
  filter: NoteFilter;
  /** Adds a history entry, unless `replace` is set. */
  setFilter: (filter: NoteFilter, options?: { replace: boolean }) => void;
  /** Returns the link to a project page, such as "notes", under `filter`. */
  getFilteredLink: (page: string, filter: NoteFilter) => To;
}

/** The note filter, which lives in the URL. */
export const useUrlFilter = (): UrlFilter => {
  const { records, basePath } = useProject();
  const { search, hash } = useLocation();
  const navigate = useNavigate();
  const notes = records.getAll("notes");
  const noteIds = useMemo(() => parseFilterHash(hash, notes), [hash, notes]);
  const filter = useMemo(
    () => ({ ...parseFilterSearch(search), ...(noteIds && { noteIds }) }),
    [search, noteIds],
  );

  return {
    filter,
    setFilter: (newFilter, options) =>
      void navigate(formatFilterUrl(newFilter, notes, search), {
        ...options,
        preventScrollReset: true,
        flushSync: true,
      }),
    getFilteredLink: (page, linkFilter) => ({
      pathname: `${basePath}/${page}`,
      ...formatFilterUrl(linkFilter, notes),
    }),
  };
};
