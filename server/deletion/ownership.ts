import assert from "node:assert";
import type { OwnedOrganization } from "@chalkline/common/schemas/deletion";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import {
  isAnyId,
  listRecords,
  listUserMemberships,
} from "../database/readRecords";
import { users } from "../database/schema/accounts";
import { organizations } from "../database/schema/records";
import type { RecordWriter } from "../database/writeRecords";
import { buildMembership } from "../routes/members/memberships";

export type OrganizationRow = typeof organizations.$inferSelect;

/** The owner is a member of all of an organization's projects, and memberships are indexed by user. */
export const listProjectIds = async (
  database: Database,
  { id, ownerId }: OrganizationRow,
): Promise<string[]> => {
  const rows = await listUserMemberships(database, ownerId);
  return rows
    .filter(({ organizationId }) => organizationId === id)
    .map(({ membership }) => membership.projectId);
};

export const describeOrganization = async (
  database: Database,
  organization: OrganizationRow,
): Promise<OwnedOrganization> => {
  const projectIds = await listProjectIds(database, organization);
  const memberships = await listRecords(database, "memberships", ...projectIds);
  const activeUserIds = memberships
    .filter(({ status }) => status === "active")
    .map(({ userId }) => userId);
  const candidates = await database
    .select({
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
    })
    .from(users)
    .where(
      and(isAnyId(users.id, activeUserIds), ne(users.id, organization.ownerId)),
    )
    .orderBy(users.displayName, users.email);
  return {
    id: organization.id,
    name: organization.name,
    projectCount: projectIds.length,
    candidates,
  };
};

/** Makes the successor the organization's owner, and a manager of all its projects. */
export const transferOwnership = async (
  { transaction, storeRecords }: RecordWriter,
  organization: OrganizationRow,
  successorId: string,
): Promise<void> => {
  const [successor] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, successorId));
  assert(successor);
  const projectIds = await listProjectIds(transaction, organization);
  const projects = await listRecords(transaction, "projects", ...projectIds);
  const successorRows = await listUserMemberships(transaction, successorId);

  await storeRecords({
    projects: projects
      .filter(({ ownerId }) => ownerId === organization.ownerId)
      .map((project) => ({ ...project, ownerId: successorId })),
    memberships: projectIds.map((projectId) => {
      const membership = buildMembership(successor, {
        projectId,
        role: "manager",
        status: "active",
      });
      const existingRow = successorRows.find(
        (row) => row.membership.projectId === projectId,
      );
      return { ...membership, id: existingRow?.membership.id ?? membership.id };
    }),
  });
  await transaction
    .update(organizations)
    .set({ ownerId: successorId, ownedSince: sql`now()` })
    .where(eq(organizations.id, organization.id));
};
