import type { ServerContext } from "../context";
import { listRecords } from "../database/readRecords";
import { MESSAGE_TOPIC } from "./postMessage";
import { findMessage } from "./readMessages";
import { receiveMessage } from "./receiveMessage";

/** Members are read per message, so a removal takes effect at once. */
const broadcastMessage = async (
  { database, sockets }: ServerContext,
  messageId: string,
): Promise<void> => {
  if (!sockets.hasConnections()) return;
  const message = await findMessage(database, messageId);
  if (!message) return;
  const memberships = await listRecords(
    database,
    "memberships",
    message.projectId,
  );
  sockets.sendToUsers(
    memberships
      .filter(({ status }) => status === "active")
      .map(({ userId }) => userId),
    "message:new",
    message,
  );
};

/** Accepts messages from this server's sockets, and sends them those of all servers. */
export const serveChat = (context: ServerContext): void => {
  context.sockets.onFrame("message:send", (connection, data) =>
    receiveMessage(context, connection, data),
  );

  // Events arrive in commit order; one broadcast at a time preserves it.
  let lastBroadcast = Promise.resolve();
  context.events.subscribe(MESSAGE_TOPIC, ({ messageId }) => {
    const startBroadcast = (): Promise<void> =>
      broadcastMessage(context, messageId);
    lastBroadcast = lastBroadcast.then(startBroadcast, startBroadcast);
    return lastBroadcast;
  });
};
