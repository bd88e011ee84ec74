import { Router } from "express";
import type { ServerContext } from "../../context";
import { createStageHandlers } from "./handlers";

export const createStagesRouter = (context: ServerContext): Router => {
  const handlers = createStageHandlers(context);
  return Router()
    .post("/projects/:id/stages", handlers.createStage)
    .patch("/projects/:id/stages/:stageId", handlers.updateStage)
    .delete("/projects/:id/stages/:stageId", handlers.deleteStage);
};
