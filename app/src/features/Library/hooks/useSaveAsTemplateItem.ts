import type { ListRowProps } from "@app/components/ListRow";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { createTemplateValues } from "@chalkline/common/library/itemForm";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "../components/kindIcons";

/** Returns the "Save as template" item of a note's menu; `false` unless the user is a manager. */
export const useSaveAsTemplateItem = (note: Note): ListRowProps | false => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  const { actor } = useProject();
  return (
    canManageProject(actor) && {
      icon: KIND_ICONS.template,
      title: t("library.links.saveAsTemplate"),
      onPress: () => {
        navigation.navigate("LibraryItemEditor", {
          initialValues: createTemplateValues(
            note,
            client.store.getState().records,
          ),
        });
      },
    }
  );
};
