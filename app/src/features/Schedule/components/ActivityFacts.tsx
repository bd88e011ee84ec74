import { IconLabel } from "@app/components/IconLabel";
import { useLanguage } from "@app/hooks/useLanguage";
import { useRecord } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  describeTiming,
  formatDateRange,
} from "@chalkline/common/format/schedule";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { Activity } from "@chalkline/common/schemas/records/schedule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";

export const ActivityFacts = ({
  activity,
}: {
  activity: Activity;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const colors = useColors();
  const language = useLanguage();
  const today = useToday();
  const stage = useRecord("stages", activity.stageId);
  return (
    <View style={shared.tightColumn}>
      <Text variant="titleLarge">{activity.name}</Text>
      <IconLabel
        icon="clock-outline"
        color={colors.accent}
        label={describeTiming(activity, today, t)}
      />
      <IconLabel
        icon="calendar-range"
        label={formatDateRange(activity, language)}
      />
      <IconLabel
        icon="file-tree-outline"
        numberOfLines={0}
        label={stage ? formatStageLabel(stage) : t("common.noStage")}
      />
    </View>
  );
};
