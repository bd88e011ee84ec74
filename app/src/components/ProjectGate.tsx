import { ProjectContext } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useIsOnline, useRecord, useReplica } from "@app/hooks/useReplica";
import { findMembership } from "@chalkline/common/rules/members";
import { useNavigation } from "@react-navigation/native";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { SkeletonList } from "./SkeletonList";

const MissingProject = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  const hasActiveProject = useReplica(
    (state) => state.activeProjectId !== null,
  );
  const isReading = useReplica((state) => state.loadState === "reading");
  const isOnline = useIsOnline();

  if (!hasActiveProject) {
    return (
      <EmptyState
        icon="office-building-outline"
        title={t("common.noProject.title")}
        message={t("common.noProject.message")}
      >
        <Button
          label={t("common.noProject.action")}
          onPress={() => {
            navigation.navigate("Tabs", { screen: "Projects" }, { pop: true });
          }}
        />
      </EmptyState>
    );
  }
  if (isReading || isOnline) return <SkeletonList />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("common.projectNotDownloaded.title")}
      message={t("common.projectNotDownloaded.message")}
    >
      <Button label={t("common.retry")} onPress={() => void client.refresh()} />
    </EmptyState>
  );
};

/** Renders its children once the active project is loaded, and afresh for another project. */
export const ProjectGate = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation();
  const { userId } = useSession();
  const summary = useReplica(({ projects, activeProjectId }) =>
    projects?.find(({ id }) => id === activeProjectId),
  );
  const project = useRecord(
    "projects",
    useReplica((state) => state.activeProjectId),
  );
  const role = useReplica(
    ({ records }) =>
      findMembership(records.getAll("memberships"), userId)?.role,
  );
  const activeProject = useMemo(
    () => project && role && { project, actor: { userId, role } },
    [project, role, userId],
  );

  if (!activeProject) {
    return (
      <Screen title={summary?.name ?? t("common.appName")}>
        <MissingProject />
      </Screen>
    );
  }
  return (
    <ProjectContext key={activeProject.project.id} value={activeProject}>
      {children}
    </ProjectContext>
  );
};
