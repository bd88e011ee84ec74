import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { EmptyState } from "@app/components/EmptyState";
import { Fab } from "@app/components/Fab";
import { IconLabel } from "@app/components/IconLabel";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline, useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { Text } from "react-native-paper";

const ProjectCard = ({ project }: { project: ProjectSummary }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, device } = useSession();
  const shared = useSharedStyles();

  const openProject = (): void => {
    client.openProject(project.id).catch(device.reportError);
    navigation.navigate("Tabs", { screen: "Notes" });
  };

  return (
    <Card style={shared.listItem} onPress={openProject}>
      <Text variant="titleMedium">{project.name}</Text>
      <View style={shared.wrappingRow}>
        <IconLabel
          icon="account-hard-hat-outline"
          label={t(`common.roles.${project.role}`)}
        />
        <IconLabel
          icon="clipboard-text-outline"
          label={t("projects.openNoteCount", { count: project.openNoteCount })}
        />
      </View>
    </Card>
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
  if (projects.length === 0)
    return (
      <EmptyState icon="office-building-outline" title={t("projects.empty")} />
    );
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
  return (
    <Screen title={t("common.tabs.projects")}>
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
