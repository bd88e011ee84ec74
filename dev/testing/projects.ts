import { randomUUID } from "node:crypto";
import type { CreateProjectRequest } from "@chalkline/common/schemas/projects";
import type {
  Membership,
  Project,
  Role,
} from "@chalkline/common/schemas/records/projects";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import { requireSuccess } from "./http";
import type { ServerControl, TestUser } from "./serverControl";

export const createProject = (
  manager: TestUser,
  fields: Partial<CreateProjectRequest> = {},
): Promise<Project> =>
  requireSuccess(
    manager.http.post("/projects", {
      id: randomUUID(),
      name: "Block A",
      code: "BA-01",
      startDate: "2026-01-05",
      timeZone: "Europe/Madrid",
      ...fields,
    }),
  );

/** Invites `user`, and activates the invitation. */
export const addMember = async (
  manager: TestUser,
  projectId: string,
  user: TestUser,
  role: Role,
): Promise<Membership> => {
  const membership = await requireSuccess<Membership>(
    manager.http.post(`/projects/${projectId}/members`, {
      email: user.email,
      role,
    }),
  );
  await requireSuccess(user.http.get("/projects"));
  return membership;
};

export const createStage = (
  manager: TestUser,
  projectId: string,
  fields: Pick<Stage, "name"> & Partial<Stage>,
): Promise<Stage> =>
  requireSuccess(
    manager.http.post(`/projects/${projectId}/stages`, {
      id: randomUUID(),
      code: "1",
      ...fields,
    }),
  );

export interface TestTeam extends Record<Role, TestUser> {
  project: Project;
  removeMember: (role: "inspector" | "responsible") => Promise<void>;
  changeRole: (
    role: "inspector" | "responsible",
    newRole: Role,
  ) => Promise<void>;
}

/** Creates three accounts, one per role, and their project in a new organization. */
export const createTeam = async (
  server: ServerControl,
  projectFields?: Partial<CreateProjectRequest>,
): Promise<TestTeam> => {
  const [manager, inspector, responsible] = await Promise.all([
    server.signIn({ displayName: "Marta Manager" }),
    server.signIn({ displayName: "Ivan Inspector" }),
    server.signIn({ displayName: "Rosa Responsible" }),
  ]);
  const project = await createProject(manager, projectFields);
  const memberships = {
    inspector: await addMember(manager, project.id, inspector, "inspector"),
    responsible: await addMember(
      manager,
      project.id,
      responsible,
      "responsible",
    ),
  };
  const getMemberPath = (role: keyof typeof memberships): string =>
    `/projects/${project.id}/members/${memberships[role].id}`;
  return {
    project,
    manager,
    inspector,
    responsible,
    removeMember: (role) =>
      requireSuccess(manager.http.delete(getMemberPath(role))),
    changeRole: (role, newRole) =>
      requireSuccess(
        manager.http.patch(getMemberPath(role), { role: newRole }),
      ),
  };
};
