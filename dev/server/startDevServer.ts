import http from "node:http";
import path from "node:path";
import { createServer, type Server } from "@chalkline/server/createServer";
import type { Mailer } from "@chalkline/server/emails/mailer";
import { createSmtpMailer } from "@chalkline/server/emails/smtpMailer";
import { createLogger } from "@chalkline/server/logger";
import { createDirectoryMediaStore } from "@chalkline/server/media/mediaStore";
import { createExpoPushSender } from "@chalkline/server/push/expoPushSender";
import { enqueueAlertCheck } from "@chalkline/server/queue/alerts";
import { createWorkspaceRouter } from "@chalkline/server/routes/workspace/index";
import { createWorkerPool } from "@chalkline/server/workers/workerPool";
import express from "express";
import { createFaultInjector } from "../network/faults";
import { startListening } from "../network/proxy";
import { createControlRouter } from "./controlRouter";
import { createFakeMailer, DEV_MAIL_FROM } from "./fakeMailer";
import { createFakePushSender } from "./fakePushSender";

export interface DevServerOptions {
  databaseUrl: string;
  /** Receives the `media` and `mail` directories. */
  dataDirectory: string;
  /** Defaults to the release build of the web workspace. */
  workspaceDirectory?: URL;
  host: string;
  port: number;
  /** A real SMTP server. The FakeMailer then records only what that one accepted. */
  smtpUrl?: string;
}

const chainMailers = (...mailers: Mailer[]): Mailer => ({
  send: async (email) => {
    for (const mailer of mailers) await mailer.send(email);
  },
  close: () => {
    for (const mailer of mailers) mailer.close();
  },
});

/** Starts the real server on plain HTTP, with stand-ins handed in. */
export const startDevServer = async (
  {
    databaseUrl,
    dataDirectory,
    workspaceDirectory,
    host,
    port,
    smtpUrl,
  }: DevServerOptions,
  printLine: (line: string) => void,
): Promise<Server & { port: number }> => {
  const httpServer = http.createServer();
  const fakeMailer = createFakeMailer(
    path.join(dataDirectory, "mail"),
    printLine,
  );
  const fakePushSender = createFakePushSender(printLine);
  const faultInjector = createFaultInjector();
  let clockOffsetMs = 0;

  const server = await createServer({
    httpServer,
    databaseUrl,
    publicUrl: `http://localhost:${port}`,
    trustProxy: 0,
    logger: createLogger("warn"),
    mailer: smtpUrl
      ? chainMailers(createSmtpMailer(smtpUrl, DEV_MAIL_FROM), fakeMailer)
      : fakeMailer,
    // The real SDK runs only when EXPO_BASE_URL points it at a mock of the push service.
    pushSender: process.env.EXPO_BASE_URL
      ? createExpoPushSender(process.env.EXPO_ACCESS_TOKEN)
      : fakePushSender,
    mediaStore: createDirectoryMediaStore(path.join(dataDirectory, "media")),
    workerPool: createWorkerPool(
      (name) =>
        new URL(`../../server/workers/${name}.worker.ts`, import.meta.url),
      ["--import", new URL("registerTsx.js", import.meta.url).href],
    ),
    serveWorkspace: createWorkspaceRouter(
      workspaceDirectory ?? new URL("../../frontend/dist", import.meta.url),
    ),
    getNow: () => new Date(Date.now() + clockOffsetMs),
  });

  const setClock = async (now: Date): Promise<void> => {
    clockOffsetMs = now.getTime() - Date.now();
    // Alerts due at the new time go out without waiting for the recurring job.
    await enqueueAlertCheck(server.context, server.context.database);
  };
  const controlApp = express().use(
    "/dev",
    createControlRouter(server, {
      fakeMailer,
      fakePushSender,
      faultInjector,
      setClock,
    }),
  );
  httpServer.on("request", (request, response) => {
    if (request.url?.startsWith("/dev/")) controlApp(request, response);
    else
      faultInjector.interceptRequest(request, response, () => {
        server.app(request, response);
      });
  });

  return { ...server, port: await startListening(httpServer, port, host) };
};
