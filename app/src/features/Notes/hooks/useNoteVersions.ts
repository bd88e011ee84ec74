import { useSession } from "@app/context/SessionContext";
import { useIsOnline, useNoteRecords } from "@app/hooks/useReplica";
import { fetchNoteVersions } from "@chalkline/common/history/noteHistory";
import type {
  Note,
  NoteVersion,
} from "@chalkline/common/schemas/records/notes";
import { useEffect, useState } from "react";

/** Fetches a note's replaced versions, and again after each confirmed change. */
export const useNoteVersions = (
  note: Note,
): { versions: NoteVersion[]; isUnavailable: boolean } => {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const [versions, setVersions] = useState<NoteVersion[]>([]);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const editedRecords = [note, ...useNoteRecords("notePhotos", note.id)].filter(
    ({ fieldEdits, lostEdits }) => fieldEdits ?? lostEdits,
  );
  const lastEditedVersion = Math.max(
    0,
    ...editedRecords.map(({ version }) => version),
  );

  useEffect(() => {
    if (lastEditedVersion === 0) return;
    let isCurrent = true;
    void fetchNoteVersions(api, note.id)
      .catch(() => null)
      .then((fetchedVersions) => {
        if (!isCurrent) return;
        setIsUnavailable(fetchedVersions === null);
        if (fetchedVersions) setVersions(fetchedVersions);
      });
    return () => {
      isCurrent = false;
    };
  }, [api, note.id, lastEditedVersion, isOnline]);

  return { versions, isUnavailable };
};
