import { randomBytes, randomUUID } from "node:crypto";
import { MAX_ATTACHMENT_BYTES } from "@chalkline/common/schemas/limits";
import {
  buildLinkSave,
  createLibraryItem,
  deleteLibraryItem,
  putLibraryItem,
  uploadAttachment,
} from "@chalkline/dev/testing/library";
import {
  applyOperations,
  createNote,
  pullRecords,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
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
const uploadFile = (file = {}) =>
  uploadAttachment(team.manager, team.project.id, {
    bytes: Buffer.from("drawing"),
    fileName: "a.txt",
    ...file,
  });
const restoreItem = (user, projectId, itemId) =>
  user.http.post(`/projects/${projectId}/library-items/${itemId}/restore`);
const pullItems = async (user = team.inspector) =>
  (await pullRecords(user, team.project.id)).libraryItems;

describe("saving an item", () => {
  it("gives members the item, with null for the fields left out", async () => {
    const item = await createItem({
      title: " Curing ",
      body: "a\0b\r\nc",
      stageTags: ["Roof", " roof", ""],
    });

    expect(item).toMatchObject({
      projectId: team.project.id,
      title: "Curing",
      body: "ab\nc",
      stageTags: ["Roof"],
      code: null,
      fileUrl: null,
      deletedAt: null,
    });
    expect(await pullItems(team.responsible)).toEqual([item]);
  });

  it("keeps the optional fields that an edit leaves out", async () => {
    const { id, fileUrl } = await createItem({
      code: "EN 206",
      fileUrl: await uploadFile(),
    });
    expect(await createItem({ id, title: "Renamed" })).toMatchObject({
      title: "Renamed",
      code: "EN 206",
      fileUrl,
    });
  });

  it("returns 409 for an edit made over a newer version", async () => {
    const { id, version } = await createItem();
    await createItem({ id, title: "First edit", baseVersion: version });

    expect(
      await putItem({ id, title: "Second edit", baseVersion: version }),
    ).toMatchObject({ status: 409, data: { code: "stale_version" } });
    expect(await pullItems()).toMatchObject([{ title: "First edit" }]);
  });

  it("accepts one of several simultaneous edits", async () => {
    const { id, version } = await createItem();
    const responses = await Promise.all(
      ["A", "B", "C"].map((title) =>
        putItem({ id, title, baseVersion: version }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  it("returns the stored item for a retry after a lost response", async () => {
    const fields = {
      id: randomUUID(),
      baseVersion: 0,
      fileUrl: await uploadFile(),
    };
    expect(await createItem(fields)).toEqual(await createItem(fields));
  });

  it.each([
    ["title", 300],
    ["body", 200_000],
  ])(
    "returns 400 and names the limit for a %s over %i characters",
    async (field, limit) => {
      expect(await putItem({ [field]: "x".repeat(limit + 1) })).toMatchObject({
        status: 400,
        data: { message: expect.stringContaining(String(limit)) },
      });
    },
  );

  it.each(["inspector", "responsible"])(
    "returns 403 for every change by the %s",
    async (role) => {
      const { id } = await createItem();
      const responses = await Promise.all([
        putLibraryItem(team[role], team.project.id, { id }),
        deleteLibraryItem(team[role], team.project.id, id),
        restoreItem(team[role], team.project.id, id),
        team[role].http.post(
          `/projects/${team.project.id}/library-items/starter-templates`,
          { language: "en" },
        ),
        uploadMedia(
          team[role],
          { projectId: team.project.id, kind: "attachment" },
          { bytes: Buffer.from("x") },
        ),
      ]);
      expect(responses.map(({ status }) => status)).toEqual([
        403, 403, 403, 403, 403,
      ]);
    },
  );
});

describe("deleting an item", () => {
  it("restores it with its content", async () => {
    const item = await createItem({ body: "Keep wet" });
    await deleteLibraryItem(team.manager, team.project.id, item.id);
    expect(await pullItems()).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);

    await restoreItem(team.manager, team.project.id, item.id);

    expect(await pullItems()).toMatchObject([
      { deletedAt: null, body: "Keep wet" },
    ]);
  });

  it("returns 409 for an edit that started before the deletion", async () => {
    const { id, version } = await createItem();
    await deleteLibraryItem(team.manager, team.project.id, id);
    expect(await putItem({ id, baseVersion: version })).toMatchObject({
      status: 409,
    });
  });

  it("leaves a note's citation as it was, after an edit too", async () => {
    const { id } = await createItem({ code: "EN 206", edition: "2013" });
    const note = await createNote(team.inspector, team.project.id);
    await applyOperations(team.inspector, team.project.id, [
      buildLinkSave(note.id, id),
    ]);

    await createItem({ id, title: "Renamed", edition: "2021" });
    await deleteLibraryItem(team.manager, team.project.id, id);

    const { noteLinks } = await pullRecords(team.inspector, team.project.id);
    expect(noteLinks).toMatchObject([
      { title: "Concrete cover", edition: "2013", deletedAt: null },
    ]);
  });
});

describe("attachments", () => {
  it.each([
    ["an accented", "Especificação Łódź.pdf"],
    ["a very long", `${"Łódź ".repeat(48)}x.pdf`],
  ])("serves a file with %s name intact", async (_, fileName) => {
    const bytes = randomBytes(50_000);
    const { fileUrl, file } = await createItem({
      fileUrl: await uploadFile({
        bytes,
        fileName,
        mimeType: "application/pdf",
      }),
    });

    const { data, headers } = await team.responsible.http.get(fileUrl, {
      responseType: "arraybuffer",
    });

    expect(file).toEqual({
      name: fileName,
      mimeType: "application/pdf",
      byteCount: 50_000,
    });
    expect(decodeURIComponent(headers["content-disposition"])).toContain(
      fileName,
    );
    expect(bytes.equals(data)).toBe(true);
  });

  it.each([
    ["page.html", "text/html"],
    ["drawing.svg", "image/svg+xml"],
  ])("serves %s as a download, never as a page", async (fileName, mimeType) => {
    const { headers } = await team.inspector.http.get(
      await uploadFile({ fileName, mimeType }),
    );
    expect({ ...headers }).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": expect.stringMatching(/^attachment/),
      "x-content-type-options": "nosniff",
    });
  });

  it("returns 413 and names the limit for a file over 50 MB", async () => {
    const { status, data } = await uploadMedia(
      team.manager,
      { projectId: team.project.id, kind: "attachment" },
      { bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) },
    );
    expect([status, data.message]).toEqual([
      413,
      expect.stringContaining("50 MB"),
    ]);
  });
});

it.each([
  ["en", "Crack in masonry"],
  ["es", "Grieta en fábrica"],
])(
  "adds the 20 starter templates in %s once",
  async (language, expectedTitle) => {
    const addTemplates = () =>
      team.manager.http.post(
        `/projects/${team.project.id}/library-items/starter-templates`,
        { language },
      );
    await Promise.all([addTemplates(), addTemplates()]);

    const titles = (await pullItems()).map(({ title }) => title);
    expect(titles).toHaveLength(20);
    expect(titles).toContain(expectedTitle);
  },
);
