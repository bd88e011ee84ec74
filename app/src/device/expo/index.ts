import type { CreateSocket } from "@chalkline/common/client/socket";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import type { DeviceServices, TokenStore } from "../services";
import { expoCamera } from "./camera";
import { expoDocuments } from "./documents";
import { expoFileStore, uploadFile } from "./files";
import { createExpoNotifications } from "./notifications";
import { printToPdf } from "./print";
import { createExpoSqlExecutor } from "./sqlite";

const TOKEN_KEY = "token";
// The background task reads the token while the phone is locked.
const TOKEN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

/** React Native's WebSocket takes headers, which the DOM's type leaves out. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

const createSocket: CreateSocket = (url, headers) => {
  const Socket: NativeWebSocket = WebSocket;
  return new Socket(url, undefined, { headers });
};

/** NetInfo also reports the current state at once, and each change of signal strength. */
const onConnectionChange: DeviceServices["onConnectionChange"] = (listener) => {
  let previousConnection: string | undefined;
  return addNetworkListener(({ type, isConnected }) => {
    const connection: string = isConnected ? type : "none";
    if (previousConnection && connection !== previousConnection) listener();
    previousConnection = connection;
  });
};

const reportError = (error: unknown): void => {
  console.error(error);
};

export const createExpoServices = (): DeviceServices => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");
  // By default NetInfo polls a third party's address; our own requests tell us more.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    tokenStore,
    storage: AsyncStorage,
    executeSql: createExpoSqlExecutor(),
    files: expoFileStore,
    uploadFile,
    createSocket,
    camera: expoCamera,
    documents: expoDocuments,
    notifications: createExpoNotifications(),
    printToPdf,
    onConnectionChange,
    getLanguageCode: () => getLocales()[0].languageCode ?? "en",
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
    getNow: () => new Date(),
    playSuccessHaptic: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(
        reportError,
      ),
    openSettings: () => void Linking.openSettings().catch(reportError),
    reportError,
  };
};
