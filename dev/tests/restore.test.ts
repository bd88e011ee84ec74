import { randomUUID } from "node:crypto";
import { createApi } from "@chalkline/common/client/api";
import { createMemoryReplica } from "@chalkline/common/client/memoryReplica";
import { createReplicaClient } from "@chalkline/common/client/replicaClient";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { createBackup } from "../testing/backup";
import { createLibraryItem } from "../testing/library";
import {
  applyOperations,
  createJpeg,
  createNote,
  pullRecords,
} from "../testing/notes";
import { buildNoteUpdate } from "../testing/operations";
import { startTestPhone } from "../testing/phone";
import {
  getOutboxEntries,
  getPhoneSyncState,
  preparePhotos,
  saveEdit,
  saveNewNote,
} from "../testing/phoneNotes";
import { createStage, createTeam } from "../testing/projects";
import { sortRecords } from "../testing/records";
import { startTestServer } from "../testing/server";
import { waitUntil } from "../testing/waitUntil";

/** Works before and after a backup, restores it, and lets the clients recover. */
const runScenario = async () => {
  const server = await startTestServer();
  const { project, manager, inspector } = await createTeam(server);
  const image = await createJpeg();
  const phone = await startTestPhone(server.url);
  const { device } = phone;
  const webClient = createReplicaClient({
    api: createApi({
      baseUrl: server.url,
      token: manager.session.token,
      uploadFile: device.uploadFile,
    }),
    userId: manager.id,
    replica: createMemoryReplica(),
    createSocket: device.createSocket,
    onError: device.reportError,
  });
  await phone.signIn(inspector, project.id);
  const item = await createLibraryItem(manager, project.id);
  const backedUpId = await saveNewNote(phone, { title: "In the backup" }, [
    image,
  ]);
  await phone.client.syncNow();

  const restoreBackup = await createBackup(server);

  const stage = await createStage(manager, project.id, { name: "Roof" });
  const foreignId = (await createNote(manager, project.id)).id;
  await applyOperations(manager, project.id, [
    buildNoteUpdate(backedUpId, { title: "Edited after the backup" }),
  ]);
  await phone.client.refresh();
  const lostId = await saveNewNote(phone, { stageId: stage.id }, [image]);
  await saveEdit(phone, lostId, { body: "Latest text" });
  await phone.client.saveNote({
    noteId: lostId,
    operations: [
      {
        type: "link.save",
        payload: {
          id: randomUUID(),
          noteId: lostId,
          libraryItemId: item.id,
          clause: "4.2",
        },
      },
    ],
  });
  await phone.client.saveNote({
    noteId: backedUpId,
    ...(await preparePhotos(phone, backedUpId, [image])),
  });
  const voidedId = await saveNewNote(phone);
  await saveEdit(phone, voidedId, { isVoided: true });
  await phone.client.syncNow();
  device.link.setFaults([{ mode: "status", route: "POST /media" }]);
  const uploadingId = await saveNewNote(phone, {}, [image]);
  await phone.client.syncNow();
  await webClient.openProject(project.id);
  await webClient.refresh();

  device.setOnline(false);
  await saveEdit(phone, lostId, { title: "Pending edit" });
  const pendingId = await saveNewNote(phone, { stageId: stage.id });
  await restoreBackup();

  // The outbox reaches the restored server before any pull does.
  device.link.setFaults([{ mode: "status", route: "GET /sync" }]);
  device.setOnline(true);
  const laterId = await saveNewNote(phone);
  await waitUntil(async () => {
    await phone.client.syncNow();
    return getPhoneSyncState(phone, uploadingId) === "failed";
  });
  const notesBeforePull = (await pullRecords(manager, project.id)).notes;

  // The first recovery fails halfway, and the app is ended.
  device.link.setFaults([]);
  device.storage.isFull = true;
  await waitUntil(
    async () =>
      !(await phone.client.refresh()) && device.reportedErrors.length > 0,
  );
  device.storage.isFull = false;
  await phone.restart();
  await waitUntil(
    async () =>
      (await phone.client.syncNow()) && getOutboxEntries(phone).length === 0,
  );
  await phone.client.refresh();
  await waitUntil(webClient.refresh);

  const records = await pullRecords(manager, project.id);
  const index = createRecordIndex(records);
  const downloadPhotos = (noteId: string) =>
    Promise.all(
      index.getByNote("notePhotos", noteId).map(
        async ({ remoteUrl }) =>
          (
            await manager.http.get(String(remoteUrl), {
              responseType: "arraybuffer",
            })
          ).data,
      ),
    );
  const noteIds = {
    backedUpId,
    foreignId,
    lostId,
    voidedId,
    uploadingId,
    pendingId,
    laterId,
  };
  return {
    ...noteIds,
    server,
    project,
    phone,
    webClient,
    image,
    records,
    index,
    downloadPhotos,
    notesBeforePull,
  };
};

let result: Awaited<ReturnType<typeof runScenario>>;

beforeAll(async () => {
  result = await runScenario();
});
afterAll(async () => {
  await Promise.all([result.webClient.stop(), result.phone.dispose()]);
  await result.server.stop();
});

describe("after a restore from backup", () => {
  it("the server has the backup's version of a note", () => {
    expect(result.index.get("notes", result.backedUpId)?.title).toBe(
      "In the backup",
    );
  });

  it("a note has its photo from the backup and the one that the phone sent again", async () => {
    expect(await result.downloadPhotos(result.backedUpId)).toEqual([
      result.image,
      result.image,
    ]);
  });

  it("a lost note returns with its latest text, photo and link", async () => {
    const { index, lostId, image } = result;

    expect(index.get("notes", lostId)?.body).toBe("Latest text");
    expect(index.getByNote("noteLinks", lostId)).toMatchObject([
      { clause: "4.2" },
    ]);
    expect(await result.downloadPhotos(lostId)).toEqual([image]);
  });

  it("a voided note returns voided", () => {
    expect(result.index.get("notes", result.voidedId)?.isVoided).toBe(true);
  });

  it("an edit that was queued before the pull is applied", () => {
    expect(result.index.get("notes", result.lostId)?.title).toBe(
      "Pending edit",
    );
  });

  it("a photo whose metadata was lost during its upload arrives", async () => {
    expect(await result.downloadPhotos(result.uploadingId)).toEqual([
      result.image,
    ]);
  });

  it("a note is saved without a stage that the backup lacks", () => {
    expect(result.index.get("notes", result.pendingId)).toMatchObject({
      stageId: null,
    });
  });

  it("the server accepts no operation before the phone's pull", () => {
    expect(result.notesBeforePull).toMatchObject([{ id: result.backedUpId }]);
  });

  it("a note that was queued before the pull exists once", () => {
    expect(
      result.index.getByNote("statusChanges", result.laterId),
    ).toHaveLength(1);
  });

  it("the phone does not send another user's note", () => {
    expect(result.index.get("notes", result.foreignId)).toBeUndefined();
  });

  it("the phone's replica equals the server", async () => {
    const { phone, project, records } = result;

    expect(sortRecords(await phone.client.readRecords(project.id))).toEqual(
      sortRecords(records),
    );
  });

  it.each(["phone", "web client"])(
    "the %s shows the server's notes, despite their lower versions",
    (name) => {
      const { store } =
        name === "phone" ? result.phone.client : result.webClient;

      expect(new Set(store.getState().records.getAll("notes"))).toEqual(
        new Set(result.records.notes),
      );
    },
  );
});
