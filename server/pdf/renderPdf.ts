import { randomUUID } from "node:crypto";
import { pipeline } from "node:stream/promises";
import type { BlockDocument } from "@chalkline/common/documents/blocks";
import { getMediaId, getMediaUrl } from "@chalkline/common/schemas/media";
import type { Response } from "express";
import type { ServerContext } from "../context";
import { isAnyId } from "../database/readRecords";
import { media, type MediaRow } from "../database/schema/media";
import { getVariantKey } from "../media/mediaRows";
import type { PdfTask } from "../workers/pdf.worker";

export type PdfServices = Pick<
  ServerContext,
  "database" | "mediaStore" | "workerPool"
>;
export type PdfFile = Pick<MediaRow, "storageKey" | "byteCount">;

// An e-mailed PDF stays under 7 MB; the remainder is for text and fonts.
const MAX_IMAGE_BYTES = 5_500_000;
// The size of the `print` variant of a photo of pure noise.
const MAX_PRINT_VARIANT_BYTES = 400_000;

const listImageIds = ({ header, blocks }: BlockDocument): string[] =>
  [
    header.logoUrl,
    ...blocks.flatMap((block) =>
      block.type === "photos" ? block.photos.map(({ url }) => url) : [],
    ),
  ]
    .filter((url) => url !== null)
    .map(getMediaId);

/** Originals that exceed MAX_IMAGE_BYTES give way to their `print` variant, largest first. */
const selectImages = (
  rows: MediaRow[],
  { photoVariant }: BlockDocument,
): PdfTask["images"] => {
  let totalBytes = rows.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return rows
    .toSorted((a, b) => b.byteCount - a.byteCount)
    .map(({ id, kind, storageKey, byteCount }) => {
      const usesPrintVariant =
        kind === "photo" &&
        (photoVariant === "print" || totalBytes > MAX_IMAGE_BYTES);
      if (usesPrintVariant)
        totalBytes -= Math.max(0, byteCount - MAX_PRINT_VARIANT_BYTES);
      return {
        url: getMediaUrl(id),
        key: getVariantKey(storageKey, usesPrintVariant ? "print" : undefined),
      };
    });
};

/** Renders in a worker thread, to a new file of the media store that has no row yet. */
export const renderPdf = async (
  { database, mediaStore, workerPool }: PdfServices,
  document: BlockDocument,
): Promise<PdfFile> => {
  const rows = await database
    .select()
    .from(media)
    .where(isAnyId(media.id, listImageIds(document)));
  const task: PdfTask = {
    document,
    mediaDirectory: mediaStore.rootDirectory,
    images: selectImages(rows, document),
    outputKey: randomUUID(),
  };
  return {
    storageKey: task.outputKey,
    byteCount: await workerPool.run<number>("pdf", task),
  };
};

/** Answers a request with a PDF that is not kept. */
export const sendPdfPreview = async (
  services: PdfServices,
  response: Response,
  document: BlockDocument,
  fileName: string,
): Promise<void> => {
  const { storageKey } = await renderPdf(services, document);
  try {
    const { stream, byteCount } =
      await services.mediaStore.openStream(storageKey);
    response.attachment(fileName).set("Content-Length", String(byteCount));
    await pipeline(stream, response);
  } finally {
    await services.mediaStore.delete(storageKey);
  }
};
