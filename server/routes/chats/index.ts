import { Router } from "express";
import type { ServerContext } from "../../context";
import { createChatHandlers } from "./handlers";

export const createChatsRouter = (context: ServerContext): Router => {
  const handlers = createChatHandlers(context);
  return Router()
    .get("/chats/:id/messages", handlers.listThreadMessages)
    .get("/projects/:id/messages", handlers.listProjectMessages)
    .put("/projects/:id/read-markers", handlers.advanceReadMarkers);
};
