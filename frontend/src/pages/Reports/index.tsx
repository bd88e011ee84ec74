import { fetchReports } from "@chalkline/common/client/reports";
import { filterNotes } from "@chalkline/common/search/filterNotes";
import { LoadFailure } from "@web/components/LoadFailure";
import { Loading } from "@web/components/Loading";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { FilterBar } from "@web/filters/FilterBar";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { useRequest } from "@web/hooks/useRequest";
import { useCallback, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewReportButton } from "./NewReportButton";
import { ReportsTable } from "./ReportsTable";

export const ReportsPage = (): ReactNode => {
  const { t } = useTranslation();
  const { api } = useSession();
  const openProject = useProject();
  const projectId = openProject.project.id;
  const { filter } = useUrlFilter();
  const notes = useMemo(
    () => filterNotes(filter, openProject),
    [filter, openProject],
  );
  const {
    value: reports,
    errorMessage,
    retry,
  } = useRequest(
    useCallback(() => fetchReports(api, projectId), [api, projectId]),
  );

  if (errorMessage)
    return (
      <LoadFailure
        title={t("reports.list.loadFailed")}
        message={errorMessage}
        onRetry={retry}
      />
    );
  return (
    <Page title={t("reports.title")}>
      <section className="card">
        <header className="page-header">
          <div>
            <h2>{t("reports.list.newReport")}</h2>
            <p className="muted">
              {t("notes.list.count", { count: notes.length })}
            </p>
          </div>
          <NewReportButton notes={notes} />
        </header>
        <FilterBar />
      </section>
      {reports ? <ReportsTable reports={reports} /> : <Loading />}
    </Page>
  );
};
