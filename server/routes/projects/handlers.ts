import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  createProjectRequestSchema,
  updateProjectRequestSchema,
} from "@chalkline/common/schemas/projects";
import type { ServerContext } from "../../context";
import { runTransaction } from "../../database/transaction";
import { writeRecords } from "../../database/writeRecords";
import { requireProjectMedia } from "../../media/mediaRows";
import { requireProjectAccess } from "../access";
import { getCaller, getUserId } from "../auth/middleware";
import { refreshMemberships } from "../members/memberships";
import { getIdParam, type Handlers } from "../request";
import { createProject } from "./createProject";
import { listProjects } from "./listProjects";
import { renameOrganization } from "./organizations";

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
    const project = await runTransaction(database, (transaction) =>
      createProject(transaction, user, input, getNow()),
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
    const { id, organizationId } = access.project;
    const { organizationName, ...changes } = updateProjectRequestSchema.parse(
      request.body,
    );
    if (changes.logoUrl)
      await requireProjectMedia(
        database,
        access.project,
        changes.logoUrl,
        "logo",
      );

    const updatedProject = await writeRecords(
      database,
      organizationId,
      async ({ transaction, storeRecord }) => {
        const { project } = await requireProjectAccess(
          transaction,
          userId,
          id,
          canManageProject,
        );
        if (organizationName)
          await renameOrganization(
            transaction,
            userId,
            organizationId,
            organizationName,
          );
        return storeRecord("projects", { ...project, ...changes });
      },
    );
    response.json(updatedProject);
  },
});
