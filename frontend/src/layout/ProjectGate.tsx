import { findMembership } from "@chalkline/common/rules/members";
import { EmptyState } from "@web/components/EmptyState";
import { Loading } from "@web/components/Loading";
import type { OpenProject } from "@web/context/ProjectContext";
import { useReplica, useSession } from "@web/context/SessionContext";
import { useDailyNow } from "@web/hooks/useDailyNow";
import { Lock } from "lucide-react";
import { useEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, Outlet, useParams } from "react-router-dom";

export const LAST_PROJECT_KEY = "lastProjectId";

const ProjectOutlet = ({
  project,
  actor,
  records,
}: Pick<OpenProject, "project" | "actor" | "records">): ReactNode => {
  const now = useDailyNow(project.timeZone);
  const openProject = useMemo(
    (): OpenProject => ({
      project,
      actor,
      records,
      timeZone: project.timeZone,
      now,
      basePath: `/projects/${project.id}`,
    }),
    [project, actor, records, now],
  );
  return <Outlet context={openProject} />;
};

/** Pulls the project that the URL names, and then renders its page. */
export const ProjectGate = (): ReactNode => {
  const { t } = useTranslation();
  const { projectId = "" } = useParams();
  const { user, client } = useSession();
  const records = useReplica((state) => state.records);
  const isReady = useReplica(
    ({ activeProjectId, loadState }) =>
      activeProjectId === projectId && loadState === "ready",
  );
  const isForbidden = useReplica(
    ({ projects }) => projects?.every(({ id }) => id !== projectId) ?? false,
  );

  useEffect(() => {
    if (isForbidden) return;
    localStorage.setItem(LAST_PROJECT_KEY, projectId);
    client.openProject(projectId).catch(reportError);
  }, [client, projectId, isForbidden]);

  const project = records.get("projects", projectId);
  const actor = findMembership(records.getAll("memberships"), user.id);

  if (isForbidden) {
    return (
      <EmptyState
        icon={Lock}
        title={t("web.projectForbidden")}
        message={t("web.projectForbiddenHint", { email: user.email })}
      >
        <Link className="button primary" to="/">
          {t("web.showMyProjects")}
        </Link>
      </EmptyState>
    );
  }
  if (!isReady || !project || !actor)
    return (
      <Loading
        message={t("notes.list.downloading", {
          count: records.getAll("notes").length,
        })}
      />
    );
  return (
    <ProjectOutlet
      key={projectId}
      project={project}
      actor={actor}
      records={records}
    />
  );
};
