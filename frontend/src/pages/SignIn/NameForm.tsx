import { updateProfile } from "@chalkline/common/client/account";
import { profileRequestSchema } from "@chalkline/common/schemas/account";
import { setSessionUser, type WebSession } from "@web/services/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryForm } from "./EntryForm";

export const NameForm = ({ session }: { session: WebSession }): ReactNode => {
  const { t } = useTranslation();
  return (
    <EntryForm
      title={t("auth.nameTitle")}
      message={t("auth.nameIntro")}
      inputs={[
        { name: "displayName", label: t("auth.name"), autoComplete: "name" },
      ]}
      schema={profileRequestSchema}
      submitLabel={t("auth.continue")}
      onSubmit={async (changes) => {
        setSessionUser(await updateProfile(session.api, changes));
      }}
    />
  );
};
