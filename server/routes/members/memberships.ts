import { randomUUID } from "node:crypto";
import type { Membership } from "@chalkline/common/schemas/records/projects";
import type { Database } from "../../database/connection";
import { listUserMemberships } from "../../database/readRecords";
import type { UserRow } from "../../database/schema/accounts";
import { writeRecords } from "../../database/writeRecords";

export const buildMembership = (
  user: UserRow,
  fields: Pick<Membership, "projectId" | "role" | "status">,
): Membership => ({
  id: randomUUID(),
  version: 0,
  deletedAt: null,
  userId: user.id,
  invitedEmail: user.email,
  // An invitation must not reveal whether the address has an account.
  displayName: fields.status === "active" ? user.displayName : null,
  ...fields,
});

const listOutdatedMemberships = async (
  database: Database,
  user: UserRow,
): ReturnType<typeof listUserMemberships> => {
  const rows = await listUserMemberships(database, user.id);
  return rows.filter(
    ({ membership: { status, displayName } }) =>
      status === "invited" ||
      (status === "active" && displayName !== user.displayName),
  );
};

/** Activates the user's invitations, and copies the current name to each membership. */
export const refreshMemberships = async (
  database: Database,
  user: UserRow,
): Promise<void> => {
  const outdatedRows = await listOutdatedMemberships(database, user);
  for (const organizationId of new Set(
    outdatedRows.map((row) => row.organizationId),
  )) {
    await writeRecords(
      database,
      organizationId,
      async ({ transaction, storeRecords }) => {
        // Read again under the lock: a manager may have removed the user meanwhile.
        const rows = await listOutdatedMemberships(transaction, user);
        await storeRecords({
          memberships: rows
            .filter((row) => row.organizationId === organizationId)
            .map(({ membership }) => ({
              ...membership,
              status: "active",
              displayName: user.displayName,
            })),
        });
      },
    );
  }
};
