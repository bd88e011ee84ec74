import { randomUUID } from "node:crypto";
import {
  codeRequestSchema,
  loginRequestSchema,
  verifyRequestSchema,
} from "@chalkline/common/schemas/account";
import { hash, verify } from "@node-rs/argon2";
import { milliseconds } from "date-fns/milliseconds";
import { eq } from "drizzle-orm";
import type { Request, Response } from "express";
import type { ServerContext } from "../../context";
import { sessions, users, type UserRow } from "../../database/schema/accounts";
import { MailRejectedError } from "../../emails/mailer";
import { renderSignInCodeEmail } from "../../emails/SignInCodeEmail";
import { HttpError } from "../errors";
import { registerUser, serializeUser } from "../me/users";
import { refreshMemberships } from "../members/memberships";
import type { Handlers } from "../request";
import { createSignInCode, redeemSignInCode } from "./codes";
import { getCaller } from "./middleware";
import { countAttempt } from "./rateLimits";
import {
  createSession,
  requireOwnOrigin,
  revokeSessions,
  SESSION_COOKIE_NAME,
} from "./sessions";

// The longest that browsers allow; the server expires an unused token sooner.
const COOKIE_LIFETIME_DAYS = 400;

export const createAuthHandlers = (
  context: ServerContext,
): Handlers<"sendCode" | "verifyCode" | "verifyPassword" | "endSession"> => {
  const { database, mailer, logger, publicUrl } = context;
  const cookieOptions = {
    httpOnly: true,
    sameSite: "strict",
    secure: publicUrl.startsWith("https:"),
  } as const;
  // Verified when no password exists, so that timing doesn't reveal accounts.
  const placeholderHash = hash(randomUUID());

  /** With `?cookie=true`, the token goes in a cookie that scripts cannot read. */
  const startSession = async (
    request: Request,
    response: Response,
    user: UserRow,
  ): Promise<void> => {
    const usesCookie = request.query.cookie === "true";
    if (usesCookie) requireOwnOrigin(request, publicUrl);
    await refreshMemberships(database, user);
    const token = await createSession(context, user.id);
    if (usesCookie)
      response.cookie(SESSION_COOKIE_NAME, token, {
        ...cookieOptions,
        maxAge: milliseconds({ days: COOKIE_LIFETIME_DAYS }),
      });
    response.json({
      token: usesCookie ? null : token,
      user: serializeUser(user),
    });
  };

  return {
    sendCode: async (request, response) => {
      const { email, language = "en" } = codeRequestSchema.parse(request.body);
      const undoAttempt = await countAttempt(context, "codesPerAddress", email);
      const content = await renderSignInCodeEmail(
        await createSignInCode(context, email),
        language,
      );
      try {
        await mailer.send({ ...content, to: email });
      } catch (error) {
        if (error instanceof MailRejectedError)
          throw new HttpError(422, "address_rejected", error.message);
        logger.error({ error }, "Sign-in code was not sent");
        await undoAttempt();
        throw new HttpError(
          503,
          "unavailable",
          "The mail server is unavailable",
        );
      }
      response.sendStatus(204);
    },

    verifyCode: async (request, response) => {
      const { email, code, language } = verifyRequestSchema.parse(request.body);
      if (!(await redeemSignInCode(context, email, code)))
        throw new HttpError(
          401,
          "wrong_code",
          "The code is wrong, used or expired",
        );
      await startSession(
        request,
        response,
        await registerUser(database, email, language),
      );
    },

    verifyPassword: async (request, response) => {
      const { email, password } = loginRequestSchema.parse(request.body);
      const undoAttempt = await countAttempt(
        context,
        "failedPasswordsPerAddress",
        email,
      );
      const [user] = await database
        .select()
        .from(users)
        .where(eq(users.email, email));
      const isMatch = await verify(
        user?.passwordHash ?? (await placeholderHash),
        password.normalize(),
      );
      if (!user || !isMatch)
        throw new HttpError(
          401,
          "wrong_password",
          "The address or the password is wrong",
        );
      await undoAttempt();
      await startSession(request, response, user);
    },

    endSession: async (request, response) => {
      await revokeSessions(
        database,
        eq(sessions.id, getCaller(request).sessionId),
      );
      response.clearCookie(SESSION_COOKIE_NAME, cookieOptions).sendStatus(204);
    },
  };
};
