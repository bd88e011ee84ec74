import { randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@chalkline/common/schemas/limits";
import { hash, verify } from "@node-rs/argon2";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { signInCodes } from "../../database/schema/accounts";
import { hashWithSha256 } from "./hashing";

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

/** Returns a new code for `email`, and invalidates the previous one. */
export const createSignInCode = async (
  { database, getNow }: ServerContext,
  email: string,
): Promise<string> => {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
  const values = {
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: hashWithSha256(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
  return code;
};

/** Returns true at most once per code, also for parallel requests. */
export const redeemSignInCode = async (
  { database, getNow }: ServerContext,
  email: string,
  code: string,
): Promise<boolean> => {
  const isForEmail = eq(signInCodes.emailHash, hashWithSha256(email));
  const [stored] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        isForEmail,
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(signInCodes.expiresAt, getNow()),
      ),
    )
    .returning();
  if (!stored || !(await verify(stored.codeHash, code))) return false;

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(isForEmail, eq(signInCodes.codeHash, stored.codeHash)));
  return rowCount === 1;
};

export const deleteSignInCode = async (
  database: Database,
  email: string,
): Promise<void> => {
  await database
    .delete(signInCodes)
    .where(eq(signInCodes.emailHash, hashWithSha256(email)));
};
