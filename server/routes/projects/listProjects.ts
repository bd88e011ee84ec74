import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import type { Project, Role } from "@chalkline/common/schemas/records/projects";
import { sql } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { IS_OPEN_NOTE } from "../../database/schema/records";
import { formatCursor } from "../sync/cursor";

interface ProjectRow extends Record<string, unknown> {
  project: Project;
  role: Role;
  organizationName: string;
  organizationOwnerId: string;
  openNoteCount: number;
  epoch: string;
  lastVersion: string;
}

/** Returns the projects of which the user is an active member, by name. */
export const listProjects = async (
  database: Database,
  userId: string,
): Promise<ProjectSummary[]> => {
  const { rows } = await database.execute<ProjectRow>(sql`
    select project.data as project,
      membership.data->>'role' as role,
      organizations.name as "organizationName",
      organizations.owner_id as "organizationOwnerId",
      organizations.epoch,
      (select count(*)::int from records where scope_id = project.id and ${IS_OPEN_NOTE}) as "openNoteCount",
      greatest(
        (select max(version) from records where scope_id = project.id),
        (select max(version) from records where scope_id = organizations.id)
      ) as "lastVersion"
    from records membership
    join records project on project.id = membership.scope_id and project.collection = 'projects'
    join organizations on organizations.id = project.organization_id
    where membership.collection = 'memberships'
      and membership.data->>'userId' = ${userId}
      and membership.data->>'status' = 'active'
    order by lower(project.data->>'name'), project.id`);

  return rows.map(
    ({
      project,
      role,
      organizationName,
      organizationOwnerId,
      openNoteCount,
      epoch,
      lastVersion,
    }) => ({
      ...project,
      role,
      organizationName,
      organizationOwnerId,
      openNoteCount,
      cursor: formatCursor(epoch, Number(lastVersion)),
    }),
  );
};
