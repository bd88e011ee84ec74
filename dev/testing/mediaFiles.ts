import { readFile } from "node:fs/promises";
import path from "node:path";
import { createDirectoryMediaStore } from "@chalkline/server/media/mediaStore";
import { readPdf } from "./readPdf";
import type { TestServer } from "./server";

/** Returns the paths of the files in the server's media directory, sorted. */
export const listMediaFiles = async (server: TestServer): Promise<string[]> => {
  const mediaStore = createDirectoryMediaStore(
    path.join(server.dataDirectory, "media"),
  );
  return (await mediaStore.listKeys()).map(mediaStore.getPath).sort();
};

/** Returns each PDF's text. Reads the directory rather than the database, to find leftover files too. */
export const readStoredPdfs = async (server: TestServer): Promise<string[]> => {
  const files = await Promise.all(
    (await listMediaFiles(server)).map((filePath) => readFile(filePath)),
  );
  const pdfs = await Promise.all(
    files
      .filter((bytes) => bytes.toString("latin1", 0, 4) === "%PDF")
      .map((bytes) => readPdf(bytes)),
  );
  return pdfs.map(({ text }) => text);
};
