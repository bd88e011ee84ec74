import type { AppSession } from "@app/app/session";
import {
  RefusalError,
  throwStorageError,
  TransientError,
} from "@chalkline/common/client/errors";
import { createReport } from "@chalkline/common/client/reports";
import { buildReportDocument } from "@chalkline/common/documents/buildReportDocument";
import {
  formatReportFileName,
  formatUnnumberedFileName,
} from "@chalkline/common/format/reports";
import { listReportPhotos } from "@chalkline/common/rules/reports";
import type { Project } from "@chalkline/common/schemas/records/projects";
import {
  createReportContent,
  type CreateReportRequest,
} from "@chalkline/common/schemas/reports";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { renderHtml } from "./renderHtml";
import {
  fetchReportFile,
  getReportDirectory,
  type ReportProgress,
} from "./reportFiles";
import {
  downloadPhotos,
  findLocalPhotos,
  readInlineImages,
} from "./reportImages";

/** Bounds the memory of the HTML, which inlines every photo. */
export const MAX_PHOTOS_ON_PHONE = 100;

interface Generation {
  project: Project;
  request: Required<CreateReportRequest>;
  onProgress: (progress: ReportProgress) => void;
  /** Resolves with whether to go on with placeholders for the photos that the renderer lacks. */
  confirmMissingPhotos: (
    missingCount: number,
    renderer: "phone" | "server",
  ) => Promise<boolean>;
}

/** Stores the report for its number. Returns `null` while the server lacks a note, or cannot be reached. */
const requestReportNumber = async (
  { api, client }: AppSession,
  { project, request }: Generation,
): Promise<number | null> => {
  const { records, isOnline } = client.store.getState();
  if (
    !isOnline ||
    request.noteIds.some((id) => records.get("notes", id)?.noteNumber === null)
  )
    return null;
  try {
    return (await createReport(api, project.id, request)).reportNumber;
  } catch (error) {
    if (error instanceof TransientError) return null;
    throw error;
  }
};

const printOnPhone = async (
  session: AppSession,
  generation: Generation,
): Promise<string | null> => {
  const { client, device, userId } = session;
  const { project, request, onProgress, confirmMissingPhotos } = generation;
  const { filter, language } = request;
  const { records, isOnline } = client.store.getState();
  const content = createReportContent(request.noteIds);
  const photos = listReportPhotos(content, records);

  onProgress({ step: "photos" });
  if (isOnline && photos.length <= MAX_PHOTOS_ON_PHONE) {
    await downloadPhotos(session, photos, (fraction) => {
      onProgress({ step: "photos", fraction });
    });
  }
  const localPhotos = await findLocalPhotos(session, photos);
  if (localPhotos.length > MAX_PHOTOS_ON_PHONE) {
    throw new RefusalError({
      code: "report_needs_connection",
      message: `photoCount ${localPhotos.length} exceeds MAX_PHOTOS_ON_PHONE (${MAX_PHOTOS_ON_PHONE})`,
    });
  }
  const images = await readInlineImages(session, project, localPhotos);
  const missingCount = photos.length - images.jpegsByPhotoId.size;
  if (missingCount > 0 && !(await confirmMissingPhotos(missingCount, "phone")))
    return null;

  onProgress({ step: "print" });
  const reportNumber = await requestReportNumber(session, generation);
  const t = getTranslator(language);
  const now = device.getNow();
  const document = buildReportDocument(
    { records, project, language, t },
    { ...content, filter, reportNumber, createdBy: userId, issuedBy: null },
    now,
  );
  const uri = await device.printToPdf(renderHtml(document, images));
  const fileName =
    reportNumber === null
      ? formatUnnumberedFileName(project, now, t)
      : formatReportFileName(project, reportNumber, t);
  const path = `${getReportDirectory(project.id)}/${fileName}`;
  await device.files.importFile(uri, path).catch(throwStorageError);
  return path;
};

const renderOnServer = async (
  session: AppSession,
  { project, request, onProgress, confirmMissingPhotos }: Generation,
): Promise<string | null> => {
  const { records } = session.client.store.getState();
  const missingCount = listReportPhotos(
    createReportContent(request.noteIds),
    records,
  ).filter(({ remoteUrl }) => !remoteUrl).length;
  if (missingCount > 0 && !(await confirmMissingPhotos(missingCount, "server")))
    return null;
  await createReport(session.api, project.id, request);
  return fetchReportFile(session, project, request.id, onProgress);
};

/** Returns the path of a new report's PDF, or `null` when the user declines placeholders. */
export const generateReportPdf = async (
  session: AppSession,
  generation: Generation,
): Promise<string | null> => {
  const { client } = session;
  const photos = listReportPhotos(
    createReportContent(generation.request.noteIds),
    client.store.getState().records,
  );
  if (photos.length > MAX_PHOTOS_ON_PHONE) {
    generation.onProgress({ step: "sync" });
    if (await client.syncNow()) return renderOnServer(session, generation);
  }
  return printOnPhone(session, generation);
};
