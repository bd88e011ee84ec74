import { useSession } from "@app/context/SessionContext";
import { useIsOnline, useOutbox } from "@app/hooks/useReplica";
import type { MessageEntry } from "@chalkline/common/client/outbox/entries";
import type { Message } from "@chalkline/common/schemas/chat";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import type { Thread } from "../services/enqueueMessage";
import { useChatClient } from "./useChat";

export interface ThreadMessage extends Omit<Message, "sequence"> {
  /** Set until the server has confirmed the message. */
  outboxEntry?: MessageEntry;
}

const mergeMessages = (messages: Message[], arrivals: Message[]): Message[] => {
  const messagesById = new Map(
    [...arrivals, ...messages].map((message) => [message.id, message]),
  );
  return [...messagesById.values()].sort((a, b) => a.sequence - b.sequence);
};

const toThreadMessage = (
  outboxEntry: MessageEntry,
  authorId: string,
): ThreadMessage => ({
  ...outboxEntry.request,
  projectId: outboxEntry.projectId,
  authorId,
  pdfUrl: outboxEntry.request.pdfUrl ?? null,
  pdfName: outboxEntry.pdfName ?? null,
  createdAt: outboxEntry.queuedAt,
  outboxEntry,
});

/** Marks the thread as read up to `lastMessage` whenever the user can see it. */
const useReadMarker = (lastMessage: Message | undefined): void => {
  const { device } = useSession();
  const { markRead } = useChatClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!lastMessage || !isFocused) return;
    const markReadInForeground = (): void => {
      if (AppState.currentState !== "background")
        markRead(lastMessage).catch(device.reportError);
    };
    markReadInForeground();
    const subscription = AppState.addEventListener(
      "change",
      markReadInForeground,
    );
    return () => {
      subscription.remove();
    };
  }, [lastMessage, isFocused, markRead, device]);
};

/** Returns a thread's messages, the newest first and queued ones included; `null` while loading. */
export const useThread = ({
  projectId,
  chatId,
}: Thread): ThreadMessage[] | null => {
  const { userId } = useSession();
  const chat = useChatClient();
  const entries = useOutbox((state) => state.entries);
  const isOnline = useIsOnline();
  const isSynced = useStore(chat.store, ({ syncedProjectIds }) =>
    syncedProjectIds.has(projectId),
  );
  const [confirmed, setConfirmed] = useState<Message[] | null>(null);

  useEffect(
    () =>
      chat.watchThread(projectId, chatId, (arrivals) => {
        setConfirmed((messages) => mergeMessages(messages ?? [], arrivals));
      }),
    [chat, projectId, chatId],
  );
  useReadMarker(confirmed?.at(-1));

  const messages = useMemo(() => {
    if (!confirmed) return null;
    const queued = entries
      .filter((entry) => entry.kind === "message")
      .filter(
        ({ request }) =>
          request.chatId === chatId &&
          !confirmed.some(({ id }) => id === request.id),
      )
      .map((entry) => toThreadMessage(entry, userId));
    return [...confirmed, ...queued].reverse();
  }, [confirmed, entries, chatId, userId]);

  const isDownloading = messages?.length === 0 && isOnline && !isSynced;
  return isDownloading ? null : messages;
};
