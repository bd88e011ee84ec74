import { Router } from "express";
import type { ServerContext } from "../../context";
import { createDeviceHandlers } from "./handlers";

export const createDevicesRouter = (context: ServerContext): Router =>
  Router().put("/me/device", createDeviceHandlers(context).registerDevice);
