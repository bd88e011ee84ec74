import type { AppSession } from "@app/app/session";
import type { Documents, PickedDocument } from "@app/device/services";
import { PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import { getPendingDirectory } from "@app/storage/paths";
import {
  RefusalError,
  throwStorageError,
} from "@chalkline/common/client/errors";
import { MAX_ATTACHMENT_BYTES } from "@chalkline/common/schemas/limits";
import { getMediaUrl } from "@chalkline/common/schemas/media";
import { v4 as createUuid } from "uuid";

export interface Thread {
  projectId: string;
  chatId: string;
  /** Names the thread in the header and in the outbox. */
  title: string;
}

export interface PickedPdf extends PickedDocument {
  mediaId: string;
}

/** Returns `null` when the user cancels. */
export const pickPdf = async (
  documents: Documents,
): Promise<PickedPdf | null> => {
  const pdf = await documents.pickDocument([PDF_MIME_TYPE]);
  if (!pdf) return null;
  if (pdf.byteCount > MAX_ATTACHMENT_BYTES) {
    throw new RefusalError({
      code: "chat_pdf_too_large",
      message: `byteCount ${pdf.byteCount} exceeds MAX_ATTACHMENT_BYTES (${MAX_ATTACHMENT_BYTES})`,
    });
  }
  return { ...pdf, mediaId: createUuid() };
};

/** Moves the file out of the cache, unless an earlier attempt has, and returns its path. */
const importPdf = async (
  { device: { files }, userId }: AppSession,
  { mediaId, uri }: PickedPdf,
): Promise<string> => {
  const path = `${getPendingDirectory(userId)}/chat/${mediaId}.pdf`;
  if ((await files.getByteCount(path)) === null)
    await files.importFile(uri, path).catch(throwStorageError);
  return path;
};

/** Durably queues a message; it needs no connection. */
export const enqueueMessage = async (
  session: AppSession,
  { projectId, chatId, title }: Thread,
  text: string,
  pdf: PickedPdf | null,
): Promise<void> => {
  await session.client.enqueueRequest({
    kind: "message",
    projectId,
    title,
    request: {
      id: createUuid(),
      chatId,
      text,
      pdfUrl: pdf && getMediaUrl(pdf.mediaId),
    },
    ...(pdf && { pdfName: pdf.name, pdfPath: await importPdf(session, pdf) }),
  });
};
