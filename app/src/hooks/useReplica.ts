import { useSession } from "@app/context/SessionContext";
import type { OutboxState } from "@chalkline/common/client/outbox/outbox";
import type { ReplicaState } from "@chalkline/common/client/replicaView";
import type { NoteCollection } from "@chalkline/common/records/recordIndex";
import type {
  Collection,
  RecordOf,
} from "@chalkline/common/schemas/records/collections";
import { useStore } from "zustand";

/** Re-renders when the selected value changes. `select` must not create objects. */
export const useReplica = <Value>(
  select: (state: ReplicaState) => Value,
): Value => useStore(useSession().client.store, select);

/** As `useReplica`, for the outbox. */
export const useOutbox = <Value>(
  select: (state: OutboxState) => Value,
): Value => useStore(useSession().client.outbox.store, select);

export const useIsOnline = (): boolean => useReplica((state) => state.isOnline);

/** Returns the active project's records that are not deleted. */
export const useCollection = <Name extends Collection>(
  collection: Name,
): readonly RecordOf<Name>[] =>
  useReplica(({ records }) => records.getAll(collection));

/** Returns a deleted record too. */
export const useRecord = <Name extends Collection>(
  collection: Name,
  id: string | null,
): RecordOf<Name> | undefined =>
  useReplica(({ records }) =>
    id === null ? undefined : records.get(collection, id),
  );

export const useNoteRecords = <Name extends NoteCollection>(
  collection: Name,
  noteId: string,
): readonly RecordOf<Name>[] =>
  useReplica(({ records }) => records.getByNote(collection, noteId));
