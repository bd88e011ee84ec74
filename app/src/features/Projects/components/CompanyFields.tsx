import { Notice } from "@app/components/Notice";
import { SelectField } from "@app/components/SelectField";
import { TextField } from "@app/components/TextField";
import type { Form } from "@app/hooks/useForm";
import { useReplica } from "@app/hooks/useReplica";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface CompanyValues {
  /** `null` creates the user's own organization. */
  organizationId: string | null;
  organizationName: string;
}

interface CompanyFieldsProps extends Pick<
  Form<CompanyValues>,
  "getFieldProps"
> {
  ownOrganizationId: string | null;
}

/** Picks one of the organizations in which the user manages a project, or names a new one. */
export const CompanyFields = ({
  getFieldProps,
  ownOrganizationId,
}: CompanyFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const projects = useReplica((state) => state.projects) ?? [];
  const namesById = new Map<string | null, string>(
    projects
      .filter(({ role }) => role === "manager")
      .map((project) => [project.organizationId, project.organizationName]),
  );
  if (!ownOrganizationId) namesById.set(null, t("projects.newCompany"));
  const organizationField = getFieldProps("organizationId");

  return (
    <>
      {(ownOrganizationId !== null || namesById.size > 1) && (
        <SelectField
          label={t("projects.company")}
          options={[...namesById].map(([value, label]) => ({ value, label }))}
          {...organizationField}
        />
      )}
      {organizationField.value === null && (
        <TextField
          label={t("projects.companyName")}
          hint={t("projects.companyHint")}
          autoCapitalize="words"
          {...getFieldProps("organizationName")}
        />
      )}
      {organizationField.value !== ownOrganizationId && (
        <Notice tone="info" message={t("projects.otherCompanyHint")} />
      )}
    </>
  );
};
