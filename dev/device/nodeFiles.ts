import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { FileStore } from "@app/device/services";
import type { UploadFile } from "@chalkline/common/client/api";
import axios from "axios";
import { encodeMultipartForm } from "../testing/http";

/** A device's two directories. URIs are absolute paths. */
export interface DeviceDirectories {
  getDocumentPath: (relativePath: string) => string;
  /** Writes a file to the cache directory, and returns its URI. */
  writeCacheFile: (content: Uint8Array | string) => Promise<string>;
}

export const createNodeFileStore = ({
  getDocumentPath,
  writeCacheFile,
}: DeviceDirectories): FileStore => {
  const importFile: FileStore["importFile"] = async (
    sourceUri,
    relativePath,
  ) => {
    await mkdir(path.dirname(getDocumentPath(relativePath)), {
      recursive: true,
    });
    await rename(sourceUri, getDocumentPath(relativePath));
  };
  const deleteEntry = (relativePath: string): Promise<void> =>
    rm(getDocumentPath(relativePath), {
      recursive: true,
      force: true,
      maxRetries: 3,
    });

  return {
    importFile,
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
    getMediaUri: (relativePath) =>
      Promise.resolve(
        existsSync(getDocumentPath(relativePath))
          ? getDocumentPath(relativePath)
          : null,
      ),
    getByteCount: (relativePath) =>
      stat(getDocumentPath(relativePath)).then(
        ({ size }) => size,
        () => null,
      ),
    moveFile: (sourcePath, relativePath) =>
      importFile(getDocumentPath(sourcePath), relativePath),
    readBase64: (relativePath) =>
      readFile(getDocumentPath(relativePath), "base64"),
    downloadFile: async ({
      url,
      headers,
      path: relativePath,
      onProgress,
      signal,
    }) => {
      const { data } = await axios.get<Buffer>(url, {
        headers,
        signal,
        responseType: "arraybuffer",
        onDownloadProgress: ({ progress = 0 }) => {
          onProgress(progress);
        },
      });
      await importFile(await writeCacheFile(data), relativePath);
    },
    listFiles: async (directory) => {
      const entries = await readdir(getDocumentPath(directory), {
        withFileTypes: true,
      }).catch(() => []);
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => `${directory}/${name}`);
    },
  };
};

export const createNodeUploader =
  ({ getDocumentPath }: DeviceDirectories): UploadFile =>
  async ({ url, headers, fields, file, mimeType, onProgress, signal }) => {
    const form = encodeMultipartForm(fields, {
      bytes: await readFile(getDocumentPath(file)),
      fileName: path.basename(file),
      mimeType,
    });
    const { status, data } = await axios.post<string>(url, form.data, {
      headers: { ...headers, ...form.headers },
      signal,
      responseType: "text",
      validateStatus: null,
      maxRedirects: 0,
      onUploadProgress: ({ progress = 0 }) => {
        onProgress(progress);
      },
    });
    return { status, body: data };
  };
