import { useDevice } from "@app/context/RuntimeContext";
import { createSessionHook } from "@app/context/SessionContext";
import type { NotificationPermission } from "@app/device/notifications";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { createDeviceRegistration } from "../services/deviceRegistration";

const useRegistration = createSessionHook(createDeviceRegistration);

interface PermissionState {
  /** `null` while it is being read. */
  permission: NotificationPermission | null;
  /** Shows the system's prompt or, once that was denied, opens Settings. */
  requestPermission: () => Promise<void>;
}

export const useNotificationPermission = (): PermissionState => {
  const device = useDevice();
  const { permissionStore } = useRegistration();
  const permission = useStore(permissionStore);
  return {
    permission,
    requestPermission: async () => {
      if (permission === "denied") device.openSettings();
      else
        permissionStore.setState(
          await device.notifications.requestPermission(),
        );
    },
  };
};

/** Keeps this phone registered, and rereads the permission, which Settings may change. */
export const useDeviceRegistration = (): void => {
  const device = useDevice();
  const { permissionStore } = useRegistration();

  useEffect(() => {
    const readPermission = (): void => {
      device.notifications.getPermission().then((permission) => {
        permissionStore.setState(permission);
      }, device.reportError);
    };
    readPermission();
    const subscription = AppState.addEventListener("change", readPermission);
    return () => {
      subscription.remove();
    };
  }, [device, permissionStore]);
};
