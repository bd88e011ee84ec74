import { Card } from "@app/components/Card";
import { IconButton } from "@app/components/IconButton";
import { IconLabel } from "@app/components/IconLabel";
import { useSession } from "@app/context/SessionContext";
import { useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useOpenNoteCount } from "../hooks/useOpenNoteCount";
import { useProjectStyles } from "../styles/useProjectStyles";
import { ProjectSubtitle } from "./ProjectSubtitle";

export const ProjectCard = ({
  project,
}: {
  project: ProjectSummary;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, device } = useSession();
  const styles = useProjectStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const isActive = useReplica((state) => state.activeProjectId === project.id);
  const openNoteCount = useOpenNoteCount(project.id);

  const openProject = (): void => {
    client.openProject(project.id).catch(device.reportError);
  };

  return (
    <View style={shared.listItem}>
      <Card
        style={isActive && styles.activeCard}
        onPress={() => {
          openProject();
          navigation.navigate("Tabs", { screen: "Notes" });
        }}
      >
        <View style={styles.cardHeading}>
          <Text variant="titleMedium" numberOfLines={3}>
            {project.name}
          </Text>
          <ProjectSubtitle {...project} />
        </View>
        <View style={shared.wrappingRow}>
          <IconLabel
            icon="account-hard-hat-outline"
            label={t(`common.roles.${project.role}`)}
          />
          <IconLabel
            icon="clipboard-text-outline"
            label={t("projects.openNoteCount", { count: openNoteCount })}
          />
          {isActive && (
            <IconLabel
              icon="check-circle"
              label={t("projects.current")}
              color={colors.accent}
            />
          )}
        </View>
      </Card>
      {/* Outside the card, since VoiceOver cannot reach a button inside another. */}
      <View style={styles.detailsButton}>
        <IconButton
          icon="dots-horizontal-circle-outline"
          color={colors.accent}
          label={t("projects.showDetails", { name: project.name })}
          onPress={() => {
            openProject();
            navigation.navigate("Project");
          }}
        />
      </View>
    </View>
  );
};
