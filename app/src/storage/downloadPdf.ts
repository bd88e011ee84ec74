import type { AppSession } from "@app/app/session";
import { sanitizeFileName } from "@chalkline/common/format/fileNames";
import { downloadMedia } from "./downloadMedia";

export const PDF_MIME_TYPE = "application/pdf";

interface PdfDownload {
  /** A path on the server. */
  url: string;
  /** Holds this PDF alone. */
  directory: string;
  /** The name that viewers and the share sheet show. */
  name: string;
  /** A copy of this revision is reused, and a copy of any other is deleted. */
  revision: number;
}

/** Returns the path of the PDF on the phone. */
export const downloadPdf = async (
  { api, device: { files } }: AppSession,
  { url, directory, name, revision }: PdfDownload,
): Promise<string> => {
  // Viewers go by the extension, which `name` may lack.
  const fileName = sanitizeFileName(name.replace(/(\.pdf)?$/i, ".pdf"));
  const path = `${directory}/${revision}/${fileName}`;
  if ((await files.getByteCount(path)) === null) {
    await files.deleteDirectory(directory);
    await downloadMedia({ api, files, mediaUrl: url, path });
  }
  return path;
};
