import { formatNoteLabel } from "@chalkline/common/format/notes";
import { findMembership, getMemberName } from "@chalkline/common/rules/members";
import type { NotificationTarget } from "@chalkline/common/schemas/push";
import {
  groupRecords,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type {
  Membership,
  Project,
} from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { and, or, sql } from "drizzle-orm";
import type { z } from "zod";
import { findMessage, type StoredMessage } from "../chat/readMessages";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { isAnyId, selectRecordRows } from "../database/readRecords";
import { IS_MEMBERSHIP, records } from "../database/schema/records";
import { startBatchWorker, type QueuedJob } from "../queue/jobQueue";
import { listPushDevices, type PushDevice } from "./devices";
import { NOTE_PUSH_JOB, type NotePush } from "./notePushes";
import { MAX_MESSAGES_PER_REQUEST } from "./pushSender";
import { startReceiptWorker } from "./receipts";
import { sendPushes, type DevicePush } from "./sendPushes";

type NotePushJob = z.infer<typeof NOTE_PUSH_JOB.schema>;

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

/** Loads the projects and notes of `jobs`, and the memberships of their actors and recipients. */
const loadJobRecords = async (
  database: Database,
  jobs: NotePushJob[],
): Promise<Records> => {
  const pushes = jobs.flatMap((job) => job.pushes);
  const projectIds = jobs.map(({ projectId }) => projectId);
  const noteIds = pushes.map(({ noteId }) => noteId);
  const userIds = [
    ...jobs.map(({ actorId }) => actorId),
    ...pushes.map(({ userId }) => userId),
  ];
  return groupRecords(
    await selectRecordRows(
      database,
      or(
        isAnyId(records.id, [...projectIds, ...noteIds]),
        and(
          IS_MEMBERSHIP,
          sql`data->>'userId' = any(${sql.param(userIds)})`,
          isAnyId(records.scopeId, projectIds),
        ),
      ),
    ),
  );
};

const buildJobPushes = async (
  database: Database,
  { projectId, actorId, messageId, pushes }: NotePushJob,
  { projects = [], notes = [], memberships = [] }: Records,
  devices: PushDevice[],
): Promise<DevicePush[]> => {
  const project = projects.find(({ id }) => id === projectId);
  const message = messageId
    ? await findMessage(database, messageId)
    : undefined;
  if (!project || (messageId && !message)) return [];
  const members = memberships.filter(
    (membership) => membership.projectId === projectId,
  );
  const actor = findMembership(members, actorId);

  return pushes.flatMap((push) => {
    const note = notes.find(({ id }) => id === push.noteId);
    if (!note || findMembership(members, push.userId)?.status !== "active")
      return [];
    return devices
      .filter(({ user }) => user.id === push.userId)
      .map((device) =>
        buildDevicePush(device, push, { project, note, actor, message }),
      );
  });
};

/** Jobs share requests, and complete with theirs, so a failed request repeats no earlier one. */
const sendNotePushes = async (
  context: ServerContext,
  batch: QueuedJob<NotePushJob>[],
): Promise<void> => {
  const { database } = context;
  const jobs = batch.map(({ data }) => data);
  const devices = await listPushDevices(
    context,
    jobs.flatMap(({ pushes }) => pushes.map(({ userId }) => userId)),
  );
  if (devices.length === 0) return;

  const jobRecords = await loadJobRecords(database, jobs);
  const requests: { jobIds: string[]; pushes: DevicePush[] }[] = [];
  for (const { id, data } of batch) {
    const pushes = await buildJobPushes(database, data, jobRecords, devices);
    const request = requests.at(-1);
    if (
      request &&
      request.pushes.length + pushes.length <= MAX_MESSAGES_PER_REQUEST
    ) {
      request.jobIds.push(id);
      request.pushes.push(...pushes);
    } else {
      requests.push({ jobIds: [id], pushes });
    }
  }

  for (const { jobIds, pushes } of requests) {
    await sendPushes(context, pushes);
    await context.jobs.complete(NOTE_PUSH_JOB.name, jobIds);
  }
};

export const startPushWorkers = async (
  context: ServerContext,
): Promise<void> => {
  await startReceiptWorker(context);
  await startBatchWorker(
    context,
    NOTE_PUSH_JOB,
    MAX_MESSAGES_PER_REQUEST,
    (batch) => sendNotePushes(context, batch),
  );
};
