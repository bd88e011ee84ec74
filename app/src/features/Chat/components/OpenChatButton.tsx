import { Button } from "@app/components/Button";
import { useControlStyles } from "@app/components/styles/useControlStyles";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatBadgeCount } from "@chalkline/common/format/numbers";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "react-native-paper";
import { useUnreadCount } from "../hooks/useChat";
import { useChatStyles } from "../styles/useChatStyles";

export const OpenChatButton = ({ noteId }: { noteId: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useChatStyles();
  const controls = useControlStyles();
  const shared = useSharedStyles();
  const count = useUnreadCount(noteId);
  return (
    <View style={shared.grow}>
      <Button
        mode="outlined"
        icon="message-text-outline"
        label={t("chat.open")}
        onPress={() => {
          navigation.navigate("Chat", { chatId: noteId });
        }}
      />
      {count > 0 && (
        <Badge
          aria-label={t("chat.unread", { count })}
          style={[controls.badge, styles.buttonBadge]}
        >
          {formatBadgeCount(count)}
        </Badge>
      )}
    </View>
  );
};
