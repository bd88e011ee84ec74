import type { Request, RequestHandler } from "express";
import type { ServerContext } from "../../context";
import { authenticateRequest, type Caller } from "./sessions";

const callersByRequest = new WeakMap<Request, Caller>();

export const createAuthMiddleware =
  (context: ServerContext): RequestHandler =>
  async (request, _response, next) => {
    callersByRequest.set(request, await authenticateRequest(context, request));
    next();
  };

export const getCaller = (request: Request): Caller => {
  const caller = callersByRequest.get(request);
  if (!caller)
    throw new Error(`route ${request.path} is not behind createAuthMiddleware`);
  return caller;
};

export const getUserId = (request: Request): string =>
  getCaller(request).user.id;
