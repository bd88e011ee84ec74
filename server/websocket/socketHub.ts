import { setTimeout as sleep } from "node:timers/promises";
import { parseSocketFrame } from "@chalkline/common/schemas/socket";
import type { Logger } from "pino";
import type { WebSocket } from "ws";

const HEARTBEAT_INTERVAL_MS = 30_000;
// A client this far behind is disconnected, and catches up with a pull.
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
// Keeps a frame that always fails from causing a rapid series of reconnections.
const CLOSE_AFTER_FAILURE_MS = 5_000;

export interface Connection {
  userId: string;
  sessionId: string;
  send: (event: string, data: object) => void;
}

type FrameHandler = (connection: Connection, data: unknown) => Promise<void>;

/** The sockets of this server process. Use the EventBus to reach the others. */
export interface SocketHub {
  addSocket: (socket: WebSocket, identity: Omit<Connection, "send">) => void;
  hasConnections: () => boolean;
  sendToUsers: (userIds: Iterable<string>, event: string, data: object) => void;
  /** Registers the handler of a client event; one socket's frames run in order. */
  onFrame: (event: string, handleFrame: FrameHandler) => void;
  closeSession: (sessionId: string) => void;
  /** Makes every client reconnect, and with that pull what it missed. */
  disconnectAll: () => void;
  close: () => void;
}

interface Client extends Omit<Connection, "send"> {
  socket: WebSocket;
  isAlive: boolean;
}

/** Bytes, since `ws` would encode a string once for each socket. */
const encodeFrame = (event: string, data: object): Buffer =>
  Buffer.from(JSON.stringify({ event, data }));

const sendFrame = (socket: WebSocket, frame: Buffer): void => {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
};

export const createSocketHub = (logger: Logger): SocketHub => {
  const clientsByUserId = new Map<string, Set<Client>>();
  const frameHandlers = new Map<string, FrameHandler>();

  const listClients = (): Client[] =>
    [...clientsByUserId.values()].flatMap((clients) => [...clients]);

  const disconnectAll = (): void => {
    for (const { socket } of listClients()) socket.terminate();
  };

  const heartbeatTimer = setInterval(() => {
    for (const client of listClients()) {
      if (client.isAlive) client.socket.ping();
      else client.socket.terminate();
      client.isAlive = false;
    }
  }, HEARTBEAT_INTERVAL_MS);

  const receiveFrames = ({ socket, userId, sessionId }: Client): void => {
    const connection: Connection = {
      userId,
      sessionId,
      send: (event, data) => {
        sendFrame(socket, encodeFrame(event, data));
      },
    };
    let lastFrame = Promise.resolve();
    let hasFailed = false;
    socket.on("message", (bytes: Buffer) => {
      const frame = parseSocketFrame(bytes.toString());
      if (!frame) return;
      lastFrame = lastFrame
        .then(async () => {
          if (!hasFailed)
            await frameHandlers.get(frame.event)?.(connection, frame.data);
        })
        .catch(async (error: unknown) => {
          logger.error({ error, event: frame.event }, "Socket frame failed");
          // Later frames would overtake this one. The client reconnects and sends them all again.
          hasFailed = true;
          await sleep(CLOSE_AFTER_FAILURE_MS, undefined, { ref: false });
          socket.terminate();
        });
    });
  };

  return {
    addSocket: (socket, identity) => {
      const client = { ...identity, socket, isAlive: true };
      const userClients = clientsByUserId.get(client.userId) ?? new Set();
      clientsByUserId.set(client.userId, userClients.add(client));
      socket.on("pong", () => (client.isAlive = true));
      socket.on("error", () => {
        socket.terminate();
      });
      socket.on("close", () => {
        userClients.delete(client);
        if (userClients.size === 0) clientsByUserId.delete(client.userId);
      });
      receiveFrames(client);
    },
    hasConnections: () => clientsByUserId.size > 0,
    sendToUsers: (userIds, event, data) => {
      const frame = encodeFrame(event, data);
      for (const userId of userIds) {
        for (const { socket } of clientsByUserId.get(userId) ?? [])
          sendFrame(socket, frame);
      }
    },
    onFrame: (event, handleFrame) => frameHandlers.set(event, handleFrame),
    closeSession: (sessionId) => {
      for (const client of listClients()) {
        if (client.sessionId === sessionId) client.socket.terminate();
      }
    },
    disconnectAll,
    close: () => {
      clearInterval(heartbeatTimer);
      disconnectAll();
    },
  };
};
