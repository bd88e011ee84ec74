import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { getStatusHistory } from "@chalkline/common/rules/noteState";
import { createBackup } from "../testing/backup";
import { buildLinkSave, createLibraryItem } from "../testing/library";
import {
  addPhoto,
  applyOperations,
  buildPhotoSave,
  createNote,
  pullRecords,
} from "../testing/notes";
import { buildNoteUpdate, buildStatusChange } from "../testing/operations";
import { startTestPhone } from "../testing/phone";
import {
  getOutboxEntries,
  saveEdit,
  saveNewNote,
  saveStatus,
} from "../testing/phoneNotes";
import { createTeam } from "../testing/projects";
import { startTestServer } from "../testing/server";
import { waitUntil } from "../testing/waitUntil";

/** The inspector changes notes after a backup, which is then restored. */
const runScenario = async () => {
  const server = await startTestServer();
  const { project, manager, inspector, responsible } = await createTeam(server);
  const addNote = (assigneeId?: string) =>
    createNote(inspector, project.id, { assigneeId });
  const edited = await addNote();
  const contested = await addNote();
  const resolved = await addNote(inspector.id);
  const closed = await addNote(responsible.id);
  const photo = await addPhoto(inspector, edited);
  const item = await createLibraryItem(manager, project.id);
  const phone = await startTestPhone(server.url);
  await phone.signIn(inspector, project.id);

  const restoreBackup = await createBackup(server);

  const resolveAsAssignee = () =>
    applyOperations(responsible, project.id, [
      buildStatusChange(closed.id, "open", "in_progress"),
      buildStatusChange(closed.id, "in_progress", "resolved"),
    ]);
  await resolveAsAssignee();
  await phone.client.refresh();
  await saveStatus(phone, closed.id, "closed");
  await saveEdit(phone, edited.id, { body: "Now 3 mm wide" });
  await phone.client.saveNote({
    noteId: edited.id,
    operations: [
      buildPhotoSave(edited.id, {
        id: photo.id,
        caption: "From below",
        updatedAt: new Date().toISOString(),
      }),
      buildLinkSave(edited.id, item.id),
    ],
  });
  await saveEdit(phone, contested.id, { title: "Before the restore" });
  await saveStatus(phone, resolved.id, "in_progress");
  await saveStatus(phone, resolved.id, "resolved", "Sealed");
  await saveEdit(phone, resolved.id, { assigneeId: responsible.id });
  const lostId = await saveNewNote(phone, { assigneeId: inspector.id });
  await saveStatus(phone, lostId, "in_progress");
  await phone.client.syncNow();
  await phone.client.refresh();

  phone.device.setOnline(false);
  await restoreBackup();
  await applyOperations(manager, project.id, [
    buildNoteUpdate(contested.id, { title: "After the restore" }),
  ]);
  phone.device.setOnline(true);
  await waitUntil(phone.client.refresh);
  await phone.client.syncNow();

  const pullIndex = async () =>
    createRecordIndex(await pullRecords(manager, project.id));
  const index = await pullIndex();
  const remainingEntries = getOutboxEntries(phone);

  await resolveAsAssignee();
  for (const { sequence } of remainingEntries)
    await phone.client.retryEntry(sequence);
  await phone.client.syncNow();

  const indexAfterRetry = await pullIndex();
  await phone.dispose();
  await server.stop();
  return {
    edited,
    contested,
    resolved,
    closed,
    lostId,
    index,
    remainingEntries,
    indexAfterRetry,
  };
};

let result: Awaited<ReturnType<typeof runScenario>>;

beforeAll(async () => {
  result = await runScenario();
});

describe("after a restore, the phone sends again its user's", () => {
  it("edit of a note", () => {
    expect(result.index.get("notes", result.edited.id)?.body).toBe(
      "Now 3 mm wide",
    );
  });

  it("caption of a photo", () => {
    expect(
      result.index.getByNote("notePhotos", result.edited.id),
    ).toMatchObject([{ caption: "From below" }]);
  });

  it("link", () => {
    expect(result.index.getByNote("noteLinks", result.edited.id)).toHaveLength(
      1,
    );
  });

  it("status changes, ahead of the reassignment that followed them", () => {
    expect(getStatusHistory(result.index, result.resolved.id)).toMatchObject([
      { to: "open" },
      { to: "in_progress" },
      { to: "resolved", comment: "Sealed" },
    ]);
  });

  it("status change of a lost note", () => {
    expect(result.index.get("notes", result.lostId)?.status).toBe(
      "in_progress",
    );
  });
});

it("keeps an edit that was made after the restore", () => {
  expect(result.index.get("notes", result.contested.id)?.title).toBe(
    "After the restore",
  );
});

describe("a status change that follows another user's lost one", () => {
  it("is the only entry that fails", () => {
    expect(result.remainingEntries).toMatchObject([
      { noteId: result.closed.id, failure: { code: "status_changed" } },
    ]);
  });

  it("is applied by Retry once the earlier one is back", () => {
    expect(result.indexAfterRetry.get("notes", result.closed.id)?.status).toBe(
      "closed",
    );
  });
});
