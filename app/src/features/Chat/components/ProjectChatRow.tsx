import { LinkRow } from "@app/components/LinkRow";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "../hooks/useChat";

/** Opens the thread of `projectId`, which must be the active project. */
export const ProjectChatRow = ({
  projectId,
}: {
  projectId: string;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount(projectId);
  return (
    <LinkRow
      icon="message-text-outline"
      title={t("chat.projectChat")}
      description={count > 0 ? t("chat.unread", { count }) : undefined}
      onPress={() => {
        navigation.navigate("Chat", { chatId: projectId });
      }}
    />
  );
};
