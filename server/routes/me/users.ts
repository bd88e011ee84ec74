import assert from "node:assert";
import type { Language, User } from "@chalkline/common/schemas/account";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../database/connection";
import { users, type UserRow } from "../../database/schema/accounts";

export const USER_UPDATED_TOPIC = {
  name: "user-updated",
  schema: z.object({ userId: z.string() }),
};

export const serializeUser = ({
  passwordHash,
  createdAt,
  ...user
}: UserRow): User => ({
  ...user,
  hasPassword: passwordHash !== null,
  createdAt: createdAt.toISOString(),
});

/** @param language - Applies only when the user is new. */
export const findOrCreateUser = async (
  database: Database,
  email: string,
  language?: Language,
): Promise<UserRow> => {
  const [user] = await database
    .insert(users)
    .values({ email, language })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user);
  return user;
};

/** An invitation creates the user with the inviter's language, which the first sign-in replaces. */
export const registerUser = async (
  database: Database,
  email: string,
  language?: Language,
): Promise<UserRow> => {
  const user = await findOrCreateUser(database, email, language);
  if (!language || user.displayName !== null) return user;
  await database.update(users).set({ language }).where(eq(users.id, user.id));
  return { ...user, language };
};
