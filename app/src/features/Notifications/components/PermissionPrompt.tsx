import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { createSessionHook } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useReplica } from "@app/hooks/useReplica";
import { createStoredValue } from "@app/storage/storedValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useStore } from "zustand";
import { useNotificationPermission } from "../hooks/useNotificationPermission";

const useDismissal = createSessionHook(({ device, userId }) => {
  const dismissal = createStoredValue(
    device.storage,
    `notificationPromptDismissed/${userId}`,
    z.boolean(),
    false,
  );
  dismissal.load().catch(device.reportError);
  return dismissal;
});

/**
 * Explains notifications before the system's prompt, which iOS shows only
 * once. It waits until the project has a note to be notified about.
 */
export const PermissionPrompt = (): ReactNode => {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const dismissal = useDismissal();
  const isDismissed = useStore(dismissal.store);
  const hasSyncedNote = useReplica(({ records }) =>
    records.getAll("notes").some(({ noteNumber }) => noteNumber !== null),
  );
  const accepting = useAction(requestPermission, "toast");
  const dismissing = useAction(() => dismissal.set(true), "toast");

  if (permission !== "undetermined" || isDismissed || !hasSyncedNote)
    return null;
  return (
    <Notice tone="info" message={t("notifications.prompt")}>
      <Button
        mode="text"
        label={t("notifications.decline")}
        onPress={dismissing.run}
      />
      <Button
        mode="text"
        label={t("notifications.accept")}
        onPress={accepting.run}
      />
    </Notice>
  );
};
