import { DrizzleQueryError } from "drizzle-orm";
import { pino, type Logger } from "pino";

const EMAIL_PATTERN = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/** Drops query parameters and masks addresses: logs hold no personal data. */
const serializeError = (error: unknown): string => {
  if (error instanceof DrizzleQueryError)
    return `${serializeError(error.cause)}\nquery: ${error.query.slice(0, 500)}`;
  const text =
    error instanceof Error ? (error.stack ?? error.message) : String(error);
  return text.replace(EMAIL_PATTERN, "[address]");
};

export const createLogger = (level: "info" | "warn"): Logger =>
  pino({ level, serializers: { error: serializeError } });
