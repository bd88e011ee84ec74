import type { Project } from "@chalkline/common/schemas/records/projects";
import type { FilterContext } from "@chalkline/common/search/filterNotes";
import { useOutletContext } from "react-router-dom";

/** The open project. It is a new object after each change of a record or of the date. */
export interface OpenProject extends FilterContext {
  project: Project;
  /** The prefix of the project's pages, for links. */
  basePath: string;
}

/** For the pages below `ProjectGate`. */
export const useProject = (): OpenProject => useOutletContext<OpenProject>();
