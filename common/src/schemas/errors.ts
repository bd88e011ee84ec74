import { z } from "zod";

/** Clients translate `code`; `message` is for developers. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const describeValidationError = (error: z.ZodError): ErrorBody => ({
  code: "invalid_request",
  message: error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`)
    .join("; "),
});
