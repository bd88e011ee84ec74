import { randomBytes } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { parseCookie } from "cookie";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { eq, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { publishEvents } from "../../database/eventBus";
import { runPreparedQuery } from "../../database/preparedQuery";
import { sessions, type UserRow } from "../../database/schema/accounts";
import { HttpError } from "../errors";
import { hashWithSha256 } from "./hashing";

export const SESSION_COOKIE_NAME = "chalkline_session";
export const SESSION_IDLE_DAYS = 90;

export const SESSION_REVOKED_TOPIC = {
  name: "session-revoked",
  schema: z.object({ sessionId: z.string() }),
};

export interface Caller {
  user: UserRow;
  sessionId: string;
  signedInAt: Date;
}

/** Returns the new session's token, of which only a hash is stored. */
export const createSession = async (
  { database, getNow }: ServerContext,
  userId: string,
): Promise<string> => {
  const token = randomBytes(32).toString("base64url");
  const now = getNow();
  await database.insert(sessions).values({
    userId,
    tokenHash: hashWithSha256(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
};

/** Deletes the sessions that meet `condition`, and closes their sockets on every server. */
export const revokeSessions = async (
  database: Database,
  condition: SQL,
): Promise<void> => {
  const revokedSessions = await database
    .delete(sessions)
    .where(condition)
    .returning({ sessionId: sessions.id });
  await publishEvents(database, SESSION_REVOKED_TOPIC, revokedSessions);
};

/** Throws 403 unless a page of this server made the request. */
export const requireOwnOrigin = (
  { headers }: IncomingMessage,
  publicUrl: string,
): void => {
  const { origin: publicOrigin, protocol } = new URL(publicUrl);
  if (
    headers.origin !== publicOrigin &&
    headers.origin !== `${protocol}//${headers.host ?? ""}`
  ) {
    throw new HttpError(
      403,
      "forbidden",
      "The Origin header does not match PUBLIC_URL",
    );
  }
};

const readToken = (
  request: IncomingMessage,
  publicUrl: string,
): string | undefined => {
  const { authorization, cookie = "", upgrade } = request.headers;
  if (authorization) return /^Bearer (.+)$/i.exec(authorization)?.[1];

  const token = parseCookie(cookie)[SESSION_COOKIE_NAME];
  // Browsers send no Origin with a same-origin GET, which changes nothing.
  const isRead =
    (request.method === "GET" || request.method === "HEAD") && !upgrade;
  if (token && !isRead) requireOwnOrigin(request, publicUrl);
  return token;
};

type SessionRow = UserRow & Omit<Caller, "user"> & { lastUsedAt: Date };

const findSession = async (
  database: Database,
  token: string,
  usedAfter: Date,
): Promise<SessionRow | undefined> => {
  const { rows } = await runPreparedQuery<SessionRow>(
    database,
    `select sessions.id as "sessionId", sessions.created_at as "signedInAt", last_used_at as "lastUsedAt",
      users.id, email, display_name as "displayName", password_hash as "passwordHash",
      language, alert_lead_days as "alertLeadDays", users.created_at as "createdAt"
    from sessions join users on users.id = user_id
    where token_hash = $1 and last_used_at > $2`,
    [hashWithSha256(token), usedAfter],
  );
  return rows[0];
};

/** Identifies the caller by bearer token or cookie; throws 401 without a valid one. */
export const authenticateRequest = async (
  { database, getNow, publicUrl }: ServerContext,
  request: IncomingMessage,
): Promise<Caller> => {
  const token = readToken(request, publicUrl);
  if (!token)
    throw new HttpError(401, "unauthorized", "The request has no token");
  const now = getNow();
  const row = await findSession(
    database,
    token,
    subDays(now, SESSION_IDLE_DAYS),
  );
  if (!row)
    throw new HttpError(
      401,
      "unauthorized",
      "The token is unknown or has expired",
    );

  const { sessionId, signedInAt, lastUsedAt, ...user } = row;
  if (lastUsedAt < subHours(now, 1)) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, sessionId));
  }
  return { user, sessionId, signedInAt };
};
