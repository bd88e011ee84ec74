import {
  NOTE_SHORTCUTS,
  type NoteFilter,
} from "@chalkline/common/schemas/noteFilter";
import { SEVERITIES, STATUSES } from "@chalkline/common/schemas/records/notes";
import {
  listAssigneeOptions,
  listCitedItemOptions,
  listStageOptions,
} from "@chalkline/common/search/filterOptions";
import { prepareSearch } from "@chalkline/common/search/searchText";
import { useProject } from "@web/context/ProjectContext";
import { X } from "lucide-react";
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { FilterMenu } from "./FilterMenu";
import { useUrlFilter } from "./useUrlFilter";
import "./filters.css";

/** The URL holds the trimmed query, so the field keeps its own text while it has the focus. */
const SearchInput = ({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <input
      type="search"
      maxLength={200}
      aria-label={t("notes.list.search")}
      placeholder={t("notes.list.search")}
      value={typedText ?? query}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(target.value.trim());
      }}
      onFocus={() => void prepareSearch(records.getAll("notes"))}
      onBlur={() => {
        setTypedText(null);
      }}
    />
  );
};

/** Edits the filter in the URL. Children are further controls, shown after the dates. */
export const FilterBar = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const { filter, setFilter } = useUrlFilter();
  const links = records.getAll("noteLinks");
  const itemOptions = useMemo(() => listCitedItemOptions(links), [links]);
  const updateFilter = (changes: NoteFilter): void => {
    setFilter({ ...filter, ...changes });
  };

  return (
    <search
      className="filter-bar no-print"
      aria-label={t("notes.filters.title")}
    >
      <SearchInput
        query={filter.query ?? ""}
        onChange={(query) => {
          setFilter({ ...filter, query }, { replace: true });
        }}
      />
      <FilterMenu
        label={t("common.fields.stage")}
        options={listStageOptions(records.getAll("stages"), t).map(
          (option) => ({ ...option, depth: option.ancestorLabels?.length }),
        )}
        values={filter.stageIds}
        onChange={(stageIds) => {
          updateFilter({ stageIds });
        }}
      />
      <FilterMenu
        label={t("common.fields.severity")}
        options={SEVERITIES.map((value) => ({
          value,
          label: t(`common.severities.${value}`),
        }))}
        values={filter.severities}
        onChange={(severities) => {
          updateFilter({ severities });
        }}
      />
      <FilterMenu
        label={t("common.fields.status")}
        options={STATUSES.map((value) => ({
          value,
          label: t(`common.statuses.${value}`),
        }))}
        values={filter.statuses}
        onChange={(statuses) => {
          updateFilter({ statuses });
        }}
      />
      <FilterMenu
        label={t("common.fields.assignee")}
        options={listAssigneeOptions(records.getAll("memberships"), t)}
        values={filter.assigneeIds}
        onChange={(assigneeIds) => {
          updateFilter({ assigneeIds });
        }}
      />
      {itemOptions.length > 0 && (
        <FilterMenu
          label={t("notes.filters.libraryItem")}
          options={itemOptions}
          values={filter.libraryItemId ? [filter.libraryItemId] : []}
          onChange={(ids) => {
            updateFilter({ libraryItemId: ids.at(-1) });
          }}
        />
      )}
      <FilterMenu
        label={t("web.filters.shortcut")}
        options={NOTE_SHORTCUTS.map((value) => ({
          value,
          label: t(`common.shortcuts.${value}`),
        }))}
        values={filter.shortcut && [filter.shortcut]}
        onChange={(shortcuts) => {
          updateFilter({ shortcut: shortcuts.at(-1) });
        }}
      />
      <div className="row">
        {(["fromDate", "toDate"] as const).map((bound) => (
          <label key={bound} className="row muted">
            {t(`web.filters.${bound}`)}
            <input
              type="date"
              max="9999-12-31"
              value={filter[bound] ?? ""}
              onChange={({ target }) => {
                setFilter(
                  { ...filter, [bound]: target.value },
                  { replace: true },
                );
              }}
            />
          </label>
        ))}
      </div>
      {children}
      {filter.noteIds && (
        <button
          type="button"
          className="button selected"
          onClick={() => {
            updateFilter({ noteIds: undefined });
          }}
        >
          {t("web.filters.selection", { count: filter.noteIds.length })}
          <X />
        </button>
      )}
      {Object.keys(filter).length > 0 && (
        <button
          type="button"
          className="button text"
          onClick={() => {
            setFilter({});
          }}
        >
          {t("notes.filters.clear")}
        </button>
      )}
    </search>
  );
};
