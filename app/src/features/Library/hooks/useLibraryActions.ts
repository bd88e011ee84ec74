import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction, type Action } from "@app/hooks/useAction";
import {
  createLibraryActions,
  type LibraryActions,
} from "@chalkline/common/client/libraryActions";
import { useTranslation } from "react-i18next";

export const useLibraryActions = (): LibraryActions<string> => {
  const { api, client } = useSession();
  return createLibraryActions(api, client, useProject().project.id);
};

export const useItemRestore = (itemId: string): Action => {
  const { t } = useTranslation();
  const { restoreItem } = useLibraryActions();
  return useAction(async () => {
    await restoreItem(itemId);
    showToast(t("library.deletion.restored"));
  }, "toast");
};
