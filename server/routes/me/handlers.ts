import {
  passwordRequestSchema,
  profileRequestSchema,
} from "@chalkline/common/schemas/account";
import { deletionInputSchema } from "@chalkline/common/schemas/deletion";
import { hash } from "@node-rs/argon2";
import { subMinutes } from "date-fns/subMinutes";
import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { publishEvents } from "../../database/eventBus";
import { sessions, users } from "../../database/schema/accounts";
import { organizations } from "../../database/schema/records";
import { runTransaction } from "../../database/transaction";
import { acceptDeletionRequest } from "../../deletion/acceptDeletionRequest";
import { describeOrganization } from "../../deletion/ownership";
import { getCaller, getUserId } from "../auth/middleware";
import { revokeSessions } from "../auth/sessions";
import { HttpError } from "../errors";
import { refreshMemberships } from "../members/memberships";
import type { Handlers } from "../request";
import { serializeUser, USER_UPDATED_TOPIC } from "./users";

const FRESH_SIGN_IN_MINUTES = 10;

export const createMeHandlers = (
  context: ServerContext,
): Handlers<
  | "getProfile"
  | "updateProfile"
  | "setPassword"
  | "getOwnedOrganizations"
  | "requestDeletion"
> => {
  const { database, getNow } = context;
  return {
    getProfile: (request, response) => {
      response.json(serializeUser(getCaller(request).user));
    },

    updateProfile: async (request, response) => {
      const changes = profileRequestSchema.parse(request.body);
      const user = { ...getCaller(request).user, ...changes };
      if (Object.keys(changes).length > 0)
        await database.update(users).set(changes).where(eq(users.id, user.id));
      await refreshMemberships(database, user);
      await publishEvents(database, USER_UPDATED_TOPIC, [{ userId: user.id }]);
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
      await runTransaction(database, async (transaction) => {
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

    getOwnedOrganizations: async (request, response) => {
      const rows = await database
        .select()
        .from(organizations)
        .where(eq(organizations.ownerId, getUserId(request)))
        .orderBy(organizations.name);
      response.json({
        organizations: await Promise.all(
          rows.map((row) => describeOrganization(database, row)),
        ),
      });
    },

    requestDeletion: async (request, response) => {
      // Every field is optional, so the request may have no body.
      const input = deletionInputSchema.parse(request.body ?? {});
      response
        .status(201)
        .json(
          await acceptDeletionRequest(context, getCaller(request).user, input),
        );
    },
  };
};
