import { useLanguage } from "@app/hooks/useLanguage";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDateRange } from "@chalkline/common/format/schedule";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { TimelineStage } from "@chalkline/common/schedule/timeline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { getIndentStyle, useScheduleStyles } from "../styles/useScheduleStyles";

interface StageRowProps {
  row: TimelineStage;
  isCollapsed: boolean;
  onToggle: () => void;
  menu: ReactNode;
}

export const StageRow = ({
  row: { stage, ancestorIds, hasChildren, dates, openNoteCount },
  isCollapsed,
  onToggle,
  menu,
}: StageRowProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useScheduleStyles();
  const shared = useSharedStyles();

  return (
    <View
      style={[styles.stageRow, ancestorIds.length === 0 && styles.topStageRow]}
    >
      <TouchableRipple
        role="button"
        aria-expanded={hasChildren ? !isCollapsed : undefined}
        disabled={!hasChildren}
        style={shared.fill}
        onPress={onToggle}
      >
        <View style={[styles.rowContent, getIndentStyle(ancestorIds.length)]}>
          <View style={styles.markerColumn}>
            {hasChildren && (
              <Icon
                source={isCollapsed ? "chevron-right" : "chevron-down"}
                size={24}
              />
            )}
          </View>
          <View style={styles.rowText}>
            <Text variant="titleMedium" numberOfLines={3}>
              {formatStageLabel(stage)}
            </Text>
            <View style={styles.rowDetails}>
              {dates && (
                <Text variant="bodySmall" style={shared.mutedText}>
                  {formatDateRange(dates, language)}
                </Text>
              )}
              {openNoteCount > 0 && (
                <Text variant="bodySmall" style={styles.openNotesText}>
                  {t("schedule.openNotes", { count: openNoteCount })}
                </Text>
              )}
            </View>
          </View>
        </View>
      </TouchableRipple>
      {menu}
    </View>
  );
};
