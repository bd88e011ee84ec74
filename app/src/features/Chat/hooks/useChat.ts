import { createSessionHook } from "@app/context/SessionContext";
import { useEffect } from "react";
import { useStore } from "zustand";
import { createChatClient } from "../services/chatClient";

export const useChatClient = createSessionHook(createChatClient);

/** Keeps the chat history current while a user is signed in. */
export const useChatSync = (): void => {
  const { catchUp } = useChatClient();
  useEffect(() => {
    catchUp();
  }, [catchUp]);
};

export const useUnreadCount = (chatId: string): number =>
  useStore(
    useChatClient().store,
    ({ unreadCounts }) => unreadCounts.get(chatId) ?? 0,
  );
