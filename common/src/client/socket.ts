import type { z } from "zod";
import { parseSocketFrame } from "../schemas/socket";
import type { JsonApi } from "./api";
import { getBackoffDelay } from "./backoff";

/** The part of `WebSocket` that React Native, browsers and `ws` share. */
interface RawSocket {
  addEventListener: {
    (type: "message", listener: (event: { data?: unknown }) => void): void;
    (type: "open" | "close" | "error", listener: () => void): void;
  };
  send: (data: string) => void;
  close: () => void;
}

export type CreateSocket = (
  url: string,
  headers: Record<string, string>,
) => RawSocket;

type Unsubscribe = () => void;

export interface Socket {
  /** Opens a connection, replacing the current one, which may be half-open. */
  connect: () => void;
  close: () => void;
  isOpen: () => boolean;
  /** Sends nothing while the socket is not open. */
  send: (event: string, data: object) => void;
  onEvent: <Data>(
    event: string,
    schema: z.ZodType<Data>,
    listener: (data: Data) => void,
  ) => Unsubscribe;
  /** Events may have been missed before each opening. */
  onStateChange: (listener: (isOpen: boolean) => void) => Unsubscribe;
}

export const addListener = <Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** A socket that reconnects with backoff until it is closed. */
export const createReconnectingSocket = (
  api: JsonApi,
  createSocket: CreateSocket,
): Socket => {
  const url = `${api.baseUrl.replace(/^http/, "ws")}/ws`;
  const frameListeners = new Set<(event: string, data: unknown) => void>();
  const stateListeners = new Set<(isOpen: boolean) => void>();
  let currentSocket: RawSocket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const setOpen = (value: boolean): void => {
    if (isOpen === value) return;
    isOpen = value;
    for (const listener of stateListeners) listener(value);
  };

  const close = (): void => {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(retryTimer);
    socket?.close();
    setOpen(false);
  };

  const connect = (): void => {
    close();
    if (api.signal.aborted) return;
    const socket = createSocket(url, api.headers);
    currentSocket = socket;

    const scheduleReconnect = (): void => {
      if (socket !== currentSocket) return;
      close();
      failureCount += 1;
      retryTimer = setTimeout(connect, getBackoffDelay(failureCount));
    };
    socket.addEventListener("close", scheduleReconnect);
    socket.addEventListener("error", scheduleReconnect);
    socket.addEventListener("open", () => {
      if (socket !== currentSocket) return;
      failureCount = 0;
      setOpen(true);
    });
    socket.addEventListener("message", ({ data }) => {
      const frame = parseSocketFrame(String(data));
      if (socket !== currentSocket || !frame) return;
      for (const listener of frameListeners) listener(frame.event, frame.data);
    });
  };

  return {
    connect,
    close,
    send: (event, data) => {
      if (isOpen) currentSocket?.send(JSON.stringify({ event, data }));
    },
    isOpen: () => isOpen,
    onEvent: (expectedEvent, schema, listener) =>
      addListener(frameListeners, (event, data) => {
        if (event !== expectedEvent) return;
        const result = schema.safeParse(data);
        if (result.success) listener(result.data);
      }),
    onStateChange: (listener) => addListener(stateListeners, listener),
  };
};
