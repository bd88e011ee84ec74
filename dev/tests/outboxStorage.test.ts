import { randomUUID } from "node:crypto";
import { createOutbox } from "@chalkline/common/client/outbox/outbox";
import { createFakeStorage } from "../device/fakeStorage";

const buildMessageEntry = (text: string) => ({
  kind: "message" as const,
  projectId: randomUUID(),
  projectName: "Block A",
  title: text,
  queuedAt: new Date().toISOString(),
  request: { id: randomUUID(), chatId: randomUUID(), text },
});

it("deletes an entry on a full disk although another one cannot be updated", async () => {
  const storage = createFakeStorage();
  const outbox = createOutbox(storage, randomUUID());
  await outbox.addEntry(buildMessageEntry("Sent"));
  await outbox.addEntry(buildMessageEntry("Queued"));
  storage.isFull = true;

  await expect(
    outbox.updateEntries((entry) =>
      entry.title === "Sent" ? null : { ...entry, title: "Updated" },
    ),
  ).rejects.toThrow();

  expect([...storage.entries.values()]).toEqual([
    expect.stringContaining("Queued"),
  ]);
});
