import { sanitizeFileName } from "@chalkline/common/format/fileNames";

/** Hands `content` to the browser as a download. */
export const saveFile = (content: Blob, fileName: string): void => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
};
