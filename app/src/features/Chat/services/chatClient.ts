import type { AppSession } from "@app/app/session";
import { createSessionTask } from "@app/services/sessionTask";
import { emptyResponseSchema } from "@chalkline/common/client/api";
import { RefusalError } from "@chalkline/common/client/errors";
import { createAdaptivePageSize } from "@chalkline/common/client/pageSize";
import {
  messageSchema,
  projectMessagePageSchema,
  type Message,
} from "@chalkline/common/schemas/chat";
import { MAX_MESSAGE_PAGE_SIZE } from "@chalkline/common/schemas/limits";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createChatHistory } from "./chatHistory";

interface ChatState {
  /** By chat id; a thread without unread messages may be absent. */
  unreadCounts: ReadonlyMap<string, number>;
  /** The projects that have caught up since the app started. */
  syncedProjectIds: ReadonlySet<string>;
}

type MessageListener = (messages: Message[]) => void;

/** Keeps the threads of all the user's projects on the phone. */
export interface ChatClient {
  store: StoreApi<ChatState>;
  /** Fetches missed messages, with one request per project. */
  catchUp: () => void;
  /** Reports the stored messages, then each arrival, in no order. Returns the function that unsubscribes. */
  watchThread: (
    projectId: string,
    chatId: string,
    listener: MessageListener,
  ) => () => void;
  /** Marks the thread of `message` as read up to it. */
  markRead: (message: Message) => Promise<void>;
}

export const createChatClient = (session: AppSession): ChatClient => {
  const { api, client, device, userId } = session;
  const history = createChatHistory(session.database);
  const store = createStore<ChatState>(() => ({
    unreadCounts: new Map(),
    syncedProjectIds: new Set(),
  }));
  const pageSize = createAdaptivePageSize(MAX_MESSAGE_PAGE_SIZE);
  const listeners = new Set<MessageListener>();

  /** The active project comes first. */
  const listProjectIds = (): string[] => {
    const { projects, activeProjectId } = client.store.getState();
    const otherIds = (projects ?? [])
      .map(({ id }) => id)
      .filter((id) => id !== activeProjectId);
    return activeProjectId ? [activeProjectId, ...otherIds] : otherIds;
  };

  /** A late reply must not restore what a removal or a sign-out has deleted. */
  const canStore = (projectId: string): boolean =>
    !api.signal.aborted && listProjectIds().includes(projectId);

  const runForEachProject = async (
    work: (projectId: string) => Promise<void>,
  ): Promise<void> => {
    for (const projectId of listProjectIds()) {
      try {
        await work(projectId);
      } catch (error) {
        // The sync client deletes a project that the user has lost.
        if (!(error instanceof RefusalError && error.status === 403))
          throw error;
      }
    }
  };

  const updateUnreadCounts = async (): Promise<void> => {
    store.setState({ unreadCounts: await history.countUnread(userId) });
  };

  const updateUnreadCount = async (chatId: string): Promise<void> => {
    const count = (await history.countUnread(userId, chatId)).get(chatId) ?? 0;
    store.setState(({ unreadCounts }) => ({
      unreadCounts: new Map(unreadCounts).set(chatId, count),
    }));
  };

  const storeMessages = (
    projectId: string,
    after: number,
    messages: Message[],
  ): Promise<void> => {
    // Before the write, so that a sent message shows before it leaves the outbox.
    for (const listener of listeners) listener(messages);
    return history.putMessages(projectId, after, messages);
  };

  const pullMessages = async (projectId: string): Promise<void> => {
    for (let hasMore = true; hasMore;) {
      const after = await history.getCursor(projectId);
      const page = await pageSize.requestPage((limit) =>
        api.request({
          method: "GET",
          path: `/projects/${projectId}/messages`,
          query: { after, limit },
          schema: projectMessagePageSchema,
        }),
      );
      if (!canStore(projectId)) return;
      await Promise.all([
        history.putReadMarkers(projectId, page.readMarkers, {
          isConfirmed: true,
        }),
        storeMessages(projectId, after, page.messages),
      ]);
      ({ hasMore } = page);
    }
    pageSize.reset();
    await updateUnreadCounts();
    store.setState(({ syncedProjectIds }) => ({
      syncedProjectIds: new Set(syncedProjectIds).add(projectId),
    }));
  };

  const pushReadMarkers = async (projectId: string): Promise<void> => {
    const readMarkers = await history.listUnsentReadMarkers(projectId);
    if (readMarkers.length === 0) return;
    await api.request({
      method: "PUT",
      path: `/projects/${projectId}/read-markers`,
      body: { readMarkers },
      schema: emptyResponseSchema,
    });
    if (canStore(projectId))
      await history.putReadMarkers(projectId, readMarkers, {
        isConfirmed: true,
      });
  };

  const sendReadMarkers = createSessionTask(session, () =>
    runForEachProject(pushReadMarkers),
  );
  const catchUp = createSessionTask(session, async () => {
    await updateUnreadCounts();
    await runForEachProject(pullMessages);
  });

  const receiveMessage = async (message: Message): Promise<void> => {
    const { projectId, chatId, sequence } = message;
    if (!canStore(projectId)) return;
    await storeMessages(projectId, sequence - 1, [message]);
    if ((await history.getCursor(projectId)) < sequence) catchUp();
    await updateUnreadCount(chatId);
  };

  client.socket.onEvent("message:new", messageSchema, (message) => {
    receiveMessage(message).catch(device.reportError);
  });
  client.store.subscribe(({ projects, restoreCount }, previous) => {
    const hasNewProject =
      projects !== previous.projects &&
      projects?.some(
        (project) => !previous.projects?.some(({ id }) => id === project.id),
      );
    // A restore of the server from backup deletes the history on the phone.
    if (hasNewProject || restoreCount !== previous.restoreCount) catchUp();
  });

  return {
    store,
    catchUp,
    watchThread: (projectId, chatId, listener) => {
      const reportArrivals: MessageListener = (messages) => {
        const arrivals = messages.filter(
          (message) =>
            message.projectId === projectId && message.chatId === chatId,
        );
        if (arrivals.length > 0) listener(arrivals);
      };
      listeners.add(reportArrivals);
      history.listThread(projectId, chatId).then(listener, device.reportError);
      return () => listeners.delete(reportArrivals);
    },
    markRead: async ({ projectId, chatId, sequence }) => {
      if (!canStore(projectId)) return;
      await history.putReadMarkers(projectId, [{ chatId, sequence }], {
        isConfirmed: false,
      });
      await updateUnreadCount(chatId);
      sendReadMarkers();
    },
  };
};
