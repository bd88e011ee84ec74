import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import { flattenRecords } from "@chalkline/common/schemas/records/collections";
import type { PullResponse } from "@chalkline/common/schemas/sync";
import { requireSuccess } from "@chalkline/dev/testing/http";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import {
  applyOperations,
  buildNoteCreate,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import { pushForOutcomes } from "@chalkline/dev/testing/operations";
import {
  createProject,
  createTeam,
  type TestTeam,
} from "@chalkline/dev/testing/projects";
import {
  startTestServer,
  type TestServer,
} from "@chalkline/dev/testing/server";
import { openTestSocket, type TestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server: TestServer;
let team: TestTeam;
let projectId: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
  projectId = team.project.id;
});
afterAll(() => server.stop());

const buildCreations = (count: number, body = "") =>
  Array.from({ length: count }, () => buildNoteCreate({ body }));

describe("POST /sync", () => {
  const postCompressed = (count: number, body?: string) => {
    const operations = buildCreations(count, body).map((input) => ({
      ...input,
      id: randomUUID(),
      projectId,
    }));
    return team.inspector.http.post(
      "/sync",
      gzipSync(JSON.stringify({ sentAt: new Date(), operations })),
      {
        headers: {
          "Content-Type": "application/json",
          "Content-Encoding": "gzip",
        },
      },
    );
  };

  it("numbers 1,000 notes in the order of their operations", async () => {
    const creations = buildCreations(1_000);
    const { notes } = await applyOperations(
      team.inspector,
      projectId,
      creations,
    );

    expect(notes?.map(({ id, noteNumber }) => [id, noteNumber])).toEqual(
      creations.map(({ payload }, index) => [payload.id, index + 1]),
    );
  });

  it.each([
    { limit: "1000", count: 1_001, body: "" },
    { limit: "10485760", count: 600, body: "x".repeat(20_000) },
  ])(
    "answers 413 and stores nothing past the limit of $limit",
    async ({ limit, count, body }) => {
      const { status, data } = await postCompressed(count, body);

      expect([status, data]).toEqual([
        413,
        { code: "too_large", message: expect.stringContaining(limit) },
      ]);
      expect((await pullRecords(team.manager, projectId)).notes).toEqual([]);
    },
  );

  it("rejects an invalid operation alone", async () => {
    const outcomes = await pushForOutcomes(team.inspector, projectId, [
      buildNoteCreate({ title: "x".repeat(141) }),
      buildNoteCreate({ title: "x".repeat(140), body: "x".repeat(20_000) }),
      buildNoteCreate({ body: "x".repeat(20_001) }),
      buildNoteCreate({ dueDate: "2026-02-30" }),
    ]);

    expect(outcomes).toEqual([
      "invalid_request",
      "applied",
      "invalid_request",
      "invalid_request",
    ]);
  });

  it("keeps the results of several projects in request order", async () => {
    const otherProject = await createProject(team.manager);
    const inputs = [projectId, otherProject.id, projectId].map((id) => ({
      ...buildNoteCreate(),
      projectId: id,
    }));

    expect(await pushForOutcomes(team.inspector, projectId, inputs)).toEqual([
      "applied",
      "not_a_member",
      "applied",
    ]);
  });
});

describe("GET /sync", () => {
  const requestPage = (since?: string, limit?: number) =>
    team.responsible.http.get<PullResponse>("/sync", {
      params: { projectId, since, limit },
    });

  it("skips no record while 20 writers commit", async () => {
    let isWriting = true;
    const writing = Promise.all(
      Array.from({ length: 20 }, async () => {
        for (let index = 0; index < 10; index += 1)
          await createNote(team.inspector, projectId);
      }),
    ).finally(() => (isWriting = false));

    const pulledIds: string[] = [];
    let since: string | undefined;
    for (let isComplete = false; !isComplete;) {
      const wasWriting = isWriting;
      const page = await requireSuccess(requestPage(since, 7));
      pulledIds.push(
        ...flattenRecords(page.records).map(({ record }) => record.id),
      );
      since = page.cursor;
      isComplete = !wasWriting && !page.hasMore;
    }
    await writing;

    const records = await pullRecords(team.manager, projectId);
    expect(records.notes).toHaveLength(200);
    expect(pulledIds.sort()).toEqual(
      flattenRecords(records)
        .map(({ record }) => record.id)
        .sort(),
    );
  });

  it("counts `limit` in records", async () => {
    const firstPage = await requireSuccess(requestPage(undefined, 3));
    const lastPage = await requireSuccess(requestPage(firstPage.cursor, 1));

    expect(
      [firstPage, lastPage].map(({ records, hasMore }) => [
        flattenRecords(records).length,
        hasMore,
      ]),
    ).toEqual([
      [3, true],
      [1, false],
    ]);
  });

  it("returns the same cursor when nothing has changed", async () => {
    const { cursor } = await requireSuccess(requestPage());

    expect(await requireSuccess(requestPage(cursor))).toEqual({
      cursor,
      hasMore: false,
      records: {},
    });
  });

  it("includes the organization's library, and nothing else of a sibling project", async () => {
    const sibling = await createProject(team.manager);
    await createNote(team.manager, sibling.id);
    await createLibraryItem(team.manager, sibling.id);
    const { id } = await createLibraryItem(team.manager, sibling.id, {
      scope: "organization",
    });

    expect(await pullRecords(team.responsible, projectId)).toMatchObject({
      notes: [],
      libraryItems: [{ id }],
    });
  });

  it("answers 400 to a malformed cursor", async () => {
    expect((await requestPage("2026-03-01")).status).toBe(400);
  });

  it("answers 409 to a cursor beyond the last version", async () => {
    const { cursor } = await requireSuccess(requestPage());

    expect(await requestPage(`${cursor}00`)).toMatchObject({
      status: 409,
      data: { code: "cursor_invalid" },
    });
  });

  it("answers 403 to a removed member", async () => {
    await team.removeMember("responsible");

    expect((await requestPage()).status).toBe(403);
  });
});

describe("note:updated", () => {
  let socket: TestSocket;
  const listEvents = (source: TestSocket) =>
    source.getEvents<Partial<PullResponse>>("note:updated");
  const findNoteEvent = (source: TestSocket) =>
    listEvents(source).find(({ records }) => records?.notes);

  beforeEach(async () => {
    socket = await openTestSocket(server.url, team.responsible);
  });
  afterEach(() => socket.close());

  it("carries up to 50 records", async () => {
    await applyOperations(team.inspector, projectId, buildCreations(25));
    const { records = {} } = await waitUntil(() => findNoteEvent(socket));

    expect(flattenRecords(records)).toHaveLength(50);
  });

  it("carries no records above 50", async () => {
    await applyOperations(team.inspector, projectId, buildCreations(26));

    expect(
      await waitUntil(() => listEvents(socket).find(({ records }) => !records)),
    ).toMatchObject({ projectId });
  });

  it("no longer reaches a removed member", async () => {
    const managerSocket = await openTestSocket(server.url, team.manager);
    await team.removeMember("responsible");
    await createNote(team.inspector, projectId);
    await waitUntil(
      () =>
        findNoteEvent(managerSocket) &&
        socket.getEvents("project:removed").length > 0,
    );
    managerSocket.close();

    expect(findNoteEvent(socket)).toBeUndefined();
  });
});
