import { Card } from "@app/components/Card";
import { Chip } from "@app/components/Chip";
import { IconButton } from "@app/components/IconButton";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ChartProps } from "@chalkline/common/charts/chart";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStatsStyles } from "../styles/useStatsStyles";
import { BarChart } from "./BarChart";
import { ChartTable } from "./ChartTable";
import { ColumnChart } from "./ColumnChart";
import { ControlChip } from "./ControlChip";
import { DonutChart } from "./DonutChart";

const CHART_COMPONENTS = {
  donut: DonutChart,
  bars: BarChart,
  columns: ColumnChart,
};

export const ChartCard = ({ chart, onViewChange }: ChartProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const [isTable, setIsTable] = useState(false);
  const Content = isTable ? ChartTable : CHART_COMPONENTS[chart.kind];
  const hasRows = chart.rows.length > 0;

  return (
    <Card>
      <View style={styles.cardHeader}>
        <View style={shared.fill}>
          <Text role="heading" variant="titleMedium">
            {chart.title}
          </Text>
          <Text variant="bodySmall" style={shared.mutedText}>
            {hasRows ? chart.description : chart.emptyMessage}
          </Text>
        </View>
        {hasRows && (
          <IconButton
            icon={isTable ? "chart-bar" : "table"}
            label={`${chart.title}: ${t(isTable ? "stats.showChart" : "stats.showTable")}`}
            onPress={() => {
              setIsTable(!isTable);
            }}
          />
        )}
      </View>
      {chart.controls.length + chart.breadcrumbs.length > 0 && (
        <View style={shared.chipRow}>
          {chart.controls.map((control) => (
            <ControlChip
              key={control.label}
              control={control}
              onViewChange={onViewChange}
            />
          ))}
          {chart.breadcrumbs.map(({ label, changes, isSelected }, index) => (
            <Chip
              key={index}
              label={label}
              icon={isSelected ? "file-tree-outline" : "chevron-left"}
              isSelected={isSelected}
              onPress={() => {
                onViewChange(changes);
              }}
            />
          ))}
        </View>
      )}
      {hasRows && <Content chart={chart} onViewChange={onViewChange} />}
    </Card>
  );
};
