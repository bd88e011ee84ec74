import { Button } from "@app/components/Button";
import { IconButton } from "@app/components/IconButton";
import { useLanguage } from "@app/hooks/useLanguage";
import { SPACING } from "@app/theme/metrics";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Chart } from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import {
  findFocusIndex,
  LABEL_FONT_SIZE,
  layoutColumns,
} from "@chalkline/common/charts/layoutColumns";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import Svg, { G, Path, Rect, Text as SvgText } from "react-native-svg";
import { useStatsStyles } from "../styles/useStatsStyles";
import { MarkButton, MarkFigures } from "./MarkButton";
import { SegmentList } from "./SegmentList";
import { Textures } from "./Textures";

const HEIGHT = 200;
/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** Stacked columns over time. A tap or the arrows select a period, whose figures are listed below. */
export const ColumnChart = ({ chart }: { chart: Chart }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const { fontFamily } = useTheme().fonts.bodySmall;
  const size = {
    width: useWindowDimensions().width - HORIZONTAL_INSET,
    height: HEIGHT,
  };
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedIndex = findFocusIndex(chart, selectedKey);
  const { columns, gridPath, labels, earlierRow, laterRow } = layoutColumns(
    chart,
    selectedIndex,
    size,
    useLanguage(),
  );
  const previousRow = chart.rows[selectedIndex - 1];
  const selectedRow = chart.rows[selectedIndex];
  const nextRow = chart.rows[selectedIndex + 1];

  return (
    <>
      <View aria-hidden>
        <Svg {...size}>
          <Textures fills={chart.series} />
          <Path d={gridPath} stroke={colors.divider} />
          {columns.map(({ row, slot, blocks }) => (
            <G key={row.key}>
              {row === selectedRow && (
                <Rect {...slot} rx={3} fill={colors.accent} opacity={0.16} />
              )}
              {blocks.map(({ segment: { series }, box }) => (
                <Rect key={series.key} {...box} fill={getFillUrl(series)} />
              ))}
            </G>
          ))}
          {labels.map(({ text, ...position }, index) => (
            <SvgText
              key={index}
              {...position}
              fontFamily={fontFamily}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.mutedText}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
        {columns.map(({ row, slot }) => (
          <Pressable
            key={row.key}
            accessible={false}
            style={[styles.columnTarget, { left: slot.x, width: slot.width }]}
            onPress={() => {
              setSelectedKey(row.key);
            }}
          />
        ))}
      </View>
      {(earlierRow ?? laterRow) && (
        <View style={styles.stepper}>
          <Button
            mode="text"
            label={t("stats.earlier")}
            isDisabled={!earlierRow}
            onPress={() => {
              setSelectedKey(earlierRow?.key);
            }}
          />
          <Button
            mode="text"
            label={t("stats.later")}
            isDisabled={!laterRow}
            onPress={() => {
              setSelectedKey(laterRow?.key);
            }}
          />
        </View>
      )}
      {selectedRow && (
        <View style={styles.breakdown}>
          <View style={styles.stepper}>
            <IconButton
              icon="chevron-left"
              label={t("stats.previousPeriod")}
              isDisabled={!previousRow}
              onPress={() => {
                setSelectedKey(previousRow?.key);
              }}
            />
            <Text
              variant="titleSmall"
              aria-live="polite"
              style={[shared.fill, shared.centeredText]}
            >
              {selectedRow.label}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t("stats.nextPeriod")}
              isDisabled={!nextRow}
              onPress={() => {
                setSelectedKey(nextRow?.key);
              }}
            />
          </View>
          <SegmentList segments={selectedRow.segments} />
          <MarkButton mark={selectedRow.total} style={shared.row}>
            <Text variant="titleSmall" style={shared.fill}>
              {t("stats.total")}
            </Text>
            <MarkFigures mark={selectedRow.total} />
          </MarkButton>
        </View>
      )}
    </>
  );
};
