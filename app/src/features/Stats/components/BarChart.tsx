import { Button } from "@app/components/Button";
import { IconButton } from "@app/components/IconButton";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type {
  Chart,
  ChartProps,
  ChartRow,
} from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import { layoutBar } from "@chalkline/common/charts/layoutBars";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Rect } from "react-native-svg";
import { useStatsStyles } from "../styles/useStatsStyles";
import { LimitedRows } from "./LimitedRows";
import { MarkButton, MarkFigures } from "./MarkButton";
import { SegmentList } from "./SegmentList";
import { Swatch, Textures } from "./Textures";

const Bar = ({ chart, row }: { chart: Chart; row: ChartRow }): ReactNode => {
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const blocks = layoutBar(chart, row);
  return (
    <MarkButton mark={row.total} style={styles.barRow}>
      <View style={shared.row}>
        <View style={shared.fill}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {row.label}
          </Text>
          {row.alert && (
            <Text variant="bodySmall" style={shared.errorText}>
              {row.alert}
            </Text>
          )}
        </View>
        <MarkFigures mark={row.total} />
      </View>
      <View style={styles.bar}>
        <Svg width="100%" height="100%">
          <Textures fills={blocks.map(({ segment }) => segment.series)} />
          {blocks.map(({ segment: { series }, ...extent }) => (
            <Rect
              key={series.key}
              {...extent}
              height="100%"
              fill={getFillUrl(series)}
            />
          ))}
        </Svg>
      </View>
    </MarkButton>
  );
};

const ExpandableBar = ({
  chart,
  row,
  onViewChange,
}: ChartProps & { row: ChartRow }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { drillDown } = row;
  return (
    <>
      <View style={styles.expandableRow}>
        <View style={shared.fill}>
          <Bar chart={chart} row={row} />
        </View>
        <IconButton
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={t("stats.breakdown", { name: row.label })}
          onPress={() => {
            setIsExpanded(!isExpanded);
          }}
        />
      </View>
      {isExpanded && (
        <View style={styles.breakdown}>
          <SegmentList segments={row.segments} />
          {drillDown && (
            <Button
              mode="text"
              icon="file-tree-outline"
              label={t("stats.stages.subStages")}
              onPress={() => {
                onViewChange(drillDown.changes);
              }}
            />
          )}
        </View>
      )}
    </>
  );
};

export const BarChart = ({ chart, onViewChange }: ChartProps): ReactNode => {
  const styles = useStatsStyles();
  if (chart.series.length === 0)
    return (
      <LimitedRows
        rows={chart.rows}
        renderRows={(rows) =>
          rows.map((row) => <Bar key={row.key} chart={chart} row={row} />)
        }
      />
    );
  return (
    <>
      <View style={styles.legend}>
        {chart.series.map((series) => (
          <View key={series.key} style={styles.legendEntry}>
            <Swatch fill={series} />
            <Text variant="bodySmall">{series.label}</Text>
          </View>
        ))}
      </View>
      <LimitedRows
        rows={chart.rows}
        renderRows={(rows) =>
          rows.map((row) => (
            <ExpandableBar
              key={row.key}
              chart={chart}
              row={row}
              onViewChange={onViewChange}
            />
          ))
        }
      />
    </>
  );
};
