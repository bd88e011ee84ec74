import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Chart } from "@chalkline/common/charts/chart";
import { buildChartTable } from "@chalkline/common/charts/chartTable";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { useStatsStyles } from "../styles/useStatsStyles";
import { LimitedRows } from "./LimitedRows";
import { MarkButton, MarkFigures } from "./MarkButton";

export const ChartTable = ({ chart }: { chart: Chart }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const { headings, rows } = buildChartTable(chart, t);
  return (
    <LimitedRows
      rows={rows}
      renderRows={(visibleRows) => (
        <ScrollView
          horizontal
          persistentScrollbar
          contentContainerStyle={shared.grow}
        >
          <View style={shared.grow}>
            <View style={styles.tableRow}>
              <Text
                variant="labelMedium"
                style={[styles.tableLabel, shared.mutedText]}
              >
                {chart.categoryLabel}
              </Text>
              {headings.map((heading, index) => (
                <Text
                  key={index}
                  variant="labelMedium"
                  numberOfLines={3}
                  style={[styles.tableCell, shared.mutedText]}
                >
                  {heading}
                </Text>
              ))}
            </View>
            {visibleRows.map(({ key, label, cells }) => (
              <View key={key} style={styles.tableRow}>
                <Text variant="bodyMedium" style={styles.tableLabel}>
                  {label}
                </Text>
                {cells.map((mark, index) => (
                  <MarkButton key={index} mark={mark} style={styles.tableCell}>
                    <MarkFigures mark={mark} />
                  </MarkButton>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      )}
    />
  );
};
