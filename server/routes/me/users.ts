import assert from "node:assert";
import type { Language, User } from "@chalkline/common/schemas/account";
import type { Database } from "../../database/connection";
import { users, type UserRow } from "../../database/schema/accounts";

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
