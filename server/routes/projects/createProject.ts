import type { CreateProjectRequest } from "@chalkline/common/schemas/projects";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { findRecord } from "../../database/readRecords";
import type { UserRow } from "../../database/schema/accounts";
import { organizations } from "../../database/schema/records";
import { writeRecords } from "../../database/writeRecords";
import { HttpError } from "../errors";
import { buildMembership } from "../members/memberships";
import { getOrganizationOwner, resolveOrganizationId } from "./organizations";

/** Makes `user` and the organization's owner its managers. A repeat returns the stored project. */
export const createProject = async (
  transaction: Database,
  user: UserRow,
  input: CreateProjectRequest,
  now: Date,
): Promise<Project> => {
  const { id, name, code = null, startDate, timeZone } = input;
  const organizationId = await resolveOrganizationId(transaction, user, input);

  return writeRecords(
    transaction,
    organizationId,
    async ({ storeRecord, storeRecords }) => {
      const existingProject = await findRecord(transaction, "projects", id);
      const isRepeat =
        existingProject?.ownerId === user.id &&
        existingProject.organizationId === organizationId;
      if (isRepeat) return existingProject;
      // Project and organization ids share `records.scopeId`, so they must differ.
      if (
        existingProject ||
        (await transaction.$count(organizations, eq(organizations.id, id))) > 0
      )
        throw new HttpError(409, "id_in_use", `id ${id} is in use`);

      const project = await storeRecord("projects", {
        id,
        version: 0,
        deletedAt: null,
        organizationId,
        name,
        code,
        startDate,
        timeZone,
        logoUrl: null,
        ownerId: user.id,
        createdAt: now.toISOString(),
      });
      const owner = await getOrganizationOwner(transaction, organizationId);
      const managers = owner.id === user.id ? [user] : [user, owner];
      await storeRecords({
        memberships: managers.map((manager) =>
          buildMembership(manager, {
            projectId: id,
            role: "manager",
            status: "active",
          }),
        ),
      });
      return project;
    },
  );
};
