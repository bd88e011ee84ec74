import type { StackScreenProps } from "@app/app/routes";
import { FormScreen } from "@app/components/FormScreen";
import { SubmitButton } from "@app/components/SubmitButton";
import { TextField } from "@app/components/TextField";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { updateProject } from "@chalkline/common/client/projects";
import { updateProjectRequestSchema } from "@chalkline/common/schemas/projects";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LogoField } from "../components/LogoField";
import { ProjectFields } from "../components/ProjectFields";
import { useActiveSummary } from "../hooks/useActiveSummary";
import { useLogoUpload } from "../hooks/useLogoUpload";

export const ProjectSettingsScreen = ({
  navigation,
}: StackScreenProps<"ProjectSettings">): ReactNode => {
  const { t } = useTranslation();
  const { api, client, userId } = useSession();
  const { id, name, code, startDate, timeZone, logoUrl } = useProject().project;
  const summary = useActiveSummary();
  const isOwner = summary?.organizationOwnerId === userId;

  const form = useForm({
    initialValues: {
      name,
      code: code ?? "",
      startDate,
      timeZone,
      logoUrl,
      organizationName: summary?.organizationName ?? name,
    },
    schema: isOwner
      ? updateProjectRequestSchema
      : updateProjectRequestSchema.omit({ organizationName: true }),
    onSubmit: async (changes) => {
      await client.storeRecords(id, {
        projects: [await updateProject(api, id, changes)],
      });
      void client.refresh();
      showToast(t("projects.settingsSaved"));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const logoField = form.getFieldProps("logoUrl");
  const logoUpload = useLogoUpload(logoField.onChange);

  return (
    <FormScreen
      title={t("projects.settings")}
      footer={
        <SubmitButton
          label={t("common.save")}
          form={form}
          isDisabled={logoUpload.isRunning}
        />
      }
    >
      <ProjectFields getFieldProps={form.getFieldProps} />
      {isOwner && (
        <TextField
          label={t("projects.companyName")}
          autoCapitalize="words"
          {...form.getFieldProps("organizationName")}
        />
      )}
      <LogoField
        logoUrl={logoField.value}
        upload={logoUpload}
        onRemove={() => {
          logoField.onChange(null);
        }}
      />
    </FormScreen>
  );
};
