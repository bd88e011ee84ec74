import { createLibraryItem } from "@chalkline/dev/testing/library";
import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import { createProject, createStage } from "@chalkline/dev/testing/projects";
import {
  buildTask,
  importTasks,
  pullCollection,
  pullScheduleTree,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";

const FOUNDATIONS = buildTask(1, "Foundations");
const EXCAVATE = buildTask(2, "Excavate", 2);
const POUR = buildTask(3, "Pour", 2);
const TASKS = [FOUNDATIONS, EXCAVATE, POUR];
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
const getTree = () => pullScheduleTree(manager, project.id);
const listRecords = (collection) =>
  pullCollection(manager, project.id, collection);
const findByName = async (collection, name) =>
  (await listRecords(collection)).find((record) => record.name === name);
const getGuidancePath = (activity, item) =>
  `/projects/${project.id}/activities/${activity.id}/guidance/${item.id}`;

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
