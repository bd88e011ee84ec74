import { Router } from "express";
import type { ServerContext } from "../../context";
import { createScheduleHandlers } from "./handlers";

const GUIDANCE_PATH = "/projects/:id/activities/:activityId/guidance/:itemId";

export const createScheduleRouter = (context: ServerContext): Router => {
  const handlers = createScheduleHandlers(context);
  return Router()
    .post("/projects/:id/schedule", handlers.importSchedule)
    .get("/projects/:id/pushed-alerts", handlers.listPushedAlerts)
    .put(GUIDANCE_PATH, handlers.linkGuidance)
    .delete(GUIDANCE_PATH, handlers.unlinkGuidance);
};
