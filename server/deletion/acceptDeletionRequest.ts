import assert from "node:assert";
import { randomUUID } from "node:crypto";
import type {
  DeletionInput,
  DeletionRequest,
} from "@chalkline/common/schemas/deletion";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { listRecords, listUserMemberships } from "../database/readRecords";
import { sessions, users, type UserRow } from "../database/schema/accounts";
import { deletionRequests } from "../database/schema/deletion";
import { organizations } from "../database/schema/records";
import { runTransaction } from "../database/transaction";
import { writeRecords, type RecordWriter } from "../database/writeRecords";
import { DELETION_JOB } from "../queue/deletions";
import { enqueueJob } from "../queue/jobQueue";
import { deleteSignInCode } from "../routes/auth/codes";
import { deleteAttempts } from "../routes/auth/rateLimits";
import { revokeSessions } from "../routes/auth/sessions";
import { HttpError } from "../routes/errors";
import {
  describeOrganization,
  listProjectIds,
  transferOwnership,
  type OrganizationRow,
} from "./ownership";

/**
 * Returns `null` when the organization has no other active member and no
 * successor is named. A named successor who has left is an error, so that an
 * organization that was meant to continue is never deleted.
 */
const requireSuccessorId = async (
  database: Database,
  organization: OrganizationRow,
  input: DeletionInput,
): Promise<string | null> => {
  const { candidates } = await describeOrganization(database, organization);
  const namedUserId =
    input.successorUserIds?.[organization.id] ?? input.successorUserId;
  if (candidates.length === 0 && !namedUserId) return null;
  const successor = candidates.find(({ userId }) => userId === namedUserId);
  if (!successor)
    throw new HttpError(
      422,
      "successor_required",
      `successorUserId must name another active member of organization ${organization.id}`,
    );
  return successor.userId;
};

/** @returns The organization's name if it is to be deleted with the user, else `null`. */
const leaveOrganization = async (
  writer: RecordWriter,
  organizationId: string,
  userId: string,
  input: DeletionInput,
): Promise<string | null> => {
  const { transaction, storeRecords } = writer;
  const [organization] = await transaction
    .select()
    .from(organizations)
    .where(eq(organizations.id, organizationId));
  assert(organization);
  const isOwner = organization.ownerId === userId;
  const successorId = isOwner
    ? await requireSuccessorId(transaction, organization, input)
    : null;
  if (successorId) await transferOwnership(writer, organization, successorId);

  // Invitations are withdrawn too, so that nobody joins an organization that the job deletes.
  const isToBeDeleted = isOwner && !successorId;
  const memberships = await listRecords(
    transaction,
    "memberships",
    ...(await listProjectIds(transaction, organization)),
  );
  await storeRecords({
    memberships: memberships
      .filter((membership) => isToBeDeleted || membership.userId === userId)
      .map((membership) => ({ ...membership, status: "removed" })),
  });
  return isToBeDeleted ? organization.name : null;
};

/** @returns The names of the organizations that are to be deleted with the user. */
const leaveOrganizations = async (
  transaction: Database,
  userId: string,
  input: DeletionInput,
): Promise<string[]> => {
  const rows = await listUserMemberships(transaction, userId);
  // Sorted, so that two requests take the organizations' locks in the same order.
  const organizationIds = [
    ...new Set(rows.map((row) => row.organizationId)),
  ].sort();
  const names = [];
  for (const id of organizationIds)
    names.push(
      await writeRecords(transaction, id, (writer) =>
        leaveOrganization(writer, id, userId, input),
      ),
    );
  return names.filter((name) => name !== null);
};

/** Signs the user out everywhere. A later sign-in with the address starts a new account. */
const closeAccount = async (
  transaction: Database,
  { id, email }: UserRow,
): Promise<void> => {
  await transaction
    .update(users)
    .set({ email: `${id}@deleted.invalid`, passwordHash: null })
    .where(eq(users.id, id));
  await revokeSessions(transaction, eq(sessions.userId, id));
  await deleteSignInCode(transaction, email);
  await deleteAttempts(transaction, [id, email]);
};

/** Ends the user's access and settles ownership at once; the job erases the data. */
export const acceptDeletionRequest = (
  context: ServerContext,
  user: UserRow,
  input: DeletionInput,
): Promise<DeletionRequest> =>
  runTransaction(context.database, async (transaction) => {
    const { id: userId, email, language } = user;
    const [openAccount] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.email, email)))
      .for("no key update");
    if (!openAccount)
      throw new HttpError(
        401,
        "unauthorized",
        "A parallel request has closed the account",
      );

    const deletedOrganizationNames = await leaveOrganizations(
      transaction,
      userId,
      input,
    );
    await closeAccount(transaction, user);

    const request = {
      id: randomUUID(),
      userId,
      requestedAt: context.getNow(),
      state: "pending",
    } as const;
    await transaction.insert(deletionRequests).values({
      ...request,
      details: { email, language, deletedOrganizationNames },
    });
    await enqueueJob(context, transaction, DELETION_JOB, {
      requestId: request.id,
    });
    return { ...request, requestedAt: request.requestedAt.toISOString() };
  });
