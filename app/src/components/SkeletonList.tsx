import { FADE_DURATION_MS } from "@app/theme/metrics";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useContentStyles } from "./styles/useContentStyles";

const CARD_COUNT = 4;

export const SkeletonList = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useContentStyles();
  const shared = useSharedStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={shared.content}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCard}>
          <View style={styles.skeletonImage} />
          <View style={styles.skeletonLines}>
            <View style={styles.skeletonLine} />
            <View style={[styles.skeletonLine, styles.shortSkeletonLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
};
