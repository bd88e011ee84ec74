import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { Session } from "@chalkline/common/schemas/account";
import { messageSchema } from "@chalkline/common/schemas/chat";
import { MAX_MESSAGE_LENGTH } from "@chalkline/common/schemas/limits";
import { parseSocketFrame } from "@chalkline/common/schemas/socket";
import { WebSocket } from "ws";
import { createHttpClient, requireSuccess } from "../testing/http";

/** Signs a member in, who repeats everyone else's chat messages until the server stops. */
export const startEchoMember = async (
  serverUrl: string,
  login: { email: string; password: string },
): Promise<void> => {
  const { token, user } = await requireSuccess<Session>(
    createHttpClient(serverUrl).post("/auth/login", login),
  );
  const socket = new WebSocket(`${serverUrl}/ws`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  socket.on("message", (bytes: Buffer) => {
    const frame = parseSocketFrame(bytes.toString());
    if (frame?.event !== "message:new") return;
    const { authorId, chatId, text, pdfName } = messageSchema.parse(frame.data);
    if (authorId === user.id) return;
    const echo = `Echo: ${text || (pdfName ?? "")}`.slice(
      0,
      MAX_MESSAGE_LENGTH,
    );
    socket.send(
      JSON.stringify({
        event: "message:send",
        data: { id: randomUUID(), chatId, text: echo },
      }),
    );
  });
  await once(socket, "open");
  socket.on("error", console.error);
};
