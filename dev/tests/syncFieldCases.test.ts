import { buildNoteCreate, applyOperations, createNote } from "../testing/notes";
import { buildNoteUpdate, getNoteVersions } from "../testing/operations";
import {
  getOutboxEntries,
  getPhoneNote,
  getPhoneSyncState,
  preparePhotos,
  saveEdit,
  saveNewNote,
  saveStatus,
} from "../testing/phoneNotes";
import { createProject } from "../testing/projects";
import { waitUntil } from "../testing/waitUntil";
import {
  countRequests,
  image,
  pauseUploads,
  phone,
  pullProject,
  runOffline,
  server,
  team,
  waitForEmptyOutbox,
} from "./support/site";

const YEAR_MS = 365 * 86_400_000;

const countUploadedPhotos = async () =>
  (await pullProject()).notePhotos.filter(({ remoteUrl }) => remoteUrl).length;

const saveNotes = async (noteCount: number, body = "") => {
  for (let index = 0; index < noteCount; index += 1)
    await saveNewNote(phone, { title: `Note ${index}`, body });
};

it("field case 1: a lost reply leaves one note after the retry", async () => {
  phone.device.link.setFaults([
    { mode: "dropResponse", route: "POST /sync", count: 1 },
  ]);
  const id = await saveNewNote(phone);
  await waitForEmptyOutbox();

  expect(countRequests("POST /sync")).toBe(2);
  expect(await pullProject()).toMatchObject({
    notes: [{ id }],
    statusChanges: [{ to: "open" }],
  });
  expect(getPhoneNote(phone, id)?.noteNumber).toBe(1);
});

it("field case 2: a double tap on Save and a failed upload leave one note with all its photos", async () => {
  phone.device.link.setFaults([
    { mode: "status", route: "POST /media", skipCount: 1, count: 1 },
  ]);
  const creation = buildNoteCreate();
  const noteId = creation.payload.id;
  const { operations, photoFiles } = await preparePhotos(phone, noteId, [
    image,
    image,
    image,
  ]);
  const save = { noteId, operations: [creation, ...operations], photoFiles };

  await Promise.all([phone.client.saveNote(save), phone.client.saveNote(save)]);
  await waitForEmptyOutbox();

  expect((await pullProject()).notes).toHaveLength(1);
  expect(await countUploadedPhotos()).toBe(3);
  expect(countRequests("POST /media")).toBe(4);
});

it("field case 3: a note is pending until its third photo is uploaded", async () => {
  phone.device.link.setFaults([
    { mode: "dropRequest", route: "POST /media", skipCount: 2 },
  ]);
  const id = await saveNewNote(phone, {}, [image, image, image]);
  await phone.client.syncNow();
  expect([await countUploadedPhotos(), getPhoneSyncState(phone, id)]).toEqual([
    2,
    "pending",
  ]);

  phone.device.link.setFaults([]);
  await phone.client.syncNow();
  expect([await countUploadedPhotos(), getPhoneSyncState(phone, id)]).toEqual([
    3,
    "synced",
  ]);
});

it("field case 4: a note saved during an upload syncs without waiting for it", async () => {
  const { listPhotoIds, resumeUploads } = pauseUploads();
  const firstId = await saveNewNote(phone, {}, [image]);
  await waitUntil(() => listPhotoIds().length === 1);

  const secondId = await saveNewNote(phone, {}, [image]);
  await waitUntil(() => getPhoneNote(phone, secondId)?.noteNumber);
  expect(getPhoneSyncState(phone, firstId)).toBe("pending");

  resumeUploads();
  await waitForEmptyOutbox();
  expect(await countUploadedPhotos()).toBe(2);
});

it("field case 5: a 503 and a Wi-Fi login page leave everything queued", async () => {
  await runOffline(() => saveNewNote(phone, {}, [image]));
  const expectedEntries = getOutboxEntries(phone);

  for (const mode of ["status", "loginPage"] as const) {
    phone.device.link.setFaults([{ mode }]);
    expect(await phone.client.syncNow()).toBe(false);
    expect(getOutboxEntries(phone)).toEqual(expectedEntries);
  }

  phone.device.link.setFaults([]);
  await phone.client.syncNow();
  expect(await countUploadedPhotos()).toBe(1);
});

