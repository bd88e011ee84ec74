import { useSession } from "@app/context/SessionContext";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Syncs at start, on reconnect and on foreground. A save triggers its own sync. */
export const useAutomaticSync = (): void => {
  const { client, device } = useSession();

  useEffect(() => {
    const reconnectAndSync = (): void => {
      client.socket.connect();
      void client.syncNow();
    };
    reconnectAndSync();

    // After a disconnection too: the failed attempt is what shows "Offline".
    const unsubscribeFromNetwork = device.onConnectionChange(reconnectAndSync);
    const appStateSubscription = AppState.addEventListener(
      "change",
      (state) => {
        if (state === "active") reconnectAndSync();
      },
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      client.socket.close();
    };
  }, [client, device]);
};
