import { ListRow } from "@app/components/ListRow";
import { ROLES, type Role } from "@chalkline/common/schemas/records/projects";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const ROLE_ICONS: Record<Role, string> = {
  manager: "account-tie-outline",
  inspector: "account-hard-hat-outline",
  responsible: "account-wrench-outline",
};

export const RoleOptions = ({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactNode => {
  const { t } = useTranslation();
  return ROLES.map((role) => (
    <ListRow
      key={role}
      icon={ROLE_ICONS[role]}
      title={t(`common.roles.${role}`)}
      description={t(`members.roleDescriptions.${role}`)}
      isSelected={role === value}
      onPress={() => {
        onChange(role);
      }}
    />
  ));
};
