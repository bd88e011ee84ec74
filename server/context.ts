import type { PgBoss } from "pg-boss";
import type { Logger } from "pino";
import type { Database } from "./database/connection";
import type { EventBus } from "./database/eventBus";
import type { Mailer } from "./emails/mailer";
import type { MediaStore } from "./media/mediaStore";
import type { PushSender } from "./push/pushSender";
import type { SocketHub } from "./websocket/socketHub";
import type { WorkerPool } from "./workers/workerPool";

/** What an entry point hands to `createServer`. */
export interface ServerServices {
  publicUrl: string;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  mediaStore: MediaStore;
  workerPool: WorkerPool;
  getNow: () => Date;
}

/** The dependencies of every route, job and socket handler. */
export interface ServerContext extends ServerServices {
  database: Database;
  jobs: PgBoss;
  events: EventBus;
  sockets: SocketHub;
}
