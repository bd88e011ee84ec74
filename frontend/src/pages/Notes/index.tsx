import { filterNotes } from "@chalkline/common/search/filterNotes";
import { EmptyState } from "@web/components/EmptyState";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { FilterBar } from "@web/filters/FilterBar";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { ClipboardList } from "lucide-react";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewReportButton } from "../Reports/NewReportButton";
import { NotesTable } from "./NotesTable";
import "./index.css";

export const NotesPage = (): ReactNode => {
  const { t } = useTranslation();
  const openProject = useProject();
  const { filter } = useUrlFilter();
  const notes = useMemo(
    () => filterNotes(filter, openProject),
    [filter, openProject],
  );
  const isFiltered = Object.keys(filter).length > 0;

  return (
    <Page
      title={t("common.tabs.notes")}
      actions={<NewReportButton notes={notes} />}
      subtitle={t("notes.list.count", { count: notes.length })}
    >
      <FilterBar />
      {notes.length > 0 ? (
        <NotesTable notes={notes} />
      ) : (
        <EmptyState
          icon={ClipboardList}
          title={t(isFiltered ? "notes.list.noMatch" : "web.notes.empty")}
          message={t(
            isFiltered ? "notes.list.noMatchHint" : "web.notes.emptyHint",
          )}
        />
      )}
    </Page>
  );
};
