import type { StackScreenProps } from "@app/app/routes";
import { Card } from "@app/components/Card";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { compareByStart } from "@chalkline/common/schedule/timeline";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider, TouchableRipple } from "react-native-paper";
import { ActivityFacts } from "../components/ActivityFacts";
import { GuidanceRow } from "../components/GuidanceRow";
import { MissingActivity } from "../components/MissingActivity";
import { useGuidanceFinder } from "../hooks/useGuidanceFinder";

/** What a tap on an alert opens: its activities, each with its guidance. */
export const ActivityAlertScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"ActivityAlert">): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project } = useProject();
  const findGuidance = useGuidanceFinder();
  const activities = useCollection("activities")
    .filter(({ start }) => params.startDates.includes(start))
    .sort(compareByStart);

  return (
    <Screen title={t("schedule.alerts.screenTitle")} subtitle={project.name}>
      {activities.length === 0 ? (
        <MissingActivity />
      ) : (
        <FlashList
          data={activities}
          keyExtractor={({ id }) => id}
          contentContainerStyle={shared.padded}
          renderItem={({ item: activity }) => {
            const guidance = findGuidance(activity);
            return (
              <Card isPadded={false} style={shared.listItem}>
                <TouchableRipple
                  role="button"
                  style={shared.padded}
                  onPress={() => {
                    navigation.navigate("Activity", {
                      activityId: activity.id,
                    });
                  }}
                >
                  <ActivityFacts activity={activity} />
                </TouchableRipple>
                {guidance.length > 0 && <Divider />}
                {guidance.map(({ item }) => (
                  <GuidanceRow key={item.id} item={item} />
                ))}
              </Card>
            );
          }}
        />
      )}
    </Screen>
  );
};
