import {
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";

/** Storage for media bytes, shared by all server processes. */
export interface MediaStore {
  /** A worker thread opens the same store from this. */
  rootDirectory: string;
  /** For libraries that read files themselves. */
  getPath: (key: string) => string;
  /** Resolves when the bytes are durable; leaves nothing behind on failure. */
  write: (
    key: string,
    content: Uint8Array | AsyncIterable<Uint8Array>,
  ) => Promise<void>;
  read: (key: string) => Promise<Buffer>;
  openStream: (key: string) => Promise<{ stream: Readable; byteCount: number }>;
  listKeys: () => Promise<string[]>;
  getModificationTime: (key: string) => Promise<Date>;
  /** Succeeds when the key does not exist. */
  delete: (key: string) => Promise<void>;
}

export const createDirectoryMediaStore = (
  rootDirectory: string,
): MediaStore => {
  // Keys start with a UUID, so this spreads the files over 256 directories.
  const getPath = (key: string): string =>
    path.join(rootDirectory, key.slice(0, 2), key);
  const deleteFile = (key: string): Promise<void> =>
    rm(getPath(key), { force: true });

  return {
    rootDirectory,
    getPath,
    write: async (key, content) => {
      await mkdir(path.dirname(getPath(key)), { recursive: true, mode: 0o700 });
      try {
        await writeFile(getPath(key), content, { flush: true });
      } catch (error) {
        await deleteFile(key);
        throw error;
      }
    },
    read: (key) => readFile(getPath(key)),
    openStream: async (key) => {
      const file = await open(getPath(key));
      const { size } = await file.stat();
      return { stream: file.createReadStream(), byteCount: size };
    },
    listKeys: async () => {
      await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
      const subdirectories = (await readdir(rootDirectory)).filter((name) =>
        /^[0-9a-f]{2}$/.test(name),
      );
      return (
        await Promise.all(
          subdirectories.map((name) => readdir(path.join(rootDirectory, name))),
        )
      ).flat();
    },
    getModificationTime: async (key) => (await stat(getPath(key))).mtime,
    delete: deleteFile,
  };
};
