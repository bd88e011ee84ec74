import type { ErrorBody } from "../schemas/errors";

/** The server, or the same rule on the device, refused the action. */
export class RefusalError extends Error {
  readonly code: string;

  /** @param status - The HTTP status, when the refusal came over HTTP. */
  constructor(
    { code, message }: ErrorBody,
    readonly status: number | null = null,
  ) {
    super(message);
    this.code = code;
  }
}

type TransientCode =
  "unreachable" | "timeout" | "server_error" | "rate_limited" | "unauthorized";

/** The outcome is unknown or temporary, so the same request may be repeated. */
export class TransientError extends Error {
  constructor(
    readonly code: TransientCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

/** For `catch` on a write to the device, which usually fails on a full disk. */
export const throwStorageError = (error: unknown): never => {
  throw new RefusalError({
    code: "storage_failed",
    message: `Write to device storage failed: ${String(error)}`,
  });
};

export const toErrorBody = ({ code, message }: RefusalError): ErrorBody => ({
  code,
  message,
});
