import { randomUUID } from "node:crypto";
import { createApi, emptyResponseSchema } from "@chalkline/common/client/api";
import { RefusalError, TransientError } from "@chalkline/common/client/errors";
import { isSaveEntry } from "@chalkline/common/client/outbox/entries";
import { applyOperations, createNote } from "../testing/notes";
import { buildNoteUpdate, buildStatusChange } from "../testing/operations";
import {
  getOutboxEntries,
  getPhoneNote,
  getPhoneSyncState,
  preparePhotos,
  saveEdit,
  saveNewNote,
  saveStatus,
} from "../testing/phoneNotes";
import { waitUntil } from "../testing/waitUntil";
import {
  image,
  pauseUploads,
  phone,
  pullProject,
  runOffline,
  team,
  waitForEmptyOutbox,
} from "./support/site";

const getFirstSave = () => getOutboxEntries(phone).filter(isSaveEntry)[0]!;

describe("a rejected note", () => {
  let noteId: string;

  beforeEach(async () => {
    await team.changeRole("inspector", "responsible");
    noteId = await saveNewNote(phone, {}, [image]);
    await waitUntil(() => getPhoneSyncState(phone, noteId) === "failed");
    await saveEdit(phone, noteId, { title: "Edited" });
  });

  it("holds back its later edit", async () => {
    await phone.client.syncNow();

    expect(getOutboxEntries(phone)).toMatchObject([
      { failure: { code: "forbidden" } },
      { failure: null },
    ]);
  });

  it("syncs with its photo and edit after Retry", async () => {
    await team.changeRole("inspector", "inspector");
    await phone.client.retryEntry(getFirstSave().sequence);
    await waitForEmptyOutbox();

    expect(await pullProject()).toMatchObject({
      notes: [{ title: "Edited" }],
      notePhotos: [{ remoteUrl: expect.any(String) }],
    });
  });

  it("is deleted with its photo and edit by Discard", async () => {
    const { sequence, photoFiles } = getFirstSave();
    await phone.client.discardEntry(sequence);

    expect(getOutboxEntries(phone)).toEqual([]);
    expect(getPhoneNote(phone, noteId)).toBeUndefined();
    expect(
      await phone.device.files.getByteCount(photoFiles[0]!.path),
    ).toBeNull();
  });
});

describe("a rejected status change", () => {
  let noteId: string;

  beforeEach(async () => {
    noteId = (
      await createNote(team.inspector, team.project.id, {
        assigneeId: team.inspector.id,
      })
    ).id;
    await phone.client.refresh();
    await applyOperations(team.manager, team.project.id, [
      buildNoteUpdate(noteId, { assigneeId: team.responsible.id }),
    ]);
  });

  it("is not shown, and blocks no edit of the note", async () => {
    await saveStatus(phone, noteId, "in_progress");
    await phone.client.syncNow();
    await saveEdit(phone, noteId, { title: "Edited" });
    await phone.client.syncNow();

    expect(getOutboxEntries(phone)).toMatchObject([
      { failure: { code: "transition_forbidden" } },
    ]);
    expect(getPhoneNote(phone, noteId)).toMatchObject({
      title: "Edited",
      status: "open",
    });
  });

  it("leaves no photo without bytes when it is discarded during the upload", async () => {
    phone.device.link.setFaults([{ mode: "status", route: "POST /media" }]);
    const { operations, photoFiles } = await preparePhotos(phone, noteId, [
      image,
    ]);
    await phone.client.saveNote({
      noteId,
      photoFiles,
      operations: [
        ...operations,
        buildStatusChange(noteId, "open", "in_progress"),
      ],
    });
    await phone.client.syncNow();

    await phone.client.discardEntry(getFirstSave().sequence);
    await waitForEmptyOutbox();

    expect((await pullProject()).notePhotos).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });
});

describe("one operation that fails its whole batch", () => {
  it.each([
    {
      cause: "400",
      error: new RefusalError({ code: "invalid_request", message: "" }, 400),
      expectedState: "failed",
    },
    {
      cause: "413",
      error: new RefusalError({ code: "too_large", message: "" }, 413),
      expectedState: "failed",
    },
    {
      cause: "500",
      error: new TransientError("server_error", "", 500),
      expectedState: "pending",
    },
    {
      cause: "a timeout",
      error: new TransientError("timeout", ""),
      expectedState: "pending",
    },
  ])(
    "with $cause is $expectedState, and the others sync",
    async ({ error, expectedState }) => {
      const noteIds = await runOffline(() =>
        Promise.all(Array.from({ length: 8 }, () => saveNewNote(phone))),
      );
      const failingId = noteIds[2]!;
      const { api } = phone.session;
      const { request } = api;
      jest
        .spyOn(api, "request")
        .mockImplementation((options) =>
          JSON.stringify(options.body ?? {}).includes(failingId)
            ? Promise.reject(error)
            : request(options),
        );

      await waitUntil(async () => {
        await phone.client.syncNow();
        return getOutboxEntries(phone).length === 1;
      });

      expect(getPhoneSyncState(phone, failingId)).toBe(expectedState);
      expect((await pullProject()).notes).toHaveLength(7);
    },
  );
});

