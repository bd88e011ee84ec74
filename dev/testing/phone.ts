import assert from "node:assert";
import { setImmediate as waitForEventLoop } from "node:timers/promises";
import { createAppRuntime, type AppRuntime } from "@app/app/runtime";
import type { AppSession } from "@app/app/session";
import type { SyncClient } from "@chalkline/common/client/syncClient";
import { createNodeDevice, type NodeDevice } from "../device/nodeDevice";
import type { TestUser } from "./serverControl";

/** The phone app without its screens. */
export interface TestPhone {
  device: NodeDevice;
  /** `runtime`, `session` and `client` are replaced by a restart. */
  readonly runtime: AppRuntime;
  readonly session: AppSession;
  readonly client: SyncClient;
  /** Signs in, and opens and pulls the project if one is given. The socket stays closed. */
  signIn: (user: TestUser, projectId?: string) => Promise<void>;
  /** Ends the app, which keeps only what is stored, and starts it again. */
  restart: () => Promise<void>;
  dispose: () => Promise<void>;
}

export const startTestPhone = async (serverUrl: string): Promise<TestPhone> => {
  const device = await createNodeDevice(serverUrl);
  let runtime = createAppRuntime(device);
  await runtime.start();

  const getSession = (): AppSession => {
    const { session } = runtime.store.getState();
    assert(session, "The phone is not signed in");
    return session;
  };
  const stopApp = async (): Promise<void> => {
    const { session } = runtime.store.getState();
    await session?.client.stop();
    device.removeListeners();
    // Unlike a new process, the next runtime shares the SQLite connection, so reads must end first.
    await waitForEventLoop();
    await session?.database.runTransaction(() => Promise.resolve());
  };

  return {
    device,
    get runtime() {
      return runtime;
    },
    get session() {
      return getSession();
    },
    get client() {
      return getSession().client;
    },
    signIn: async (user, projectId) => {
      await runtime.signIn(user.session);
      const { client } = getSession();
      if (projectId) await client.openProject(projectId);
      await client.refresh();
    },
    restart: async () => {
      await stopApp();
      runtime = createAppRuntime(device);
      await runtime.start();
    },
    dispose: async () => {
      await stopApp();
      await device.dispose();
    },
  };
};
