import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { Sheet } from "@app/components/Sheet";
import { TextField } from "@app/components/TextField";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useGuardedClose } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { createStage, updateStage } from "@chalkline/common/client/schedule";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import { stageInputSchema } from "@chalkline/common/schemas/stages";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { v7 as createOrderedUuid } from "uuid";

export type StageEdit =
  | { type: "add"; stage?: undefined }
  | { type: "addChild" | "rename"; stage: Stage };

interface StageSheetProps {
  edit: StageEdit;
  onClose: () => void;
}

export const StageSheet = ({
  edit: { type, stage },
  onClose,
}: StageSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { api, client } = useSession();
  const { project } = useProject();
  // One id for every attempt, so that a retry after a lost reply adds one stage.
  const [newStageId] = useState(() => createOrderedUuid());

  const form = useForm({
    initialValues:
      type === "rename"
        ? { name: stage.name, code: stage.code }
        : { name: "", code: "" },
    schema: stageInputSchema,
    onSubmit: async (input) => {
      const savedStage = await (type === "rename"
        ? updateStage(api, stage, input)
        : createStage(api, project.id, {
            ...input,
            id: newStageId,
            parentId: stage?.id,
          }));
      await client.storeRecords(project.id, { stages: [savedStage] });
      showToast(t("schedule.stage.saved"));
      onClose();
    },
  });
  const close = useGuardedClose(form.isDirty, onClose);

  return (
    <Sheet
      title={t(`schedule.stage.${type}`)}
      onClose={close}
      footer={
        <Button
          label={t("common.save")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Notice tone="error" message={form.errorMessage} />
      {type === "addChild" && (
        <Text variant="bodyLarge">
          {t("schedule.stage.inside", { name: formatStageLabel(stage) })}
        </Text>
      )}
      <TextField
        label={t("schedule.stage.name")}
        autoFocus
        {...form.getFieldProps("name")}
      />
      <TextField
        label={t("schedule.stage.code")}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.getFieldProps("code")}
      />
      {type === "rename" && stage.externalUid !== null && (
        <Notice tone="info" message={t("schedule.stage.importedHint")} />
      )}
    </Sheet>
  );
};
