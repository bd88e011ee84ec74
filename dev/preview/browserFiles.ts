import type { FileStore } from "@app/device/services";
import type { UploadFile } from "@chalkline/common/client/api";
import axios from "axios";

const objectUrlsByPath = new Map<string, string>();

const openCache = (): Promise<Cache> => caches.open("documents");
const getKey = (path: string): string => `/${encodeURIComponent(path)}`;

const findBlob = async (path: string): Promise<Blob | undefined> =>
  (await (await openCache()).match(getKey(path)))?.blob();

export const readBlob = async (path: string): Promise<Blob> => {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
};

const writeBlob = async (path: string, blob: Blob): Promise<void> => {
  objectUrlsByPath.delete(path);
  await (await openCache()).put(getKey(path), new Response(blob));
};

const deleteFile = async (path: string): Promise<void> => {
  await (await openCache()).delete(getKey(path));
};

const listDescendants = async (directory: string): Promise<string[]> => {
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directory}/`));
};

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFileStore: FileStore = {
  deleteFile,
  getMediaUri: async (path) => {
    const blob = await findBlob(path);
    if (!blob) return null;
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, url);
    return url;
  },
  getByteCount: async (path) => (await findBlob(path))?.size ?? null,
  importFile: async (sourceUri, path) =>
    writeBlob(path, await (await fetch(sourceUri)).blob()),
  moveFile: async (sourcePath, path) => {
    await writeBlob(path, await readBlob(sourcePath));
    await deleteFile(sourcePath);
  },
  readBase64: async (path) => {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
    );
  },
  downloadFile: async ({ url, headers, path, onProgress, signal }) => {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: ({ progress = 0 }) => {
        onProgress(progress);
      },
    });
    await writeBlob(path, data);
  },
  listFiles: async (directory) =>
    (await listDescendants(directory)).filter(
      (path) => !path.slice(directory.length + 1).includes("/"),
    ),
  deleteDirectory: async (directory) => {
    await Promise.all((await listDescendants(directory)).map(deleteFile));
  },
};

export const uploadBrowserFile: UploadFile = async ({
  url,
  headers,
  fields,
  file,
  mimeType,
  onProgress,
  signal,
}) => {
  const form = {
    ...fields,
    file: new File(
      [await readBlob(file)],
      file.slice(file.lastIndexOf("/") + 1),
      { type: mimeType },
    ),
  };
  const { status, data } = await axios.postForm<string>(url, form, {
    headers,
    signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => {
      onProgress(progress);
    },
  });
  return { status, body: data };
};
