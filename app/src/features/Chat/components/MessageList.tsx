import { EmptyState } from "@app/components/EmptyState";
import { SkeletonList } from "@app/components/SkeletonList";
import { useIsOnline } from "@app/hooks/useReplica";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThread } from "../hooks/useThread";
import type { Thread } from "../services/enqueueMessage";
import { useChatStyles } from "../styles/useChatStyles";
import { MessageBubble } from "./MessageBubble";

export const MessageList = ({ thread }: { thread: Thread }): ReactNode => {
  const { t } = useTranslation();
  const styles = useChatStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const messages = useThread(thread);

  if (!messages) return <SkeletonList />;
  if (messages.length === 0)
    return (
      <EmptyState
        icon="message-text-outline"
        title={t("chat.empty")}
        message={t(isOnline ? "chat.emptyHint" : "chat.emptyHintOffline")}
      />
    );
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          previousCreatedAt={messages[index + 1]?.createdAt}
        />
      )}
      // Lifts the messages by as much as the screen's footer rises with the keyboard.
      renderScrollComponent={(props) => (
        <KeyboardChatScrollView {...props} inverted offset={insets.bottom} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
};
