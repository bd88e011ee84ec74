import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { runQuery } from "@chalkline/dev/database";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { requireSuccess } from "@chalkline/dev/testing/http";
import {
  createLibraryItem,
  uploadAttachment,
} from "@chalkline/dev/testing/library";
import {
  addPhoto,
  applyOperations,
  createJpeg,
  createNote,
  pullRecords,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { createProject } from "@chalkline/dev/testing/projects";
import { createTestReport, renderReport } from "@chalkline/dev/testing/reports";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server;
let manager;
const urls = {};
const filePaths = {};

const writeFileWithoutRow = (modifiedAt) => {
  const key = randomUUID();
  const filePath = path.join(
    server.dataDirectory,
    "media",
    key.slice(0, 2),
    key,
  );
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, "bytes");
  utimesSync(filePath, modifiedAt, modifiedAt);
  return filePath;
};

beforeAll(async () => {
  server = await startTestServer();
  manager = await server.signIn();
  const { id: projectId } = await createProject(manager);
  const uploadFile = async (kind, bytes) =>
    (await requireSuccess(uploadMedia(manager, { projectId, kind }, { bytes })))
      .url;
  const setLogo = async () =>
    (
      await requireSuccess(
        manager.http.patch(`/projects/${projectId}`, {
          logoUrl: await uploadFile("logo", await createJpeg()),
        }),
      )
    ).logoUrl;
  const deletePhoto = async ({ id, remoteUrl }) => {
    await applyOperations(manager, projectId, [
      { type: "photo.delete", payload: { id } },
    ]);
    return remoteUrl;
  };

  const forwardedNote = await createNote(manager, projectId, {
    severity: "urgent",
  });
  const forwardedPhoto = await addPhoto(manager, forwardedNote);
  urls["a replaced logo"] = await setLogo();
  urls["a replaced logo that a sent PDF shows"] = await setLogo();
  await requireSuccess(
    manager.http.post(`/notes/${forwardedNote.id}/forward`, {
      id: randomUUID(),
      channels: ["email"],
      recipients: [{ email: "site@example.com" }],
    }),
  );
  urls["a sent PDF"] = await waitUntil(
    async () => (await pullRecords(manager, projectId)).dispatches[0].pdfUrl,
    60_000,
  );
  urls["a deleted photo that a sent PDF shows"] =
    await deletePhoto(forwardedPhoto);
  urls["a report's PDF"] = await renderReport(
    manager,
    (
      await createTestReport(manager, projectId, {
        noteIds: [forwardedNote.id],
      })
    ).id,
  );

  const note = await createNote(manager, projectId);
  urls["the project's logo"] = await setLogo();
  urls["a note's photo"] = (await addPhoto(manager, note)).remoteUrl;
  urls["a deleted photo"] = await deletePhoto(await addPhoto(manager, note));
  urls["a chat attachment"] = (
    await sendChatMessage(server.url, manager, {
      chatId: projectId,
      text: "",
      pdfUrl: await uploadFile("pdf", Buffer.from("%PDF-1.7")),
    })
  ).pdfUrl;
  urls["an attachment that no item cites"] = await uploadFile(
    "attachment",
    Buffer.from("text"),
  );
  const item = await createLibraryItem(manager, projectId, {
    fileUrl: await uploadAttachment(manager, projectId, {
      bytes: Buffer.from("text"),
    }),
  });
  await requireSuccess(
    manager.http.delete(`/projects/${projectId}/library-items/${item.id}`),
  );
  urls["a deleted library item's attachment"] = item.fileUrl;
  filePaths.recent = writeFileWithoutRow(new Date());
  filePaths.olderThanDatabase = writeFileWithoutRow(new Date("2020-01-01"));

  await server.setClock(new Date(Date.now() + 31 * 86_400_000));
  const { id: jobId } = await requireSuccess(
    server.http.post("/dev/jobs/delete-unused-media"),
  );
  await waitUntil(
    async () =>
      (
        await runQuery(
          server.databaseUrl,
          "select from pgboss.job where id = $1 and state = 'completed'",
          [jobId],
        )
      ).length,
  );
});
afterAll(() => server.stop());

it.each([
  "a note's photo",
  "the project's logo",
  "a chat attachment",
  "a deleted library item's attachment",
  "a sent PDF",
  "a report's PDF",
  "a deleted photo that a sent PDF shows",
  "a replaced logo that a sent PDF shows",
])("keeps %s", async (description) => {
  expect((await manager.http.get(urls[description])).status).toBe(200);
});

it.each([
  "a deleted photo",
  "a replaced logo",
  "an attachment that no item cites",
])("deletes %s", async (description) => {
  expect((await manager.http.get(urls[description])).data.message).toMatch(
    /^media .* does not exist/,
  );
});

it("deletes a file that has no row", () => {
  expect(existsSync(filePaths.recent)).toBe(false);
});

it("keeps a file that is older than every row of this database", () => {
  expect(existsSync(filePaths.olderThanDatabase)).toBe(true);
});
