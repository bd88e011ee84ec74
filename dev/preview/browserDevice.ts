import { createExpoSqlExecutor } from "@app/device/expo/sqlite";
import type { DeviceServices } from "@app/device/services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createFakeNotifications } from "../device/fakeNotifications";
import { browserFileStore, uploadBrowserFile } from "./browserFiles";
import { browserCamera, browserDocuments } from "./browserPickers";
import { API_PREFIX, OFFLINE_COOKIE, PRINT_PATH } from "./connection";

const TOKEN_KEY = "token";
// Carries the network switch from the outer page to the app's frame.
const CONNECTION_CHANNEL = "preview-connection";

export const isPreviewOffline = (): boolean =>
  document.cookie.includes(OFFLINE_COOKIE);

export const setPreviewOffline = (isOffline: boolean): void => {
  document.cookie = `${OFFLINE_COOKIE}; path=/${isOffline ? "" : "; max-age=0"}`;
  new BroadcastChannel(CONNECTION_CHANNEL).postMessage(null);
};

export const createBrowserDevice = (): DeviceServices => ({
  apiUrl: location.origin + API_PREFIX,
  tokenStore: {
    getToken: () => AsyncStorage.getItem(TOKEN_KEY),
    setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
  },
  storage: AsyncStorage,
  executeSql: createExpoSqlExecutor(),
  files: browserFileStore,
  uploadFile: uploadBrowserFile,
  createSocket: (url, headers) =>
    new WebSocket(`${url}?${new URLSearchParams(headers).toString()}`),
  camera: browserCamera,
  documents: browserDocuments,
  notifications: createFakeNotifications(
    `ExponentPushToken[${crypto.randomUUID()}]`,
  ),
  printToPdf: async (html) =>
    URL.createObjectURL(
      await (await fetch(PRINT_PATH, { method: "POST", body: html })).blob(),
    ),
  onConnectionChange: (listener) => {
    const channel = new BroadcastChannel(CONNECTION_CHANNEL);
    channel.addEventListener("message", listener);
    return () => {
      channel.close();
    };
  },
  getLanguageCode: () => new Intl.Locale(navigator.language).language,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getNow: () => new Date(),
  playSuccessHaptic: () => undefined,
  openSettings: () => {
    alert("On a phone, this opens the app's settings.");
  },
  reportError: console.error,
});
