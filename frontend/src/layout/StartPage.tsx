import { EmptyState } from "@web/components/EmptyState";
import { Loading } from "@web/components/Loading";
import { useReplica, useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { Building2 } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Navigate } from "react-router-dom";
import { LAST_PROJECT_KEY } from "./ProjectGate";

/** Opens the project that was open last, or else the first. */
export const StartPage = (): ReactNode => {
  const { t } = useTranslation();
  const { user, client } = useSession();
  const projects = useReplica((state) => state.projects);
  const refresh = useAction(() => client.refresh());
  if (!projects) return <Loading />;

  const project =
    projects.find(({ id }) => id === localStorage.getItem(LAST_PROJECT_KEY)) ??
    projects[0];
  if (project) return <Navigate to={`/projects/${project.id}`} replace />;
  return (
    <EmptyState
      icon={Building2}
      title={t("web.noProjects")}
      message={t("web.noProjectsHint", { email: user.email })}
    >
      <button
        type="button"
        className="button"
        disabled={refresh.isRunning}
        onClick={refresh.run}
      >
        {t("web.checkAgain")}
      </button>
    </EmptyState>
  );
};