it("field case 6: offline create, edit, start and resolve reach the server in order", async () => {
  await runOffline(async () => {
    const id = await saveNewNote(phone);
    await saveEdit(phone, id, {
      title: "Edited",
      assigneeId: team.inspector.id,
    });
    await saveStatus(phone, id, "in_progress");
    await saveStatus(phone, id, "resolved");
  });
  await phone.client.syncNow();

  const { notes, statusChanges } = await pullProject();
  expect(notes).toMatchObject([{ title: "Edited", status: "resolved" }]);
  expect(
    statusChanges.sort((a, b) => a.version - b.version).map(({ to }) => to),
  ).toEqual(["open", "in_progress", "resolved"]);
});

it("field case 7: the rejection of the first of 20 notes blocks no other", async () => {
  const otherProject = await createProject(team.manager);
  const { id } = await createNote(team.manager, otherProject.id);
  await runOffline(async () => {
    await saveNewNote(phone, { id, body: "Typed on site" });
    await saveNotes(19);
  });
  await phone.client.syncNow();

  expect((await pullProject()).notes).toHaveLength(19);
  expect(getOutboxEntries(phone)).toMatchObject([
    { noteId: id, failure: { code: "id_in_use" } },
  ]);
  expect(getPhoneNote(phone, id)?.body).toBe("Typed on site");
});

it("field case 8: a clock that is a year ahead does not win a conflict", async () => {
  const { id } = await createNote(team.inspector, team.project.id, {
    createdAt: "2026-01-05T08:00:00Z",
  });
  await phone.client.refresh();
  await runOffline(async () => {
    phone.device.clockOffsetMs = YEAR_MS - 60_000;
    await saveEdit(phone, id, { title: "Inspector" });
    phone.device.clockOffsetMs = YEAR_MS;
    await applyOperations(team.manager, team.project.id, [
      buildNoteUpdate(id, { title: "Manager" }),
    ]);
  });
  await phone.client.syncNow();

  expect(getPhoneNote(phone, id)?.title).toBe("Manager");
  expect((await getNoteVersions(team.manager, id)).at(-1)).toMatchObject({
    title: "Inspector",
    reason: "conflict",
  });
});

it("field case 9: an edit made during a slow pull stays, pending", async () => {
  const id = await saveNewNote(phone);
  await waitForEmptyOutbox();
  await applyOperations(team.manager, team.project.id, [
    buildNoteUpdate(id, { title: "Manager", body: "Manager" }),
  ]);
  phone.device.link.setFaults([
    { mode: "delay", route: "GET /sync", delayMs: 100 },
    { mode: "status", route: "POST /sync" },
  ]);

  const pull = phone.client.refresh();
  await saveEdit(phone, id, { title: "Inspector" });
  await pull;

  expect(getPhoneNote(phone, id)).toMatchObject({
    title: "Inspector",
    body: "Manager",
  });
  expect(getPhoneSyncState(phone, id)).toBe("pending");
});

it("field case 10: pending notes survive a 401, hidden from another account", async () => {
  await runOffline(async () => {
    await saveNotes(5);
    await team.inspector.http.post("/auth/logout");
  });
  await phone.client.syncNow();
  await waitUntil(() => phone.runtime.store.getState().isSessionExpired);

  await phone.signIn(team.manager, team.project.id);
  await phone.client.syncNow();
  expect(getOutboxEntries(phone)).toEqual([]);
  expect(phone.client.store.getState().records.getAll("notes")).toEqual([]);

  await phone.runtime.signOut();
  await phone.signIn(
    await server.signIn({ email: team.inspector.email }),
    team.project.id,
  );
  await waitForEmptyOutbox();
  await phone.client.refresh();
  expect((await phone.client.readRecords(team.project.id)).notes).toHaveLength(
    5,
  );
});

it("field case 13: queued photos upload after an upgrade moves the documents directory", async () => {
  await runOffline(async () => {
    await saveNewNote(phone, {}, [image, image]);
    await phone.device.simulateUpgrade();
    await phone.restart();
  });
  await phone.client.syncNow();

  expect(await countUploadedPhotos()).toBe(2);
});

it("field case 15: 5,000 queued notes survive a restart in a store with a 2 MB entry limit", async () => {
  await runOffline(async () => {
    await saveNotes(5_000, "x".repeat(600));
    await phone.restart();
    expect(getOutboxEntries(phone)).toHaveLength(5_000);
  });
  await phone.client.syncNow();

  const { notes } = await pullProject();
  expect(
    notes.filter(
      ({ title, noteNumber }) => title === `Note ${Number(noteNumber) - 1}`,
    ),
  ).toHaveLength(5_000);
});
