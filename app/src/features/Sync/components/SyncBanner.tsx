import { useIsOnline, useOutbox } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { OutboxEntry } from "@chalkline/common/client/outbox/entries";
import type { Colors } from "@chalkline/common/theme/colors";
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { describeOutbox } from "../services/describeOutbox";
import { useSyncStyles } from "../styles/useSyncStyles";

interface BannerContent {
  message: string;
  icon: string;
  text: keyof Colors;
  fill: keyof Colors;
}

const getBannerContent = (
  entries: readonly OutboxEntry[],
  isOnline: boolean,
  t: TFunction,
): BannerContent | null => {
  const failedCount = entries.filter(({ failure }) => failure).length;
  const items = describeOutbox(entries, t);
  if (failedCount > 0)
    return {
      message: t("sync.failed", { count: failedCount }),
      icon: "cloud-alert-outline",
      text: "error",
      fill: "errorSurface",
    };
  if (!isOnline) {
    return {
      message: items ? t("sync.offlineWaiting", { items }) : t("sync.offline"),
      icon: "cloud-off-outline",
      text: "warning",
      fill: "warningSurface",
    };
  }
  return items
    ? {
        message: t("sync.sending", { items }),
        icon: "cloud-upload-outline",
        text: "onAccentSurface",
        fill: "accentSurface",
      }
    : null;
};

/** Shows while the phone is offline or has something to send, and opens the outbox. */
export const SyncBanner = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useSyncStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const content = getBannerContent(
    useOutbox((state) => state.entries),
    useIsOnline(),
    t,
  );
  if (!content) return null;

  const color = colors[content.text];
  return (
    <TouchableRipple
      role="button"
      aria-label={content.message}
      style={{ backgroundColor: colors[content.fill] }}
      onPress={() => {
        navigation.navigate("Outbox");
      }}
    >
      <View style={styles.banner}>
        <Icon source={content.icon} size={20} color={color} />
        <Text variant="labelLarge" style={[shared.fill, { color }]}>
          {content.message}
        </Text>
        <Icon source="chevron-right" size={20} color={color} />
      </View>
    </TouchableRipple>
  );
};
