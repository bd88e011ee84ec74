import assert from "node:assert";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { CreateProjectRequest } from "@chalkline/common/schemas/projects";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { listUserMemberships } from "../../database/readRecords";
import { users, type UserRow } from "../../database/schema/accounts";
import { organizations } from "../../database/schema/records";
import { HttpError } from "../errors";

export const getOrganizationOwner = async (
  database: Database,
  organizationId: string,
): Promise<UserRow> => {
  const [owner] = await database
    .select(getTableColumns(users))
    .from(organizations)
    .innerJoin(users, eq(users.id, organizations.ownerId))
    .where(eq(organizations.id, organizationId));
  assert(owner);
  return owner;
};

/** Throws 403 unless the user owns the organization. */
export const renameOrganization = async (
  database: Database,
  userId: string,
  organizationId: string,
  name: string,
): Promise<void> => {
  const { rowCount } = await database
    .update(organizations)
    .set({ name })
    .where(
      and(
        eq(organizations.id, organizationId),
        eq(organizations.ownerId, userId),
      ),
    );
  if (rowCount === 0)
    throw new HttpError(
      403,
      "forbidden",
      `The user does not own organization ${organizationId}`,
    );
};

const findOrCreateOwnOrganization = async (
  transaction: Database,
  ownerId: string,
  name: string,
): Promise<string> => {
  // The lock keeps two parallel first projects in one organization.
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, ownerId))
    .for("no key update");
  const [existing] = await transaction
    .select()
    .from(organizations)
    .where(eq(organizations.ownerId, ownerId))
    .orderBy(organizations.ownedSince);
  if (existing) return existing.id;
  const [created] = await transaction
    .insert(organizations)
    .values({ ownerId, name })
    .returning();
  assert(created);
  return created.id;
};

/** Returns the id of the organization in which `user` creates a project. */
export const resolveOrganizationId = async (
  transaction: Database,
  user: UserRow,
  { organizationId, organizationName, name }: CreateProjectRequest,
): Promise<string> => {
  if (!organizationId)
    return findOrCreateOwnOrganization(
      transaction,
      user.id,
      organizationName ?? name,
    );

  const rows = await listUserMemberships(transaction, user.id);
  const isManager = rows.some(
    (row) =>
      row.organizationId === organizationId &&
      row.membership.status === "active" &&
      canManageProject(row.membership),
  );
  if (!isManager)
    throw new HttpError(
      403,
      "forbidden",
      `The user manages no project of organization ${organizationId}`,
    );
  return organizationId;
};
