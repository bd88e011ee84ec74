import { randomBytes } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { parseCookie } from "cookie";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { publishEvent } from "../../database/eventBus";
import { cachePreparedQuery } from "../../database/preparedQuery";
import { sessions, users, type UserRow } from "../../database/schema/accounts";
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
  for (const session of revokedSessions)
    await publishEvent(database, SESSION_REVOKED_TOPIC, session);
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

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.lastUsedAt, sql.placeholder("usedAfter")),
      ),
    )
    .prepare("find_session"),
);

/** Identifies the caller by bearer token or cookie; throws 401 without a valid one. */
export const authenticateRequest = async (
  { database, getNow, publicUrl }: ServerContext,
  request: IncomingMessage,
): Promise<Caller> => {
  const token = readToken(request, publicUrl);
  if (!token)
    throw new HttpError(401, "unauthorized", "The request has no token");
  const now = getNow();
  const [row] = await getSessionQuery(database).execute({
    tokenHash: hashWithSha256(token),
    usedAfter: subDays(now, SESSION_IDLE_DAYS),
  });
  if (!row)
    throw new HttpError(
      401,
      "unauthorized",
      "The token is unknown or has expired",
    );

  const { session, user } = row;
  if (session.lastUsedAt < subHours(now, 1)) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, session.id));
  }
  return { user, sessionId: session.id, signedInAt: session.createdAt };
};
