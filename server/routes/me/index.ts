import { Router } from "express";
import type { ServerContext } from "../../context";
import { createMeHandlers } from "./handlers";

export const createMeRouter = (context: ServerContext): Router => {
  const handlers = createMeHandlers(context);
  return Router()
    .get("/me", handlers.getProfile)
    .patch("/me", handlers.updateProfile)
    .put("/me/password", handlers.setPassword)
    .get("/me/organizations", handlers.getOwnedOrganizations)
    .post("/me/deletion-request", handlers.requestDeletion);
};
