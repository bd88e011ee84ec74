import { createHash } from "node:crypto";

/** For random tokens and lookup keys; codes and passwords use Argon2. */
export const hashWithSha256 = (value: string): string =>
  createHash("sha256").update(value).digest("base64url");
