import type { TFunction } from "i18next";
import type { Project } from "../schemas/records/projects";
import type { ReportSummary } from "../schemas/reports";
import { sanitizeFileName } from "./fileNames";

export const formatReportTitle = (
  { title }: Pick<ReportSummary, "title">,
  t: TFunction,
): string => title ?? t("reports.defaultTitle");

/** Returns "Report 12", or "Report" before the server has numbered it. */
export const formatReportLabel = (
  reportNumber: number | null,
  t: TFunction,
): string =>
  reportNumber === null
    ? t("reports.labelWithoutNumber")
    : t("reports.label", { number: reportNumber });

/** Returns "Report 12 - Block A.pdf". */
export const formatReportFileName = (
  project: Project,
  reportNumber: number | null,
  t: TFunction,
): string =>
  sanitizeFileName(
    `${formatReportLabel(reportNumber, t)} - ${project.name}.pdf`,
  );
