import {
  describeValidationError,
  type ErrorBody,
} from "@chalkline/common/schemas/errors";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z, ZodError } from "zod";

/** Answers the request with `status` and the body `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The errors of Express's own middleware, such as the JSON parser. */
const middlewareErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

/** Returns the reply to an error that the request caused; `null` for a fault of ours. */
export const describeClientError = (
  error: unknown,
): (ErrorBody & { status: number }) | null => {
  if (error instanceof HttpError)
    return { status: error.status, code: error.code, message: error.message };
  if (error instanceof ZodError)
    return { status: 400, ...describeValidationError(error) };

  const { data } = middlewareErrorSchema.safeParse(error);
  if (!data) return null;
  if (data.limit)
    return {
      status: 413,
      code: "too_large",
      message: `Request body exceeds ${data.limit} bytes`,
    };
  if (data.status === 404)
    return { status: 404, code: "not_found", message: "File does not exist" };
  return {
    status: 400,
    code: "invalid_request",
    message: `Request is malformed (${data.type ?? "encoding"})`,
  };
};

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const clientError = describeClientError(error);
    if (!clientError && !request.socket.destroyed)
      logger.error(
        { error, method: request.method, path: request.path },
        "Request failed",
      );
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, ...body } = clientError ?? {
      status: 500,
      code: "internal",
      message: "Internal server error",
    };
    response.status(status).type("json").json(body);
  };
