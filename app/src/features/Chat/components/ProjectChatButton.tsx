import { IconButton } from "@app/components/IconButton";
import { useProject } from "@app/context/ProjectContext";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "../hooks/useChat";

/** A header button that opens the active project's thread. */
export const ProjectChatButton = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatId = useProject().project.id;
  const count = useUnreadCount(chatId);
  return (
    <IconButton
      icon="message-text-outline"
      label={
        count > 0
          ? t("chat.projectChatWithUnread", { count })
          : t("chat.projectChat")
      }
      badgeCount={count}
      onPress={() => {
        navigation.navigate("Chat", { chatId });
      }}
    />
  );
};
