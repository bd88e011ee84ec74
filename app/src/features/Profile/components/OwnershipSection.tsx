import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { SelectField } from "@app/components/SelectField";
import { describeOwnership } from "@chalkline/common/rules/deletionPlan";
import type { OwnedOrganization } from "@chalkline/common/schemas/deletion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

interface OwnershipSectionProps {
  organization: OwnedOrganization;
  successorId: string | undefined;
  onChange: (successorId: string) => void;
}

export const OwnershipSection = ({
  organization,
  successorId = "",
  onChange,
}: OwnershipSectionProps): ReactNode => {
  const { t } = useTranslation();
  const message = describeOwnership(organization, t);
  if (organization.candidates.length === 0)
    return <Notice tone="warning" message={message} />;

  return (
    <Section title={t("projects.company")}>
      <Text variant="bodyMedium">{message}</Text>
      <SelectField
        label={t("deletion.successor")}
        options={organization.candidates.map(
          ({ userId, displayName, email }) => ({
            value: userId,
            label: displayName ?? email,
            description: displayName ? email : undefined,
          }),
        )}
        value={successorId}
        onChange={onChange}
      />
    </Section>
  );
};
