import { Router } from "express";
import type { ServerContext } from "../../context";
import { createProjectHandlers } from "./handlers";

export const createProjectsRouter = (context: ServerContext): Router => {
  const handlers = createProjectHandlers(context);
  return Router()
    .get("/projects", handlers.getProjects)
    .post("/projects", handlers.createProject)
    .patch("/projects/:id", handlers.updateProject);
};
