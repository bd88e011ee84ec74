import { once } from "node:events";
import { readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import { createServer } from "./createServer";
import { createSmtpMailer } from "./emails/smtpMailer";
import { readEnvironment } from "./env";
import { createLogger } from "./logger";
import { createDirectoryMediaStore } from "./media/mediaStore";
import { warmUpRenderer } from "./pdf/warmUpRenderer";
import { createExpoPushSender } from "./push/expoPushSender";
import { createWorkspaceRouter } from "./routes/workspace";
import { createWorkerPool } from "./workers/workerPool";

const env = readEnvironment();
const logger = createLogger("info");

const httpServer =
  env.TLS_CERT_FILE && env.TLS_KEY_FILE
    ? https.createServer({
        cert: await readFile(env.TLS_CERT_FILE),
        key: await readFile(env.TLS_KEY_FILE),
      })
    : http.createServer();

const server = await createServer({
  httpServer,
  logger,
  databaseUrl: env.DATABASE_URL,
  publicUrl: env.PUBLIC_URL,
  trustProxy: env.TRUST_PROXY,
  mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
  pushSender: createExpoPushSender(env.EXPO_ACCESS_TOKEN),
  mediaStore: createDirectoryMediaStore(env.MEDIA_DIRECTORY),
  workerPool: createWorkerPool(
    (name) => new URL(`workers/${name}.worker.js`, import.meta.url),
  ),
  serveWorkspace: createWorkspaceRouter(
    new URL("../../frontend/dist", import.meta.url),
  ),
  getNow: () => new Date(),
});
httpServer.on("request", server.app);

await warmUpRenderer(server.context);
await once(httpServer.listen(env.PORT, env.HOST), "listening");
logger.info({ address: httpServer.address() }, "Server is listening");

await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
await server.close();
logger.info("Server has stopped");
