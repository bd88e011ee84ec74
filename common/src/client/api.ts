import axios, { AxiosError } from "axios";
import { gzipSync, strToU8 } from "fflate";
import { z } from "zod";
import { errorBodySchema } from "../schemas/errors";
import { RefusalError, TransientError } from "./errors";
import { runTransfer, type TransferControl } from "./transfer";

export const REQUEST_TIMEOUT_MS = 15_000;
const MIN_GZIP_LENGTH = 8_192;

/** The response schema of a route that answers with no body. */
export const emptyResponseSchema = z.undefined();

export interface UploadRequest<FileRef> extends TransferControl {
  url: string;
  headers: Record<string, string>;
  /** Sent before the `file` part. */
  fields: Record<string, string>;
  file: FileRef;
  mimeType: string;
}

interface RawResponse {
  status: number;
  body: string;
}

/** Posts a multipart form. `FileRef` is a relative path on the phone. */
export type UploadFile<FileRef = string> = (
  request: UploadRequest<FileRef>,
) => Promise<RawResponse>;

interface ApiOptions<FileRef> {
  baseUrl: string;
  /** Left out before sign-in, and on the web, where a cookie carries it. */
  token?: string;
  uploadFile: UploadFile<FileRef>;
  onUnauthorized?: () => void;
  timeoutMs?: number;
}

interface JsonRequest<Result> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string | number | null | undefined>;
  body?: object;
  schema: z.ZodType<Result>;
}

interface FileRequest<Result, FileRef> extends Pick<
  UploadRequest<FileRef>,
  "fields" | "file" | "mimeType"
> {
  path: string;
  schema: z.ZodType<Result>;
  onProgress?: TransferControl["onProgress"];
}

/** Every call rejects with a `RefusalError` or a `TransientError`. */
export interface JsonApi {
  baseUrl: string;
  /** The credentials, for requests that other code makes. */
  headers: Record<string, string>;
  request: <Result>(request: JsonRequest<Result>) => Promise<Result>;
  /** Aborted by `abortAll`. */
  signal: AbortSignal;
  /** Aborts the calls in flight and all later ones. */
  abortAll: () => void;
}

export interface Api<FileRef = string> extends JsonApi {
  upload: <Result>(request: FileRequest<Result, FileRef>) => Promise<Result>;
}

const parseJson = (text: string): unknown => {
  try {
    return text === "" ? undefined : JSON.parse(text);
  } catch {
    return text;
  }
};

/**
 * Only our own `{code, message}` counts as a refusal: a Wi-Fi login page or a
 * proxy may answer with any status, and must not fail or sign out anything.
 */
const parseResponse = <Result>(
  { status, body }: RawResponse,
  schema: z.ZodType<Result>,
): Result => {
  const json = parseJson(body);
  const isSuccess = status >= 200 && status < 300;
  const result = isSuccess ? schema.safeParse(json) : undefined;
  if (result?.success) return result.data;

  const error = errorBodySchema.safeParse(json).data;
  if (status === 413) {
    throw new RefusalError(
      error ?? { code: "too_large", message: "Response status 413" },
      status,
    );
  }
  if (!error || status < 400 || status >= 500) {
    throw new TransientError(
      "server_error",
      `Unexpected response with status ${status}`,
      status,
    );
  }
  if (error.code === "unauthorized" || error.code === "rate_limited") {
    throw new TransientError(error.code, error.message, status);
  }
  throw new RefusalError(error, status);
};

const encodeBody = (
  body: object | undefined,
): { data?: string | Uint8Array; headers?: Record<string, string> } => {
  if (!body) return {};
  const json = JSON.stringify(body);
  const headers = { "Content-Type": "application/json" };
  if (json.length < MIN_GZIP_LENGTH) return { data: json, headers };
  return {
    data: gzipSync(strToU8(json), { level: 3 }),
    headers: { ...headers, "Content-Encoding": "gzip" },
  };
};

export const createApi = <FileRef>({
  baseUrl,
  token,
  uploadFile,
  onUnauthorized,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiOptions<FileRef>): Api<FileRef> => {
  const controller = new AbortController();
  const { signal } = controller;
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({
    baseURL: baseUrl,
    headers,
    signal,
    timeout: timeoutMs,
    responseType: "text",
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  const readResponse = <Result>(
    response: RawResponse,
    schema: z.ZodType<Result>,
  ): Result => {
    try {
      return parseResponse(response, schema);
    } catch (error) {
      if (error instanceof TransientError && error.code === "unauthorized")
        onUnauthorized?.();
      throw error;
    }
  };

  return {
    baseUrl,
    headers,
    signal,
    abortAll: () => {
      controller.abort();
    },
    request: async ({ method, path, query, body, schema }) => {
      const response = await http
        .request<string>({
          method,
          url: path,
          params: query,
          ...encodeBody(body),
        })
        .catch((error: unknown) => {
          const isTimeout =
            error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
          throw new TransientError(
            isTimeout ? "timeout" : "unreachable",
            `${method} ${path} failed: ${String(error)}`,
          );
        });
      return readResponse(
        { status: response.status, body: response.data },
        schema,
      );
    },
    upload: async ({ path, schema, onProgress, ...form }) => {
      const response = await runTransfer(
        (control) =>
          uploadFile({ url: baseUrl + path, headers, ...form, ...control }),
        { onProgress, signal },
      );
      return readResponse(response, schema);
    },
  };
};
