import {
  passwordRequestSchema,
  profileRequestSchema,
} from "@chalkline/common/schemas/account";
import { hash } from "@node-rs/argon2";
import { subMinutes } from "date-fns/subMinutes";
import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { publishEvent } from "../../database/eventBus";
import { sessions, users } from "../../database/schema/accounts";
import { getCaller } from "../auth/middleware";
import { revokeSessions } from "../auth/sessions";
import { HttpError } from "../errors";
import { refreshMemberships } from "../members/memberships";
import type { Handlers } from "../request";
import { serializeUser, USER_UPDATED_TOPIC } from "./users";

const FRESH_SIGN_IN_MINUTES = 10;

export const createMeHandlers = ({
  database,
  getNow,
}: ServerContext): Handlers<
  "getProfile" | "updateProfile" | "setPassword"
> => ({
  getProfile: (request, response) => {
    response.json(serializeUser(getCaller(request).user));
  },

  updateProfile: async (request, response) => {
    const changes = profileRequestSchema.parse(request.body);
    const user = { ...getCaller(request).user, ...changes };
    if (Object.keys(changes).length > 0)
      await database.update(users).set(changes).where(eq(users.id, user.id));
    await refreshMemberships(database, user);
    await publishEvent(database, USER_UPDATED_TOPIC, { userId: user.id });
    response.json(serializeUser(user));
  },

  setPassword: async (request, response) => {
    const { password } = passwordRequestSchema.parse(request.body);
    const { user, sessionId, signedInAt } = getCaller(request);
    if (signedInAt < subMinutes(getNow(), FRESH_SIGN_IN_MINUTES)) {
      throw new HttpError(
        403,
        "fresh_sign_in_required",
        `The session is older than FRESH_SIGN_IN_MINUTES (${FRESH_SIGN_IN_MINUTES})`,
      );
    }
    // Keyboards differ in how they compose accented letters.
    const passwordHash = await hash(password.normalize());
    await database.transaction(async (transaction) => {
      await transaction
        .update(users)
        .set({ passwordHash })
        .where(eq(users.id, user.id));
      await revokeSessions(
        transaction,
        sql`${sessions.userId} = ${user.id} and ${sessions.id} <> ${sessionId}`,
      );
    });
    response.sendStatus(204);
  },
});
