import { formatDateTime } from "@chalkline/common/format/dates";
import { describeFilter } from "@chalkline/common/format/filter";
import { formatUserName } from "@chalkline/common/format/notes";
import { formatCount } from "@chalkline/common/format/numbers";
import { formatReportTitle } from "@chalkline/common/format/reports";
import { getReportStatus } from "@chalkline/common/rules/reports";
import type { ReportSummary } from "@chalkline/common/schemas/reports";
import { EmptyState } from "@web/components/EmptyState";
import { useProject } from "@web/context/ProjectContext";
import { useLanguage } from "@web/services/language";
import { FileText, Lock, Pencil, Smartphone } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";

const STATUS_ICONS = { shared: Smartphone, draft: Pencil, issued: Lock };

const ReportRow = ({ report }: { report: ReportSummary }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records, timeZone } = useProject();
  const status = getReportStatus(report);
  const StatusIcon = STATUS_ICONS[status];
  return (
    <tr>
      <td className="muted">{report.reportNumber}</td>
      <td>
        <Link to={report.id}>{formatReportTitle(report, t)}</Link>
        <p className="muted">
          {describeFilter(report.filter, records, language)}
        </p>
      </td>
      <td className="number">{formatCount(report.noteCount, language)}</td>
      <td>
        <span className="status-label">
          <StatusIcon />
          {t(`reports.statuses.${status}`)}
        </span>
      </td>
      <td>{formatUserName(records, report.createdBy, t)}</td>
      <td className="nowrap">
        {formatDateTime(
          report.issuedAt ?? report.updatedAt,
          timeZone,
          language,
        )}
      </td>
    </tr>
  );
};

export const ReportsTable = ({
  reports,
}: {
  reports: ReportSummary[];
}): ReactNode => {
  const { t } = useTranslation();
  if (reports.length === 0)
    return (
      <EmptyState
        icon={FileText}
        title={t("reports.list.empty")}
        message={t("reports.list.emptyHint")}
      />
    );
  return (
    <div className="card table-card">
      <table className="table">
        <thead>
          <tr>
            <th>{t("reports.document.noteNumber")}</th>
            <th>{t("reports.labelWithoutNumber")}</th>
            <th className="number">{t("reports.list.notes")}</th>
            <th>{t("common.fields.status")}</th>
            <th>{t("common.fields.author")}</th>
            <th>{t("reports.list.updated")}</th>
          </tr>
        </thead>
        <tbody>
          {reports.map((report) => (
            <ReportRow key={report.id} report={report} />
          ))}
        </tbody>
      </table>
    </div>
  );
};