describe("a reply that is not the server's", () => {
  it.each([400, 401, 403, 404, 429, 502])(
    "with status %d fails nothing and clears nothing",
    async (status) => {
      phone.device.link.setFaults([{ mode: "status", status }]);
      const id = await saveNewNote(phone);
      await phone.client.syncNow();

      expect(getPhoneSyncState(phone, id)).toBe("pending");
      expect(phone.client.store.getState()).toMatchObject({
        activeProjectId: team.project.id,
        isOnline: false,
      });
    },
  );
});

describe("photo uploads", () => {
  it("run two at a time, those of a forwarded note first", async () => {
    const { listPhotoIds, resumeUploads } = pauseUploads();
    const noteId = await runOffline(async () => {
      await saveNewNote(phone, {}, [image, image]);
      const id = await saveNewNote(phone, { severity: "urgent" }, [
        image,
        image,
      ]);
      await phone.client.enqueueRequest({
        kind: "forward",
        projectId: team.project.id,
        noteId: id,
        title: "",
        request: {
          id: randomUUID(),
          channels: ["email"],
          recipients: [{ userId: team.manager.id }],
        },
      });
      return id;
    });
    phone.device.link.setFaults([{ mode: "status", route: "POST /notes" }]);
    void phone.client.syncNow();
    await waitUntil(() => listPhotoIds().length >= 2);
    const startedIds = listPhotoIds();
    resumeUploads();

    const photos = phone.client.store
      .getState()
      .records.getByNote("notePhotos", noteId);
    expect(startedIds.sort()).toEqual(photos.map(({ id }) => id).sort());
  });

  it("run one at a time after a timeout", async () => {
    const spy = jest
      .spyOn(phone.session.api, "upload")
      .mockRejectedValue(new TransientError("timeout", ""));
    await saveNewNote(phone, {}, [image, image]);
    await phone.client.syncNow();
    spy.mockRestore();
    const activeCounts: number[] = [];
    phone.client.outbox.store.subscribe(({ uploadProgress }) =>
      activeCounts.push(uploadProgress.size),
    );
    await waitForEmptyOutbox();

    expect(Math.max(...activeCounts)).toBe(1);
  });

  it("fail alone when the server refuses the bytes", async () => {
    await saveNewNote(phone, {}, [Buffer.from("not a JPEG"), image]);
    await phone.client.syncNow();

    expect(getOutboxEntries(phone)).toMatchObject([
      { failure: { code: "invalid_image" }, photoFiles: [{ isRefused: true }] },
    ]);
  });
});

it("queues nothing when the storage is full", async () => {
  phone.device.storage.isFull = true;

  await expect(saveNewNote(phone)).rejects.toMatchObject({
    code: "storage_failed",
  });
  expect(phone.client.store.getState().records.getAll("notes")).toEqual([]);
});

it("ends a JSON call without a reply as a timeout", async () => {
  const { apiUrl, uploadFile, link } = phone.device;
  link.setFaults([{ mode: "delay", delayMs: 600_000 }]);
  const api = createApi({ baseUrl: apiUrl, uploadFile, timeoutMs: 20 });

  await expect(
    api.request({
      method: "GET",
      path: "/health",
      schema: emptyResponseSchema,
    }),
  ).rejects.toMatchObject({ code: "timeout" });
});

it("starts and syncs the other entries when a stored one is damaged", async () => {
  phone.device.setOnline(false);
  await saveNewNote(phone, { title: "Intact" });
  await phone.device.storage.setItem(
    `outbox/${phone.session.userId}/000000000099`,
    '{"kind":',
  );

  await phone.restart();
  phone.device.setOnline(true);
  await phone.client.syncNow();

  expect(phone.device.reportedErrors.splice(0)).toHaveLength(1);
  expect((await pullProject()).notes).toMatchObject([{ title: "Intact" }]);
});
