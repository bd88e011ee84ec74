import { randomUUID } from "node:crypto";
import { buildTimeline } from "@chalkline/common/schedule/timeline";
import { MAX_SCHEDULE_BYTES } from "@chalkline/common/schemas/scheduleImport";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import {
  createProject,
  createStage,
  createTeam,
} from "@chalkline/dev/testing/projects";
import {
  buildScheduleXml,
  buildTask,
  importTasks,
  postSchedule,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";

const FOUNDATIONS = buildTask(1, "Foundations");
const EXCAVATE = buildTask(2, "Excavate", 2);
const POUR = buildTask(3, "Pour", 2);
const TASKS = [FOUNDATIONS, EXCAVATE, POUR];
const XML = buildScheduleXml(TASKS);
const TREE = ["Foundations/", "  Excavate", "  Pour"];

let server, manager, project;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.signIn();
});
beforeEach(async () => {
  project = await createProject(manager);
});
afterAll(() => server.stop());

const runImport = (tasks) => importTasks(manager, project.id, tasks);
const postFile = (file, query?) =>
  postSchedule(manager, project.id, file, query);

const listRecords = async (collection) =>
  (await pullRecords(manager, project.id))[collection].filter(
    ({ deletedAt }) => !deletedAt,
  );
const findByName = async (collection, name) =>
  (await listRecords(collection)).find((record) => record.name === name);

/** Returns the names, indented by depth; a stage's ends in a slash. */
const getTree = async () =>
  buildTimeline(
    await listRecords("stages"),
    await listRecords("activities"),
    [],
  ).map(
    (row) =>
      "  ".repeat(row.ancestorIds.length) +
      (row.type === "stage" ? `${row.stage.name}/` : row.activity.name),
  );

const getGuidancePath = (activity, item) =>
  `/projects/${project.id}/activities/${activity.id}/guidance/${item.id}`;

