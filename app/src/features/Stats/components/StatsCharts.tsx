import { EmptyState } from "@app/components/EmptyState";
import { Notice } from "@app/components/Notice";
import { useFilterContext } from "@app/features/Notes/hooks/useNoteFilter";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { buildDashboard } from "@chalkline/common/charts/buildDashboard";
import type { ChartView } from "@chalkline/common/charts/chartView";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { useStatsStyles } from "../styles/useStatsStyles";
import { ChartCard } from "./ChartCard";
import { Headlines } from "./Headlines";

/** Memoized, so that a deferred `filter` keeps the filter controls responsive. */
export const StatsCharts = memo(function StatsCharts({
  filter,
}: {
  filter: NoteFilter;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const isIncomplete = useReplica(({ loadState }) => loadState !== "ready");
  const context = useDeferredValue(useFilterContext());
  const [view, setView] = useState<ChartView>({});
  const { stats, headlines, charts, emptyMessage } = useMemo(
    () => buildDashboard(filter, view, context, language),
    [filter, view, context, language],
  );

  if (stats.notes.length === 0)
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t("stats.noData")}
        message={isIncomplete ? t("stats.incomplete") : emptyMessage}
      />
    );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isIncomplete && (
        <Notice tone="warning" message={t("stats.incomplete")} />
      )}
      <Headlines headlines={headlines} />
      {charts.map((chart) => (
        <ChartCard
          key={chart.id}
          chart={chart}
          onViewChange={(changes) => {
            setView({ ...view, ...changes });
          }}
        />
      ))}
      <Text variant="bodySmall" style={[shared.mutedText, shared.centeredText]}>
        {t("stats.footnote", { count: stats.notes.length })}
      </Text>
    </ScrollView>
  );
});
