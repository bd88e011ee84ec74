import { EventEmitter } from "node:events";
import { Client } from "pg";
import type { Logger } from "pino";
import type { z } from "zod";
import type { Database } from "./connection";
import { runPreparedQuery } from "./preparedQuery";

export const EVENT_CHANNEL = "chalkline_events";
const RECONNECT_EVENT = Symbol("reconnect");
const RECONNECT_DELAY_MS = 1_000;

/** A kind of event. PostgreSQL limits a payload to 8,000 bytes: send ids. */
export interface Topic<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
}

/** Delivers events to every server process, through LISTEN and NOTIFY. */
export interface EventBus {
  subscribe: <Payload>(
    topic: Topic<Payload>,
    handleEvent: (payload: Payload) => Promise<void> | void,
  ) => void;
  /** Events published while the connection was down are lost. */
  onReconnect: (listener: () => void) => void;
  close: () => Promise<void>;
}

/** Returns the payload for `pg_notify`, with which another statement can publish an event. */
export const encodeEvent = <Payload>(
  { name }: Topic<Payload>,
  payload: Payload,
): string => JSON.stringify({ name, payload });

/** Publishes one event per payload. Inside a transaction, they are delivered when it commits. */
export const publishEvents = async <Payload>(
  database: Database,
  topic: Topic<Payload>,
  payloads: Payload[],
): Promise<void> => {
  await runPreparedQuery(database, "select pg_notify($1, unnest($2::text[]))", [
    EVENT_CHANNEL,
    payloads.map((payload) => encodeEvent(topic, payload)),
  ]);
};

export const createEventBus = async (
  connectionString: string,
  logger: Logger,
): Promise<EventBus> => {
  const emitter = new EventEmitter();
  let client: Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const logConnectionError = (error: unknown): void => {
    logger.warn({ error }, "Event connection failed");
  };

  const connect = async (): Promise<void> => {
    client = new Client({ connectionString, keepAlive: true });
    client.on("error", logConnectionError);
    client.on("notification", (notification) => {
      const { name, payload } = JSON.parse(notification.payload ?? "") as {
        name: string;
        payload: unknown;
      };
      emitter.emit(name, payload);
    });
    client.once("end", () => {
      if (isClosed) return;
      reconnectTimer = setTimeout(() => {
        connect().then(() => emitter.emit(RECONNECT_EVENT), logConnectionError);
      }, RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  };

  await connect();

  return {
    subscribe: ({ name, schema }, handleEvent) => {
      emitter.on(name, (payload) => {
        schema
          .parseAsync(payload)
          .then(handleEvent)
          .catch((error: unknown) => {
            if (!isClosed)
              logger.error({ error, topic: name }, "Event handler failed");
          });
      });
    },
    onReconnect: (listener) => emitter.on(RECONNECT_EVENT, listener),
    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
};
