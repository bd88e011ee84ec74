import compression from "compression";
import { sql } from "drizzle-orm";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { ServerContext } from "./context";
import { createApiRouter } from "./routes";
import { createErrorHandler, HttpError } from "./routes/errors";

const WORKSPACE_PATH = "/workspace/";

export interface AppOptions {
  /** Express's `trust proxy` setting; 0 when there is no proxy. */
  trustProxy: number | string;
  serveWorkspace: RequestHandler;
}

export const createApp = (
  context: ServerContext,
  { trustProxy, serveWorkspace }: AppOptions,
): Express => {
  const app = express();
  app.set("trust proxy", trustProxy);
  app.disable("etag");

  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", "data:", "blob:"],
          frameSrc: ["'self'", "blob:"],
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  // A smaller reply fits in the first packets, so compressing it only costs processor time.
  app.use(compression({ threshold: "4kb" }));

  app.get("/health", async (_request, response) => {
    await context.database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, "unavailable", "The database does not answer");
    });
    response.json({ status: "ok" });
  });
  app.get("/", (_request, response) => {
    response.redirect(WORKSPACE_PATH);
  });
  app.use(WORKSPACE_PATH, serveWorkspace);

  app.use(createApiRouter(context));
  app.use((request) => {
    throw new HttpError(
      404,
      "not_found",
      `No route for ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
};
