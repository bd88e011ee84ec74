import type { AppSession } from "@app/app/session";
import { useSession } from "@app/context/SessionContext";
import { createRetryingTask } from "@chalkline/common/client/retryingTask";
import { findMembership } from "@chalkline/common/rules/members";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import { filterNotes } from "@chalkline/common/search/filterNotes";
import { useEffect } from "react";

// About 70 MB in the `print` variant, a small part of the cache.
const MAX_PREFETCHED_PHOTOS = 1_000;
// Lets a burst of changes share one scan of the notes.
const SCAN_DELAY_MS = 500;

const listFollowUpPhotos = ({
  client,
  userId,
  device,
}: AppSession): NotePhoto[] => {
  const { records } = client.store.getState();
  const [project] = records.getAll("projects");
  const actor = findMembership(records.getAll("memberships"), userId);
  if (!project || !actor) return [];
  const context = {
    records,
    actor,
    timeZone: project.timeZone,
    now: device.getNow(),
  };
  return (["assignedToMe", "awaitingMyCheck"] as const)
    .flatMap((shortcut) => filterNotes({ shortcut }, context))
    .flatMap((note) => records.getByNote("notePhotos", note.id))
    .filter(({ remoteUrl }) => remoteUrl)
    .slice(0, MAX_PREFETCHED_PHOTOS);
};

/** Keeps the photos of "Assigned to me" and "Awaiting my check" available offline. */
export const usePhotoPrefetch = (): void => {
  const session = useSession();

  useEffect(() => {
    const { client, photoCache } = session;
    const fetchedIds = new Set<string>();
    const controller = new AbortController();
    let scanTimer: ReturnType<typeof setTimeout> | undefined;

    // One at a time, which leaves the other download slots to what is on screen.
    const fetchPhotos = async (): Promise<void> => {
      const errors: unknown[] = [];
      for (const photo of listFollowUpPhotos(session).filter(
        ({ id }) => !fetchedIds.has(id),
      )) {
        if (controller.signal.aborted || !client.store.getState().isOnline)
          return;
        await photoCache.fetchPhoto(photo, "print").then(
          () => fetchedIds.add(photo.id),
          (error: unknown) => errors.push(error),
        );
      }
      if (errors.length > 0) throw errors[0];
    };
    // A failed download is retried, and the photo shows its own placeholder meanwhile.
    const task = createRetryingTask(fetchPhotos, () => undefined);

    const scheduleScan = (): void => {
      clearTimeout(scanTimer);
      if (client.store.getState().isOnline)
        scanTimer = setTimeout(() => void task.trigger(), SCAN_DELAY_MS);
    };
    scheduleScan();
    const unsubscribe = client.store.subscribe(scheduleScan);

    return () => {
      unsubscribe();
      clearTimeout(scanTimer);
      controller.abort();
      void task.stop();
    };
  }, [session]);
};
