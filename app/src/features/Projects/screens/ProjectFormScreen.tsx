import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { DateField } from "@app/components/DateField";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { TextField } from "@app/components/TextField";
import { useSession } from "@app/context/SessionContext";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { toCalendarDate } from "@chalkline/common/format/dates";
import { createProjectRequestSchema } from "@chalkline/common/schemas/projects";
import { projectSchema } from "@chalkline/common/schemas/records/projects";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

export const ProjectFormScreen = ({
  navigation,
}: StackScreenProps<"ProjectForm">): ReactNode => {
  const { t } = useTranslation();
  const { api, client, device } = useSession();
  const form = useForm({
    initialValues: {
      id: createUuid(),
      name: "",
      code: "",
      startDate: toCalendarDate(device.getNow()),
      timeZone: device.getTimeZone(),
    },
    schema: createProjectRequestSchema,
    onSubmit: async (body) => {
      await api.request({
        method: "POST",
        path: "/projects",
        body,
        schema: projectSchema,
      });
      await client.refresh();
      await client.openProject(body.id);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <FormScreen
      title={t("projects.newProject")}
      footer={
        <>
          <Notice tone="error" message={form.errorMessage} />
          <Button
            label={t("common.save")}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label={t("projects.name")}
        {...form.getFieldProps("name")}
      />
      <TextField
        label={t("projects.code")}
        autoCapitalize="characters"
        {...form.getFieldProps("code")}
      />
      <DateField
        label={t("projects.startDate")}
        {...form.getFieldProps("startDate")}
      />
    </FormScreen>
  );
};
