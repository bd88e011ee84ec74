import type { Readable } from "node:stream";
import busboy from "busboy";
import type { Request } from "express";
import { HttpError } from "./errors";

export interface UploadedFile {
  /** The text fields that preceded the file. */
  fields: Record<string, string>;
  fileName: string;
  mimeType: string;
  /** Yields the bytes as they arrive; throws 413 past `maxBytes`. Call it once. */
  readChunks: (maxBytes: number) => AsyncIterable<Buffer>;
}

const createFormError = (reason: string): HttpError =>
  new HttpError(400, "invalid_request", `Invalid multipart form: ${reason}`);

async function* readLimitedChunks(
  stream: Readable,
  maxBytes: number,
): AsyncIterable<Buffer> {
  let byteCount = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
      yield chunk;
    }
  } catch {
    throw createFormError("the file part is incomplete");
  }
  if (byteCount > maxBytes)
    throw new HttpError(
      413,
      "too_large",
      `File size exceeds the limit of ${maxBytes / 1024 ** 2} MB`,
    );
}

const waitForFile = (request: Request): Promise<UploadedFile> =>
  new Promise((resolve, reject) => {
    const fields: Record<string, string> = {};
    const parser = busboy({
      headers: request.headers,
      defParamCharset: "utf8",
      limits: { files: 1, fields: 10, fieldSize: 4_096 },
    });
    parser.on("field", (name, value) => (fields[name] = value));
    parser.on("file", (_name, stream, { filename, mimeType }) => {
      // The reader sees the error; without a listener it would end the process.
      stream.on("error", reject);
      resolve({
        fields,
        fileName: filename || "file",
        mimeType,
        readChunks: (maxBytes) => readLimitedChunks(stream, maxBytes),
      });
    });
    parser.on("error", reject);
    parser.on("close", () => {
      reject(new Error("the file part is missing"));
    });
    request.on("error", (error) => parser.destroy(error));
    request.pipe(parser);
  });

/** Runs `handleFile` on the single file of a multipart request. */
export const receiveFile = async <Result>(
  request: Request,
  handleFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> => {
  try {
    const file = await waitForFile(request).catch((error: unknown) => {
      throw createFormError(
        error instanceof Error ? error.message : "unreadable",
      );
    });
    return await handleFile(file);
  } finally {
    // Clients read the response only after the whole request has been accepted.
    request.unpipe().resume();
  }
};
