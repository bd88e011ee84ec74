import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import type { Project } from "../schemas/records/projects";
import type { ReportSummary } from "../schemas/reports";
import { sanitizeFileName } from "./fileNames";

export const formatReportTitle = (
  { title }: Pick<ReportSummary, "title">,
  t: TFunction,
): string => title ?? t("reports.defaultTitle");

/** Returns "Report 12". */
export const formatReportLabel = (reportNumber: number, t: TFunction): string =>
  t("reports.label", { number: reportNumber });

const formatFileName = (label: string, project: Project): string =>
  sanitizeFileName(`${label} - ${project.name}.pdf`);

/** Returns "Report 12 - Block A.pdf". */
export const formatReportFileName = (
  project: Project,
  reportNumber: number,
  t: TFunction,
): string => formatFileName(formatReportLabel(reportNumber, t), project);

/** Returns "Report 2027-03-01 14.05.09 - Block A.pdf", for a report that has no number yet. */
export const formatUnnumberedFileName = (
  project: Project,
  now: Date,
  t: TFunction,
): string => {
  const timestamp = format(
    new TZDate(now, project.timeZone),
    "yyyy-MM-dd HH.mm.ss",
  );
  return formatFileName(
    `${t("reports.labelWithoutNumber")} ${timestamp}`,
    project,
  );
};
