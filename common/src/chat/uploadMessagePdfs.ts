import { RefusalError, toErrorBody } from "../client/errors";
import type { MessageEntry } from "../client/outbox/entries";
import type { SenderContext } from "../client/outbox/senderContext";
import type { PhotoStorage } from "../client/outbox/uploadPhotos";
import { getMediaId, uploadResponseSchema } from "../schemas/media";

/** Uploads the PDFs of queued messages. A message is sent once it has no `pdfPath`. */
export const uploadMessagePdfs = async (
  { api, outbox }: SenderContext,
  files: Pick<PhotoStorage, "hasFile" | "deleteFile">,
): Promise<void> => {
  const replaceEntry = (newEntry: MessageEntry): Promise<void> =>
    outbox.updateEntries((entry) =>
      entry.sequence === newEntry.sequence ? newEntry : entry,
    );

  for (const entry of outbox.getEntries()) {
    if (entry.kind !== "message" || entry.failure) continue;
    const {
      projectId,
      pdfPath,
      pdfName = "",
      request: { pdfUrl },
    } = entry;
    if (!pdfPath || !pdfUrl) continue;
    try {
      if (!(await files.hasFile(pdfPath)))
        throw new RefusalError({
          code: "pdf_missing",
          message: `pdfPath ${pdfPath} does not exist`,
        });
      await api.upload({
        path: "/media",
        fields: {
          id: getMediaId(pdfUrl),
          projectId,
          kind: "pdf",
          fileName: pdfName,
        },
        file: pdfPath,
        mimeType: "application/pdf",
        schema: uploadResponseSchema,
      });
      await replaceEntry({ ...entry, pdfPath: undefined });
      await files.deleteFile(pdfPath);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      await replaceEntry({ ...entry, failure: toErrorBody(error) });
    }
  }
};
