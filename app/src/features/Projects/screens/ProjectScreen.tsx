import type { StackScreenProps } from "@app/app/routes";
import { Card } from "@app/components/Card";
import { IconLabel } from "@app/components/IconLabel";
import { LinkRow } from "@app/components/LinkRow";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { ProjectChatRow } from "@app/features/Chat/components/ProjectChatRow";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useLanguage } from "@app/hooks/useLanguage";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDate } from "@chalkline/common/format/dates";
import { formatTimeZone } from "@chalkline/common/format/timeZones";
import { isAssignable } from "@chalkline/common/rules/members";
import {
  canInspect,
  canManageProject,
} from "@chalkline/common/rules/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ProjectSubtitle } from "../components/ProjectSubtitle";
import { useActiveSummary } from "../hooks/useActiveSummary";
import { useOpenNoteCount } from "../hooks/useOpenNoteCount";

const ProjectFacts = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const language = useLanguage();
  const { project, actor } = useProject();
  const organizationName = useActiveSummary()?.organizationName;
  return (
    <Card>
      <View>
        <Text variant="titleLarge">{project.name}</Text>
        <ProjectSubtitle {...project} organizationName={organizationName} />
      </View>
      <View style={shared.tightColumn}>
        <IconLabel
          icon="account-hard-hat-outline"
          label={t(`common.roles.${actor.role}`)}
        />
        <IconLabel
          icon="calendar-outline"
          label={t("projects.startsOn", {
            date: formatDate(project.startDate, language),
          })}
        />
        <IconLabel
          icon="clock-outline"
          label={formatTimeZone(project.timeZone, t)}
        />
      </View>
    </Card>
  );
};

export const ProjectScreen = ({
  navigation,
}: StackScreenProps<"Project">): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const openNoteCount = useOpenNoteCount(project.id);
  const memberCount = useCollection("memberships").filter(isAssignable).length;

  return (
    <Screen title={t("projects.title")}>
      <SyncBanner />
      <ScrollView contentContainerStyle={shared.content}>
        <ProjectFacts />
        <Card isPadded={false}>
          <LinkRow
            icon="clipboard-text-outline"
            title={t("common.tabs.notes")}
            description={t("projects.openNoteCount", { count: openNoteCount })}
            onPress={() => {
              navigation.popTo("Tabs", { screen: "Notes" });
            }}
          />
          <ProjectChatRow projectId={project.id} />
          <LinkRow
            icon="chart-box-outline"
            title={t("stats.title")}
            onPress={() => {
              navigation.navigate("Stats");
            }}
          />
          {canInspect(actor) && (
            <LinkRow
              icon="file-document-outline"
              title={t("reports.title")}
              onPress={() => {
                navigation.navigate("Reports");
              }}
            />
          )}
        </Card>
        <Card isPadded={false}>
          <LinkRow
            icon="account-multiple-outline"
            title={t("members.title")}
            description={t("members.count", { count: memberCount })}
            onPress={() => {
              navigation.navigate("Members");
            }}
          />
          {canManageProject(actor) && (
            <LinkRow
              icon="cog-outline"
              title={t("projects.settings")}
              onPress={() => {
                navigation.navigate("ProjectSettings");
              }}
            />
          )}
        </Card>
      </ScrollView>
    </Screen>
  );
};
