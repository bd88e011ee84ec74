import type { StackScreenProps } from "@app/app/routes";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useIsOnline, useRecord, useReplica } from "@app/hooks/useReplica";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Composer } from "../components/Composer";
import { MessageList } from "../components/MessageList";

export const ChatScreen = ({ route }: StackScreenProps<"Chat">): ReactNode => {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const { project } = useProject();
  const note = useRecord("notes", chatId);
  const isOnline = useIsOnline();
  const restoreCount = useReplica((state) => state.restoreCount);
  const thread = {
    projectId: project.id,
    chatId,
    title: note ? formatNoteLabel(note) : project.name,
  };

  return (
    <Screen
      key={chatId}
      title={t(chatId === project.id ? "chat.projectChat" : "chat.noteChat")}
      subtitle={thread.title}
      footer={<Composer thread={thread} />}
    >
      {!isOnline && <SyncBanner />}
      <MessageList key={restoreCount} thread={thread} />
    </Screen>
  );
};
