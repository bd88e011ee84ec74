import { z } from "zod";

/** A UUID in lowercase, the form in which PostgreSQL returns it. */
export const idSchema = z.guid().toLowerCase();

/** A calendar date, `YYYY-MM-DD`, which is the same in every time zone. */
export const dateSchema = z.iso.date();

/** An instant, normalized to UTC so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

const isTimeZone = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, "timeZone is not an IANA time zone name");

// With the `u` flag, the range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes what PostgreSQL's `jsonb` rejects, and normalizes line ends. */
export const sanitizeCharacters = (text: string): string =>
  text
    .replaceAll("\0", "")
    .replace(LONE_SURROGATE_PATTERN, "\uFFFD")
    .replace(/\r\n?/g, "\n");

export const sanitizeText = (text: string): string =>
  sanitizeCharacters(text).trim();

/** Typed or pasted text; `maxLength` applies after `sanitizeText`. */
export const createTextSchema = (maxLength: number): z.ZodString =>
  z.string().overwrite(sanitizeText).max(maxLength);

/** As `createTextSchema`, but blank text becomes `null`. */
export const createNullableTextSchema = (
  maxLength: number,
): z.ZodType<string | null, string | null> =>
  createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable();
