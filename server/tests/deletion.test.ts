import { toCalendarDate } from "@chalkline/common/format/dates";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { deleteUser, getConfirmations } from "@chalkline/dev/testing/deletion";
import {
  downloadPdf,
  postForward,
  waitForDispatches,
} from "@chalkline/dev/testing/forwards";
import { requireSuccess } from "@chalkline/dev/testing/http";
import {
  listMediaFiles,
  readStoredPdfs,
} from "@chalkline/dev/testing/mediaFiles";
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
import { buildTask, importTasks } from "@chalkline/dev/testing/schedule";
import { findTablesContaining } from "@chalkline/dev/testing/searchDatabase";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { addDays } from "date-fns/addDays";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const findTables = (...texts) =>
  findTablesContaining(server.databaseUrl, texts);

const forwardNote = async (user, note, channels, recipients) => {
  await requireSuccess(postForward(user, note, { channels, recipients }));
  await waitForDispatches(user, note, ({ state }) => state === "sent");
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
  let team, user, note, device, reportUrl, reportText, tablesBeforeDeletion;

  const readReport = async () =>
    (await readPdf(await downloadPdf(team.manager, reportUrl))).text;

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
    const { chatId, sequence } = await sendChatMessage(server.url, user, {
      chatId: note.id,
      text: "Propped for now",
    });
    await user.http.put(`/projects/${projectId}/read-markers`, {
      readMarkers: [{ chatId, sequence }],
    });
    await user.http.patch("/me", { alertLeadDays: 14 });
    await importTasks(team.manager, projectId, [
      buildTask(1, "Pour slab", 1, toCalendarDate(addDays(new Date(), 7))),
    ]);
    await waitUntil(async () =>
      (await findTables(user.id)).includes("public.alert_deliveries"),
    );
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
      (await readStoredPdfs(server)).filter((text) => text.includes(NAME)),
    ).toHaveLength(3);
    tablesBeforeDeletion = await findTables(user.id);
    await deleteUser(server, user);
  });

  it("is in no table of any schema", async () => {
    expect(
      await findTables(...NAME.split(" "), user.email, device.pushToken),
    ).toEqual([]);
  });

  it.each([
    "public.alert_deliveries",
    "public.read_markers",
    "public.sessions",
  ])("loses the rows in %s", async (tableName) => {
    expect(tablesBeforeDeletion).toContain(tableName);
    expect(await findTables(user.id)).not.toContain(tableName);
  });

  it("is in no stored PDF", async () => {
    const texts = await readStoredPdfs(server);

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
    expect(await getConfirmations(server, user)).toHaveLength(1);
  });
});

describe("an organization with no other active member", () => {
  let owner, project, otherMediaFiles;

  beforeAll(async () => {
    otherMediaFiles = await listMediaFiles(server);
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
    await deleteUser(server, owner);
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
    expect(await listMediaFiles(server)).toEqual(otherMediaFiles);
  });

  it("is named in the confirmation e-mail", async () => {
    expect((await getConfirmations(server, owner))[0].html).toContain(
      "Solo Surveys had no other active member, and was deleted",
    );
  });
});
