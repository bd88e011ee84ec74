import { Page } from "@web/components/Page";
import { useSession } from "@web/context/SessionContext";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeletionSection } from "./DeletionSection";
import { ProfileForm } from "./ProfileForm";
import "./index.css";

export const AccountPage = (): ReactNode => {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Page title={t("profile.account")} subtitle={user.email}>
      <div className="column account-sections">
        <ProfileForm />
        <DeletionSection />
      </div>
    </Page>
  );
};
