import {
  messageRejectionSchema,
  messageSchema,
  type MessageRequest,
} from "../../schemas/chat";
import { REQUEST_TIMEOUT_MS } from "../api";
import { RefusalError, TransientError } from "../errors";
import type { Socket } from "../socket";

/** Sends a chat message, and resolves on the server's `message:new` for it. */
export const sendMessage = (
  socket: Socket,
  request: MessageRequest,
): Promise<void> => {
  const cleanups: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const rejectAsUnsent = (code: "timeout" | "unreachable"): void => {
      reject(
        new TransientError(code, `message ${request.id} was not acknowledged`),
      );
    };
    const timer = setTimeout(() => {
      rejectAsUnsent("timeout");
      // A half-open socket would swallow every retry too.
      socket.connect();
    }, REQUEST_TIMEOUT_MS);
    cleanups.push(
      () => {
        clearTimeout(timer);
      },
      socket.onStateChange(() => {
        rejectAsUnsent("unreachable");
      }),
      socket.onEvent("message:new", messageSchema, ({ id }) => {
        if (id === request.id) resolve();
      }),
      socket.onEvent(
        "message:rejected",
        messageRejectionSchema,
        ({ id, error }) => {
          if (id === request.id) reject(new RefusalError(error));
        },
      ),
    );
    socket.send("message:send", request);
  }).finally(() => {
    for (const cleanup of cleanups) cleanup();
  });
};
