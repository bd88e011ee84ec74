import type { Records } from "../../schemas/records/collections";
import { clearFailure, getEntryNoteIds, type OutboxEntry } from "./entries";
import type { Outbox } from "./outbox";

/** What a restored server answers until another user's phone has sent its part again. */
const WAITING_CODES = ["not_found", "previous_change_missing"];

/** Queues again the entries that failed for lack of a note or status change, once `records` has that note. */
export const retryWaitingEntries = async (
  outbox: Outbox,
  { notes = [] }: Records,
): Promise<void> => {
  const isRetried = (entry: OutboxEntry): boolean =>
    entry.failure !== null &&
    WAITING_CODES.includes(entry.failure.code) &&
    notes.some(({ id }) => getEntryNoteIds(entry).includes(id));
  if (!outbox.getEntries().some(isRetried)) return;
  await outbox.updateEntries((entry) =>
    isRetried(entry) ? clearFailure(entry) : entry,
  );
};
