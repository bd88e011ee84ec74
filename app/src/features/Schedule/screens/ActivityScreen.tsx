import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { IconButton } from "@app/components/IconButton";
import { Screen } from "@app/components/Screen";
import { Section } from "@app/components/Section";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { LibraryPicker } from "@app/features/Library/components/LibraryPicker";
import { useAction } from "@app/hooks/useAction";
import { useRecord } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { setGuidanceLink } from "@chalkline/common/client/schedule";
import {
  canInspect,
  canManageProject,
} from "@chalkline/common/rules/permissions";
import { groupBy } from "@chalkline/common/schedule/groupBy";
import type { Activity } from "@chalkline/common/schemas/records/schedule";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ActivityFacts } from "../components/ActivityFacts";
import { GuidanceRow } from "../components/GuidanceRow";
import { MissingActivity } from "../components/MissingActivity";
import { useGuidanceFinder } from "../hooks/useGuidanceFinder";

const GUIDANCE_KINDS = ["standard", "reference"] as const;

const GuidanceSections = ({ activity }: { activity: Activity }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { api, client } = useSession();
  const isManager = canManageProject(useProject().actor);
  const guidance = useGuidanceFinder()(activity);
  const [isPicking, setIsPicking] = useState(false);

  const setLink = useAction(async (itemId: string, isLinked: boolean) => {
    const link = await setGuidanceLink(api, activity, itemId, isLinked);
    await client.storeRecords(activity.projectId, { activityGuidance: [link] });
  }, "toast");

  return (
    <>
      {[...groupBy(guidance, ({ item }) => item.kind)].map(
        ([kind, entries]) => (
          <Section
            key={kind}
            title={t(
              kind === "standard"
                ? "schedule.activity.standards"
                : "schedule.activity.practices",
            )}
          >
            <Card isPadded={false}>
              {entries.map(({ item, isManual }) => (
                <View key={item.id} style={shared.row}>
                  <View style={shared.fill}>
                    <GuidanceRow item={item} />
                  </View>
                  {isManager && isManual && (
                    <IconButton
                      icon="link-off"
                      label={t("schedule.activity.unlink", {
                        title: item.title,
                      })}
                      onPress={() => {
                        setLink.run(item.id, false);
                      }}
                    />
                  )}
                </View>
              ))}
            </Card>
          </Section>
        ),
      )}
      {guidance.length === 0 && (
        <Text variant="bodyLarge" style={shared.mutedText}>
          {t("schedule.activity.noGuidance")}
        </Text>
      )}
      {isManager && (
        <Button
          mode="outlined"
          icon="link-variant"
          label={t("schedule.activity.link")}
          isLoading={setLink.isRunning}
          onPress={() => {
            setIsPicking(true);
          }}
        />
      )}
      {isPicking && (
        <LibraryPicker
          title={t("schedule.activity.link")}
          kinds={GUIDANCE_KINDS}
          onSelect={({ id }) => {
            setLink.run(id, true);
          }}
          onClose={() => {
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
};

export const ActivityScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"Activity">): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const activity = useRecord("activities", params.activityId);
  const titles = {
    title: t("schedule.activity.title"),
    subtitle: project.name,
  };

  if (!activity || activity.deletedAt)
    return (
      <Screen {...titles}>
        <MissingActivity />
      </Screen>
    );
  return (
    <Screen
      {...titles}
      footer={
        canInspect(actor) && (
          <Button
            icon="plus"
            label={t("notes.newNote")}
            onPress={() => {
              navigation.navigate("NoteEditor", { stageId: activity.stageId });
            }}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={shared.content}>
        <Card>
          <ActivityFacts activity={activity} />
        </Card>
        <GuidanceSections activity={activity} />
      </ScrollView>
    </Screen>
  );
};
