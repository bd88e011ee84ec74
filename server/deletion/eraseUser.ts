import { groupRecords } from "@chalkline/common/schemas/records/collections";
import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { isAnyId, selectRecordRows } from "../database/readRecords";
import { users } from "../database/schema/accounts";
import { media } from "../database/schema/media";
import {
  IS_MEMBERSHIP,
  organizations,
  records,
} from "../database/schema/records";
import { writeRecords } from "../database/writeRecords";
import { deleteMediaFiles } from "../media/mediaRows";
import { removeUserFromPdfs } from "../pdf/storedPdfs";

/** Files go first: after a failure, the rows still tell the retry which files remain. */
const deleteOrganization = async (
  { database, mediaStore }: ServerContext,
  organizationId: string,
): Promise<void> => {
  const rows = await database
    .select({ storageKey: media.storageKey })
    .from(media)
    .where(eq(media.organizationId, organizationId));
  for (const { storageKey } of rows)
    await deleteMediaFiles(mediaStore, storageKey);
  await database
    .delete(organizations)
    .where(eq(organizations.id, organizationId));
};

const isMembershipOf = (userId: string): SQL =>
  sql`${IS_MEMBERSHIP} and data->>'userId' = ${userId}`;

/** In any organization, since a note can be forwarded to a non-member. */
const isDispatchTo = (email: string): SQL =>
  sql`collection = 'dispatches' and data->>'recipient' = ${email}`;

/** Memberships and Dispatches are the only synced records that copy a name or address. */
const anonymizeRecords = async (
  database: Database,
  namesUser: SQL | undefined,
): Promise<void> => {
  const groups = await database
    .select({
      organizationId: records.organizationId,
      recordIds: sql<string[]>`json_agg(id)`,
    })
    .from(records)
    .where(namesUser)
    .groupBy(records.organizationId);

  for (const { organizationId, recordIds } of groups) {
    await writeRecords(
      database,
      organizationId,
      async ({ transaction, storeRecords }) => {
        const { memberships = [], dispatches = [] } = groupRecords(
          await selectRecordRows(
            transaction,
            and(isAnyId(records.id, recordIds), namesUser),
          ),
        );
        await storeRecords({
          memberships: memberships.map((membership) => ({
            ...membership,
            status: "removed",
            displayName: null,
            invitedEmail: null,
          })),
          dispatches: dispatches.map((dispatch) => ({
            ...dispatch,
            recipient: "",
          })),
        });
      },
    );
  }
};

export const anonymizePdfs = async (
  context: ServerContext,
  userId: string,
): Promise<void> => {
  await removeUserFromPdfs(context, userId);
  // Writing the memberships again raises their versions, on which phones discard their copies of PDFs.
  await anonymizeRecords(context.database, isMembershipOf(userId));
};

/** Every step may be repeated. Jobs, logs and history hold ids only, and need no step. */
export const eraseUser = async (
  context: ServerContext,
  userId: string,
  email: string,
): Promise<void> => {
  const { database } = context;
  const ownedOrganizations = await database
    .select()
    .from(organizations)
    .where(eq(organizations.ownerId, userId));
  for (const { id } of ownedOrganizations)
    await deleteOrganization(context, id);
  await anonymizeRecords(
    database,
    or(isMembershipOf(userId), isDispatchTo(email)),
  );
  // Cascades to sessions, devices, read markers and alert deliveries.
  await database.delete(users).where(eq(users.id, userId));
  await anonymizePdfs(context, userId);
};
