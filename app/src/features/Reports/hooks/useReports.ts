import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useIsOnline, useOutbox } from "@app/hooks/useReplica";
import type { OutboxEntry } from "@chalkline/common/client/outbox/entries";
import { fetchReports } from "@chalkline/common/client/reports";
import type { ReportSummary } from "@chalkline/common/schemas/reports";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

export type ReportEntry = Extract<OutboxEntry, { kind: "report" }>;

interface LoadResult {
  /** `null` while loading for the first time, and after a failure. */
  reports: ReportSummary[] | null;
  error: unknown;
}

interface Reports extends LoadResult {
  /** The reports that are still in the outbox. */
  queuedEntries: ReportEntry[];
  refresh: () => Promise<void>;
}

/** Loads the active project's reports on focus, on reconnecting and when a queued one is sent. */
export const useReports = (): Reports => {
  const { api } = useSession();
  const projectId = useProject().project.id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const queuedEntries = useOutbox((state) => state.entries)
    .filter((entry) => entry.kind === "report")
    .filter((entry) => entry.projectId === projectId);
  const [result, setResult] = useState<LoadResult>({
    reports: null,
    error: null,
  });
  const latestRequest = useRef<Promise<LoadResult>>(null);

  const refresh = useCallback(() => {
    const request = fetchReports(api, projectId).then(
      (reports) => ({ reports, error: null }),
      (error: unknown) => ({ reports: null, error }),
    );
    latestRequest.current = request;
    return request.then((newResult) => {
      if (latestRequest.current === request) setResult(newResult);
    });
  }, [api, projectId]);

  useEffect(() => {
    if (isFocused) void refresh();
  }, [refresh, isFocused, isOnline, queuedEntries.length]);

  return { ...result, queuedEntries, refresh };
};
