import { randomUUID } from "node:crypto";
import type { OperationInput } from "@chalkline/common/schemas/operations";
import {
  applyOperations,
  buildNoteCreate,
  buildPhotoSave,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import {
  buildNoteUpdate,
  buildStatusChange,
  getNoteVersions,
  pushForOutcomes,
} from "@chalkline/dev/testing/operations";
import { createTeam, type TestTeam } from "@chalkline/dev/testing/projects";
import {
  startTestServer,
  type TestServer,
} from "@chalkline/dev/testing/server";
import type { TestUser } from "@chalkline/dev/testing/serverControl";

let server: TestServer;
let team: TestTeam;
let noteId: string;

const START_MS = Date.now() - 3_600_000;
const getTime = (minute: number) =>
  new Date(START_MS + minute * 60_000).toISOString();

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
  noteId = (
    await createNote(team.inspector, team.project.id, {
      title: "Original",
      assigneeId: team.responsible.id,
      createdAt: getTime(0),
    })
  ).id;
});
afterAll(() => server.stop());

const buildTitleEdit = (
  title: string,
  minute: number,
  previousTitle = "Original",
) =>
  buildNoteUpdate(
    noteId,
    { title },
    { previous: { title: previousTitle }, updatedAt: getTime(minute) },
  );
const pushAs = (user: TestUser, ...inputs: OperationInput[]) =>
  pushForOutcomes(user, team.project.id, inputs);
const pullProject = () => pullRecords(team.manager, team.project.id);
const getNote = async () => (await pullProject()).notes[0];
const getVersions = () => getNoteVersions(team.responsible, noteId);

describe("conflicts", () => {
  it("keeps edits to different fields", async () => {
    await pushAs(team.manager, buildTitleEdit("Manager", 2));
    const outcomes = await pushAs(
      team.inspector,
      buildNoteUpdate(
        noteId,
        { body: "Inspector" },
        { previous: { body: "" }, updatedAt: getTime(1) },
      ),
    );

    expect(outcomes).toEqual(["applied"]);
    expect(await getNote()).toMatchObject({
      title: "Manager",
      body: "Inspector",
      lostEdits: null,
    });
  });

  it("supersedes an earlier edit that arrives later, and stores both replaced versions", async () => {
    await pushAs(team.manager, buildTitleEdit("Later", 2));

    expect(await pushAs(team.inspector, buildTitleEdit("Earlier", 1))).toEqual([
      "superseded",
    ]);
    expect(await getNote()).toMatchObject({ title: "Later" });
    expect(await getVersions()).toMatchObject([
      { title: "Original", reason: "edited", at: getTime(0) },
      {
        title: "Earlier",
        reason: "conflict",
        at: getTime(1),
        byUserId: team.inspector.id,
      },
    ]);
  });

  it("marks the user whose edit a later one overwrites unseen", async () => {
    await pushAs(team.inspector, buildTitleEdit("Earlier", 1));
    await pushAs(team.manager, buildTitleEdit("Later", 2));

    expect((await getNote())?.lostEdits).toEqual({
      [team.inspector.id]: expect.any(String),
    });
  });

  it("gives a tie to the later arrival", async () => {
    await pushAs(team.manager, buildTitleEdit("First", 1));
    await pushAs(team.inspector, buildTitleEdit("Second", 1));

    expect(await getNote()).toMatchObject({ title: "Second" });
  });

  it("updates a field that has its previous value, whatever the clock says", async () => {
    await pushAs(team.manager, buildTitleEdit("Manager", 5));
    await pushAs(team.inspector, buildTitleEdit("Inspector", 1, "Manager"));

    expect(await getNote()).toMatchObject({ title: "Inspector" });
  });

  it("compares with the field's own timestamp", async () => {
    await pushAs(
      team.manager,
      buildTitleEdit("Manager", 1),
      buildNoteUpdate(noteId, { body: "Manager" }, { updatedAt: getTime(3) }),
    );
    const outcomes = await pushAs(
      team.inspector,
      buildNoteUpdate(
        noteId,
        { title: "Inspector", body: "Inspector" },
        { updatedAt: getTime(2) },
      ),
    );

    expect(outcomes).toEqual(["superseded"]);
    expect(await getNote()).toMatchObject({
      title: "Inspector",
      body: "Manager",
    });
  });

  it("applies the same rule to captions", async () => {
    const { payload } = buildPhotoSave(noteId, { capturedAt: getTime(0) });
    const buildCaptionEdit = (caption: string, minute: number) =>
      buildPhotoSave(noteId, {
        ...payload,
        caption,
        previous: { caption: null },
        updatedAt: getTime(minute),
      });
    await pushAs(
      team.manager,
      buildPhotoSave(noteId, payload),
      buildCaptionEdit("Later", 2),
    );

    expect(
      await pushAs(team.inspector, buildCaptionEdit("Earlier", 1)),
    ).toEqual(["superseded"]);
    expect((await pullProject()).notePhotos).toMatchObject([
      { caption: "Later" },
    ]);
    expect((await getVersions()).at(-1)?.photo).toMatchObject({
      id: payload.id,
      caption: "Earlier",
    });
  });
});

describe("clocks", () => {
  it("shifts the times of a batch whose sentAt is a day behind", async () => {
    const { data } = await team.inspector.http.post("/sync", {
      sentAt: new Date(Date.now() - 86_400_000).toISOString(),
      operations: [
        {
          id: randomUUID(),
          projectId: team.project.id,
          ...buildNoteCreate({ createdAt: "2026-03-01T10:00:00Z" }),
        },
      ],
    });

    expect(data.records.notes[0].createdAt).toMatch(/^2026-03-02T10:00/);
  });

  it("clamps a future time to now", async () => {
    const { createdAt } = await createNote(team.inspector, team.project.id, {
      createdAt: "2999-01-01T00:00:00Z",
    });

    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe("a repeated operation", () => {
  const fixOperationId = (input: OperationInput) => ({
    ...input,
    id: randomUUID(),
  });

  it("gets its first status, and changes nothing", async () => {
    const operations = [
      buildTitleEdit("Later", 2),
      buildTitleEdit("Earlier", 1),
    ].map(fixOperationId);
    await pushAs(team.inspector, ...operations);
    const expectedState = [await pullProject(), await getVersions()];

    expect(await pushAs(team.inspector, ...operations)).toEqual([
      "applied",
      "superseded",
    ]);
    expect([await pullProject(), await getVersions()]).toEqual(expectedState);
  });

  it("is applied once when its copies arrive together", async () => {
    const operation = fixOperationId(
      buildStatusChange(noteId, "open", "in_progress"),
    );
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => pushAs(team.responsible, operation)),
    );

    expect(outcomes.flat()).toEqual(["applied", "applied", "applied"]);
    expect((await pullProject()).statusChanges).toHaveLength(2);
  });

  it("is evaluated again after a rejection", async () => {
    const operation = fixOperationId(buildNoteCreate());
    expect(await pushAs(team.responsible, operation)).toEqual(["forbidden"]);
    await team.changeRole("responsible", "inspector");

    expect(await pushAs(team.responsible, operation)).toEqual(["applied"]);
  });

  it("is confirmed, without records, to a member who was removed meanwhile", async () => {
    const operation = fixOperationId(buildNoteCreate());
    await pushAs(team.inspector, operation);
    await team.removeMember("inspector");

    expect(
      await applyOperations(team.inspector, team.project.id, [operation]),
    ).toEqual({});
  });
});
