import type { StackScreenProps } from "@app/app/routes";
import { FormScreen } from "@app/components/FormScreen";
import { SubmitButton } from "@app/components/SubmitButton";
import { useSession } from "@app/context/SessionContext";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { createProject } from "@chalkline/common/client/projects";
import { toCalendarDate } from "@chalkline/common/format/dates";
import { createProjectRequestSchema } from "@chalkline/common/schemas/projects";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { CompanyFields } from "../components/CompanyFields";
import { ProjectFields } from "../components/ProjectFields";

export const ProjectFormScreen = ({
  navigation,
}: StackScreenProps<"ProjectForm">): ReactNode => {
  const { t } = useTranslation();
  const { api, client, device, userId } = useSession();
  const [ownOrganizationId] = useState(
    () =>
      client.store
        .getState()
        .projects?.find((project) => project.organizationOwnerId === userId)
        ?.organizationId ?? null,
  );
  const form = useForm({
    initialValues: {
      id: createUuid(),
      name: "",
      code: "",
      startDate: toCalendarDate(device.getNow()),
      timeZone: device.getTimeZone(),
      organizationId: ownOrganizationId,
      organizationName: "",
    },
    schema: createProjectRequestSchema,
    onSubmit: async (body) => {
      await createProject(api, body);
      await client.refresh();
      await client.openProject(body.id);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <FormScreen
      title={t("projects.newProject")}
      footer={<SubmitButton label={t("common.save")} form={form} />}
    >
      <ProjectFields getFieldProps={form.getFieldProps} />
      <CompanyFields
        getFieldProps={form.getFieldProps}
        ownOrganizationId={ownOrganizationId}
      />
    </FormScreen>
  );
};
