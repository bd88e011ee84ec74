import { canInspect } from "@chalkline/common/rules/permissions";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import { useReplica, useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { signOut } from "@web/services/session";
import { THEME_CHOICES, useThemeStore } from "@web/services/theme";
import {
  CalendarDays,
  ChartColumn,
  CircleUser,
  ClipboardList,
  FileText,
  LibraryBig,
  LogOut,
  SunMoon,
  type LucideIcon,
} from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavLink, useLocation, useNavigate, type To } from "react-router-dom";
import { Brand } from "./Brand";

const SidebarLink = ({
  icon: Icon,
  label,
  ...linkProps
}: {
  icon: LucideIcon;
  label: string;
  to: To;
  end?: boolean;
}): ReactNode => (
  <NavLink className="sidebar-link" {...linkProps}>
    <Icon />
    <span className="truncated">{label}</span>
  </NavLink>
);

const ProjectLinks = (): ReactNode => {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigate = useNavigate();
  const { search, hash } = useLocation();
  const projects = useReplica((state) => state.projects) ?? [];
  const activeProjectId = useReplica((state) => state.activeProjectId);
  const project =
    projects.find(({ id }) => id === activeProjectId) ?? projects[0];
  if (!project) return null;
  const basePath = `/projects/${project.id}`;

  return (
    <>
      <Field label={t("web.project")}>
        {(props) => (
          <select
            {...props}
            value={project.id}
            onChange={({ target }) =>
              void navigate(`/projects/${target.value}`)
            }
          >
            {projects.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        )}
      </Field>
      <nav className="sidebar-links">
        <SidebarLink
          end
          icon={ChartColumn}
          label={t("stats.dashboard.title")}
          to={{ pathname: basePath, search, hash }}
        />
        <SidebarLink
          icon={ClipboardList}
          label={t("common.tabs.notes")}
          to={{ pathname: `${basePath}/notes`, search, hash }}
        />
        {canInspect({ userId: user.id, role: project.role }) && (
          <SidebarLink
            icon={FileText}
            label={t("reports.title")}
            to={{ pathname: `${basePath}/reports`, search, hash }}
          />
        )}
        <SidebarLink
          icon={CalendarDays}
          label={t("common.tabs.schedule")}
          to={`${basePath}/schedule`}
        />
        <SidebarLink
          icon={LibraryBig}
          label={t("common.tabs.library")}
          to={`${basePath}/library`}
        />
      </nav>
    </>
  );
};

export const Sidebar = (): ReactNode => {
  const { t } = useTranslation();
  const session = useSession();
  const themeChoice = useThemeStore((state) => state.choice);
  const signOutAction = useAction(() => signOut(session));

  return (
    <aside className="sidebar no-print">
      <Brand />
      <ProjectLinks />
      <div className="sidebar-links">
        <SidebarLink
          icon={CircleUser}
          label={t("profile.account")}
          to="/account"
        />
        <label className="sidebar-link">
          <SunMoon />
          <select
            aria-label={t("web.theme")}
            value={themeChoice}
            onChange={({ target }) => {
              useThemeStore.setState({ choice: target.value });
            }}
          >
            {THEME_CHOICES.map((choice) => (
              <option key={choice} value={choice}>
                {t(`web.themes.${choice}`)}
              </option>
            ))}
          </select>
        </label>
        <button
          type="button"
          className="sidebar-link"
          onClick={signOutAction.run}
        >
          <LogOut />
          {t("web.signOut")}
        </button>
        <Notice tone="error" message={signOutAction.errorMessage} />
      </div>
    </aside>
  );
};
