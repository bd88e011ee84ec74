import express, { Router, type RequestHandler } from "express";
import type { ServerContext } from "../../context";
import { createAuthHandlers } from "./handlers";
import { createAuthMiddleware } from "./middleware";
import { countAttempt } from "./rateLimits";

export const createAuthRouter = (context: ServerContext): Router => {
  const handlers = createAuthHandlers(context);
  const limitByIp: RequestHandler = async (request, _response, next) => {
    await countAttempt(context, "signInRequestsPerIp", request.ip ?? "");
    next();
  };
  const middleware = [limitByIp, express.json()];

  return Router()
    .post("/auth/code", middleware, handlers.sendCode)
    .post("/auth/verify", middleware, handlers.verifyCode)
    .post("/auth/login", middleware, handlers.verifyPassword)
    .post("/auth/logout", createAuthMiddleware(context), handlers.endSession);
};
