import "./device/polyfills";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "./app/App";
import { createAppRuntime } from "./app/runtime";
import { createExpoServices } from "./device/expo";
import { registerBackgroundSync } from "./device/expo/backgroundSync";

// The screens and the background task share one runtime, and so one outbox.
const runtime = createAppRuntime(createExpoServices());
registerBackgroundSync(runtime.syncInBackground).catch(
  runtime.device.reportError,
);

const Root = (): ReactNode => <App runtime={runtime} />;
registerRootComponent(Root);
