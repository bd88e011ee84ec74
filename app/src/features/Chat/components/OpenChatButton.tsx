import { Button } from "@app/components/Button";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "../hooks/useChat";

export const OpenChatButton = ({ noteId }: { noteId: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const count = useUnreadCount(noteId);
  const label = t("chat.open");
  return (
    <Button
      mode={count > 0 ? "contained-tonal" : "outlined"}
      icon="message-text-outline"
      label={count > 0 ? t("chat.labelWithUnread", { label, count }) : label}
      style={shared.grow}
      onPress={() => {
        navigation.navigate("Chat", { chatId: noteId });
      }}
    />
  );
};
