import { Router } from "express";
import type { ServerContext } from "../../context";
import { createSyncHandlers } from "./handlers";

export const createSyncRouter = (context: ServerContext): Router => {
  const handlers = createSyncHandlers(context);
  return Router()
    .post("/sync", handlers.pushChanges)
    .get("/sync", handlers.pullChanges)
    .get("/notes/:id/versions", handlers.getNoteVersions);
};
