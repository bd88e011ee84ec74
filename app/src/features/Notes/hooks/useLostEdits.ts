import { createSessionHook, useSession } from "@app/context/SessionContext";
import { useCollection } from "@app/hooks/useReplica";
import { createStoredValue } from "@app/storage/storedValue";
import { useMemo } from "react";
import { z } from "zod";
import { useStore } from "zustand";

/** By note id: the time of the last lost edit that the user has been told about. */
const useAcknowledgements = createSessionHook(({ device, userId }) => {
  const acknowledgements = createStoredValue(
    device.storage,
    `acknowledgedConflicts/${userId}`,
    z.record(z.string(), z.string()),
    {},
  );
  acknowledgements.load().catch(device.reportError);
  return acknowledgements;
});

/** The notes on which an edit by this user lost a conflict, until the user acknowledges it. */
export const useLostEdits = (): {
  noteIds: string[];
  acknowledgeNote: (noteId: string) => void;
} => {
  const { userId, device } = useSession();
  const acknowledgements = useAcknowledgements();
  const acknowledgedTimes = useStore(acknowledgements.store);
  const notes = useCollection("notes");
  const photos = useCollection("notePhotos");

  const lostTimesByNoteId = useMemo(() => {
    const times = new Map<string, string>();
    const addTime = (noteId: string, lostAt: string | undefined): void => {
      if (
        lostAt &&
        lostAt > (times.get(noteId) ?? acknowledgedTimes[noteId] ?? "")
      )
        times.set(noteId, lostAt);
    };
    for (const note of notes) addTime(note.id, note.lostEdits?.[userId]);
    for (const photo of photos)
      addTime(photo.noteId, photo.lostEdits?.[userId]);
    return times;
  }, [notes, photos, userId, acknowledgedTimes]);

  return {
    noteIds: [...lostTimesByNoteId.keys()],
    acknowledgeNote: (noteId) => {
      acknowledgements
        .set({
          ...acknowledgedTimes,
          [noteId]: lostTimesByNoteId.get(noteId) ?? "",
        })
        .catch(device.reportError);
    },
  };
};
