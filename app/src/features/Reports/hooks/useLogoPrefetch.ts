import { useSession } from "@app/context/SessionContext";
import { fetchLogo } from "@app/features/Projects/services/logoFiles";
import { useIsOnline, useRecord, useReplica } from "@app/hooks/useReplica";
import { useEffect } from "react";

/** Keeps the active project's logo on the phone, for reports generated offline. */
export const useLogoPrefetch = (): void => {
  const session = useSession();
  const isOnline = useIsOnline();
  const projectId = useReplica((state) => state.activeProjectId);
  const logoUrl = useRecord("projects", projectId)?.logoUrl;

  useEffect(() => {
    // A failed download is repeated on reconnecting, and when a report needs it.
    if (isOnline && projectId && logoUrl)
      fetchLogo(session, projectId, logoUrl).catch(() => undefined);
  }, [session, isOnline, projectId, logoUrl]);
};
