import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { requireSuccess } from "@chalkline/dev/testing/http";
import {
  addPhoto,
  applyOperations,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import {
  createTestReport,
  waitForPdfUrl,
} from "@chalkline/dev/testing/reports";
import { findTablesContaining } from "@chalkline/dev/testing/searchDatabase";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { Client } from "pg";

const JOB_TIMEOUT_MS = 60_000;

let server;
let database;
beforeAll(async () => {
  server = await startTestServer();
  database = new Client(server.databaseUrl);
  await database.connect();
});
afterAll(async () => {
  await database.end();
  await server.stop();
});

const findTables = (...texts) =>
  findTablesContaining(server.databaseUrl, texts);
const listProjects = async (user) =>
  (await user.http.get("/projects")).data.projects;
const requestDeletion = (user, body?) =>
  user.http.post("/me/deletion-request", body);

const waitForRow = (query, values) =>
  waitUntil(
    async () => (await database.query(query, values)).rowCount > 0,
    JOB_TIMEOUT_MS,
  );
const waitForDeletion = (user) =>
  waitForRow(
    "select from deletion_requests where user_id = $1 and state = 'done'",
    [user.id],
  );

const deleteUser = async (user, body?) => {
  await requireSuccess(requestDeletion(user, body));
  await waitForDeletion(user);
};

const getConfirmations = async ({ email }) =>
  (await server.getEmails(email)).filter(
    ({ subject }) => subject === "Your Chalkline data has been deleted",
  );

const listMediaFiles = async () => {
  const entries = await readdir(server.dataDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name))
    .filter((filePath) =>
      filePath.startsWith(path.join(server.dataDirectory, "media")),
    )
    .sort();
};

/** Reads the media directory rather than the database, so that it finds leftover files too. */
const readStoredPdfs = async () => {
  const files = await Promise.all(
    (await listMediaFiles()).map((filePath) => readFile(filePath)),
  );
  const pdfs = await Promise.all(
    files
      .filter((bytes) => bytes.toString("latin1", 0, 4) === "%PDF")
      .map(readPdf),
  );
  return pdfs.map(({ text }) => text);
};

const forwardNote = async (user, note, channels, recipients) => {
  await requireSuccess(
    user.http.post(`/notes/${note.id}/forward`, {
      id: randomUUID(),
      channels,
      recipients,
    }),
  );
  await waitUntil(
    async () =>
      (await pullRecords(user, note.projectId)).dispatches.every(
        ({ state }) => state === "sent",
      ),
    JOB_TIMEOUT_MS,
  );
};

const issueReport = async (manager, note) => {
  const { id, version } = await createTestReport(manager, note.projectId, {
    noteIds: [note.id],
  });
  await requireSuccess(
    manager.http.post(`/reports/${id}/issue`, { baseVersion: version }),
  );
  return waitForPdfUrl(manager, id);
};

