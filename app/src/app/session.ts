import type { DeviceServices } from "@app/device/services";
import type { LocalDatabase } from "@app/storage/database";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { createPhotoCache, type PhotoCache } from "@app/storage/photoCache";
import { createSqliteReplica } from "@app/storage/sqliteReplica";
import { createApi, type Api } from "@chalkline/common/client/api";
import {
  createSyncClient,
  type SyncClient,
} from "@chalkline/common/client/syncClient";

/** What exists from one account's sign-in until its sign-out. */
export interface AppSession {
  userId: string;
  device: DeviceServices;
  database: LocalDatabase;
  /** `api.signal` aborts when the session ends. */
  api: Api;
  client: SyncClient;
  photoCache: PhotoCache;
}

interface SessionOptions extends Pick<
  AppSession,
  "userId" | "device" | "database"
> {
  token: string;
  onUnauthorized: () => void;
}

/** Reopens the project that was open last, and remembers each later one. */
const restoreActiveProject = async ({
  client,
  device,
  userId,
}: AppSession): Promise<void> => {
  const key = `activeProject/${userId}`;
  const projectId = await device.storage.getItem(key);
  if (projectId && client.store.getState().projects)
    client.openProject(projectId).catch(device.reportError);

  client.store.subscribe(({ activeProjectId }, previous) => {
    if (activeProjectId && activeProjectId !== previous.activeProjectId)
      device.storage.setItem(key, activeProjectId).catch(device.reportError);
  });
};

/** Reads only the device's storage, so it never waits for the network. */
export const openSession = async ({
  userId,
  token,
  device,
  database,
  onUnauthorized,
}: SessionOptions): Promise<AppSession> => {
  const { files } = device;
  const api = createApi({
    baseUrl: device.apiUrl,
    token,
    uploadFile: device.uploadFile,
    onUnauthorized,
  });
  const photoCache = createPhotoCache({ api, files, database, userId });
  const client = createSyncClient({
    api,
    userId,
    replica: createSqliteReplica(database),
    storage: device.storage,
    photoStorage: photoCache,
    createSocket: device.createSocket,
    getNow: device.getNow,
    onProjectRemoved: (projectId) =>
      files.deleteDirectory(getProjectMediaDirectory(projectId)),
    onError: device.reportError,
  });

  const session = { userId, device, database, api, client, photoCache };
  await client.load();
  await restoreActiveProject(session);
  return session;
};
