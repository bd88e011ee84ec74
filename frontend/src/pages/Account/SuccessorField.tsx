import { describeOwnership } from "@chalkline/common/rules/deletionPlan";
import type { OwnedOrganization } from "@chalkline/common/schemas/deletion";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** A select whose `name` is the organization's id; a warning when nobody can succeed the owner. */
export const SuccessorField = ({
  organization,
}: {
  organization: OwnedOrganization;
}): ReactNode => {
  const { t } = useTranslation();
  const { id, candidates } = organization;
  const description = describeOwnership(organization, t);

  return candidates.length === 0 ? (
    <Notice tone="warning" message={description} />
  ) : (
    <Field label={t("deletion.successor")} hint={description}>
      {(props) => (
        <select {...props} name={id} defaultValue="">
          <option value="" disabled />
          {candidates.map(({ userId, displayName, email }) => (
            <option key={userId} value={userId}>
              {displayName ? `${displayName} (${email})` : email}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
};
