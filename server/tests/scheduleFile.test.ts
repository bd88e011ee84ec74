import { MAX_SCHEDULE_BYTES } from "@chalkline/common/schemas/scheduleImport";
import { createProject } from "@chalkline/dev/testing/projects";
import {
  buildScheduleXml,
  buildTask,
  importTasks,
  postSchedule,
  pullCollection,
  pullScheduleTree,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";

const FOUNDATIONS = buildTask(1, "Foundations");
const EXCAVATE = buildTask(2, "Excavate", 2);
const POUR = buildTask(3, "Pour", 2);
const TASKS = [FOUNDATIONS, EXCAVATE, POUR];
const TREE = ["Foundations/", "  Excavate", "  Pour"];
const XML = buildScheduleXml(TASKS);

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
const getTree = () => pullScheduleTree(manager, project.id);
const listRecords = (collection) =>
  pullCollection(manager, project.id, collection);
const postFile = (file, query?) =>
  postSchedule(manager, project.id, file, query);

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
  await runImport([FOUNDATIONS, buildTask(2, "", 2), buildTask(3, "Pour", 3)]);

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
