import { randomUUID } from "node:crypto";
import {
  applyOperations,
  createJpeg,
  createNote,
  pullRecords,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { createProject, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const listProjects = async (user) =>
  (await user.http.get("/projects")).data.projects;

const postProject = (user, fields) =>
  user.http.post("/projects", {
    id: randomUUID(),
    name: "Block B",
    startDate: "2026-03-01",
    timeZone: "Europe/Lisbon",
    ...fields,
  });

describe("POST /projects", () => {
  it("creates the user's organization with the first project", async () => {
    const user = await server.signIn();

    const { status } = await postProject(user, {
      organizationName: " Okafor Builders ",
    });

    expect(status).toBe(201);
    expect(await listProjects(user)).toMatchObject([
      {
        name: "Block B",
        code: null,
        role: "manager",
        openNoteCount: 0,
        organizationName: "Okafor Builders",
        organizationOwnerId: user.id,
      },
    ]);
  });

  it("puts parallel first projects in one organization", async () => {
    const user = await server.signIn();

    const [first, second] = await Promise.all([
      createProject(user),
      createProject(user),
    ]);

    expect(first.organizationId).toBe(second.organizationId);
  });

  it("uses another owner's organization only by explicit choice", async () => {
    const team = await createTeam(server);
    await team.changeRole("inspector", "manager");

    const project = await createProject(team.inspector);

    expect(project.organizationId).not.toBe(team.project.organizationId);
  });

  it("makes the organization's owner a manager of another manager's project", async () => {
    const team = await createTeam(server);
    await team.changeRole("inspector", "manager");

    const { id } = await createProject(team.inspector, {
      organizationId: team.project.organizationId,
    });

    expect(await listProjects(team.manager)).toContainEqual(
      expect.objectContaining({ id, role: "manager" }),
    );
  });

  it("returns 403 unless the user manages a project of the chosen organization", async () => {
    const team = await createTeam(server);
    await team.changeRole("responsible", "manager");
    await team.removeMember("responsible");

    for (const user of [
      team.inspector,
      team.responsible,
      await server.signIn(),
    ])
      expect(
        (
          await postProject(user, {
            organizationId: team.project.organizationId,
          })
        ).status,
      ).toBe(403);
  });

  it("creates one project when the request is repeated", async () => {
    const user = await server.signIn();
    const project = await createProject(user);

    expect(await createProject(user, { id: project.id })).toEqual(project);
    expect(await listProjects(user)).toHaveLength(1);
  });

  it.each(["id", "organizationId"])(
    "returns 409 when the id is another project's %s",
    async (field) => {
      const project = await createProject(await server.signIn());

      expect(
        (await postProject(await server.signIn(), { id: project[field] }))
          .status,
      ).toBe(409);
    },
  );

  it("leaves no organization behind after a rejected request", async () => {
    const { id } = await createProject(await server.signIn());
    const user = await server.signIn();
    await postProject(user, { id, organizationName: "Rejected" });

    await postProject(user, { organizationName: "Accepted" });

    expect(await listProjects(user)).toMatchObject([
      { organizationName: "Accepted" },
    ]);
  });

  it.each([
    { name: " " },
    { name: "a".repeat(121) },
    { startDate: "2026-02-30" },
    { timeZone: "Europe/Atlantis" },
  ])("returns 400 for %j", async (fields) => {
    expect((await postProject(await server.signIn(), fields)).status).toBe(400);
  });
});

describe("GET /projects", () => {
  it("counts open and in-progress notes, but not resolved or voided ones", async () => {
    const user = await server.signIn();
    const { id: projectId } = await createProject(user);
    const [, started, resolved, voided] = await Promise.all(
      Array.from({ length: 4 }, () =>
        createNote(user, projectId, { assigneeId: user.id }),
      ),
    );
    const at = new Date().toISOString();
    await applyOperations(user, projectId, [
      {
        type: "note.changeStatus",
        payload: { noteId: started.id, from: "open", to: "in_progress", at },
      },
      {
        type: "note.changeStatus",
        payload: { noteId: resolved.id, from: "open", to: "in_progress", at },
      },
      {
        type: "note.changeStatus",
        payload: {
          noteId: resolved.id,
          from: "in_progress",
          to: "resolved",
          at,
        },
      },
      {
        type: "note.update",
        payload: { id: voided.id, changes: { isVoided: true }, updatedAt: at },
      },
    ]);

    expect(await listProjects(user)).toMatchObject([{ openNoteCount: 2 }]);
  });
});

describe("PATCH /projects/:id", () => {
  let team;
  beforeEach(async () => {
    team = await createTeam(server, { organizationName: "Okafor Builders" });
  });

  const patchProject = (user, changes) =>
    user.http.patch(`/projects/${team.project.id}`, changes);
  const uploadLogo = async (projectId) =>
    (
      await uploadMedia(
        team.manager,
        { projectId, kind: "logo" },
        { bytes: await createJpeg() },
      )
    ).data.url;

  it("syncs the changed fields to members, and keeps the others", async () => {
    const changes = {
      name: "Block C",
      timeZone: "America/Bogota",
      logoUrl: await uploadLogo(team.project.id),
    };

    await patchProject(team.manager, changes);

    expect(
      (await pullRecords(team.responsible, team.project.id)).projects,
    ).toMatchObject([{ ...changes, code: "BA-01" }]);
  });

  it.each(["inspector", "responsible"])(
    "returns 403 for the role %s",
    async (role) => {
      expect((await patchProject(team[role], { name: "Block C" })).status).toBe(
        403,
      );
    },
  );

  it("returns 422 for another project's logo", async () => {
    const logoUrl = await uploadLogo((await createProject(team.manager)).id);

    expect((await patchProject(team.manager, { logoUrl })).status).toBe(422);
  });

  it("lets the owner rename the organization", async () => {
    await patchProject(team.manager, { organizationName: "Okafor & Sons" });

    expect(await listProjects(team.inspector)).toMatchObject([
      { organizationName: "Okafor & Sons" },
    ]);
  });

  it("changes nothing when another manager renames the organization", async () => {
    await team.changeRole("inspector", "manager");

    const { status } = await patchProject(team.inspector, {
      name: "Block C",
      organizationName: "Mine",
    });

    expect(status).toBe(403);
    expect(await listProjects(team.inspector)).toMatchObject([
      { name: "Block A", organizationName: "Okafor Builders" },
    ]);
  });
});
