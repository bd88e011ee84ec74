import { useContentStyles } from "@app/components/styles/useContentStyles";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Headline } from "@chalkline/common/charts/headlines";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStatsStyles } from "../styles/useStatsStyles";
import { MarkButton } from "./MarkButton";

export const Headlines = ({
  headlines,
}: {
  headlines: Headline[];
}): ReactNode => {
  const styles = useStatsStyles();
  const shared = useSharedStyles();
  const { card } = useContentStyles();
  return (
    <View style={styles.headlines}>
      {headlines.map((headline) => (
        <MarkButton
          key={headline.id}
          mark={headline.mark}
          label={`${headline.label}: ${headline.valueText}, ${headline.caption}`}
          style={[card, styles.headline]}
        >
          <Text
            variant="headlineMedium"
            style={[styles.count, headline.isAlert && shared.errorText]}
          >
            {headline.valueText}
          </Text>
          <Text variant="titleSmall">{headline.label}</Text>
          <Text variant="bodySmall" style={shared.mutedText}>
            {headline.caption}
          </Text>
        </MarkButton>
      ))}
    </View>
  );
};
