import type { Server as HttpServer } from "node:http";
import type { Express } from "express";
import { createApp, type AppOptions } from "./app";
import type { ServerContext, ServerServices } from "./context";
import { connectDatabase } from "./database/connection";
import { createEventBus } from "./database/eventBus";
import { startJobWorkers } from "./queue";
import { startJobQueue } from "./queue/jobQueue";
import { acceptSockets } from "./websocket";
import { createSocketHub } from "./websocket/socketHub";

// Longer than a phone's pause between saves, so that it reuses its connection.
const KEEP_ALIVE_TIMEOUT_MS = 120_000;
// A 50 MB upload takes over an hour at 100 kbit/s, so only idleness ends a request.
const IDLE_TIMEOUT_MS = 130_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions extends ServerServices, AppOptions {
  /** Not listening yet. The entry point attaches `app` and listens. */
  httpServer: HttpServer;
  databaseUrl: string;
}

export interface Server {
  context: ServerContext;
  app: Express;
  /** Lets requests and jobs in progress finish, then releases everything. */
  close: () => Promise<void>;
}

const closeHttpServer = async (httpServer: HttpServer): Promise<void> => {
  const idleTimer = setInterval(() => {
    httpServer.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => {
    httpServer.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
};

/** Migrates the database, and starts the routes, sockets and job workers. */
export const createServer = async ({
  httpServer,
  databaseUrl,
  trustProxy,
  serveWorkspace,
  ...services
}: ServerOptions): Promise<Server> => {
  const { logger } = services;
  const { database, pool } = await connectDatabase(databaseUrl, logger);
  const context: ServerContext = {
    ...services,
    database,
    jobs: await startJobQueue(databaseUrl, logger),
    events: await createEventBus(databaseUrl, logger),
    sockets: createSocketHub(logger),
  };

  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = 0;
  httpServer.timeout = IDLE_TIMEOUT_MS;
  acceptSockets(context, httpServer);
  await startJobWorkers(context);

  return {
    context,
    app: createApp(context, { trustProxy, serveWorkspace }),
    close: async () => {
      context.sockets.close();
      await closeHttpServer(httpServer);
      await context.jobs.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
      await context.events.close();
      await context.workerPool.close();
      context.mailer.close();
      await pool.end();
    },
  };
};
