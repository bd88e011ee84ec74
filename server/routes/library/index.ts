import { Router } from "express";
import type { ServerContext } from "../../context";
import { createLibraryHandlers } from "./handlers";

export const createLibraryRouter = (context: ServerContext): Router => {
  const handlers = createLibraryHandlers(context);
  return Router()
    .put("/projects/:id/library-items/:itemId", handlers.saveItem)
    .delete("/projects/:id/library-items/:itemId", handlers.deleteItem)
    .post("/projects/:id/library-items/:itemId/restore", handlers.restoreItem)
    .post(
      "/projects/:id/library-items/starter-templates",
      handlers.addStarterTemplates,
    );
};
