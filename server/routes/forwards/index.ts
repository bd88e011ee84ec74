import { Router } from "express";
import type { ServerContext } from "../../context";
import { createForwardHandlers } from "./handlers";

export const createForwardsRouter = (context: ServerContext): Router => {
  const handlers = createForwardHandlers(context);
  return Router()
    .get("/notes/:id/pdf", handlers.previewPdf)
    .post("/notes/:id/forward", handlers.forwardNote)
    .post("/forwards/:id/skip-photos", handlers.skipPhotos)
    .post("/dispatches/:id/retry", handlers.retryDispatch);
};
