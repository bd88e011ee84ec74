import {
  listTags,
  type LibraryFilter,
} from "@chalkline/common/library/filterItems";
import { LIBRARY_SCOPES } from "@chalkline/common/schemas/library";
import { useProject } from "@web/context/ProjectContext";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface LibraryFiltersProps {
  query: string;
  filter: LibraryFilter;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: LibraryFilter) => void;
}

export const LibraryFilters = ({
  query,
  filter,
  onQueryChange,
  onFilterChange,
}: LibraryFiltersProps): ReactNode => {
  const { t } = useTranslation();
  const items = useProject().records.getAll("libraryItems");
  // The chosen tag stays an option after its last item loses it, so that it can be cleared.
  const tags = useMemo(
    () => [...new Set(listTags(items).concat(filter.tag ?? []))],
    [items, filter.tag],
  );
  return (
    <>
      <input
        type="search"
        maxLength={200}
        aria-label={t("library.search")}
        placeholder={t("library.search")}
        value={query}
        onChange={({ target }) => {
          onQueryChange(target.value);
        }}
      />
      <select
        aria-label={t("library.list.tag")}
        value={filter.tag ?? ""}
        onChange={({ target }) => {
          onFilterChange({ ...filter, tag: target.value || null });
        }}
      >
        <option value="">{t("library.list.allTags")}</option>
        {tags.map((tag) => (
          <option key={tag} value={tag}>
            {tag}
          </option>
        ))}
      </select>
      <select
        aria-label={t("library.list.scope")}
        value={filter.scope ?? ""}
        onChange={({ target }) => {
          onFilterChange({
            ...filter,
            scope:
              LIBRARY_SCOPES.find((scope) => scope === target.value) ?? null,
          });
        }}
      >
        <option value="">{t("library.list.allScopes")}</option>
        {LIBRARY_SCOPES.map((scope) => (
          <option key={scope} value={scope}>
            {t(`library.scopes.${scope}`)}
          </option>
        ))}
      </select>
    </>
  );
};
