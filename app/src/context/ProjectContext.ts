import type { Actor } from "@chalkline/common/rules/permissions";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { createContext, use } from "react";

interface ActiveProject {
  project: Project;
  /** The signed-in user, with the role in this project. */
  actor: Actor;
}

export const ProjectContext = createContext<ActiveProject | null>(null);

/** For components below a `ProjectGate`. */
export const useProject = (): ActiveProject => {
  const activeProject = use(ProjectContext);
  if (!activeProject)
    throw new Error("useProject was called outside ProjectGate");
  return activeProject;
};
