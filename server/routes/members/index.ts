import { Router } from "express";
import type { ServerContext } from "../../context";
import { createMemberHandlers } from "./handlers";

export const createMembersRouter = (context: ServerContext): Router => {
  const handlers = createMemberHandlers(context);
  return Router()
    .post("/projects/:id/members", handlers.inviteMember)
    .patch("/projects/:id/members/:membershipId", handlers.changeRole)
    .delete("/projects/:id/members/:membershipId", handlers.removeMember);
};
