import { runQuery } from "@chalkline/dev/database";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import {
  applyOperations,
  buildNoteCreate,
  createNote,
} from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import {
  registerTestDevice,
  waitForPushJobs,
} from "@chalkline/dev/testing/push";
import { startTestServer } from "@chalkline/dev/testing/server";

let server, team;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  team = await createTeam(server);
});

/** Registers once the earlier pushes are out, so the device gets later ones only. */
const registerDevice = async (user, options?) => {
  await waitForPushJobs(server.databaseUrl);
  return registerTestDevice(user, options);
};

const getPushes = async (device) => {
  await waitForPushJobs(server.databaseUrl);
  return device.getPushes();
};

const createAssignedNote = () =>
  createNote(team.inspector, team.project.id, {
    assigneeId: team.responsible.id,
  });

const updateNote = (note, changes) =>
  applyOperations(team.inspector, note.projectId, [
    {
      type: "note.update",
      payload: { id: note.id, changes, updatedAt: new Date().toISOString() },
    },
  ]);

const changeStatus = (user, note, from, to) =>
  applyOperations(user, note.projectId, [
    {
      type: "note.changeStatus",
      payload: { noteId: note.id, from, to, at: new Date().toISOString() },
    },
  ]);

const createResolvedNote = async () => {
  const note = await createAssignedNote();
  await changeStatus(team.responsible, note, "open", "in_progress");
  await changeStatus(team.responsible, note, "in_progress", "resolved");
  return note;
};

const sendMessage = (user, chatId) =>
  sendChatMessage(server.url, user, { chatId, text: "Props are in" });

describe("assignments", () => {
  it("notifies the assignee of a new note, with the note as the tap's target", async () => {
    const device = await registerDevice(team.responsible);

    const note = await createAssignedNote();

    expect(await getPushes(device)).toMatchObject([
      {
        title: "Block A #1 Crack in beam",
        body: "Ivan Inspector assigned this note to you",
        data: { type: "note", projectId: team.project.id, noteId: note.id },
      },
    ]);
  });

  it("notifies the new assignee of a reassigned note", async () => {
    const note = await createAssignedNote();
    const device = await registerDevice(team.manager);

    await updateNote(note, { assigneeId: team.manager.id });

    expect(await getPushes(device)).toHaveLength(1);
  });

  it("sends one push for 40 assignments in one sync", async () => {
    const device = await registerDevice(team.responsible);

    await applyOperations(
      team.inspector,
      team.project.id,
      Array.from({ length: 40 }, () =>
        buildNoteCreate({ assigneeId: team.responsible.id }),
      ),
    );

    expect(await getPushes(device)).toMatchObject([
      {
        title: "Block A",
        body: "Ivan Inspector assigned 40 notes to you",
        data: { type: "notes" },
      },
    ]);
  });

  it("keeps the pushes of two projects apart in one batch of jobs", async () => {
    const teams = [team, await createTeam(server)];
    const devices = await Promise.all(
      teams.map(({ responsible }) => registerDevice(responsible)),
    );

    const notes = await Promise.all(
      teams.map(({ inspector, project, responsible }) =>
        createNote(inspector, project.id, { assigneeId: responsible.id }),
      ),
    );

    expect(await Promise.all(devices.map(getPushes))).toMatchObject(
      notes.map(({ id, projectId }) => [{ data: { projectId, noteId: id } }]),
    );
  });

  it("sends one push when a sync is repeated", async () => {
    const device = await registerDevice(team.responsible);
    const operation = {
      id: crypto.randomUUID(),
      ...buildNoteCreate({ assigneeId: team.responsible.id }),
    };

    await applyOperations(team.inspector, team.project.id, [operation]);
    await applyOperations(team.inspector, team.project.id, [operation]);

    expect(await getPushes(device)).toHaveLength(1);
  });

  it("sends nothing for an edit that keeps the assignee", async () => {
    const note = await createAssignedNote();
    const device = await registerDevice(team.responsible);

    await updateNote(note, { title: "Crack in column" });

    expect(await getPushes(device)).toEqual([]);
  });

  it("sends nothing for a self-assignment", async () => {
    const device = await registerDevice(team.inspector);

    await createNote(team.inspector, team.project.id, {
      assigneeId: team.inspector.id,
    });

    expect(await getPushes(device)).toEqual([]);
  });
});

