import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { rateLimitAttempts } from "../../database/schema/accounts";
import { runTransaction } from "../../database/transaction";
import { HttpError } from "../errors";
import { hashWithSha256 } from "./hashing";

const WINDOW_MINUTES = 15;

const MAX_ATTEMPTS = {
  codesPerAddress: 5,
  failedPasswordsPerAddress: 10,
  // 15 requests each for 200 people behind one site router.
  signInRequestsPerIp: 3_000,
  invitationsPerUser: 1_000,
};

const getKeyHash = (limitName: string, subject: string): string =>
  hashWithSha256(`${limitName}:${subject}`);

/**
 * Counts an attempt before its work is done, so that parallel requests cannot
 * exceed the limit. Throws 429 when the limit is reached.
 *
 * @returns A function that takes the attempt back.
 */
export const countAttempt = async (
  { database, getNow }: ServerContext,
  limitName: keyof typeof MAX_ATTEMPTS,
  subject: string,
): Promise<() => Promise<void>> => {
  const id = randomUUID();
  const keyHash = getKeyHash(limitName, subject);
  const now = getNow();

  await runTransaction(database, async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${keyHash}))`,
    );
    const attemptCount = await transaction.$count(
      rateLimitAttempts,
      and(
        eq(rateLimitAttempts.keyHash, keyHash),
        gt(rateLimitAttempts.expiresAt, now),
      ),
    );
    if (attemptCount >= MAX_ATTEMPTS[limitName]) {
      throw new HttpError(
        429,
        "rate_limited",
        `${limitName} is limited to ${MAX_ATTEMPTS[limitName]} per ${WINDOW_MINUTES} minutes`,
      );
    }
    await transaction
      .insert(rateLimitAttempts)
      .values({ id, keyHash, expiresAt: addMinutes(now, WINDOW_MINUTES) });
  });

  return async () => {
    await database
      .delete(rateLimitAttempts)
      .where(eq(rateLimitAttempts.id, id));
  };
};

/** Deletes the attempts of `subjects` under every limit. */
export const deleteAttempts = async (
  database: Database,
  subjects: string[],
): Promise<void> => {
  const keyHashes = Object.keys(MAX_ATTEMPTS).flatMap((limitName) =>
    subjects.map((subject) => getKeyHash(limitName, subject)),
  );
  await database
    .delete(rateLimitAttempts)
    .where(inArray(rateLimitAttempts.keyHash, keyHashes));
};
