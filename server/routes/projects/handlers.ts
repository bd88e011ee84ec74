import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  createProjectRequestSchema,
  updateProjectRequestSchema,
} from "@chalkline/common/schemas/projects";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { findRecord } from "../../database/readRecords";
import { organizations } from "../../database/schema/records";
import { writeRecords } from "../../database/writeRecords";
import { requireProjectMedia } from "../../media/mediaRows";
import { requireProjectAccess } from "../access";
import { getCaller, getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { buildMembership, refreshMemberships } from "../members/memberships";
import { getIdParam, type Handlers } from "../request";
import { listProjects } from "./listProjects";
import { getOrganizationOwner, resolveOrganizationId } from "./organizations";

export const createProjectHandlers = ({
  database,
  getNow,
}: ServerContext): Handlers<
  "getProjects" | "createProject" | "updateProject"
> => ({
  getProjects: async (request, response) => {
    const { user } = getCaller(request);
    await refreshMemberships(database, user);
    response.json({ projects: await listProjects(database, user.id) });
  },

  createProject: async (request, response) => {
    const { user } = getCaller(request);
    const input = createProjectRequestSchema.parse(request.body);
    const { id, name, code = null, startDate, timeZone } = input;
    const organizationId = await resolveOrganizationId(database, user, input);

    const project = await writeRecords(
      database,
      organizationId,
      async ({ transaction, storeRecord, storeRecords }) => {
        const existingProject = await findRecord(transaction, "projects", id);
        const isRepeat =
          existingProject?.ownerId === user.id &&
          existingProject.organizationId === organizationId;
        if (isRepeat) return existingProject;
        // Project and organization ids share `records.scopeId`, so they must differ.
        if (
          existingProject ||
          (await transaction.$count(organizations, eq(organizations.id, id))) >
            0
        ) {
          throw new HttpError(409, "id_in_use", `id ${id} is in use`);
        }

        const newProject = await storeRecord("projects", {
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
          createdAt: getNow().toISOString(),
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
        return newProject;
      },
    );
    response.status(201).json(project);
  },

  updateProject: async (request, response) => {
    const userId = getUserId(request);
    const access = await requireProjectAccess(
      database,
      userId,
      getIdParam(request),
      canManageProject,
    );
    const changes = updateProjectRequestSchema.parse(request.body);
    if (changes.logoUrl)
      await requireProjectMedia(
        database,
        access.project,
        changes.logoUrl,
        "logo",
      );

    const updatedProject = await writeRecords(
      database,
      access.project.organizationId,
      async ({ transaction, storeRecord }) => {
        const { project } = await requireProjectAccess(
          transaction,
          userId,
          access.project.id,
        );
        return storeRecord("projects", { ...project, ...changes });
      },
    );
    response.json(updatedProject);
  },
});
