import type { AppSession } from "@app/app/session";
import { downloadMedia } from "@app/storage/downloadMedia";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { requestReportPdf } from "@chalkline/common/client/reports";
import { formatReportFileName } from "@chalkline/common/format/reports";
import { getMediaId } from "@chalkline/common/schemas/media";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";

export interface ReportProgress {
  step: "sync" | "photos" | "print" | "render" | "download";
  /** From 0 to 1; left out when the step's length is unknown. */
  fraction?: number;
}

/** Holds the latest PDF of each report that was generated or opened on this phone. */
export const getReportDirectory = (projectId: string): string =>
  `${getProjectMediaDirectory(projectId)}/reports`;

/**
 * Has the server render a stored report, and returns the path of its PDF on the phone.
 * Always downloads, because a user's data deletion changes a PDF under the same URL.
 */
export const fetchReportFile = async (
  { api, device: { files } }: AppSession,
  project: Project,
  reportId: string,
  onProgress: (progress: ReportProgress) => void,
): Promise<string> => {
  onProgress({ step: "render" });
  const { pdfUrl, reportNumber, language } = await requestReportPdf(
    api,
    reportId,
  );
  const fileName = formatReportFileName(
    project,
    reportNumber,
    getTranslator(language),
  );
  const path = `${getReportDirectory(project.id)}/${fileName}`;

  // The earlier copy stays available until the download is complete.
  const downloadPath = `${getProjectMediaDirectory(project.id)}/${getMediaId(pdfUrl)}`;
  await downloadMedia({
    api,
    files,
    mediaUrl: pdfUrl,
    path: downloadPath,
    onProgress: (fraction) => {
      onProgress({ step: "download", fraction });
    },
  });
  await files.moveFile(downloadPath, path);
  return path;
};
