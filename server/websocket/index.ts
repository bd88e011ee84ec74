import {
  STATUS_CODES,
  type IncomingMessage,
  type Server as HttpServer,
} from "node:http";
import type { Duplex } from "node:stream";
import { WebSocketServer } from "ws";
import { serveChat } from "../chat/serveChat";
import type { ServerContext } from "../context";
import { RECORDS_TOPIC } from "../database/writeRecords";
import {
  authenticateRequest,
  SESSION_REVOKED_TOPIC,
} from "../routes/auth/sessions";
import { describeClientError, HttpError } from "../routes/errors";
import { USER_UPDATED_TOPIC } from "../routes/me/users";
import { createRecordBroadcaster } from "./recordBroadcaster";

const MAX_FRAME_BYTES = 64 * 1024;

/** Serves the `/ws` endpoint, and forwards the events of all servers to it. */
export const acceptSockets = (
  context: ServerContext,
  httpServer: HttpServer,
): void => {
  const { events, sockets } = context;
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
  });

  const upgradeConnection = async (
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> => {
    if (request.url?.split("?")[0] !== "/ws")
      throw new HttpError(404, "not_found", "The WebSocket path is /ws");
    const { user, sessionId } = await authenticateRequest(context, request);
    if (!httpServer.listening)
      throw new HttpError(503, "unavailable", "The server is stopping");
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      sockets.addSocket(socket, { userId: user.id, sessionId });
    });
  };

  httpServer.on(
    "upgrade",
    (request: IncomingMessage, stream: Duplex, head: Buffer) => {
      stream.on("error", () => stream.destroy());
      upgradeConnection(request, stream, head).catch((error: unknown) => {
        const status = describeClientError(error)?.status ?? 503;
        stream.end(
          `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ""}\r\nConnection: close\r\n\r\n`,
          () => stream.destroy(),
        );
      });
    },
  );

  events.subscribe(RECORDS_TOPIC, createRecordBroadcaster(context));
  events.subscribe(SESSION_REVOKED_TOPIC, ({ sessionId }) => {
    sockets.closeSession(sessionId);
  });
  events.subscribe(USER_UPDATED_TOPIC, ({ userId }) => {
    sockets.sendToUsers([userId], "user:updated", {});
  });
  events.onReconnect(sockets.disconnectAll);
  serveChat(context);
};
