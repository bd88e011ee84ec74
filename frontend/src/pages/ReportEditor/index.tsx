import { createReportAutosave } from "@chalkline/common/client/reportAutosave";
import { fetchReport } from "@chalkline/common/client/reports";
import { LoadFailure } from "@web/components/LoadFailure";
import { Loading } from "@web/components/Loading";
import { useSession } from "@web/context/SessionContext";
import { useRequest } from "@web/hooks/useRequest";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useParams } from "react-router-dom";
import { AutosaveContext } from "./AutosaveContext";
import { ReportView } from "./ReportView";
import "./index.css";

export const ReportEditorPage = (): ReactNode => {
  const { t } = useTranslation();
  const { api } = useSession();
  const { reportId = "" } = useParams();
  const {
    value: autosave,
    errorMessage,
    retry,
  } = useRequest(
    useCallback(
      async () => createReportAutosave(api, await fetchReport(api, reportId)),
      [api, reportId],
    ),
  );

  if (errorMessage)
    return (
      <LoadFailure
        title={t("reports.editor.loadFailed")}
        message={errorMessage}
        onRetry={retry}
      />
    );
  if (!autosave) return <Loading />;
  return (
    <AutosaveContext value={autosave}>
      <ReportView />
    </AutosaveContext>
  );
};
