import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type {
  DeviceServices,
  ExecuteSql,
  TokenStore,
} from "@app/device/services";
import Database from "libsql";
import { WebSocket } from "ws";
import { startDeviceLink, type DeviceLink } from "../network/deviceLink";
import { createFakeDocuments, type FakeDocuments } from "./fakeDocuments";
import {
  createFakeNotifications,
  type FakeNotifications,
} from "./fakeNotifications";
import { createFakeStorage, type FakeStorage } from "./fakeStorage";
import {
  createNodeFileStore,
  createNodeUploader,
  type DeviceDirectories,
} from "./nodeFiles";
import { printHtmlInChromium } from "./printToPdf";
import { createStubCamera, type StubCamera } from "./stubCamera";

/** A phone for tests and benchmarks: real SQLite, files and sockets. It outlives app restarts. */
export interface NodeDevice extends DeviceServices {
  storage: FakeStorage;
  camera: StubCamera;
  documents: FakeDocuments;
  notifications: FakeNotifications;
  link: DeviceLink;
  timeZone: string;
  clockOffsetMs: number;
  settingsOpenCount: number;
  reportedErrors: unknown[];
  writeCacheFile: DeviceDirectories["writeCacheFile"];
  /** Switches the link, and tells the app as the system would. */
  setOnline: (isOnline: boolean) => void;
  /** Drops the app's listeners, as the end of its process would. */
  removeListeners: () => void;
  /** Moves the documents directory and clears the cache, as an app upgrade may. */
  simulateUpgrade: () => Promise<void>;
  dispose: () => Promise<void>;
}

const createMemoryTokenStore = (): TokenStore => {
  let storedToken: string | null = null;
  const setToken = (token: string | null): Promise<void> => {
    storedToken = token;
    return Promise.resolve();
  };
  return {
    setToken,
    getToken: () => Promise.resolve(storedToken),
    deleteToken: () => setToken(null),
  };
};

const createSqlExecutor =
  (sqlite: Database.Database): ExecuteSql =>
  (sql, params) => {
    const statement = sqlite.prepare(sql);
    if (statement.columns().length > 0)
      return Promise.resolve(statement.raw().all(params) as unknown[][]);
    statement.run(params);
    return Promise.resolve([]);
  };

export const createNodeDevice = async (
  serverUrl: string,
): Promise<NodeDevice> => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), "chalkline-device-"));
  const cacheDirectory = path.join(rootDirectory, "cache");
  let documentsDirectory = await mkdtemp(
    path.join(rootDirectory, "documents-"),
  );
  const directories: DeviceDirectories = {
    getDocumentPath: (relativePath) =>
      path.join(documentsDirectory, relativePath),
    writeCacheFile: async (content) => {
      const uri = path.join(cacheDirectory, randomUUID());
      await mkdir(cacheDirectory, { recursive: true });
      await writeFile(uri, content);
      return uri;
    },
  };
  const sqlite = new Database(path.join(rootDirectory, "chalkline.db"));
  const link = await startDeviceLink(serverUrl);
  const connectionListeners = new Set<() => void>();

  const device: NodeDevice = {
    link,
    timeZone: "Europe/Madrid",
    clockOffsetMs: 0,
    settingsOpenCount: 0,
    reportedErrors: [],
    writeCacheFile: directories.writeCacheFile,
    apiUrl: link.url,
    tokenStore: createMemoryTokenStore(),
    storage: createFakeStorage(),
    executeSql: createSqlExecutor(sqlite),
    files: createNodeFileStore(directories),
    uploadFile: createNodeUploader(directories),
    createSocket: (url, headers) => new WebSocket(url, { headers }),
    camera: createStubCamera(directories),
    documents: createFakeDocuments(directories),
    notifications: createFakeNotifications(
      `ExponentPushToken[${randomUUID()}]`,
    ),
    printToPdf: async (html) =>
      directories.writeCacheFile(await printHtmlInChromium(html)),
    onConnectionChange: (listener) => {
      connectionListeners.add(listener);
      return () => connectionListeners.delete(listener);
    },
    getLanguageCode: () => "en",
    getTimeZone: () => device.timeZone,
    getNow: () => new Date(Date.now() + device.clockOffsetMs),
    playSuccessHaptic: () => undefined,
    openSettings: () => {
      device.settingsOpenCount += 1;
    },
    reportError: (error) => device.reportedErrors.push(error),
    setOnline: (isOnline) => {
      link.setOnline(isOnline);
      for (const listener of connectionListeners) listener();
    },
    removeListeners: () => {
      connectionListeners.clear();
    },
    simulateUpgrade: async () => {
      await rename(documentsDirectory, `${documentsDirectory}-upgraded`);
      documentsDirectory += "-upgraded";
      await rm(cacheDirectory, { recursive: true, force: true });
    },
    dispose: async () => {
      await link.close();
      sqlite.close();
      await rm(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  return device;
};
