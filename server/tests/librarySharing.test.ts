import {
  buildLinkSave,
  createLibraryItem,
  deleteLibraryItem,
  putLibraryItem,
  uploadAttachment,
} from "@chalkline/dev/testing/library";
import {
  createNote,
  pullRecords,
  pushOperations,
} from "@chalkline/dev/testing/notes";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const createItem = (fields) =>
  createLibraryItem(team.manager, team.project.id, fields);
const putItem = (fields) =>
  putLibraryItem(team.manager, team.project.id, fields);
const uploadFile = () =>
  uploadAttachment(team.manager, team.project.id, {
    bytes: Buffer.from("drawing"),
    fileName: "a.txt",
  });
const restoreItem = (user, projectId, itemId) =>
  user.http.post(`/projects/${projectId}/library-items/${itemId}/restore`);
const pullItems = async (user = team.inspector, projectId = team.project.id) =>
  (await pullRecords(user, projectId)).libraryItems;

/** A second project of the team's organization, with a manager who is in no other. */
const createSiblingProject = async () => {
  const project = await createProject(team.manager, { name: "Block B" });
  const manager = await server.signIn();
  await addMember(team.manager, project.id, manager, "manager");
  return { project, manager };
};

describe("sharing with the company", () => {
  it("gives another project the item and its attachment", async () => {
    const sibling = await createSiblingProject();
    const { id, fileUrl } = await createItem({ fileUrl: await uploadFile() });

    await createItem({ id, scope: "organization" });

    expect(await pullItems(sibling.manager, sibling.project.id)).toMatchObject([
      { id, projectId: null },
    ]);
    expect(await sibling.manager.http.get(fileUrl)).toMatchObject({
      status: 200,
      data: "drawing",
    });
  });

  it("shares a template's standards and their attachments", async () => {
    const sibling = await createSiblingProject();
    const standard = await createItem({ fileUrl: await uploadFile() });

    await createItem({
      kind: "template",
      scope: "organization",
      standardIds: [standard.id],
    });

    expect(await pullItems(sibling.manager, sibling.project.id)).toHaveLength(
      2,
    );
    expect(await sibling.manager.http.get(standard.fileUrl)).toMatchObject({
      status: 200,
    });
  });

  it("does not share a template's deleted standard", async () => {
    const sibling = await createSiblingProject();
    const standard = await createItem({ fileUrl: await uploadFile() });
    const { id } = await createItem({
      kind: "template",
      standardIds: [standard.id],
    });
    await deleteLibraryItem(team.manager, team.project.id, standard.id);

    await createItem({ id, kind: "template", scope: "organization" });

    expect(await pullItems(sibling.manager, sibling.project.id)).toMatchObject([
      { id, standardIds: [] },
    ]);
    expect(await sibling.manager.http.get(standard.fileUrl)).toMatchObject({
      status: 403,
    });
  });

  it("returns 422 for narrowing an item", async () => {
    const { id } = await createItem({ scope: "organization" });
    expect(await putItem({ id, scope: "project" })).toMatchObject({
      status: 422,
      data: { code: "scope_cannot_narrow" },
    });
  });
});

describe.each([
  [
    "another organization and a company-wide item",
    "organization",
    () => createTeam(server),
  ],
  ["another project and a project's item", "project", createSiblingProject],
])("%s", (_, scope, createOtherProject) => {
  let item;
  let manager;
  let project;
  beforeEach(async () => {
    item = await createItem({ scope, fileUrl: await uploadFile() });
    ({ manager, project } = await createOtherProject());
  });

  it("cannot read it", async () => {
    expect(await pullItems(manager, project.id)).toEqual([]);
  });

  it("cannot link it to a note", async () => {
    const note = await createNote(manager, project.id);
    const { results } = await pushOperations(manager, project.id, [
      buildLinkSave(note.id, item.id),
    ]);
    expect(results).toMatchObject([{ status: "rejected" }]);
  });

  it("cannot attach it to a template", async () => {
    expect(
      await putLibraryItem(manager, project.id, {
        kind: "template",
        scope: "organization",
        standardIds: [item.id],
      }),
    ).toMatchObject({ status: 422 });
  });

  it("cannot overwrite, delete or restore it", async () => {
    const responses = await Promise.all([
      putLibraryItem(manager, project.id, {
        id: item.id,
        scope,
        title: "Other",
      }),
      putLibraryItem(manager, team.project.id, {
        id: item.id,
        scope,
        title: "Other",
      }),
      deleteLibraryItem(manager, project.id, item.id),
      restoreItem(manager, project.id, item.id),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([409, 403, 404, 404]);
    expect(await pullItems()).toEqual([item]);
  });

  it("cannot download its attachment", async () => {
    expect(await manager.http.get(item.fileUrl)).toMatchObject({ status: 403 });
  });

  it("cannot use its attachment in an item", async () => {
    expect(
      await putLibraryItem(manager, project.id, {
        scope: "organization",
        fileUrl: item.fileUrl,
      }),
    ).toMatchObject({ status: 422 });
  });
});
