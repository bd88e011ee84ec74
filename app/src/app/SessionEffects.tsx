import { useChatSync } from "@app/features/Chat/hooks/useChat";
import { useDraftRecovery } from "@app/features/Notes/hooks/useDraftRecovery";
import { usePhotoPrefetch } from "@app/features/Notes/hooks/usePhotoPrefetch";
import { useDeviceRegistration } from "@app/features/Notifications/hooks/useNotificationPermission";
import { useNotificationTaps } from "@app/features/Notifications/hooks/useNotificationTaps";
import { useProfileSync } from "@app/features/Profile/hooks/useProfileSync";
import { useLogoPrefetch } from "@app/features/Reports/hooks/useLogoPrefetch";
import { useLocalAlerts } from "@app/features/Schedule/hooks/useLocalAlerts";
import { useAutomaticSync } from "@app/features/Sync/hooks/useAutomaticSync";

/** Runs the features' background work while a user is signed in. The hooks may navigate. */
export const SessionEffects = (): null => {
  useAutomaticSync();
  useDraftRecovery();
  usePhotoPrefetch();
  useProfileSync();
  useChatSync();
  useDeviceRegistration();
  useNotificationTaps();
  useLogoPrefetch();
  useLocalAlerts();
  return null;
};
