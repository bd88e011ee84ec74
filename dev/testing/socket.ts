import { once } from "node:events";
import { WebSocket } from "ws";
import type { TestUser } from "./serverControl";

export interface TestSocket {
  /** Returns the `data` of each frame received for `event`, in order. */
  getEvents: <Data>(event: string) => Data[];
  send: (event: string, data: unknown) => void;
  isClosed: () => boolean;
  close: () => void;
}

/** Opens a raw socket as `user`; rejects when the handshake is refused. */
export const openTestSocket = async (
  serverUrl: string,
  user?: TestUser,
): Promise<TestSocket> => {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`, {
    headers: user ? { Authorization: `Bearer ${user.session.token}` } : {},
  });
  const frames: { event: string; data: unknown }[] = [];
  socket.on("message", (bytes: Buffer) =>
    frames.push(JSON.parse(bytes.toString()) as (typeof frames)[number]),
  );
  await once(socket, "open");
  socket.on("error", () => {
    socket.terminate();
  });

  return {
    getEvents: <Data>(event: string) =>
      frames
        .filter((frame) => frame.event === event)
        .map(({ data }) => data as Data),
    send: (event, data) => {
      socket.send(JSON.stringify({ event, data }));
    },
    isClosed: () => socket.readyState === WebSocket.CLOSED,
    close: () => {
      socket.terminate();
    },
  };
};
