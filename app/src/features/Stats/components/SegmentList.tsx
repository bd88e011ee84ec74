import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Segment } from "@chalkline/common/charts/chart";
import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { MarkButton, MarkFigures } from "./MarkButton";
import { Swatch } from "./Textures";

/** A row per segment, since a segment of a bar is too small to label or to tap. */
export const SegmentList = ({
  segments,
}: {
  segments: Segment[];
}): ReactNode => {
  const shared = useSharedStyles();
  return segments.map((segment) => (
    <MarkButton key={segment.series.key} mark={segment} style={shared.row}>
      <Swatch fill={segment.series} />
      <Text variant="bodyMedium" numberOfLines={2} style={shared.fill}>
        {segment.series.label}
      </Text>
      <MarkFigures mark={segment} />
    </MarkButton>
  ));
};
