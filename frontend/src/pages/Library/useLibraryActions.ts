import {
  createLibraryActions,
  type LibraryActions,
} from "@chalkline/common/client/libraryActions";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";

export const useLibraryActions = (): LibraryActions<File> => {
  const { api, client } = useSession();
  return createLibraryActions(api, client, useProject().project.id);
};
