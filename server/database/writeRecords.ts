import {
  flattenRecords,
  groupRecords,
  type Collection,
  type RecordEntry,
  type RecordOf,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import { z } from "zod";
import { HttpError } from "../routes/errors";
import type { Database } from "./connection";
import { encodeEvent, EVENT_CHANNEL } from "./eventBus";
import { runPreparedQuery } from "./preparedQuery";
import { runTransaction } from "./transaction";

/** The records with `afterVersion < version <= lastVersion` were committed. */
export const RECORDS_TOPIC = {
  name: "records",
  schema: z.object({
    organizationId: z.string(),
    scopeIds: z.array(z.string()),
    afterVersion: z.number(),
    lastVersion: z.number(),
  }),
};

// Above this, the event names the organization instead, to fit NOTIFY's payload.
const MAX_EVENT_SCOPES = 100;

export interface RecordWriter {
  transaction: Database;
  /** As it was when the lock was taken. */
  organization: { epoch: string; lastVersion: number };
  /** Inserts or replaces records, each at most once; returns them with their versions. */
  storeRecords: (records: Records) => Promise<Records>;
  storeRecord: <Name extends Collection>(
    collection: Name,
    record: RecordOf<Name>,
  ) => Promise<RecordOf<Name>>;
}

const getScopeId = ({ record }: RecordEntry, organizationId: string): string =>
  "projectId" in record ? (record.projectId ?? organizationId) : record.id;

const upsertEntries = async (
  transaction: Database,
  organizationId: string,
  afterVersion: number,
  entries: RecordEntry[],
): Promise<void> => {
  const rows = entries.map((entry) => ({
    ...entry,
    scope: getScopeId(entry, organizationId),
  }));
  const scopeIds = [...new Set(rows.map(({ scope }) => scope))];
  const lastVersion = afterVersion + rows.length;
  const event = encodeEvent(RECORDS_TOPIC, {
    organizationId,
    afterVersion,
    lastVersion,
    scopeIds: scopeIds.length > MAX_EVENT_SCOPES ? [organizationId] : scopeIds,
  });

  const { rowCount } = await runPreparedQuery(
    transaction,
    `with counter as (
      update organizations set last_version = $2 where id = $1 returning pg_notify($3, $4)
    )
    insert into records (id, collection, organization_id, scope_id, note_id, version, data)
    select (record->>'id')::uuid, collection, $1, scope,
      (record->>'noteId')::uuid, (record->>'version')::bigint, record
    from jsonb_to_recordset($5) as (collection text, record jsonb, scope uuid)
    on conflict (id, collection) do update
    set scope_id = excluded.scope_id, version = excluded.version, data = excluded.data
    where records.organization_id = excluded.organization_id`,
    [organizationId, lastVersion, EVENT_CHANNEL, event, JSON.stringify(rows)],
  );
  if (rowCount !== rows.length)
    throw new HttpError(
      409,
      "id_in_use",
      "A record id belongs to another organization",
    );
};

/**
 * The only way to write synced records. `work` runs in a transaction that
 * holds the organization's counter lock, so versions commit in order and a
 * cursor cannot skip one. Read the records that you change inside `work`, and
 * keep PDF, image and mail work outside it.
 */
export const writeRecords = <Result>(
  database: Database,
  organizationId: string,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> =>
  runTransaction(database, async (transaction) => {
    const {
      rows: [counter],
    } = await runPreparedQuery<{ epoch: string; last_version: string }>(
      transaction,
      "select epoch, last_version from organizations where id = $1 for no key update",
      [organizationId],
    );
    if (!counter)
      throw new HttpError(
        403,
        "not_a_member",
        `organization ${organizationId} does not exist`,
      );
    let lastVersion = Number(counter.last_version);

    const storeRecords = async (records: Records): Promise<Records> => {
      const afterVersion = lastVersion;
      const entries = flattenRecords(records).map(
        ({ collection, record }, index) => ({
          collection,
          record: { ...record, version: afterVersion + index + 1 },
        }),
      );
      lastVersion += entries.length;
      if (entries.length > 0)
        await upsertEntries(transaction, organizationId, afterVersion, entries);
      return groupRecords(entries);
    };

    return work({
      transaction,
      organization: { epoch: counter.epoch, lastVersion },
      storeRecords,
      storeRecord: async (collection, record) => {
        await storeRecords({ [collection]: [record] });
        return { ...record, version: lastVersion };
      },
    });
  });
