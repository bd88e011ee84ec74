import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { requireSuccess } from "@chalkline/dev/testing/http";
import {
  createLibraryItem,
  putLibraryItem,
} from "@chalkline/dev/testing/library";
import {
  addPhoto,
  buildNoteCreate,
  createJpeg,
  createNote,
  pullRecords,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import {
  addMember,
  createProject,
  createStage,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { createTestReport, renderReport } from "@chalkline/dev/testing/reports";
import {
  buildScheduleXml,
  buildTask,
  importTasks,
  postSchedule,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

const MANAGERS = ["manager"];
const INSPECTORS = ["inspector", ...MANAGERS];
const MEMBERS = ["responsible", ...INSPECTORS];
const SIGNED_IN = ["nonMember", "removedMember", ...MEMBERS];
const ANYONE = ["anonymous", ...SIGNED_IN];

let server;
let callers;
let manager;
let projectId;
let note;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// The non-member and the removed member both manage another project of the same organization.
beforeEach(async () => {
  const [team, nonMember, removedMember] = await Promise.all([
    createTeam(server),
    server.signIn(),
    server.signIn(),
  ]);
  callers = {
    ...team,
    nonMember,
    removedMember,
    anonymous: { http: server.http },
  };
  ({
    manager,
    project: { id: projectId },
  } = team);
  const otherProject = await createProject(manager);
  for (const user of [nonMember, removedMember])
    await addMember(manager, otherProject.id, user, "manager");
  const membership = await addMember(
    manager,
    projectId,
    removedMember,
    "manager",
  );
  await requireSuccess(
    manager.http.delete(getProjectPath(`/members/${membership.id}`)),
  );
  note = await createNote(manager, projectId, { severity: "urgent" });
  callers.otherProjectId = otherProject.id;
});

const getProjectPath = (suffix = "") => `/projects/${projectId}${suffix}`;
const buildInvitation = () => ({
  email: createEmailAddress(),
  role: "inspector",
});
const buildForward = () => ({
  id: randomUUID(),
  channels: ["email"],
  recipients: [{ email: createEmailAddress() }],
});

const createMemberPath = async () =>
  getProjectPath(
    `/members/${(await requireSuccess(manager.http.post(getProjectPath("/members"), buildInvitation()))).id}`,
  );
const createStagePath = async () =>
  getProjectPath(
    `/stages/${(await createStage(manager, projectId, { name: "Roof" })).id}`,
  );
const createItemPath = async () =>
  getProjectPath(
    `/library-items/${(await createLibraryItem(manager, projectId)).id}`,
  );
const createGuidancePath = async () => {
  await importTasks(manager, projectId, [buildTask(1, "Pour slab")]);
  const { activities } = await pullRecords(manager, projectId);
  const item = await createLibraryItem(manager, projectId);
  return getProjectPath(`/activities/${activities[0].id}/guidance/${item.id}`);
};
const createReportId = async () =>
  (
    await createTestReport(manager, projectId, {
      noteIds: [note.id],
      webEditable: true,
    })
  ).id;
const createDispatch = async () =>
  (
    await requireSuccess(
      manager.http.post(`/notes/${note.id}/forward`, buildForward()),
    )
  ).dispatches[0];

/** Gives a rejected operation the status of a refused request. */
const pushNote = async ({ http }) => {
  const response = await http.post("/sync", {
    sentAt: new Date(),
    operations: [{ id: randomUUID(), projectId, ...buildNoteCreate() }],
  });
  return response.data.results?.[0].status === "rejected"
    ? { status: 403 }
    : response;
};

// Route, who may call it, the status that they get, and the request. Status 400
// marks a route whose valid request is tested elsewhere.
const ROUTE_ROWS = [
  ["GET /", ANYONE, 302, ({ http }) => http.get("/")],
  ["GET /{*path}", ANYONE, 200, ({ http }) => http.get("/workspace/account")],
  ["GET /health", ANYONE, 200, ({ http }) => http.get("/health")],
  [
    "POST /auth/code",
    ANYONE,
    204,
    ({ http }) => http.post("/auth/code", { email: createEmailAddress() }),
  ],
  [
    "POST /auth/verify",
    ANYONE,
    400,
    ({ http }) => http.post("/auth/verify", {}),
  ],
  ["POST /auth/login", ANYONE, 400, ({ http }) => http.post("/auth/login", {})],
  [
    "POST /auth/logout",
    SIGNED_IN,
    204,
    ({ http }) => http.post("/auth/logout"),
  ],
  ["GET /me", SIGNED_IN, 200, ({ http }) => http.get("/me")],
  [
    "PATCH /me",
    SIGNED_IN,
    200,
    ({ http }) => http.patch("/me", { alertLeadDays: 3 }),
  ],
  [
    "PUT /me/password",
    SIGNED_IN,
    204,
    ({ http }) => http.put("/me/password", { password: "long enough" }),
  ],
  [
    "PUT /me/device",
    SIGNED_IN,
    204,
    ({ http }) =>
      http.put("/me/device", {
        pushToken: `ExponentPushToken[${randomUUID()}]`,
        timeZone: "UTC",
      }),
  ],
  [
    "GET /me/organizations",
    SIGNED_IN,
    200,
    ({ http }) => http.get("/me/organizations"),
  ],
  [
    "POST /me/deletion-request",
    SIGNED_IN,
    400,
    ({ http }) => http.post("/me/deletion-request", { successorUserId: "x" }),
  ],
  ["GET /projects", SIGNED_IN, 200, ({ http }) => http.get("/projects")],
  [
    "POST /projects",
    SIGNED_IN,
    201,
    ({ http }) =>
      http.post("/projects", {
        id: randomUUID(),
        name: "Depot",
        startDate: "2027-01-04",
        timeZone: "UTC",
      }),
  ],
  [
    "PATCH /projects/:id",
    MANAGERS,
    200,
    ({ http }) => http.patch(getProjectPath(), { name: "Block B" }),
  ],
  [
    "POST /projects/:id/members",
    MANAGERS,
    201,
    ({ http }) => http.post(getProjectPath("/members"), buildInvitation()),
  ],
  [
    "PATCH /projects/:id/members/:membershipId",
    MANAGERS,
    200,
    async ({ http }) =>
      http.patch(await createMemberPath(), { role: "manager" }),
  ],
  [
    "DELETE /projects/:id/members/:membershipId",
    MANAGERS,
    204,
    async ({ http }) => http.delete(await createMemberPath()),
  ],
  [
    "POST /projects/:id/stages",
    MANAGERS,
    201,
    ({ http }) =>
      http.post(getProjectPath("/stages"), {
        id: randomUUID(),
        code: "1",
        name: "Roof",
      }),
  ],
  [
    "PATCH /projects/:id/stages/:stageId",
    MANAGERS,
    200,
    async ({ http }) =>
      http.patch(await createStagePath(), { name: "Roofing" }),
  ],
  [
    "DELETE /projects/:id/stages/:stageId",
    MANAGERS,
    204,
    async ({ http }) => http.delete(await createStagePath()),
  ],
  [
    "POST /projects/:id/schedule",
    MANAGERS,
    200,
    (user) => postSchedule(user, projectId, buildScheduleXml([])),
  ],
  [
    "PUT /projects/:id/activities/:activityId/guidance/:itemId",
    MANAGERS,
    200,
    async ({ http }) => http.put(await createGuidancePath()),
  ],
  [
    "DELETE /projects/:id/activities/:activityId/guidance/:itemId",
    MANAGERS,
    200,
    async ({ http }) => http.delete(await createGuidancePath()),
  ],
  [
    "GET /projects/:id/pushed-alerts",
    MEMBERS,
    200,
    ({ http }) => http.get(getProjectPath("/pushed-alerts")),
  ],
  [
    "PUT /projects/:id/library-items/:itemId",
    MANAGERS,
    200,
    (user) => putLibraryItem(user, projectId),
  ],
  [
    "DELETE /projects/:id/library-items/:itemId",
    MANAGERS,
    204,
    async ({ http }) => http.delete(await createItemPath()),
  ],
  [
    "POST /projects/:id/library-items/:itemId/restore",
    MANAGERS,
    200,
    async ({ http }) => http.post(`${await createItemPath()}/restore`),
  ],
  [
    "POST /projects/:id/library-items/starter-templates",
    MANAGERS,
    201,
    ({ http }) =>
      http.post(getProjectPath("/library-items/starter-templates"), {
        language: "en",
      }),
  ],
  ["POST /sync", INSPECTORS, 200, pushNote],
  [
    "GET /sync",
    MEMBERS,
    200,
    ({ http }) => http.get("/sync", { params: { projectId } }),
  ],
  [
    "GET /notes/:id/versions",
    MEMBERS,
    200,
    ({ http }) => http.get(`/notes/${note.id}/versions`),
  ],
  [
    "POST /media (pdf)",
    MEMBERS,
    201,
    (user) =>
      uploadMedia(
        user,
        { projectId, kind: "pdf" },
        { bytes: Buffer.from("%PDF-1.7") },
      ),
  ],
  [
    "POST /media (attachment)",
    MANAGERS,
    201,
    (user) =>
      uploadMedia(
        user,
        { projectId, kind: "attachment" },
        { bytes: Buffer.from("text") },
      ),
  ],
  [
    "POST /media (logo)",
    MANAGERS,
    201,
    async (user) =>
      uploadMedia(
        user,
        { projectId, kind: "logo" },
        { bytes: await createJpeg() },
      ),
  ],
  [
    "GET /media/:id (photo)",
    MEMBERS,
    200,
    async ({ http }) => http.get((await addPhoto(manager, note)).remoteUrl),
  ],
  [
    "GET /media/:id (report)",
    INSPECTORS,
    200,
    async ({ http }) =>
      http.get(await renderReport(manager, await createReportId())),
  ],
  [
    "GET /notes/:id/pdf",
    INSPECTORS,
    200,
    ({ http }) => http.get(`/notes/${note.id}/pdf`),
  ],
  [
    "POST /notes/:id/forward",
    INSPECTORS,
    202,
    ({ http }) => http.post(`/notes/${note.id}/forward`, buildForward()),
  ],
  [
    "POST /forwards/:id/skip-photos",
    INSPECTORS,
    202,
    async ({ http }) =>
      http.post(`/forwards/${(await createDispatch()).forwardId}/skip-photos`),
  ],
  [
    "POST /dispatches/:id/retry",
    INSPECTORS,
    202,
    async ({ http }) =>
      http.post(`/dispatches/${(await createDispatch()).id}/retry`),
  ],
  [
    "GET /chats/:id/messages",
    MEMBERS,
    200,
    ({ http }) => http.get(`/chats/${note.id}/messages`),
  ],
  [
    "GET /projects/:id/messages",
    MEMBERS,
    200,
    ({ http }) => http.get(getProjectPath("/messages")),
  ],
  [
    "PUT /projects/:id/read-markers",
    MEMBERS,
    204,
    ({ http }) =>
      http.put(getProjectPath("/read-markers"), {
        readMarkers: [{ chatId: projectId, sequence: 1 }],
      }),
  ],
  [
    "GET /projects/:id/reports",
    INSPECTORS,
    200,
    ({ http }) => http.get(getProjectPath("/reports")),
  ],
  [
    "POST /projects/:id/reports",
    INSPECTORS,
    201,
    ({ http }) =>
      http.post(getProjectPath("/reports"), {
        id: randomUUID(),
        filter: {},
        noteIds: [note.id],
        webEditable: true,
      }),
  ],
  [
    "GET /reports/:id",
    INSPECTORS,
    200,
    async ({ http }) => http.get(`/reports/${await createReportId()}`),
  ],
  [
    "PATCH /reports/:id",
    INSPECTORS,
    200,
    async ({ http }) =>
      http.patch(`/reports/${await createReportId()}`, {
        baseVersion: 1,
        title: "Week 2",
      }),
  ],
  [
    "DELETE /reports/:id",
    MANAGERS,
    204,
    async ({ http }) => http.delete(`/reports/${await createReportId()}`),
  ],
  [
    "POST /reports/:id/pdf",
    INSPECTORS,
    202,
    async ({ http }) => http.post(`/reports/${await createReportId()}/pdf`),
  ],
  [
    "POST /reports/:id/issue",
    MANAGERS,
    200,
    async ({ http }) =>
      http.post(`/reports/${await createReportId()}/issue`, { baseVersion: 1 }),
  ],
];

const mapCallers = async (names, getValue) => {
  const values = {};
  for (const name of names) values[name] = await getValue(callers[name], name);
  return values;
};

describe("routes", () => {
  it("has a row for every route", async () => {
    const routes = await requireSuccess(server.http.get("/dev/routes"));

    expect(
      new Set(ROUTE_ROWS.map(([name]) => name.replace(/ \(.*/, ""))),
    ).toEqual(new Set(routes));
  });

  it.each(ROUTE_ROWS)(
    "%s is for %j",
    async (_route, permittedNames, status, sendRequest) => {
      const expectedStatuses = await mapCallers(ANYONE, (_user, name) => {
        if (permittedNames.includes(name)) return status;
        return name === "anonymous" ? 401 : 403;
      });

      const statuses = await mapCallers(
        ANYONE,
        async (user) => (await sendRequest(user)).status,
      );

      expect(statuses).toEqual(expectedStatuses);
    },
  );
});

// Event, who receives it, and what causes it.
const SERVER_EVENT_ROWS = [
  ["note:updated", MEMBERS, () => createNote(manager, projectId)],
  [
    "message:new",
    MEMBERS,
    () =>
      sendChatMessage(server.url, manager, {
        chatId: projectId,
        text: "Hello",
      }),
  ],
  [
    "alert:new",
    MEMBERS,
    () =>
      importTasks(manager, projectId, [
        buildTask(
          1,
          "Pour slab",
          1,
          new Date(Date.now() + 86_400_000).toISOString().slice(0, 10),
        ),
      ]),
  ],
  ["project:removed", ["inspector"], () => callers.removeMember("inspector")],
  [
    "user:updated",
    ["inspector"],
    () => callers.inspector.http.patch("/me", { alertLeadDays: 5 }),
  ],
];

describe("socket events", () => {
  it("has a row for every event", () => {
    const sourcePaths = readdirSync("server", { recursive: true }).filter(
      (name) => /^(?!tests|node_modules|dist).*\.ts$/.test(name),
    );
    const events = sourcePaths.flatMap(
      (name) =>
        readFileSync(`server/${name}`, "utf8").match(
          /(?<=")(?!node:)[a-z]+:[a-z]+(?=")/g,
        ) ?? [],
    );

    expect(new Set(events)).toEqual(
      new Set([
        "message:send",
        "message:rejected",
        ...SERVER_EVENT_ROWS.map(([event]) => event),
      ]),
    );
  });

  it("refuses an anonymous handshake", async () => {
    await expect(openTestSocket(server.url)).rejects.toThrow("401");
  });

  it("accepts message:send from members, and answers others with message:rejected", async () => {
    const outcomes = await mapCallers(SIGNED_IN, (user) =>
      sendChatMessage(server.url, user, {
        chatId: note.id,
        text: "Hello",
      }).then(
        () => true,
        () => false,
      ),
    );

    expect(outcomes).toEqual(
      await mapCallers(SIGNED_IN, (_user, name) => MEMBERS.includes(name)),
    );
  });

  it.each(SERVER_EVENT_ROWS)(
    "%s reaches %j",
    async (event, expectedNames, causeEvent) => {
      const sockets = await mapCallers(SIGNED_IN, (user) =>
        openTestSocket(server.url, user),
      );
      const hasReceived = (name) =>
        sockets[name]
          .getEvents(event)
          .some(
            (data) => !JSON.stringify(data).includes(callers.otherProjectId),
          );

      await causeEvent();

      await waitUntil(() => expectedNames.every(hasReceived));
      // A reply follows whatever was sent to the same socket before it.
      for (const socket of Object.values(sockets))
        socket.send("message:send", {});
      await waitUntil(() =>
        Object.values(sockets).every(
          (socket) => socket.getEvents("message:rejected").length > 0,
        ),
      );
      expect(SIGNED_IN.filter(hasReceived)).toEqual(expectedNames);
    },
  );
});
