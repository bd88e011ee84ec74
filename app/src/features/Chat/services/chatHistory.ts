import type { LocalDatabase } from "@app/storage/database";
import {
  messageCursors,
  messages,
  readMarkers,
} from "@app/storage/schema/chat";
import type { Message, ReadMarker } from "@chalkline/common/schemas/chat";
import { and, count, eq, gt, ne, sql, type SQL } from "drizzle-orm";

/** The messages and read markers on this phone. */
interface ChatHistory {
  getCursor: (projectId: string) => Promise<number>;
  /**
   * Stores messages that directly follow the sequence `after`. The cursor
   * advances only if it has reached `after`, so it never skips a message.
   */
  putMessages: (
    projectId: string,
    after: number,
    newMessages: Message[],
  ) => Promise<void>;
  listThread: (projectId: string, chatId: string) => Promise<Message[]>;
  /** Counts other users' messages after the read marker, by chat id: in one thread, or in all. */
  countUnread: (
    userId: string,
    chatId?: string,
  ) => Promise<Map<string, number>>;
  /** A marker only moves forward. `isConfirmed` says that the server has it. */
  putReadMarkers: (
    projectId: string,
    markers: ReadMarker[],
    state: { isConfirmed: boolean },
  ) => Promise<void>;
  listUnsentReadMarkers: (projectId: string) => Promise<ReadMarker[]>;
}

const selectCursor = (projectId: string): SQL =>
  sql`coalesce((select sequence from ${messageCursors} where project_id = ${projectId}), 0)`;

export const createChatHistory = ({
  runTransaction,
}: LocalDatabase): ChatHistory => ({
  getCursor: async (projectId) => {
    const [row] = await runTransaction((transaction) =>
      transaction
        .select()
        .from(messageCursors)
        .where(eq(messageCursors.projectId, projectId)),
    );
    return row?.sequence ?? 0;
  },

  putMessages: async (projectId, after, newMessages) => {
    const lastMessage = newMessages.at(-1);
    if (!lastMessage) return;
    await runTransaction(async (transaction) => {
      await transaction.run(sql`
        insert into messages (id, project_id, chat_id, sequence, author_id, text, pdf_url, pdf_name, created_at)
        select value ->> 'id', value ->> 'projectId', value ->> 'chatId', value ->> 'sequence', value ->> 'authorId',
          value ->> 'text', value ->> 'pdfUrl', value ->> 'pdfName', value ->> 'createdAt'
        from json_each(${JSON.stringify(newMessages)}) where true
        on conflict do nothing`);
      await transaction.run(sql`
        insert into message_cursors (project_id, sequence)
        select ${projectId}, ${lastMessage.sequence} where ${selectCursor(projectId)} >= ${after}
        on conflict do update set sequence = max(sequence, excluded.sequence)`);
    });
  },

  listThread: (projectId, chatId) =>
    runTransaction((transaction) =>
      transaction
        .select()
        .from(messages)
        .where(
          and(eq(messages.projectId, projectId), eq(messages.chatId, chatId)),
        ),
    ),

  countUnread: async (userId, chatId) => {
    const rows = await runTransaction((transaction) =>
      transaction
        .select({ chatId: messages.chatId, unreadCount: count() })
        .from(messages)
        .leftJoin(
          readMarkers,
          and(
            eq(readMarkers.projectId, messages.projectId),
            eq(readMarkers.chatId, messages.chatId),
          ),
        )
        .where(
          and(
            chatId ? eq(messages.chatId, chatId) : undefined,
            ne(messages.authorId, userId),
            gt(messages.sequence, sql`coalesce(${readMarkers.sequence}, 0)`),
          ),
        )
        .groupBy(messages.chatId),
    );
    return new Map(
      rows.map(({ chatId, unreadCount }) => [chatId, unreadCount]),
    );
  },

  putReadMarkers: async (projectId, markers, { isConfirmed }) => {
    const rows = markers.map((marker) => ({
      ...marker,
      confirmedSequence: isConfirmed ? marker.sequence : 0,
    }));
    await runTransaction((transaction) =>
      transaction.run(sql`
        insert into read_markers (project_id, chat_id, sequence, confirmed_sequence)
        select ${projectId}, value ->> 'chatId', value ->> 'sequence', value ->> 'confirmedSequence'
        from json_each(${JSON.stringify(rows)}) where true
        on conflict do update set sequence = max(sequence, excluded.sequence),
          confirmed_sequence = max(confirmed_sequence, excluded.confirmed_sequence)`),
    );
  },

  listUnsentReadMarkers: (projectId) =>
    runTransaction((transaction) =>
      transaction
        .select({ chatId: readMarkers.chatId, sequence: readMarkers.sequence })
        .from(readMarkers)
        .where(
          and(
            eq(readMarkers.projectId, projectId),
            gt(readMarkers.sequence, readMarkers.confirmedSequence),
          ),
        ),
    ),
});