describe("reading the file", () => {
  it("attaches a row after a level jump to the nearest row with a smaller level", async () => {
    await runImport([
      buildTask(1, "A", 2),
      buildTask(2, "B", 5),
      buildTask(3, "C", 3),
      buildTask(4, "D", 4),
      buildTask(5, "E", 1),
    ]);

    expect(await getTree()).toEqual(["A/", "  B", "  C/", "    D", "E"]);
  });

  it("counts neither the project summary row nor blank rows", async () => {
    const summary = await runImport([
      buildTask(0, "Project", 0),
      FOUNDATIONS,
      { UID: 9, IsNull: 1, OutlineLevel: 0 },
      EXCAVATE,
      POUR,
    ]);

    expect(summary).toMatchObject({ added: 3, skipped: 0 });
    expect(await getTree()).toEqual(TREE);
  });

  it.each([
    ["external-task", { ExternalTask: 1, Active: 0 }, "3"],
    ["inactive", { Active: 0, Name: "" }, "3"],
    ["missing-uid", { UID: undefined }, null],
    ["duplicate-uid", { UID: 2 }, "2"],
    ["missing-name", { Name: "  " }, "3"],
    ["missing-date", { Finish: undefined }, "3"],
    ["missing-date", { Start: "2040-02-30T08:00:00" }, "3"],
    ["finish-before-start", { Finish: "2040-03-04T17:00:00" }, "3"],
  ])(
    "skips a task as %s when it has %j",
    async (reason, elements, externalUid) => {
      const summary = await runImport([
        FOUNDATIONS,
        EXCAVATE,
        { ...POUR, ...elements },
      ]);

      expect(summary).toMatchObject({
        added: 2,
        skipped: 1,
        skippedTasks: [{ externalUid, reason }],
      });
    },
  );

  it("ignores Active when it is 0 on every row", async () => {
    expect(
      await runImport(TASKS.map((task) => ({ ...task, Active: 0 }))),
    ).toMatchObject({ added: 3, skipped: 0 });
  });

  it("attaches a skipped stage's children to the nearest imported ancestor", async () => {
    await runImport([
      FOUNDATIONS,
      buildTask(2, "", 2),
      buildTask(3, "Pour", 3),
    ]);

    expect(await getTree()).toEqual(["Foundations/", "  Pour"]);
  });

  it.each([
    [{ WBS: "F.1", OutlineNumber: "7" }, "F.1"],
    [{ OutlineNumber: "7" }, "7"],
    [{}, "2"],
  ])("gives a stage with %j the code %s", async (elements, code) => {
    await runImport([
      buildTask(9, "Kick-off"),
      { ...FOUNDATIONS, ...elements },
      POUR,
    ]);

    expect(await listRecords("stages")).toMatchObject([{ code }]);
  });

  it("takes the written date, whatever its zone", async () => {
    await runImport([
      {
        ...POUR,
        Start: "2040-03-05T00:30:00+13:00",
        Finish: "2040-03-06T23:30:00-08:00",
      },
    ]);

    expect(await listRecords("activities")).toMatchObject([
      { start: "2040-03-05", finish: "2040-03-06" },
    ]);
  });

  it("ignores the dates of a task's baseline", async () => {
    await postFile(
      buildScheduleXml([POUR]).replace(
        "</Task>",
        "<Baseline><Start>2039-01-01T08:00:00</Start></Baseline></Task>",
      ),
    );

    expect(await listRecords("activities")).toMatchObject([
      { start: "2040-03-05" },
    ]);
  });

  it("accepts an empty Tasks element", async () => {
    expect(await runImport([])).toMatchObject({ added: 0 });
  });

  const name = "Fundação – 30 €";
  const utf8 = buildScheduleXml([buildTask(1, name)]);
  const utf16 = utf8.replace("UTF-8", "UTF-16");
  it.each([
    ["UTF-8", utf8],
    ["UTF-8 with a BOM", `\uFEFF${utf8}`],
    ["UTF-16LE with a BOM", Buffer.from(`\uFEFF${utf16}`, "utf16le")],
    ["UTF-16LE", Buffer.from(utf16, "utf16le")],
    ["UTF-16BE", Buffer.from(utf16, "utf16le").swap16()],
    [
      "windows-1252",
      Buffer.from(
        utf8
          .replace("UTF-8", "windows-1252")
          .replace("–", "\x96")
          .replace("€", "\x80"),
        "latin1",
      ),
    ],
    ["no namespace", utf8.replace(/ xmlns="[^"]+"/, "")],
    [
      "a namespace prefix",
      utf8.replace(/<(\/?)(?=\w)/g, "<$1p:").replace("xmlns", "xmlns:p"),
    ],
    ["CRLF line ends", utf8.replaceAll("\n", "\r\n")],
    ["CR line ends", utf8.replaceAll("\n", "\r")],
    [
      "a comment and a processing instruction",
      utf8.replace("<UID>", "<!-- checked --><?editor mark?><UID>"),
    ],
  ])("reads a file saved with %s", async (_form, file) => {
    await postFile(file);

    expect(await getTree()).toEqual([name]);
  });

  it.each([
    ["an empty file", ""],
    ["a CSV file", "Name,Start\nPour,2040-03-05"],
    ["a truncated file", XML.slice(0, -30)],
    ["other XML", "<menu><item/></menu>"],
    ["a Project without Tasks", "<Project><ItemGroup/></Project>"],
    [
      "a file with a DOCTYPE",
      XML.replace("<Project", "<!DOCTYPE Project><Project"),
    ],
  ])("returns 422 for %s, and changes nothing", async (_form, file) => {
    await runImport([POUR]);

    const { status, data } = await postFile(file);

    expect({ status, ...data }).toMatchObject({
      status: 422,
      message: "File not recognised as a schedule",
    });
    expect(await getTree()).toEqual(["Pour"]);
  });

  it.each([
    [200, MAX_SCHEDULE_BYTES],
    [413, MAX_SCHEDULE_BYTES + 1],
  ])("returns %i for a file of %i bytes", async (expectedStatus, byteCount) => {
    const padding = `<Notes>${"x".repeat(1_000_000)}</Notes>`.repeat(10);
    const file = XML.replace("<Tasks>", `${padding}<Tasks>`).padEnd(byteCount);

    expect((await postFile(file)).status).toBe(expectedStatus);
  });

  it.each(["dryRun=true", "dryRun=0", ""])(
    "writes nothing with the query '%s'",
    async (query) => {
      const { data } = await postFile(XML, query);

      expect(data.added).toBe(3);
      expect(await getTree()).toEqual([]);
    },
  );
});

describe("re-importing", () => {
  beforeEach(() => runImport(TASKS));

  it("writes nothing for the same file", async () => {
    const recordsBefore = await pullRecords(manager, project.id);

    expect(await runImport(TASKS)).toMatchObject({
      added: 0,
      updated: 0,
      removed: 0,
    });
    expect(await pullRecords(manager, project.id)).toEqual(recordsBefore);
  });

  it("keeps the id of a task that was moved and renamed", async () => {
    const { id } = await findByName("activities", "Pour");

    const summary = await runImport([
      buildTask(3, "Pour slab"),
      FOUNDATIONS,
      EXCAVATE,
    ]);

    expect(summary).toMatchObject({ added: 0, updated: 1 });
    expect(await findByName("activities", "Pour slab")).toMatchObject({
      id,
      stageId: null,
    });
  });

  it("replaces a leaf that gains children by a stage, and counts it as updated", async () => {
    const summary = await runImport([...TASKS, buildTask(4, "Zone A", 3)]);

    expect(summary).toMatchObject({ added: 1, updated: 1, removed: 0 });
    expect(await getTree()).toEqual([
      "Foundations/",
      "  Excavate",
      "  Pour/",
      "    Zone A",
    ]);
  });

  it("replaces a stage that loses its children by an activity", async () => {
    expect(await runImport([FOUNDATIONS])).toMatchObject({
      updated: 1,
      removed: 2,
    });
    expect(await getTree()).toEqual(["Foundations"]);
  });

  it("names and removes what the file no longer has", async () => {
    expect(await runImport([FOUNDATIONS, POUR])).toMatchObject({
      removed: 1,
      taskNames: { removed: ["Excavate"] },
    });
    expect(await getTree()).toEqual(["Foundations/", "  Pour"]);
  });

  it("keeps a removed stage that has notes, and its ancestors, as manual stages", async () => {
    await runImport([...TASKS, buildTask(4, "Zone A", 3)]);
    await createNote(manager, project.id, {
      stageId: (await findByName("stages", "Pour")).id,
    });

    await runImport([]);

    expect(await getTree()).toEqual(["Foundations/", "  Pour/"]);
    expect(await listRecords("stages")).toMatchObject([
      { externalUid: null },
      { externalUid: null },
    ]);
  });

  it("adopts the manual stage with the same name and parent, and leaves others alone", async () => {
    const roof = await createStage(manager, project.id, { name: "roof" });
    const other = await createStage(manager, project.id, {
      name: "Roof",
      parentId: (await findByName("stages", "Foundations")).id,
    });

    await runImport([
      ...TASKS,
      buildTask(4, "Roof"),
      buildTask(5, "Membrane", 2),
    ]);

    const stages = await listRecords("stages");
    expect(stages.find(({ externalUid }) => externalUid === "4").id).toBe(
      roof.id,
    );
    expect(stages).toContainEqual(other);
  });

  it("adopts manual stages of the same name in their order", async () => {
    const first = await createStage(manager, project.id, { name: "Floor" });
    const second = await createStage(manager, project.id, { name: "Floor" });

    await runImport([
      buildTask(4, "Floor"),
      buildTask(5, "Screed", 2),
      buildTask(6, "Floor"),
      buildTask(7, "Tiles", 2),
    ]);

    expect((await findByName("activities", "Screed")).stageId).toBe(first.id);
    expect((await findByName("activities", "Tiles")).stageId).toBe(second.id);
  });

  it("gives a task that returns its guidance links back", async () => {
    const item = await createLibraryItem(manager, project.id);
    await manager.http.put(
      getGuidancePath(await findByName("activities", "Pour"), item),
    );
    await runImport([]);

    await runImport(TASKS);

    expect(await listRecords("activityGuidance")).toMatchObject([
      { activityId: (await findByName("activities", "Pour")).id },
    ]);
  });

  it("adds a task once when two imports run at the same time", async () => {
    const tasks = [...TASKS, buildTask(4, "Handover")];

    await Promise.all([runImport(tasks), runImport(tasks)]);

    expect(await getTree()).toEqual([...TREE, "Handover"]);
  });
});

describe("guidance links", () => {
  let activity;
  beforeEach(async () => {
    await runImport([POUR]);
    [activity] = await listRecords("activities");
  });

  it("stores one link for a repeated request", async () => {
    const path = getGuidancePath(
      activity,
      await createLibraryItem(manager, project.id),
    );

    await manager.http.put(path);
    await manager.http.put(path);

    expect(await listRecords("activityGuidance")).toHaveLength(1);
  });

  it("deletes a link", async () => {
    const path = getGuidancePath(
      activity,
      await createLibraryItem(manager, project.id),
    );
    await manager.http.put(path);

    await manager.http.delete(path);

    expect(await listRecords("activityGuidance")).toEqual([]);
  });

  it("returns 422 for another project's item", async () => {
    const item = await createLibraryItem(
      manager,
      (await createProject(manager)).id,
    );

    expect(
      (await manager.http.put(getGuidancePath(activity, item))).status,
    ).toBe(422);
  });

  it("returns 404 for another project's activity", async () => {
    project = await createProject(manager);
    const item = await createLibraryItem(manager, project.id);

    expect(
      (await manager.http.put(getGuidancePath(activity, item))).status,
    ).toBe(404);
  });
});

describe("manual stages", () => {
  const getStagePath = (stage) => `/projects/${project.id}/stages/${stage.id}`;
  const postStage = (fields) =>
    manager.http.post(`/projects/${project.id}/stages`, {
      id: randomUUID(),
      code: "1",
      name: "Roof",
      ...fields,
    });
  const createForeignStage = async () =>
    createStage(manager, (await createProject(manager)).id, { name: "Other" });

  it("creates one stage for a repeated id", async () => {
    const id = randomUUID();

    await postStage({ id });
    await postStage({ id });

    expect(await getTree()).toEqual(["Roof/"]);
  });

  it("returns 400 for a blank name", async () => {
    expect((await postStage({ name: " " })).status).toBe(400);
  });

  it.each([
    [409, "id"],
    [422, "parentId"],
  ])(
    "returns %i when %s is another project's stage",
    async (expectedStatus, field) => {
      expect(
        (await postStage({ [field]: (await createForeignStage()).id })).status,
      ).toBe(expectedStatus);
    },
  );

  it("returns 404 when deleting another project's stage", async () => {
    expect(
      (await manager.http.delete(getStagePath(await createForeignStage())))
        .status,
    ).toBe(404);
  });

  it("renames a stage and keeps its code", async () => {
    const stage = await createStage(manager, project.id, {
      code: "4",
      name: "Roof",
    });

    await manager.http.patch(getStagePath(stage), { name: "Roofing" });

    expect(await listRecords("stages")).toMatchObject([
      { id: stage.id, code: "4", name: "Roofing" },
    ]);
  });

  it("moves a deleted stage's contents up to its parent", async () => {
    await runImport([
      FOUNDATIONS,
      buildTask(2, "Basement", 2),
      buildTask(3, "Pour", 3),
      buildTask(4, "Walls", 3),
      buildTask(5, "North", 4),
    ]);
    const basement = await findByName("stages", "Basement");
    await createNote(manager, project.id, { stageId: basement.id });

    await manager.http.delete(getStagePath(basement));

    expect(await getTree()).toEqual([
      "Foundations/",
      "  Pour",
      "  Walls/",
      "    North",
    ]);
    expect(await listRecords("notes")).toMatchObject([
      { stageId: basement.parentId },
    ]);
  });
});

it.each(["inspector", "responsible", "non-member"])(
  "returns 403 to each schedule change by: %s",
  async (role) => {
    const team = await createTeam(server);
    const user = team[role] ?? manager;
    const path = `/projects/${team.project.id}`;
    const stage = await createStage(team.manager, team.project.id, {
      name: "Roof",
    });
    const guidancePath = `${path}/activities/${randomUUID()}/guidance/${randomUUID()}`;

    const responses = await Promise.all([
      postSchedule(user, team.project.id, XML),
      user.http.post(`${path}/stages`, {
        id: randomUUID(),
        code: "2",
        name: "Walls",
      }),
      user.http.patch(`${path}/stages/${stage.id}`, { name: "Walls" }),
      user.http.delete(`${path}/stages/${stage.id}`),
      user.http.put(guidancePath),
      user.http.delete(guidancePath),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(403));
  },
);
