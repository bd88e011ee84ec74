import { CircleCheck } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";

/** Shown without a session, after a deletion request. */
export const AccountDeletedPage = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <main className="empty-state">
      <CircleCheck />
      <h1>{t("deletion.requested")}</h1>
      <p className="muted">{t("deletion.requestedHint")}</p>
      <Link className="button" to="/">
        {t("common.done")}
      </Link>
    </main>
  );
};
