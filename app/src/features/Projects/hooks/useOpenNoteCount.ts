import { useCollection, useReplica } from "@app/hooks/useReplica";
import { isOpen } from "@chalkline/common/rules/noteState";

/** Counts the active project's notes on the phone, pending ones included; for others, the server's count. */
export const useOpenNoteCount = (projectId: string): number => {
  const notes = useCollection("notes");
  const isLoaded = useReplica(
    ({ activeProjectId, loadState }) =>
      activeProjectId === projectId && loadState === "ready",
  );
  const serverCount = useReplica(
    ({ projects }) =>
      projects?.find(({ id }) => id === projectId)?.openNoteCount ?? 0,
  );
  return isLoaded ? notes.filter(isOpen).length : serverCount;
};
