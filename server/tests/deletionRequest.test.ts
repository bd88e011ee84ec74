import { runQuery } from "@chalkline/dev/database";
import {
  deleteUser,
  getConfirmations,
  requestDeletion,
  waitForDeletion,
} from "@chalkline/dev/testing/deletion";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const listProjects = async (user) =>
  (await user.http.get("/projects")).data.projects;

describe("POST /me/deletion-request", () => {
  it("returns the pending request", async () => {
    const user = await server.signIn();

    expect(await requestDeletion(user)).toMatchObject({
      status: 201,
      data: { userId: user.id, state: "pending" },
    });
  });

  it("signs out every device at once", async () => {
    const user = await server.signIn();
    const otherDevice = await server.signIn({ email: user.email });

    await requestDeletion(user);

    expect((await otherDevice.http.get("/me")).status).toBe(401);
  });

  it("deletes the address's code and its count of codes", async () => {
    const user = await server.signIn();
    const { email } = user;
    for (let codeCount = 1; codeCount < 5; codeCount += 1)
      await server.http.post("/auth/code", { email });

    await requestDeletion(user);

    expect(
      (
        await server.http.post("/auth/verify", {
          email,
          code: await server.getLatestCode(email),
        })
      ).status,
    ).toBe(401);
    expect((await server.http.post("/auth/code", { email })).status).toBe(204);
  });

  it("lets the address start a new, empty account", async () => {
    const { inspector } = await createTeam(server);
    await requestDeletion(inspector);

    const newUser = await server.signIn({ email: inspector.email });
    await waitForDeletion(server, inspector);

    expect(newUser.id).not.toBe(inspector.id);
    expect(await listProjects(newUser)).toEqual([]);
  });

  it("is retried after a failure, and confirmed only when done", async () => {
    const user = await server.signIn();
    await runQuery(
      server.databaseUrl,
      "alter table pdf_documents rename to unavailable_documents",
    );
    const { data: request } = await requestDeletion(user);
    await waitUntil(
      async () =>
        (
          await runQuery(
            server.databaseUrl,
            "select from pgboss.job where data->>'requestId' = $1 and state = 'retry'",
            [request.id],
          )
        ).length > 0,
    );
    const earlyConfirmations = await getConfirmations(server, user);

    await runQuery(
      server.databaseUrl,
      "alter table unavailable_documents rename to pdf_documents",
    );
    await waitForDeletion(server, user);

    expect(earlyConfirmations).toEqual([]);
    expect(await getConfirmations(server, user)).toHaveLength(1);
  });
});

describe("the owner of an organization with other members", () => {
  let team;
  beforeEach(async () => {
    team = await createTeam(server);
  });

  it("is offered the other active members as successors", async () => {
    await team.removeMember("responsible");

    expect(
      (await team.manager.http.get("/me/organizations")).data.organizations,
    ).toMatchObject([
      { projectCount: 1, candidates: [{ userId: team.inspector.id }] },
    ]);
  });

  it("gets 422 without a successor, and nothing changes", async () => {
    expect(await requestDeletion(team.manager)).toMatchObject({
      status: 422,
      data: { code: "successor_required" },
    });
    expect(await listProjects(team.manager)).toHaveLength(1);
  });

  it("gets 422 when the successor has left, even as the last other member", async () => {
    await team.removeMember("responsible");
    await team.removeMember("inspector");

    expect(
      (
        await requestDeletion(team.manager, {
          successorUserId: team.inspector.id,
        })
      ).status,
    ).toBe(422);
  });

  it("makes the successor the owner, and a manager of all its projects", async () => {
    await createProject(team.manager, { name: "Block B" });

    await deleteUser(server, team.manager, {
      successorUserId: team.responsible.id,
    });

    const expectedProject = {
      role: "manager",
      organizationOwnerId: team.responsible.id,
    };
    expect(await listProjects(team.responsible)).toMatchObject([
      expectedProject,
      expectedProject,
    ]);
  });

  it("changes no other member's role", async () => {
    await deleteUser(server, team.manager, {
      successorUserId: team.responsible.id,
    });

    expect(await listProjects(team.inspector)).toMatchObject([
      { role: "inspector" },
    ]);
  });

  it("leaves the successor's first organization the default for new projects", async () => {
    const { organizationId } = await createProject(team.inspector);

    await deleteUser(server, team.manager, {
      successorUserId: team.inspector.id,
    });

    expect(await createProject(team.inspector)).toMatchObject({
      organizationId,
    });
  });

  it("can name a successor for each of two organizations", async () => {
    const otherMember = await server.signIn();
    const otherProject = await createProject(team.inspector);
    await addMember(team.inspector, otherProject.id, otherMember, "inspector");
    await deleteUser(server, team.manager, {
      successorUserId: team.inspector.id,
    });

    await deleteUser(server, team.inspector, {
      successorUserIds: {
        [team.project.organizationId]: team.responsible.id,
        [otherProject.organizationId]: otherMember.id,
      },
    });

    expect(await listProjects(team.responsible)).toMatchObject([
      { id: team.project.id, organizationOwnerId: team.responsible.id },
    ]);
    expect(await listProjects(otherMember)).toMatchObject([
      { id: otherProject.id, organizationOwnerId: otherMember.id },
    ]);
  });
});