describe("status changes", () => {
  it("notifies the author of a resolution", async () => {
    const device = await registerDevice(team.inspector);

    await createResolvedNote();

    expect(await getPushes(device)).toMatchObject([
      { body: "Rosa Responsible resolved your note" },
    ]);
  });

  it.each(["inspector", "responsible"])(
    "notifies the note's %s when a manager reopens it",
    async (role) => {
      const note = await createResolvedNote();
      const device = await registerDevice(team[role]);

      await changeStatus(team.manager, note, "resolved", "open");

      expect(await getPushes(device)).toMatchObject([
        { body: "Marta Manager reopened this note" },
      ]);
    },
  );

  it("sends nothing when a resolved note is closed", async () => {
    const note = await createResolvedNote();
    const device = await registerDevice(team.inspector);

    await changeStatus(team.manager, note, "resolved", "closed");

    expect(await getPushes(device)).toEqual([]);
  });
});

describe("messages", () => {
  it.each(["inspector", "responsible"])(
    "notifies the note's %s, with the chat as the tap's target",
    async (role) => {
      const note = await createAssignedNote();
      const device = await registerDevice(team[role]);

      await sendMessage(team.manager, note.id);

      expect(await getPushes(device)).toMatchObject([
        {
          body: "Marta Manager: Props are in",
          data: { type: "noteChat", noteId: note.id },
        },
      ]);
    },
  );

  it("notifies a writer of the reply, and not of their own message", async () => {
    const note = await createAssignedNote();
    const device = await registerDevice(team.manager);

    await sendMessage(team.manager, note.id);
    await sendMessage(team.responsible, note.id);

    expect(await getPushes(device)).toMatchObject([
      { body: "Rosa Responsible: Props are in" },
    ]);
  });

  it("sends nothing to a member who has no part in the note", async () => {
    const device = await registerDevice(team.manager);

    await sendMessage(team.responsible, (await createAssignedNote()).id);

    expect(await getPushes(device)).toEqual([]);
  });

  it("sends nothing to a removed member", async () => {
    const note = await createAssignedNote();
    const device = await registerDevice(team.inspector);
    await team.removeMember("inspector");

    await sendMessage(team.manager, note.id);

    expect(await getPushes(device)).toEqual([]);
  });

  it("keeps names, text and tokens out of the job queue", async () => {
    const device = await registerDevice(team.responsible);
    await sendMessage(team.inspector, (await createAssignedNote()).id);
    expect(await getPushes(device)).toHaveLength(2);

    const jobs = await runQuery(
      server.databaseUrl,
      "select data, output from pgboss.job",
    );

    expect(JSON.stringify(jobs)).not.toMatch(/Ivan|Crack|Props|PushToken/);
  });
});

describe("devices", () => {
  it("writes a push in its recipient's language", async () => {
    await team.responsible.http.patch("/me", { language: "es" });
    const device = await registerDevice(team.responsible);

    await createAssignedNote();

    expect(await getPushes(device)).toMatchObject([
      { body: "Ivan Inspector te asignó esta nota" },
    ]);
  });

  it("stops pushing to the phone that signs out, and only to that one", async () => {
    const signedOutDevice = await registerDevice(team.responsible);
    const otherDevice = await registerDevice(
      await server.signIn({ email: team.responsible.email }),
    );
    await team.responsible.http.post("/auth/logout");

    await createAssignedNote();

    expect(await getPushes(signedOutDevice)).toEqual([]);
    expect(await getPushes(otherDevice)).toHaveLength(1);
  });

  it("stops an account's pushes when another account registers the same phone", async () => {
    const device = await registerDevice(team.responsible);
    await registerDevice(team.manager, { pushToken: device.pushToken });

    await createAssignedNote();

    expect(await getPushes(device)).toEqual([]);
  });

  it.each([
    ["deletes the token when pushToken is null", null, 0],
    ["keeps the token when pushToken is left out", undefined, 1],
  ])("%s", async (_name, pushToken, expectedCount) => {
    const device = await registerDevice(team.responsible);
    await team.responsible.http.put("/me/device", {
      pushToken,
      timeZone: "UTC",
    });

    await createAssignedNote();

    expect(await getPushes(device)).toHaveLength(expectedCount);
  });

  it.each([
    { pushToken: "abc", timeZone: "UTC" },
    { pushToken: null, timeZone: "Mars/Olympus" },
  ])("returns 400 for %j", async (body) => {
    expect((await team.responsible.http.put("/me/device", body)).status).toBe(
      400,
    );
  });
});