describe("a member who has used every feature", () => {
  const NAME = "Quirina Zabaleta";
  let team, user, note, device, reportUrl, reportText;

  const readReport = async () =>
    (
      await readPdf(
        (
          await team.manager.http.get(reportUrl, {
            responseType: "arraybuffer",
          })
        ).data,
      )
    ).text;

  beforeAll(async () => {
    team = await createTeam(server);
    const projectId = team.project.id;
    user = await server.signIn({ displayName: NAME });
    await addMember(team.manager, projectId, user, "manager");
    await user.http.put("/me/password", { password: "plumb and level" });
    await user.http.post(`/projects/${projectId}/members`, {
      email: createEmailAddress(),
      role: "inspector",
    });
    device = await registerTestDevice(user);

    note = await createNote(user, projectId, {
      severity: "urgent",
      assigneeId: user.id,
    });
    await addPhoto(user, note);
    const at = new Date().toISOString();
    await applyOperations(user, projectId, [
      {
        type: "note.update",
        payload: { id: note.id, changes: { body: "3 mm wide" }, updatedAt: at },
      },
      {
        type: "note.changeStatus",
        payload: { noteId: note.id, from: "open", to: "in_progress", at },
      },
    ]);
    await sendChatMessage(server.url, user, {
      chatId: note.id,
      text: "Propped for now",
    });
    await forwardNote(user, note, ["email"], [{ userId: team.manager.id }]);
    await forwardNote(
      team.manager,
      note,
      ["email", "chat"],
      [{ userId: user.id }],
    );
    reportUrl = await issueReport(user, note);
    reportText = await readReport();

    const outsider = await server.signIn();
    const outsideNote = await createNote(
      outsider,
      (await createProject(outsider)).id,
      { severity: "urgent" },
    );
    await forwardNote(
      outsider,
      outsideNote,
      ["email"],
      [{ email: user.email.toUpperCase() }],
    );
    await outsider.http.post(`/projects/${outsideNote.projectId}/members`, {
      email: user.email,
      role: "inspector",
    });

    // The searches must find the data before the deletion, or they prove nothing after it.
    expect(await findTables(NAME)).toEqual([
      "public.pdf_documents",
      "public.records",
      "public.users",
    ]);
    expect(
      (await readStoredPdfs()).filter((text) => text.includes(NAME)),
    ).toHaveLength(3);
    await deleteUser(user);
  });

  it("is in no table of any schema", async () => {
    expect(
      await findTables(...NAME.split(" "), user.email, device.pushToken),
    ).toEqual([]);
  });

  it("is in no stored PDF", async () => {
    const texts = await readStoredPdfs();

    expect(texts).toHaveLength(4);
    expect(texts.join()).not.toMatch(/Quirina|Zabaleta|@example\.com/);
  });

  it("is not in the server's log", async () => {
    for (const text of [NAME, user.email, user.session.token])
      expect(server.getLog()).not.toContain(text);
  });

  it("is replaced in an issued report, of which nothing else changes", async () => {
    expect(await readReport()).toBe(
      reportText.replaceAll(NAME, "Former member"),
    );
  });

  it("keeps the notes, photos and status changes under a nameless membership", async () => {
    const records = await pullRecords(team.manager, team.project.id);

    expect(records).toMatchObject({
      notes: [{ authorId: user.id }],
      notePhotos: [{ deletedAt: null }],
      statusChanges: [{ byUserId: user.id }, { byUserId: user.id }],
    });
    expect(records.memberships).toContainEqual(
      expect.objectContaining({
        userId: user.id,
        status: "removed",
        displayName: null,
        invitedEmail: null,
      }),
    );
  });

  it("keeps the chat messages", async () => {
    const { data } = await team.manager.http.get(`/chats/${note.id}/messages`);

    expect(data.messages[0]).toMatchObject({
      authorId: user.id,
      text: "Propped for now",
    });
  });

  it("gets one confirmation e-mail", async () => {
    expect(await getConfirmations(user)).toHaveLength(1);
  });
});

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
    const { email, http } = await server.signIn();
    for (let codeCount = 1; codeCount < 5; codeCount += 1)
      await server.http.post("/auth/code", { email });

    await requestDeletion({ http });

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
    await waitForDeletion(inspector);

    expect(newUser.id).not.toBe(inspector.id);
    expect(await listProjects(newUser)).toEqual([]);
  });

  it("is retried after a failure, and confirmed only when done", async () => {
    const user = await server.signIn();
    await database.query(
      "alter table pdf_documents rename to unavailable_documents",
    );
    const { data: request } = await requestDeletion(user);
    await waitForRow(
      "select from pgboss.job where data->>'requestId' = $1 and state = 'retry'",
      [request.id],
    );
    const earlyConfirmations = await getConfirmations(user);

    await database.query(
      "alter table unavailable_documents rename to pdf_documents",
    );
    await waitForDeletion(user);

    expect(earlyConfirmations).toEqual([]);
    expect(await getConfirmations(user)).toHaveLength(1);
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

    await deleteUser(team.manager, { successorUserId: team.responsible.id });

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
    await deleteUser(team.manager, { successorUserId: team.responsible.id });

    expect(await listProjects(team.inspector)).toMatchObject([
      { role: "inspector" },
    ]);
  });

  it("leaves the successor's first organization the default for new projects", async () => {
    const { organizationId } = await createProject(team.inspector);

    await deleteUser(team.manager, { successorUserId: team.inspector.id });

    expect(await createProject(team.inspector)).toMatchObject({
      organizationId,
    });
  });

  it("can name a successor for each of two organizations", async () => {
    const otherMember = await server.signIn();
    const otherProject = await createProject(team.inspector);
    await addMember(team.inspector, otherProject.id, otherMember, "inspector");
    await deleteUser(team.manager, { successorUserId: team.inspector.id });

    await deleteUser(team.inspector, {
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

describe("an organization with no other active member", () => {
  let owner, project, otherMediaFiles;

  beforeAll(async () => {
    otherMediaFiles = await listMediaFiles();
    owner = await server.signIn();
    project = await createProject(owner, {
      name: "Quarry Lane",
      organizationName: "Solo Surveys",
    });
    const note = await createNote(owner, project.id, {
      title: "Ponding on roof",
      severity: "urgent",
    });
    await addPhoto(owner, note);
    await sendChatMessage(server.url, owner, {
      chatId: project.id,
      text: "Scaffold arrives Monday",
    });
    await forwardNote(
      owner,
      note,
      ["email"],
      [{ email: createEmailAddress() }],
    );
    await issueReport(owner, note);
    await owner.http.post(`/projects/${project.id}/members`, {
      email: createEmailAddress(),
      role: "manager",
    });
    await deleteUser(owner);
  });

  it("is deleted with its projects", async () => {
    expect(
      await findTables(
        project.organizationId,
        "Solo Surveys",
        "Quarry Lane",
        "Ponding on roof",
        "Scaffold arrives",
      ),
    ).toEqual([]);
  });

  it("loses its media files, while other organizations keep theirs", async () => {
    expect(await listMediaFiles()).toEqual(otherMediaFiles);
  });

  it("is named in the confirmation e-mail", async () => {
    expect((await getConfirmations(owner))[0].html).toContain(
      "Solo Surveys had no other active member, and was deleted",
    );
  });
});
