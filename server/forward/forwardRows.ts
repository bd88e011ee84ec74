import assert from "node:assert";
import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { selectRecords } from "../database/readRecords";
import { forwards, type ForwardRow } from "../database/schema/forwards";
import { records } from "../database/schema/records";
import { writeRecords } from "../database/writeRecords";

const PHOTO_TIMEOUT_MINUTES = 10;

/** A forward's current state, which nobody else can change until the transaction ends. */
export interface ForwardWriter {
  transaction: Database;
  forward: ForwardRow;
  dispatches: Dispatch[];
  updateForward: (changes: Partial<ForwardRow>) => Promise<void>;
  updateDispatches: (
    dispatches: Dispatch[],
    changes: Partial<Dispatch>,
  ) => Promise<Dispatch[]>;
}

export const getPhotoDeadline = (now: Date): Date =>
  addMinutes(now, PHOTO_TIMEOUT_MINUTES);

export const findForward = async (
  database: Database,
  forwardId: string,
): Promise<ForwardRow | undefined> => {
  const [forward] = await database
    .select()
    .from(forwards)
    .where(eq(forwards.id, forwardId));
  return forward;
};

export const listDispatches = (
  database: Database,
  { id, noteId }: ForwardRow,
): Promise<Dispatch[]> =>
  selectRecords(
    database,
    "dispatches",
    and(eq(records.noteId, noteId), sql`data->>'forwardId' = ${id}`),
  );

/** As `writeRecords`, with the forward and its dispatches read under the lock. */
export const writeForward = <Result>(
  database: Database,
  { id, organizationId }: ForwardRow,
  work: (writer: ForwardWriter) => Promise<Result>,
): Promise<Result> =>
  writeRecords(
    database,
    organizationId,
    async ({ transaction, storeRecords }) => {
      const forward = await findForward(transaction, id);
      assert(forward);
      return work({
        transaction,
        forward,
        dispatches: await listDispatches(transaction, forward),
        updateForward: async (changes) => {
          await transaction
            .update(forwards)
            .set(changes)
            .where(eq(forwards.id, id));
        },
        updateDispatches: async (dispatches, changes) => {
          const stored = await storeRecords({
            dispatches: dispatches.map((dispatch) => ({
              ...dispatch,
              ...changes,
            })),
          });
          return stored.dispatches ?? [];
        },
      });
    },
  );
