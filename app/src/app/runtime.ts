import type { DeviceServices } from "@app/device/services";
import { rescheduleAlerts } from "@app/features/Schedule/services/rescheduleAlerts";
import { createLocalDatabase } from "@app/storage/database";
import { MEDIA_DIRECTORY } from "@app/storage/paths";
import { createStoredValue, type StoredValue } from "@app/storage/storedValue";
import {
  createApi,
  emptyResponseSchema,
  type JsonApi,
} from "@chalkline/common/client/api";
import { TransientError } from "@chalkline/common/client/errors";
import {
  userSchema,
  type Session,
  type User,
} from "@chalkline/common/schemas/account";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { openSession, type AppSession } from "./session";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

interface RuntimeState {
  isStarted: boolean;
  session: AppSession | null;
  /** The server ended the last session, so Sign-in explains why it shows. */
  isSessionExpired: boolean;
}

/** The app without its screens. */
export interface AppRuntime {
  device: DeviceServices;
  store: StoreApi<RuntimeState>;
  user: StoredValue<User | null>;
  themeChoice: StoredValue<(typeof THEME_CHOICES)[number]>;
  /** For the routes that need no token. */
  anonymousApi: JsonApi;
  /** Restores the stored session. Later calls do nothing. */
  start: () => Promise<void>;
  /** Also replaces the token of the signed-in user, keeping the replica. */
  signIn: (session: Session) => Promise<void>;
  /** Works offline. Keeps the account's outbox and drafts. */
  signOut: () => Promise<void>;
  syncInBackground: () => Promise<boolean>;
}

export const createAppRuntime = (device: DeviceServices): AppRuntime => {
  const { storage, tokenStore } = device;
  const database = createLocalDatabase(device.executeSql);
  const store = createStore<RuntimeState>(() => ({
    isStarted: false,
    session: null,
    isSessionExpired: false,
  }));
  const user = createStoredValue(storage, "user", userSchema.nullable(), null);
  const themeChoice = createStoredValue(
    storage,
    "theme",
    z.enum(THEME_CHOICES),
    "system",
  );
  const sessionLock = new Mutex();

  const createJsonApi = (token?: string): JsonApi =>
    createApi({ baseUrl: device.apiUrl, token, uploadFile: device.uploadFile });

  const deleteServerCopies = async (): Promise<void> => {
    await database.deleteAll();
    await device.files.deleteDirectory(MEDIA_DIRECTORY);
  };

  const endSession = (
    session: AppSession | null,
    isSessionExpired: boolean,
  ): Promise<void> =>
    sessionLock.runExclusive(async () => {
      if (!session || session !== store.getState().session) return;
      await session.client.stop();
      if (isSessionExpired) await tokenStore.deleteToken();
      store.setState({ session: null, isSessionExpired });
      await user.set(null);
      await deleteServerCopies();
      await device.notifications.setScheduled([]);
    });

  /** Resolves with whether the server has ended the token's session. */
  const revokeToken = (token: string): Promise<boolean> =>
    createJsonApi(token)
      .request({
        method: "POST",
        path: "/auth/logout",
        schema: emptyResponseSchema,
      })
      .then(
        () => true,
        (error: unknown) =>
          error instanceof TransientError && error.code === "unauthorized",
      );

  /**
   * A token without a user is left from a sign-out. It is kept until the server
   * confirms, since until then the phone still gets that account's pushes.
   */
  const completeSignOut = async (): Promise<boolean> => {
    const token = await sessionLock.runExclusive(() =>
      user.store.getState() ? null : tokenStore.getToken(),
    );
    if (!token) return true;
    if (!(await revokeToken(token))) return false;
    await sessionLock.runExclusive(async () => {
      if ((await tokenStore.getToken()) === token)
        await tokenStore.deleteToken();
    });
    return true;
  };

  const startSession = async (token: string, userId: string): Promise<void> => {
    let session: AppSession | null = null;
    session = await openSession({
      userId,
      token,
      device,
      database,
      onUnauthorized: () =>
        void endSession(session, true).catch(device.reportError),
    });
    store.setState({ session, isSessionExpired: false });
  };

  const start = (): Promise<void> =>
    sessionLock.runExclusive(async () => {
      if (store.getState().isStarted) return;
      const [token] = await Promise.all([
        tokenStore.getToken(),
        user.load(),
        themeChoice.load(),
      ]);
      // The iOS keychain keeps the token after an uninstall; the user is gone then.
      const userId = user.store.getState()?.id;
      if (token && userId) await startSession(token, userId);
      store.setState({ isStarted: true });

      const retrySignOut = (): void =>
        void completeSignOut().catch(device.reportError);
      retrySignOut();
      device.onConnectionChange(retrySignOut);
    });

  return {
    device,
    store,
    user,
    themeChoice,
    anonymousApi: createJsonApi(),
    start,
    signIn: ({ token, user: signedInUser }) =>
      sessionLock.runExclusive(async () => {
        const { session } = store.getState();
        await session?.client.stop();
        // A sign-out that was cut short may have left another account's records.
        if (session?.userId !== signedInUser.id) await deleteServerCopies();
        const leftoverToken = session ? null : await tokenStore.getToken();
        if (leftoverToken && leftoverToken !== token)
          void revokeToken(leftoverToken);
        await tokenStore.deleteToken();
        await user.set(signedInUser);
        await tokenStore.setToken(token);
        await startSession(token, signedInUser.id);
      }),
    signOut: async () => {
      await endSession(store.getState().session, false);
      await completeSignOut();
    },
    syncInBackground: async () => {
      await start();
      const { session } = store.getState();
      const currentUser = user.store.getState();
      if (!session || !currentUser) return completeSignOut();
      const isSynced = await session.client.syncNow();
      await rescheduleAlerts(session, currentUser);
      return isSynced;
    },
  };
};
