import {
  fetchOwnedOrganizations,
  requestDeletion,
} from "@chalkline/common/client/deletion";
import {
  planDeletion,
  type DeletionPlan,
  type SuccessorChoices,
} from "@chalkline/common/rules/deletionPlan";
import type { OwnedOrganization } from "@chalkline/common/schemas/deletion";
import { Dialog } from "@web/components/Dialog";
import { Notice } from "@web/components/Notice";
import { useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { anonymousApi, endSession } from "@web/services/session";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router-dom";
import { SuccessorField } from "./SuccessorField";

const DeletionDialog = ({
  message,
  input,
  onClose,
}: DeletionPlan & { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const deletion = useAction(async () => {
    // It sends the cookie too, and is not aborted when the request ends the session.
    await requestDeletion(anonymousApi, input);
    await navigate("/account-deleted", { replace: true });
    endSession();
  });

  return (
    <Dialog title={t("deletion.question")} onClose={onClose}>
      <p>{message}</p>
      <Notice tone="error" message={deletion.errorMessage} />
      <div className="dialog-actions">
        <button className="button" onClick={onClose}>
          {t("common.cancel")}
        </button>
        <button
          className="button danger"
          disabled={deletion.isRunning}
          onClick={deletion.run}
        >
          {t("deletion.confirm")}
        </button>
      </div>
    </Dialog>
  );
};

export const DeletionSection = (): ReactNode => {
  const { t } = useTranslation();
  const { api, client } = useSession();
  const [plan, setPlan] = useState<DeletionPlan | null>(null);
  const [organizations, setOrganizations] = useState<OwnedOrganization[]>([]);

  const preparation = useAction(async (formData: FormData) => {
    const choices = Object.fromEntries(formData) as SuccessorChoices;
    // Fetched again, so that the question states what happens now.
    const currentOrganizations = await fetchOwnedOrganizations(api);
    setOrganizations(currentOrganizations);
    setPlan(planDeletion(currentOrganizations, choices, t));
  });

  useEffect(() => {
    fetchOwnedOrganizations(api).then(setOrganizations, client.reportError);
  }, [api, client]);

  return (
    <>
      <form
        className="card"
        onSubmit={(event) => {
          event.preventDefault();
          preparation.run(new FormData(event.currentTarget));
        }}
      >
        <h2>{t("deletion.title")}</h2>
        <div>
          <h3>{t("deletion.removedTitle")}</h3>
          <p>
            {t("deletion.removed")} {t("deletion.unsentOnPhone")}
          </p>
        </div>
        <div>
          <h3>{t("deletion.keptTitle")}</h3>
          <p>
            {t("deletion.kept")} {t("deletion.unchanged")}
          </p>
        </div>
        {organizations.map((organization) => (
          <SuccessorField key={organization.id} organization={organization} />
        ))}
        <Notice tone="error" message={preparation.errorMessage} />
        <div>
          <button className="button danger" disabled={preparation.isRunning}>
            {t("deletion.request")}
          </button>
        </div>
      </form>
      {plan && (
        <DeletionDialog
          {...plan}
          onClose={() => {
            setPlan(null);
          }}
        />
      )}
    </>
  );
};
