import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { getStatusHistory } from "@chalkline/common/rules/noteState";
import type { Annotation } from "@chalkline/common/schemas/annotations";
import { createBackup } from "../testing/backup";
import { buildLinkSave, createLibraryItem } from "../testing/library";
import {
  addPhoto,
  applyOperations,
  buildPhotoSave,
  createNote,
  pullRecords,
} from "../testing/notes";
import { buildNoteUpdate } from "../testing/operations";
import { startTestPhone } from "../testing/phone";
import {
  getOutboxEntries,
  saveEdit,
  saveNewNote,
  saveStatus,
} from "../testing/phoneNotes";
import { createStage, createTeam } from "../testing/projects";
import { startTestServer } from "../testing/server";
import { waitUntil } from "../testing/waitUntil";

const ARROW: Annotation = {
  type: "arrow",
  points: [
    [0, 0],
    [1, 1],
  ],
};

/** The inspector changes notes after a backup, which is then restored. */
const runScenario = async () => {
  const server = await startTestServer();
  const { project, manager, inspector, responsible } = await createTeam(server);
  const addNote = (assigneeId?: string) =>
    createNote(inspector, project.id, { assigneeId });
  const edited = await addNote();
  const contested = await addNote();
  const resolved = await addNote(inspector.id);
  const unvoided = await addNote();
  const stage = await createStage(manager, project.id, { name: "Slab" });
  const moved = await createNote(inspector, project.id, { stageId: stage.id });
  const markedPhoto = await addPhoto(inspector, contested);
  const photo = await addPhoto(inspector, edited);
  const item = await createLibraryItem(manager, project.id);
  const phone = await startTestPhone(server.url);
  await phone.signIn(inspector, project.id);

  const restoreBackup = await createBackup(server);

  const lostStage = await createStage(manager, project.id, {
    code: "9",
    name: "Roof",
  });
  await phone.client.refresh();
  await saveEdit(phone, moved.id, { stageId: lostStage.id });
  await saveEdit(phone, unvoided.id, { isVoided: true });
  await phone.client.saveNote({
    noteId: contested.id,
    operations: [
      buildPhotoSave(contested.id, {
        id: markedPhoto.id,
        annotations: [ARROW],
        updatedAt: new Date().toISOString(),
      }),
    ],
  });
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
  await saveEdit(phone, lostId, { assigneeId: responsible.id });
  await phone.client.syncNow();
  await phone.client.refresh();

  phone.device.setOnline(false);
  await saveEdit(phone, unvoided.id, { isVoided: false });
  await restoreBackup();
  await applyOperations(manager, project.id, [
    buildNoteUpdate(contested.id, { title: "After the restore" }),
    buildPhotoSave(contested.id, {
      id: markedPhoto.id,
      caption: "After the restore",
      updatedAt: new Date().toISOString(),
    }),
  ]);
  // The outbox reaches the restored server before any pull does.
  phone.device.link.setFaults([{ mode: "status", route: "GET /sync" }]);
  phone.device.setOnline(true);
  await phone.client.syncNow();
  phone.device.link.setFaults([]);
  await waitUntil(phone.client.refresh);
  await waitUntil(phone.client.syncNow);

  const index = createRecordIndex(await pullRecords(manager, project.id));
  const remainingEntries = getOutboxEntries(phone);
  await phone.dispose();
  await server.stop();
  const notes = { edited, contested, resolved, unvoided, moved };
  return { ...notes, lostId, responsible, index, remainingEntries };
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

  it("status change and reassignment of a lost note", () => {
    expect(result.index.get("notes", result.lostId)).toMatchObject({
      status: "in_progress",
      assigneeId: result.responsible.id,
    });
  });
});

describe("what the phone sends again", () => {
  it("leaves nothing in the outbox", () => {
    expect(result.remainingEntries).toEqual([]);
  });

  it("keeps a title that was set after the restore", () => {
    expect(result.index.get("notes", result.contested.id)?.title).toBe(
      "After the restore",
    );
  });

  it("adds markup beside a caption that was set after the restore", () => {
    expect(
      result.index.getByNote("notePhotos", result.contested.id),
    ).toMatchObject([{ caption: "After the restore", annotations: [ARROW] }]);
  });

  it("precedes a queued edit that undoes it", () => {
    expect(result.index.get("notes", result.unvoided.id)?.isVoided).toBe(false);
  });

  it("keeps the backup's stage when the later one is lost", () => {
    expect(result.index.get("notes", result.moved.id)?.stageId).toBe(
      result.moved.stageId,
    );
  });
});
