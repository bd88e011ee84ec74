import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { getStatusHistory } from "@chalkline/common/rules/noteState";
import type { Status } from "@chalkline/common/schemas/records/notes";
import { createBackup } from "../testing/backup";
import { buildLinkSave, createLibraryItem } from "../testing/library";
import { createNote, pullRecords } from "../testing/notes";
import { startTestPhone, type TestPhone } from "../testing/phone";
import {
  getOutboxEntries,
  saveEdit,
  saveNewNote,
  saveStatus,
} from "../testing/phoneNotes";
import { createTeam } from "../testing/projects";
import { startTestServer } from "../testing/server";
import type { TestUser } from "../testing/serverControl";
import { waitUntil } from "../testing/waitUntil";

const reconnectPhone = async ({ device, client }: TestPhone) => {
  device.setOnline(true);
  await waitUntil(client.refresh);
  await waitUntil(client.syncNow);
};

/** Three phones build on each other's work after a backup, and reconnect in the reverse order. */
const runScenario = async () => {
  const server = await startTestServer();
  const team = await createTeam(server);
  const projectId = team.project.id;
  const item = await createLibraryItem(team.manager, projectId);
  const { id: reopenedId } = await createNote(team.inspector, projectId, {
    assigneeId: team.responsible.id,
  });
  const startPhone = async (user: TestUser) => {
    const phone = await startTestPhone(server.url);
    await phone.signIn(user, projectId);
    return phone;
  };
  const manager = await startPhone(team.manager);
  const inspector = await startPhone(team.inspector);
  const responsible = await startPhone(team.responsible);
  const phones = [manager, responsible, inspector];
  const changeStatus = async (
    phone: TestPhone,
    to: Status,
    comment?: string,
  ) => {
    await phone.client.refresh();
    await saveStatus(phone, reopenedId, to, comment);
    await phone.client.syncNow();
  };
  await changeStatus(responsible, "in_progress");
  await changeStatus(responsible, "resolved");

  const restoreBackup = await createBackup(server);

  await changeStatus(inspector, "open", "Repair failed");
  const lostId = await saveNewNote(inspector);
  await inspector.client.syncNow();
  inspector.device.setOnline(false);
  await changeStatus(responsible, "in_progress");
  await changeStatus(responsible, "resolved", "Redone");
  await changeStatus(manager, "closed");
  await saveEdit(manager, lostId, { body: "Checked by the manager" });
  await manager.client.saveNote({
    noteId: reopenedId,
    operations: [buildLinkSave(reopenedId, item.id)],
  });
  await manager.client.syncNow();

  for (const { device } of phones) device.setOnline(false);
  await restoreBackup();
  await reconnectPhone(manager);
  const waitingEntries = getOutboxEntries(manager);
  await reconnectPhone(responsible);
  await reconnectPhone(inspector);
  await waitUntil(async () => {
    for (const { client } of phones) await client.syncNow();
    return phones.flatMap(getOutboxEntries).length === 0;
  });

  const index = createRecordIndex(await pullRecords(team.manager, projectId));
  await Promise.all(phones.map((phone) => phone.dispose()));
  await server.stop();
  return { reopenedId, lostId, waitingEntries, index };
};

let result: Awaited<ReturnType<typeof runScenario>>;

beforeAll(async () => {
  result = await runScenario();
});

it("holds back the changes that follow another user's lost work", () => {
  expect(result.waitingEntries).toMatchObject([
    { noteId: result.reopenedId, failure: { code: "previous_change_missing" } },
    { noteId: result.lostId, failure: { code: "not_found" } },
  ]);
});

describe("once every phone has synced, without Retry", () => {
  it("the status history is in its original order", () => {
    expect(
      getStatusHistory(result.index, result.reopenedId).slice(3),
    ).toMatchObject([
      { to: "open", comment: "Repair failed" },
      { to: "in_progress" },
      { to: "resolved", comment: "Redone" },
      { to: "closed" },
    ]);
  });

  it("a lost note has the edit that its author never saw", () => {
    expect(result.index.get("notes", result.lostId)?.body).toBe(
      "Checked by the manager",
    );
  });

  it("a note has the link that a manager added to it", () => {
    expect(result.index.getByNote("noteLinks", result.reopenedId)).toHaveLength(
      1,
    );
  });
});
