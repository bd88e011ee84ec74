import type { UploadFile } from "@chalkline/common/client/api";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { v4 as createUuid } from "uuid";
import type { FileStore } from "../services";

export const getDocumentFile = (path: string): File =>
  new File(Paths.document, path);

const moveToDocuments = async (source: File, path: string): Promise<void> => {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
};

const deleteIfPresent = (entry: File | Directory): Promise<void> => {
  if (entry.exists) entry.delete();
  return Promise.resolve();
};

export const expoFileStore: FileStore = {
  getMediaUri: (path) => {
    const file = getDocumentFile(path);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  getByteCount: (path) => {
    const file = getDocumentFile(path);
    return Promise.resolve(file.exists ? file.size : null);
  },
  importFile: (sourceUri, path) => moveToDocuments(new File(sourceUri), path),
  moveFile: (sourcePath, path) =>
    moveToDocuments(getDocumentFile(sourcePath), path),
  readBase64: (path) => getDocumentFile(path).base64(),
  downloadFile: async ({ url, headers, path, onProgress, signal }) => {
    // Android leaves a partial file when a download fails, so it starts in the cache.
    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, createUuid()),
      {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0);
        },
      },
    );
    await moveToDocuments(file, path);
  },
  listFiles: (path) => {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(
      entries
        .filter((entry) => entry instanceof File)
        .map(({ name }) => `${path}/${name}`),
    );
  },
  deleteFile: (path) => deleteIfPresent(getDocumentFile(path)),
  deleteDirectory: (path) =>
    deleteIfPresent(new Directory(Paths.document, path)),
};

export const uploadFile: UploadFile = ({
  url,
  headers,
  fields,
  file,
  mimeType,
  onProgress,
  signal,
}) =>
  getDocumentFile(file).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: fields,
    // An iOS background session waits silently while offline; the outbox retries instead.
    sessionType: "foreground",
    headers,
    mimeType,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => {
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0);
    },
  });
