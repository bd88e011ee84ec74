import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Documents } from "@app/device/services";
import type { DeviceDirectories } from "./nodeFiles";

interface FakeDocument {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

export interface FakeDocuments extends Documents {
  /** Each picker call takes the first; with none queued, the user cancels. */
  queuedPicks: FakeDocument[];
  openedFiles: FakeDocument[];
  sharedFiles: FakeDocument[];
  sharedTexts: string[];
}

export const createFakeDocuments = ({
  getDocumentPath,
  writeCacheFile,
}: DeviceDirectories): FakeDocuments => {
  const readDocument = async (
    relativePath: string,
    mimeType: string,
  ): Promise<FakeDocument> => ({
    name: path.basename(relativePath),
    mimeType,
    bytes: await readFile(getDocumentPath(relativePath)),
  });

  const documents: FakeDocuments = {
    queuedPicks: [],
    openedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    pickDocument: async () => {
      const pick = documents.queuedPicks.shift();
      return pick
        ? {
            name: pick.name,
            mimeType: pick.mimeType,
            byteCount: pick.bytes.length,
            uri: await writeCacheFile(pick.bytes),
          }
        : null;
    },
    openFile: async (relativePath, mimeType) => {
      documents.openedFiles.push(await readDocument(relativePath, mimeType));
    },
    shareFile: async (relativePath, mimeType) => {
      documents.sharedFiles.push(await readDocument(relativePath, mimeType));
    },
    shareText: (text) => {
      documents.sharedTexts.push(text);
      return Promise.resolve();
    },
  };
  return documents;
};
