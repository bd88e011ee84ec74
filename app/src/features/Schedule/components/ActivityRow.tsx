import { useLanguage } from "@app/hooks/useLanguage";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  describeNearTiming,
  formatDateRange,
} from "@chalkline/common/format/schedule";
import {
  getTiming,
  type TimelineActivity,
} from "@chalkline/common/schedule/timeline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { getIndentStyle, useScheduleStyles } from "../styles/useScheduleStyles";

interface ActivityRowProps {
  row: TimelineActivity;
  today: string;
}

export const ActivityRow = ({
  row: { activity, ancestorIds },
  today,
}: ActivityRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const styles = useScheduleStyles();
  const shared = useSharedStyles();
  const timing = getTiming(activity, today);
  const timingText = describeNearTiming(activity, today, t);

  return (
    <TouchableRipple
      role="button"
      style={styles.activityRow}
      onPress={() => {
        navigation.navigate("Activity", { activityId: activity.id });
      }}
    >
      {/* The line runs down from the chevron of the activity's stage. */}
      <View
        style={[
          styles.rowContent,
          getIndentStyle(Math.max(0, ancestorIds.length - 1)),
        ]}
      >
        <View style={styles.markerColumn}>
          <View style={styles.line} />
          <View style={[styles.dot, styles[`${timing}Dot`]]} />
        </View>
        <View style={styles.rowText}>
          <Text
            variant="bodyLarge"
            numberOfLines={3}
            style={timing === "past" && shared.mutedText}
          >
            {activity.name}
          </Text>
          <View style={styles.rowDetails}>
            <Text variant="bodySmall" style={shared.mutedText}>
              {formatDateRange(activity, language)}
            </Text>
            {timingText && (
              <Text variant="bodySmall" style={styles.timingText}>
                {timingText}
              </Text>
            )}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
};
