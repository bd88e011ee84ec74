import { Fab } from "@app/components/Fab";
import { useProject } from "@app/context/ProjectContext";
import { createBlankValues } from "@chalkline/common/library/itemForm";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { LibraryKind } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const NewItemButton = ({ kind }: { kind: LibraryKind }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor } = useProject();
  return (
    canManageProject(actor) && (
      <Fab
        label={t("library.newItem")}
        onPress={() => {
          navigation.navigate("LibraryItemEditor", {
            initialValues: createBlankValues(kind),
          });
        }}
      />
    )
  );
};
