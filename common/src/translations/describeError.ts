import type { TFunction } from "i18next";
import type { z } from "zod";
import { errorBodySchema } from "../schemas/errors";
import { english } from "./en";

const isKnownCode = (code: string): code is keyof typeof english.errors =>
  Object.hasOwn(english.errors, code);

/** Returns the user's words for a thrown error or a `{code, message}`. */
export const describeError = (error: unknown, t: TFunction): string => {
  const code = errorBodySchema.safeParse(error).data?.code ?? "";
  return t(`errors.${isKnownCode(code) ? code : "unexpected"}`);
};

const describeIssue = (issue: z.core.$ZodIssue, t: TFunction): string => {
  if (issue.code === "too_small" && issue.origin === "string") {
    return issue.minimum === 1
      ? t("validation.required")
      : t("validation.tooShort", { limit: Number(issue.minimum) });
  }
  if (issue.code === "too_big" && issue.origin === "string")
    return t("validation.tooLong", { limit: Number(issue.maximum) });
  if (issue.code === "too_big" && issue.origin === "array")
    return t("validation.tooMany", { limit: Number(issue.maximum) });
  if (issue.code === "invalid_format" && issue.format === "email")
    return t("validation.email");
  return t("validation.invalid");
};

export type FieldErrors = Partial<Record<string, string>>;

/** Returns the user's words for each invalid top-level field of a form. */
export const describeFieldErrors = (
  error: z.ZodError | undefined,
  t: TFunction,
): FieldErrors =>
  Object.fromEntries(
    (error?.issues ?? []).map((issue) => [
      String(issue.path[0]),
      describeIssue(issue, t),
    ]),
  );
