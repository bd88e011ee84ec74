import { buffer } from "node:stream/consumers";
import {
  MAX_ATTACHMENT_BYTES,
  MAX_PHOTO_BYTES,
} from "@chalkline/common/schemas/limits";
import type { MediaKind } from "@chalkline/common/schemas/media";
import type { MediaRow } from "../../database/schema/media";
import { convertLogo, storePhotoFiles } from "../../media/images";
import type { MediaStore } from "../../media/mediaStore";
import { HttpError } from "../errors";
import type { UploadedFile } from "../multipart";

// PDF readers look for the signature in the first 1,024 bytes.
const PDF_HEADER_BYTES = 1_024;

const createEmptyFileError = (): HttpError =>
  new HttpError(422, "empty_file", "The file has 0 bytes");

const readImage = async (file: UploadedFile): Promise<Buffer> => {
  const bytes = await buffer(file.readChunks(MAX_PHOTO_BYTES));
  if (bytes.length === 0) throw createEmptyFileError();
  return bytes;
};

/** Streams a document to the store, and returns its size and first bytes. */
const storeDocument = async (
  mediaStore: MediaStore,
  storageKey: string,
  file: UploadedFile,
): Promise<{ byteCount: number; header: Buffer }> => {
  const headerChunks: Buffer[] = [];
  let byteCount = 0;
  async function* readAndCount(): AsyncIterable<Buffer> {
    for await (const chunk of file.readChunks(MAX_ATTACHMENT_BYTES)) {
      if (byteCount < PDF_HEADER_BYTES) headerChunks.push(chunk);
      byteCount += chunk.length;
      yield chunk;
    }
  }
  await mediaStore.write(storageKey, readAndCount());
  if (byteCount === 0) throw createEmptyFileError();
  return {
    byteCount,
    header: Buffer.concat(headerChunks).subarray(0, PDF_HEADER_BYTES),
  };
};

/** Validates an upload as its `kind` requires, and stores its bytes. */
export const storeContent = async (
  mediaStore: MediaStore,
  storageKey: string,
  kind: MediaKind,
  file: UploadedFile,
): Promise<Pick<MediaRow, "mimeType" | "byteCount">> => {
  switch (kind) {
    case "photo": {
      const bytes = await readImage(file);
      await storePhotoFiles(mediaStore, storageKey, bytes);
      return { mimeType: "image/jpeg", byteCount: bytes.length };
    }
    case "logo": {
      const bytes = await convertLogo(await readImage(file));
      await mediaStore.write(storageKey, bytes);
      return { mimeType: "image/png", byteCount: bytes.length };
    }
    case "pdf": {
      const { byteCount, header } = await storeDocument(
        mediaStore,
        storageKey,
        file,
      );
      if (!header.includes("%PDF-"))
        throw new HttpError(
          422,
          "invalid_pdf",
          "The file has no PDF signature",
        );
      return { mimeType: "application/pdf", byteCount };
    }
    case "attachment": {
      const { byteCount } = await storeDocument(mediaStore, storageKey, file);
      return { mimeType: file.mimeType, byteCount };
    }
  }
};
