import { formatNoteLabel } from "@chalkline/common/format/notes";
import { findMembership, getMemberName } from "@chalkline/common/rules/members";
import type { NotificationTarget } from "@chalkline/common/schemas/push";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type {
  Membership,
  Project,
} from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";
import type { z } from "zod";
import { findMessage, type StoredMessage } from "../chat/readMessages";
import type { ServerContext } from "../context";
import {
  findRecord,
  isAnyId,
  listRecords,
  selectRecords,
} from "../database/readRecords";
import { records } from "../database/schema/records";
import { startJobWorker } from "../queue/jobQueue";
import { listPushDevices, type PushDevice } from "./devices";
import { NOTE_PUSH_JOB, type NotePush } from "./notePushes";
import { startReceiptWorker } from "./receipts";
import { sendPushes, type DevicePush } from "./sendPushes";

interface PushSubject {
  project: Project;
  note: Note;
  actor: Membership | undefined;
  message: StoredMessage | undefined;
}

const getTarget = (
  { kind, noteId, noteCount }: NotePush,
  projectId: string,
): NotificationTarget =>
  noteCount > 1
    ? { type: "notes", projectId }
    : { type: kind === "message" ? "noteChat" : "note", projectId, noteId };

const buildDevicePush = (
  device: PushDevice,
  push: NotePush,
  { project, note, actor, message }: PushSubject,
): DevicePush => {
  const t = getTranslator(device.user.language);
  return {
    device,
    title:
      push.noteCount > 1
        ? project.name
        : t("push.title", {
            projectName: project.name,
            noteLabel: formatNoteLabel(note),
          }),
    body: t(`push.${push.kind}`, {
      count: push.noteCount,
      actorName: getMemberName(actor, t),
      severity: t(`common.severities.${note.severity}`),
      text: message?.text === "" ? message.pdfName : message?.text,
    }),
    data: getTarget(push, project.id),
    tag: `${push.kind}-${note.id}`,
  };
};

const sendNotePushes = async (
  context: ServerContext,
  {
    projectId,
    actorId,
    messageId,
    pushes,
  }: z.infer<typeof NOTE_PUSH_JOB.schema>,
): Promise<void> => {
  const { database } = context;
  const devices = await listPushDevices(
    context,
    pushes.map(({ userId }) => userId),
  );
  if (devices.length === 0) return;

  const project = await findRecord(database, "projects", projectId);
  const message = messageId
    ? await findMessage(database, messageId)
    : undefined;
  if (!project || (messageId && !message)) return;
  const memberships = await listRecords(database, "memberships", projectId);
  const actor = findMembership(memberships, actorId);
  const notes = await selectRecords(
    database,
    "notes",
    isAnyId(
      records.id,
      pushes.map(({ noteId }) => noteId),
    ),
  );

  await sendPushes(
    context,
    pushes.flatMap((push) => {
      const note = notes.find(({ id }) => id === push.noteId);
      if (
        !note ||
        findMembership(memberships, push.userId)?.status !== "active"
      )
        return [];
      return devices
        .filter(({ user }) => user.id === push.userId)
        .map((device) =>
          buildDevicePush(device, push, { project, note, actor, message }),
        );
    }),
  );
};

export const startPushWorkers = async (
  context: ServerContext,
): Promise<void> => {
  await startReceiptWorker(context);
  await startJobWorker(context, NOTE_PUSH_JOB, (data) =>
    sendNotePushes(context, data),
  );
};
