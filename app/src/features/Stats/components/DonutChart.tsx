import { useLanguage } from "@app/hooks/useLanguage";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Chart } from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import { layoutDonut } from "@chalkline/common/charts/layoutDonut";
import { formatCount } from "@chalkline/common/format/numbers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { useOpenMark } from "../hooks/useOpenMark";
import { useStatsStyles } from "../styles/useStatsStyles";
import { MarkButton, MarkFigures } from "./MarkButton";
import { Swatch, Textures } from "./Textures";

const DIAMETER = 148;

export const DonutChart = ({ chart }: { chart: Chart }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const openMark = useOpenMark();
  const { viewBox, slices } = layoutDonut(chart, DIAMETER);

  return (
    <View style={shared.row}>
      <View aria-hidden style={styles.donut}>
        <Svg width={DIAMETER} height={DIAMETER} viewBox={viewBox}>
          <Textures fills={slices.map(({ series }) => series)} />
          {slices.map(
            ({ row, series, path }) =>
              path && (
                <Path
                  key={row.key}
                  d={path}
                  fill={getFillUrl(series)}
                  onPress={() => {
                    openMark(row.total);
                  }}
                />
              ),
          )}
        </Svg>
        <View style={styles.donutCenter}>
          <Text variant="titleLarge" maxFontSizeMultiplier={1.2}>
            {formatCount(chart.totalCount, language)}
          </Text>
          <Text
            variant="bodySmall"
            maxFontSizeMultiplier={1.2}
            style={shared.mutedText}
          >
            {t("stats.unit", { count: chart.totalCount })}
          </Text>
        </View>
      </View>
      <View style={shared.fill}>
        {slices.map(({ row, series }) => (
          <MarkButton key={row.key} mark={row.total} style={shared.row}>
            <Swatch fill={series} />
            <View style={shared.fill}>
              <Text variant="bodyMedium">{row.label}</Text>
              <View style={styles.donutFigures}>
                <MarkFigures mark={row.total} />
              </View>
            </View>
          </MarkButton>
        ))}
      </View>
    </View>
  );
};
