import { Chip } from "@app/components/Chip";
import { IconButton } from "@app/components/IconButton";
import type { NoteFilterProps } from "@app/features/Notes/components/filters/NoteFilterSheet";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { listDatePresets } from "@chalkline/common/charts/datePresets";
import { describeFilter } from "@chalkline/common/format/filter";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { useStatsStyles } from "../styles/useStatsStyles";

/** The date presets, and the filter in words, since part of it may have been set on the Notes list. */
export const StatsFilterBar = ({
  filter,
  onChange,
}: NoteFilterProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const records = useReplica((state) => state.records);
  const presets = listDatePresets(filter, useToday(), t);
  const summary = describeFilter(filter, records, language);
  const isFiltered = summary !== describeFilter({}, records, language);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.presets}
        contentContainerStyle={styles.presetsContent}
      >
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.isSelected}
            onPress={() => {
              onChange(preset.filter);
            }}
          />
        ))}
      </ScrollView>
      {isFiltered && (
        <View style={styles.filterSummary}>
          <Text
            variant="bodySmall"
            numberOfLines={3}
            style={[shared.fill, shared.mutedText]}
          >
            {summary}
          </Text>
          <IconButton
            icon="filter-remove-outline"
            label={t("notes.filters.clear")}
            onPress={() => {
              onChange({});
            }}
          />
        </View>
      )}
    </>
  );
};
