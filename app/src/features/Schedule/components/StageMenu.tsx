import { MenuButton } from "@app/components/MenuButton";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { deleteStage } from "@chalkline/common/client/schedule";
import {
  canInspect,
  canManageProject,
} from "@chalkline/common/rules/permissions";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StageEdit } from "./StageSheet";

interface StageMenuProps {
  stage: Stage;
  onEdit: (edit: StageEdit) => void;
}

export const StageMenu = ({ stage, onEdit }: StageMenuProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, client } = useSession();
  const { actor } = useProject();
  const requestConfirmation = useConfirmation();
  const isManager = canManageProject(actor);
  const title = formatStageLabel(stage);

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("schedule.stage.deleteQuestion"),
      message: t(
        stage.parentId
          ? "schedule.stage.deleteToParent"
          : "schedule.stage.deleteToTop",
        { name: stage.name },
      ),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteStage(api, stage);
    await client.refresh();
  }, "toast");

  return (
    <MenuButton
      title={title}
      label={t("schedule.stage.actions", { name: stage.name })}
      items={[
        {
          title: t("schedule.stage.seeNotes"),
          icon: "clipboard-text-outline",
          onPress: () => {
            navigation.navigate("FilteredNotes", {
              title,
              filter: { stageIds: [stage.id] },
            });
          },
        },
        canInspect(actor) && {
          title: t("notes.newNote"),
          icon: "plus",
          onPress: () => {
            navigation.navigate("NoteEditor", { stageId: stage.id });
          },
        },
        isManager && {
          title: t("schedule.stage.addChild"),
          icon: "subdirectory-arrow-right",
          onPress: () => {
            onEdit({ type: "addChild", stage });
          },
        },
        isManager && {
          title: t("schedule.stage.rename"),
          icon: "pencil-outline",
          onPress: () => {
            onEdit({ type: "rename", stage });
          },
        },
        isManager && {
          title: t("schedule.stage.delete"),
          icon: "delete-outline",
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
};
