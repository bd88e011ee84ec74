import {
  reportListSchema,
  reportSchema,
  type CreateReportRequest,
  type Report,
  type ReportContent,
  type ReportSummary,
} from "../schemas/reports";
import { emptyResponseSchema, type JsonApi } from "./api";
import { RefusalError, TransientError } from "./errors";

const MIN_POLL_INTERVAL_MS = 200;
const MAX_POLL_INTERVAL_MS = 1_000;
const POLL_INTERVAL_STEP_MS = 20;
const RENDER_TIMEOUT_MS = 10 * 60_000;

export type RenderedReport = Report & { pdfUrl: string };

/** Returns the project's reports, newest first. */
export const fetchReports = async (
  api: JsonApi,
  projectId: string,
): Promise<ReportSummary[]> => {
  const { reports } = await api.request({
    method: "GET",
    path: `/projects/${projectId}/reports`,
    schema: reportListSchema,
  });
  return reports;
};

export const fetchReport = (api: JsonApi, reportId: string): Promise<Report> =>
  api.request({
    method: "GET",
    path: `/reports/${reportId}`,
    schema: reportSchema,
  });

/** Idempotent by `request.id`; a repeat can only turn `webEditable` on. */
export const createReport = (
  api: JsonApi,
  projectId: string,
  request: CreateReportRequest,
): Promise<Report> =>
  api.request({
    method: "POST",
    path: `/projects/${projectId}/reports`,
    body: request,
    schema: reportSchema,
  });

/** Rejects with `stale_version` when `report` is no longer the latest version. */
export const updateReport = (
  api: JsonApi,
  report: ReportSummary,
  changes: Partial<ReportContent>,
): Promise<Report> =>
  api.request({
    method: "PATCH",
    path: `/reports/${report.id}`,
    body: { ...changes, baseVersion: report.version },
    schema: reportSchema,
  });

export const issueReport = (
  api: JsonApi,
  report: ReportSummary,
): Promise<Report> =>
  api.request({
    method: "POST",
    path: `/reports/${report.id}/issue`,
    body: { baseVersion: report.version },
    schema: reportSchema,
  });

export const deleteReport = (api: JsonApi, reportId: string): Promise<void> =>
  api.request({
    method: "DELETE",
    path: `/reports/${reportId}`,
    schema: emptyResponseSchema,
  });

/** Has the server render the report's PDF, and polls until it is ready. */
export const requestReportPdf = async (
  api: JsonApi,
  reportId: string,
): Promise<RenderedReport> => {
  const startRendering = (): Promise<Report> =>
    api.request({
      method: "POST",
      path: `/reports/${reportId}/pdf`,
      schema: reportSchema,
    });
  const deadline = Date.now() + RENDER_TIMEOUT_MS;

  let report = await startRendering();
  for (let pollCount = 0; Date.now() < deadline; pollCount += 1) {
    const { pdfUrl, pdfState } = report;
    if (pdfUrl) return { ...report, pdfUrl };
    if (pdfState === "failed")
      throw new RefusalError({
        code: "report_pdf_failed",
        message: `pdfState of report ${reportId} is failed`,
      });
    await new Promise<void>((resolve) =>
      setTimeout(
        resolve,
        Math.min(
          MIN_POLL_INTERVAL_MS + pollCount * POLL_INTERVAL_STEP_MS,
          MAX_POLL_INTERVAL_MS,
        ),
      ),
    );
    // `none` means that an edit cancelled the rendering.
    report = await (pdfState === "none"
      ? startRendering()
      : fetchReport(api, reportId));
  }
  throw new TransientError(
    "timeout",
    `report ${reportId} was not rendered within RENDER_TIMEOUT_MS (${RENDER_TIMEOUT_MS})`,
  );
};
