import { randomUUID } from "node:crypto";
import { createNote } from "@chalkline/dev/testing/notes";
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
  pullCollection,
  pullScheduleTree,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";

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
const findByName = async (collection, name) =>
  (await listRecords(collection)).find((record) => record.name === name);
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

it("adds a stage after the imported activities", async () => {
  await runImport([buildTask(1, "Excavate"), buildTask(2, "Pour")]);

  await postStage({ name: "Snagging" });

  expect(await getTree()).toEqual(["Excavate", "Pour", "Snagging/"]);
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
    buildTask(1, "Foundations"),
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
      postSchedule(
        user,
        team.project.id,
        buildScheduleXml([buildTask(1, "Pour")]),
      ),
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
