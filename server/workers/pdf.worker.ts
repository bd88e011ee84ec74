import { stat } from "node:fs/promises";
import { PassThrough } from "node:stream";
import type { BlockDocument } from "@chalkline/common/documents/blocks";
import pdfmake from "pdfmake";
import type { TFontDictionary } from "pdfmake/interfaces";
import { createDirectoryMediaStore } from "../media/mediaStore";
import { FONT_FAMILIES } from "../pdf/fonts";
import { buildDefinition } from "../pdf/page";

export interface PdfTask {
  document: BlockDocument;
  mediaDirectory: string;
  images: { url: string; key: string }[];
  outputKey: string;
}

// pdfkit accepts parsed fonts, which @types/pdfkit does not cover yet.
pdfmake.setFonts(FONT_FAMILIES as unknown as TFontDictionary);
pdfmake.setUrlAccessPolicy(() => false);

/** Streams the PDF into the media store, and returns its size in bytes. */
const writePdf = async ({
  document,
  mediaDirectory,
  images,
  outputKey,
}: PdfTask): Promise<number> => {
  const mediaStore = createDirectoryMediaStore(mediaDirectory);
  const imagePaths = Object.fromEntries(
    images.map(({ url, key }) => [url, mediaStore.getPath(key)]),
  );
  const allowedPaths = new Set(Object.values(imagePaths));
  pdfmake.setLocalAccessPolicy((filePath) => allowedPaths.has(filePath));

  const stream = await pdfmake
    .createPdf(buildDefinition(document, imagePaths))
    .getStream();
  stream.end();
  // `stream` holds the whole PDF, which iterating it would copy into one buffer.
  await mediaStore.write(outputKey, stream.pipe(new PassThrough()));
  return (await stat(mediaStore.getPath(outputKey))).size;
};

export default writePdf;
