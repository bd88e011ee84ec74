import type { AppSession } from "@app/app/session";
import type { NotificationPermission } from "@app/device/notifications";
import { createSessionTask } from "@app/services/sessionTask";
import { emptyResponseSchema } from "@chalkline/common/client/api";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `null` until the system has been asked for the current permission. */
type PermissionStore = StoreApi<NotificationPermission | null>;

const registerDevice = async ({ api, device }: AppSession): Promise<void> => {
  const isGranted = (await device.notifications.getPermission()) === "granted";
  // When the push service fails, `pushToken` is left out and the server keeps its own.
  const pushToken = isGranted
    ? await device.notifications.getPushToken().catch(device.reportError)
    : null;
  await api.request({
    method: "PUT",
    path: "/me/device",
    body: { pushToken, timeZone: device.getTimeZone() },
    schema: emptyResponseSchema,
  });
};

/** Registers the phone's push token and time zone on each connection, and when the permission changes. */
export const createDeviceRegistration = (
  session: AppSession,
): { permissionStore: PermissionStore } => {
  const permissionStore = createStore<NotificationPermission | null>(
    () => null,
  );
  const triggerRegistration = createSessionTask(session, () =>
    registerDevice(session),
  );
  permissionStore.subscribe(() => {
    if (session.client.socket.isOpen()) triggerRegistration();
  });
  return { permissionStore };
};
