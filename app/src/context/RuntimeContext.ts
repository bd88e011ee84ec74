import type { AppRuntime } from "@app/app/runtime";
import type { DeviceServices } from "@app/device/services";
import { createContext, use } from "react";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export const useRuntime = (): AppRuntime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");
  return runtime;
};

export const useDevice = (): DeviceServices => useRuntime().device;
