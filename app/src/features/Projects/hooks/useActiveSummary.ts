import { useReplica } from "@app/hooks/useReplica";
import type { ProjectSummary } from "@chalkline/common/schemas/projects";

/** Returns the active project's entry in the project list, which names its organization. */
export const useActiveSummary = (): ProjectSummary | undefined =>
  useReplica(({ projects, activeProjectId }) =>
    projects?.find(({ id }) => id === activeProjectId),
  );
