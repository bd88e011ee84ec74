import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { Fab } from "@app/components/Fab";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { showToast } from "@app/components/Toast";
import { useSession, useUser } from "@app/context/SessionContext";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline, useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { ProjectCard } from "../components/ProjectCard";

const NoProjects = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  const { email } = useUser();
  const invitationCheck = useAction(async () => {
    const isRefreshed = await client.refresh();
    if (isRefreshed && client.store.getState().projects?.length === 0)
      showToast(t("projects.noInvitations"));
  });

  return (
    <EmptyState
      icon="office-building-outline"
      title={t("projects.empty")}
      message={t("projects.emptyHint", { email })}
    >
      <Button
        label={t("projects.newProject")}
        onPress={() => {
          navigation.navigate("ProjectForm");
        }}
      />
      <Button
        mode="text"
        label={t("projects.checkInvitations")}
        isLoading={invitationCheck.isRunning}
        onPress={invitationCheck.run}
      />
    </EmptyState>
  );
};

const ProjectList = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const projects = useReplica((state) => state.projects);
  const isOnline = useIsOnline();
  const refresh = useAction(useSession().client.refresh);

  if (!projects && isOnline) return <SkeletonList />;
  if (!projects) {
    return (
      <EmptyState icon="cloud-off-outline" title={t("errors.unreachable")}>
        <Button
          label={t("common.retry")}
          isLoading={refresh.isRunning}
          onPress={refresh.run}
        />
      </EmptyState>
    );
  }
  if (projects.length === 0) return <NoProjects />;
  return (
    <FlatList
      data={projects}
      contentContainerStyle={shared.listContent}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      renderItem={({ item }) => <ProjectCard project={item} />}
    />
  );
};

export const ProjectsListScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  useFocusEffect(
    useCallback(() => {
      void client.refresh();
    }, [client]),
  );

  return (
    <Screen title={t("common.tabs.projects")}>
      <SyncBanner />
      <ProjectList />
      <Fab
        label={t("projects.newProject")}
        onPress={() => {
          navigation.navigate("ProjectForm");
        }}
      />
    </Screen>
  );
};
