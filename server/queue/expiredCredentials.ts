import { subDays } from "date-fns/subDays";
import { lt } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import {
  rateLimitAttempts,
  sessions,
  signInCodes,
} from "../database/schema/accounts";
import { revokeSessions, SESSION_IDLE_DAYS } from "../routes/auth/sessions";
import { startJobWorker } from "./jobQueue";

const CREDENTIAL_CLEANUP_JOB = {
  name: "delete-expired-credentials",
  schema: z.object({}),
  schedule: "17 * * * *",
};

export const startCredentialCleanupWorker = (
  context: ServerContext,
): Promise<void> =>
  startJobWorker(context, CREDENTIAL_CLEANUP_JOB, async () => {
    const { database, getNow } = context;
    const now = getNow();
    await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await database
      .delete(rateLimitAttempts)
      .where(lt(rateLimitAttempts.expiresAt, now));
    await revokeSessions(
      database,
      lt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_DAYS)),
    );
  });
