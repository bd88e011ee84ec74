import { MAX_SYNC_BODY_BYTES } from "@chalkline/common/schemas/limits";
import express, { Router } from "express";
import type { ServerContext } from "../context";
import { createAuthRouter } from "./auth";
import { createAuthMiddleware } from "./auth/middleware";
import { createChatsRouter } from "./chats";
import { createDevicesRouter } from "./devices";
import { createForwardsRouter } from "./forwards";
import { createLibraryRouter } from "./library";
import { createMeRouter } from "./me";
import { createMediaRouter } from "./media";
import { createMembersRouter } from "./members";
import { createProjectsRouter } from "./projects";
import { createReportsRouter } from "./reports";
import { createScheduleRouter } from "./schedule";
import { createStagesRouter } from "./stages";
import { createSyncRouter } from "./sync";

const SIGNED_IN_ROUTER_FACTORIES = [
  createSyncRouter,
  createMediaRouter,
  createMeRouter,
  createProjectsRouter,
  createMembersRouter,
  createStagesRouter,
  createLibraryRouter,
  createScheduleRouter,
  createDevicesRouter,
  createChatsRouter,
  createForwardsRouter,
  createReportsRouter,
];

export const createApiRouter = (context: ServerContext): Router =>
  Router()
    .use((_request, response, next) => {
      response.set("Cache-Control", "no-store");
      next();
    })
    .use(createAuthRouter(context))
    .use(createAuthMiddleware(context))
    .use(express.json({ limit: MAX_SYNC_BODY_BYTES }))
    .use(
      SIGNED_IN_ROUTER_FACTORIES.map((createRouter) => createRouter(context)),
    );
