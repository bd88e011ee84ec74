import { Router } from "express";
import type { ServerContext } from "../../context";
import { createMediaHandlers } from "./handlers";

export const createMediaRouter = (context: ServerContext): Router => {
  const handlers = createMediaHandlers(context);
  return Router()
    .post("/media", handlers.uploadMedia)
    .get("/media/:id", handlers.downloadMedia);
};
