import { randomUUID } from "node:crypto";
import type { Message, MessageRequest } from "@chalkline/common/schemas/chat";
import type { ErrorBody } from "@chalkline/common/schemas/errors";
import { requireSuccess } from "./http";
import { uploadMedia } from "./notes";
import type { TestUser } from "./serverControl";
import { openTestSocket } from "./socket";
import { waitUntil } from "./waitUntil";

/** Sends one message on its own socket. Rejects with the error's code when the server refuses it. */
export const sendChatMessage = async (
  serverUrl: string,
  user: TestUser,
  fields: Omit<MessageRequest, "id"> & { id?: string },
): Promise<Message> => {
  const request = { id: randomUUID(), ...fields };
  const socket = await openTestSocket(serverUrl, user);
  socket.send("message:send", request);
  return waitUntil(() => {
    const [rejection] = socket.getEvents<{ error: ErrorBody }>(
      "message:rejected",
    );
    if (rejection)
      throw new Error(`Message was rejected with code ${rejection.error.code}`);
    return socket
      .getEvents<Message>("message:new")
      .find(({ id, authorId }) => id === request.id && authorId === user.id);
  }).finally(socket.close);
};

export const PDF_BYTES = Buffer.from("%PDF-1.4\n%%EOF\n");

/** Uploads PDF_BYTES, and returns the `pdfUrl` for a message. */
export const uploadPdf = async (
  user: TestUser,
  projectId: string,
  fileName: string,
): Promise<string> => {
  const { url } = await requireSuccess(
    uploadMedia(
      user,
      { projectId, kind: "pdf" },
      { bytes: PDF_BYTES, fileName },
    ),
  );
  return url;
};
