import { randomUUID } from "node:crypto";
import {
  hasUnreachableRecipient,
  listDispatchTargets,
  resolveRecipients,
} from "@chalkline/common/forward/recipients";
import { getForwardRefusal } from "@chalkline/common/forward/rules";
import { findMembership } from "@chalkline/common/rules/members";
import {
  MAX_DAILY_FORWARD_EMAILS,
  type ForwardRequest,
} from "@chalkline/common/schemas/forward";
import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { subHours } from "date-fns/subHours";
import { and, eq, gt, sql, sum } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { listRecords, selectRecords } from "../database/readRecords";
import type { UserRow } from "../database/schema/accounts";
import { forwards, type ForwardRow } from "../database/schema/forwards";
import { records } from "../database/schema/records";
import { writeRecords } from "../database/writeRecords";
import { enqueueJob } from "../queue/jobQueue";
import { HttpError } from "../routes/errors";
import { findForward, getPhotoDeadline, listDispatches } from "./forwardRows";
import { PREPARE_FORWARD_JOB } from "./jobs";

interface ForwardSource {
  project: Project;
  note: Note;
  sender: Pick<UserRow, "id" | "language">;
}

export const requireForwardable = (note: Note): void => {
  const code = getForwardRefusal(note);
  if (code)
    throw new HttpError(
      422,
      code,
      `Only serious or urgent notes that are not voided can be forwarded (severity ${note.severity}, isVoided ${String(note.isVoided)})`,
    );
};

const requireTargets = async (
  transaction: Database,
  projectId: string,
  request: ForwardRequest,
): Promise<ReturnType<typeof listDispatchTargets>> => {
  const memberships = await listRecords(transaction, "memberships", projectId);
  const recipients = resolveRecipients(request.recipients, memberships);
  if (
    recipients.some(
      ({ userId }) => userId !== null && !findMembership(memberships, userId),
    )
  )
    throw new HttpError(
      422,
      "invalid_reference",
      "recipients has a userId without a membership in the project",
    );
  if (hasUnreachableRecipient(recipients, request.channels))
    throw new HttpError(
      422,
      "external_needs_email",
      'recipients has an external address, but channels lacks "email"',
    );
  return listDispatchTargets(recipients, request.channels);
};

const requireEmailQuota = async (
  transaction: Database,
  { senderId, emailCount, createdAt }: ForwardRow,
): Promise<void> => {
  // The organization's lock does not cover the sender's forwards in other organizations.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${`forward ${senderId}`}))`,
  );
  const [recent] = await transaction
    .select({ emailCount: sum(forwards.emailCount) })
    .from(forwards)
    .where(
      and(
        eq(forwards.senderId, senderId),
        gt(forwards.createdAt, subHours(createdAt, 24)),
      ),
    );
  const dailyCount = Number(recent?.emailCount ?? 0) + emailCount;
  if (dailyCount > MAX_DAILY_FORWARD_EMAILS)
    throw new HttpError(
      429,
      "email_limit_reached",
      `emailCount ${dailyCount} in 24 hours exceeds MAX_DAILY_FORWARD_EMAILS (${MAX_DAILY_FORWARD_EMAILS})`,
    );
};

const listPendingPhotoIds = async (
  transaction: Database,
  noteId: string,
): Promise<string[]> => {
  const photos = await selectRecords(
    transaction,
    "notePhotos",
    eq(records.noteId, noteId),
  );
  return photos
    .filter(({ remoteUrl, deletedAt }) => !remoteUrl && !deletedAt)
    .map(({ id }) => id);
};

const buildDispatch = (
  forward: ForwardRow,
  target: Pick<Dispatch, "channel" | "recipient" | "recipientUserId">,
): Dispatch => ({
  ...target,
  id: randomUUID(),
  version: 0,
  deletedAt: null,
  projectId: forward.projectId,
  noteId: forward.noteId,
  forwardId: forward.id,
  senderId: forward.senderId,
  state: "queued",
  failureReason: null,
  awaitedPhotoCount: forward.awaitedPhotoIds.length,
  isDelayed: false,
  pdfUrl: null,
  pdfName: null,
  pdfContentHash: null,
  at: forward.createdAt.toISOString(),
});

/** Queues a forward, and returns its dispatches. A repeated id returns the first request's. */
export const acceptForward = (
  context: ServerContext,
  { project, note, sender }: ForwardSource,
  request: ForwardRequest,
): Promise<Dispatch[]> =>
  writeRecords(
    context.database,
    project.organizationId,
    async ({ transaction, storeRecords }) => {
      const existingForward = await findForward(transaction, request.id);
      if (
        existingForward?.noteId === note.id &&
        existingForward.senderId === sender.id
      )
        return listDispatches(transaction, existingForward);
      if (existingForward)
        throw new HttpError(
          409,
          "id_in_use",
          `id ${request.id} belongs to another forward`,
        );

      requireForwardable(note);
      const targets = await requireTargets(transaction, project.id, request);
      const now = context.getNow();
      const forward: ForwardRow = {
        id: request.id,
        organizationId: project.organizationId,
        projectId: project.id,
        noteId: note.id,
        senderId: sender.id,
        language: sender.language,
        message: request.message ?? null,
        emailCount: targets.filter(({ channel }) => channel === "email").length,
        awaitedPhotoIds: request.skipsPendingPhotos
          ? []
          : await listPendingPhotoIds(transaction, note.id),
        photoDeadline: getPhotoDeadline(now),
        pdf: null,
        createdAt: now,
      };
      await requireEmailQuota(transaction, forward);
      await transaction.insert(forwards).values(forward);
      await enqueueJob(context, transaction, PREPARE_FORWARD_JOB, {
        forwardId: forward.id,
      });
      const { dispatches = [] } = await storeRecords({
        dispatches: targets.map((target) => buildDispatch(forward, target)),
      });
      return dispatches;
    },
  );
