import { useNoteRecords, useOutbox } from "@app/hooks/useReplica";
import type { OutboxEntry } from "@chalkline/common/client/outbox/entries";
import {
  groupDispatches,
  type DispatchGroup,
} from "@chalkline/common/forward/rules";

export type ForwardEntry = Extract<OutboxEntry, { kind: "forward" }>;

/** Returns a note's forwards on the server and those only in the outbox, newest first. */
export const useNoteForwards = (
  noteId: string,
): { groups: DispatchGroup[]; queuedEntries: ForwardEntry[] } => {
  const groups = groupDispatches(useNoteRecords("dispatches", noteId));
  const queuedEntries = useOutbox(({ entries }) => entries)
    .filter((entry) => entry.kind === "forward")
    .filter(
      (entry) =>
        entry.noteId === noteId &&
        !groups.some(({ forwardId }) => forwardId === entry.request.id),
    )
    .reverse();
  return { groups, queuedEntries };
};
