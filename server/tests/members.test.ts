import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const listProjects = async (user) =>
  (await user.http.get("/projects")).data.projects;

const inviteMember = (email, user = team.manager) =>
  user.http.post(`/projects/${team.project.id}/members`, {
    email,
    role: "inspector",
  });

const pullMemberships = async (email) =>
  (await pullRecords(team.manager, team.project.id)).memberships.filter(
    ({ invitedEmail }) => invitedEmail === email,
  );

const getMemberPath = async (user, projectId = team.project.id) =>
  `/projects/${projectId}/members/${(await pullMemberships(user.email))[0].id}`;

describe("invitations", () => {
  it("sends an e-mail that names the inviter, the project and the role", async () => {
    const email = createEmailAddress();

    expect(await inviteMember(email)).toMatchObject({
      status: 201,
      data: { status: "invited", invitedEmail: email },
    });

    const invitation = await waitUntil(
      async () => (await server.getEmails(email))[0],
    );
    expect(invitation.subject).toBe("Marta Manager invited you to Block A");
    expect(invitation.text).toContain("Inspector");
  });

  it("turns active when the address first signs in", async () => {
    const email = createEmailAddress();
    await inviteMember(` ${email.toUpperCase()} `);

    await server.signIn({ email, displayName: "Nadia New" });

    expect(await pullMemberships(email)).toMatchObject([
      { status: "active", displayName: "Nadia New" },
    ]);
  });

  it("turns active when a signed-in user lists the projects", async () => {
    const user = await server.signIn();
    await inviteMember(user.email);

    expect(await listProjects(user)).toMatchObject([
      { id: team.project.id, role: "inspector" },
    ]);
  });

  it("does not reveal the name of an existing account", async () => {
    const user = await server.signIn({ displayName: "Nadia New" });

    expect((await inviteMember(user.email)).data).toMatchObject({
      status: "invited",
      displayName: null,
    });
  });

  it("keeps a note that was assigned before the first sign-in", async () => {
    const email = createEmailAddress();
    const { data: membership } = await inviteMember(email);

    const note = await createNote(team.manager, team.project.id, {
      assigneeId: membership.userId,
    });

    expect(note.assigneeId).toBe((await server.signIn({ email })).id);
  });

  it("gives an invited user the language of the first sign-in", async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    await server.http.post("/auth/code", { email });

    const { data } = await server.http.post("/auth/verify", {
      email,
      code: await server.getLatestCode(email),
      language: "es",
    });

    expect(data.user.language).toBe("es");
  });

  it("rejects a current member, whose role stays", async () => {
    expect(await inviteMember(team.responsible.email)).toMatchObject({
      status: 422,
      data: { code: "already_member" },
    });
    expect(await pullMemberships(team.responsible.email)).toMatchObject([
      { role: "responsible", status: "active" },
    ]);
  });

  it("restores a removed member's membership with the new role", async () => {
    await team.removeMember("responsible");

    await addMember(
      team.manager,
      team.project.id,
      team.responsible,
      "inspector",
    );

    expect(await pullMemberships(team.responsible.email)).toMatchObject([
      { role: "inspector", status: "active" },
    ]);
  });

  it("does not activate an invitation that was withdrawn", async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    await team.manager.http.delete(await getMemberPath({ email }));

    expect(await listProjects(await server.signIn({ email }))).toEqual([]);
  });
});

describe("roles", () => {
  it.each([
    ["inspector", "responsible"],
    ["responsible", "inspector"],
  ])(
    "lets no %s invite, change a role or remove the %s",
    async (role, otherRole) => {
      const user = team[role];

      expect((await inviteMember(createEmailAddress(), user)).status).toBe(403);
      expect(
        (await user.http.patch(await getMemberPath(user), { role: "manager" }))
          .status,
      ).toBe(403);
      expect(
        (await user.http.delete(await getMemberPath(team[otherRole]))).status,
      ).toBe(403);
    },
  );

  it("applies a new role to the member's next request", async () => {
    await team.changeRole("responsible", "manager");

    expect(
      (await inviteMember(createEmailAddress(), team.responsible)).status,
    ).toBe(201);
  });

  it("keeps the organization's owner a manager", async () => {
    await team.changeRole("inspector", "manager");

    expect(
      await team.inspector.http.patch(await getMemberPath(team.manager), {
        role: "inspector",
      }),
    ).toMatchObject({ status: 422, data: { code: "owner_required" } });
  });

  it("returns 404 for the role of a removed member", async () => {
    await team.removeMember("inspector");

    expect(
      (
        await team.manager.http.patch(await getMemberPath(team.inspector), {
          role: "manager",
        })
      ).status,
    ).toBe(404);
  });
});

describe("removal", () => {
  it("hides the project from the removed member, whose pull gets 403", async () => {
    await team.removeMember("inspector");

    expect(await listProjects(team.inspector)).toEqual([]);
    expect(
      (
        await team.inspector.http.get("/sync", {
          params: { projectId: team.project.id },
        })
      ).status,
    ).toBe(403);
  });

  it("succeeds when repeated", async () => {
    await team.removeMember("inspector");

    expect(
      (await team.manager.http.delete(await getMemberPath(team.inspector)))
        .status,
    ).toBe(204);
  });

  it("lets a member leave", async () => {
    await team.responsible.http.delete(await getMemberPath(team.responsible));

    expect(await listProjects(team.responsible)).toEqual([]);
  });

  it("lets nobody remove the organization's owner", async () => {
    await team.changeRole("inspector", "manager");
    const ownerPath = await getMemberPath(team.manager);

    expect((await team.inspector.http.delete(ownerPath)).status).toBe(422);
    expect((await team.manager.http.delete(ownerPath)).status).toBe(422);
  });

  it("returns 404 for a membership of another project", async () => {
    const otherManager = await server.signIn();
    const otherProject = await createProject(otherManager);

    expect(
      (
        await otherManager.http.delete(
          await getMemberPath(team.inspector, otherProject.id),
        )
      ).status,
    ).toBe(404);
  });
});

it("copies a changed name to the user's memberships", async () => {
  await team.inspector.http.patch("/me", { displayName: "Iván Lindqvist" });

  expect(await pullMemberships(team.inspector.email)).toMatchObject([
    { displayName: "Iván Lindqvist" },
  ]);
});
