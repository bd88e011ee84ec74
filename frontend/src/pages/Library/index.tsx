import { getLibraryIndexStore } from "@chalkline/common/client/libraryIndexStore";
import {
  EMPTY_LIBRARY_FILTER,
  filterItemsByKind,
  getVisibleKind,
  listDeletedItems,
  type TabChoice,
} from "@chalkline/common/library/filterItems";
import { canManageProject } from "@chalkline/common/rules/permissions";
import { LIBRARY_KINDS } from "@chalkline/common/schemas/records/library";
import { searchLibrary } from "@chalkline/common/search/searchLibrary";
import { EmptyState } from "@web/components/EmptyState";
import { Loading } from "@web/components/Loading";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { ArchiveRestore, Plus, SearchX } from "lucide-react";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";
import { useStore } from "zustand";
import { EmptyLibrary } from "./EmptyLibrary";
import { ItemList } from "./ItemList";
import { ItemPane } from "./ItemPane";
import { LibraryFilters } from "./LibraryFilters";
import "./index.css";

export const LibraryPage = (): ReactNode => {
  const { t } = useTranslation();
  const { project, records, actor, basePath } = useProject();
  const index = useStore(getLibraryIndexStore(useSession().client.store));
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  const [tabChoice, setTabChoice] = useState<TabChoice>({ kind: "standard" });
  const [showsDeleted, setShowsDeleted] = useState(false);

  const search = useMemo(() => searchLibrary(index, query), [index, query]);
  const itemsByKind = useMemo(
    () => filterItemsByKind(search.items, filter),
    [search, filter],
  );
  const searchKey = JSON.stringify([query, filter]);
  const visibleKind = getVisibleKind(itemsByKind, tabChoice, searchKey);
  const listedItems = showsDeleted
    ? listDeletedItems(records)
    : itemsByKind[visibleKind];

  const renderEmptyState = (): ReactNode => {
    if (showsDeleted)
      return (
        <EmptyState
          icon={ArchiveRestore}
          title={t("library.deletion.empty")}
          message={t("library.deletion.emptyHint")}
        />
      );
    if (index.phase !== "complete") return <Loading />;
    if (query || filter.tag || filter.scope)
      return (
        <EmptyState
          icon={SearchX}
          title={t("library.list.noMatch")}
          message={t("library.list.noMatchHint")}
        />
      );
    return <EmptyLibrary kind={visibleKind} />;
  };

  return (
    <Page
      title={t("common.tabs.library")}
      subtitle={project.name}
      actions={
        canManageProject(actor) && (
          <>
            <button
              type="button"
              className={showsDeleted ? "button selected" : "button"}
              aria-pressed={showsDeleted}
              onClick={() => {
                setShowsDeleted(!showsDeleted);
              }}
            >
              <ArchiveRestore />
              {t("library.deletion.list")}
            </button>
            <Link
              className="button primary"
              to={`${basePath}/library?action=new`}
            >
              <Plus />
              {t("library.newItem")}
            </Link>
          </>
        )
      }
    >
      {!showsDeleted && (
        <div className="library-toolbar no-print">
          <div className="row">
            {LIBRARY_KINDS.map((kind) => (
              <button
                key={kind}
                type="button"
                className={kind === visibleKind ? "button selected" : "button"}
                aria-pressed={kind === visibleKind}
                onClick={() => {
                  setTabChoice({ kind, searchKey });
                }}
              >
                {t(`library.tabs.${kind}`)}{" "}
                <span className="library-count">
                  {itemsByKind[kind].length}
                </span>
              </button>
            ))}
          </div>
          <LibraryFilters
            query={query}
            filter={filter}
            onQueryChange={setQuery}
            onFilterChange={setFilter}
          />
        </div>
      )}
      <div className="library">
        {listedItems.length > 0 ? (
          <ItemList
            key={visibleKind + searchKey}
            items={listedItems}
            search={search}
          />
        ) : (
          renderEmptyState()
        )}
        <ItemPane newItemKind={visibleKind} search={search} />
      </div>
    </Page>
  );
};
