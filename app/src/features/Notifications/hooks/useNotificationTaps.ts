import type { StackRoutes } from "@app/app/routes";
import { showToast } from "@app/components/Toast";
import { useSession } from "@app/context/SessionContext";
import {
  notificationTargetSchema,
  type NotificationTarget,
} from "@chalkline/common/schemas/push";
import { StackActions, useNavigation } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

type Route = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

/** Returns the screens to open, the top one last; none for the Notes list. */
const listRoutes = (target: NotificationTarget): Route[] => {
  switch (target.type) {
    case "notes":
      return [];
    case "note":
      return [{ name: "NoteDetail", params: { noteId: target.noteId } }];
    case "noteChat":
      return [
        { name: "NoteDetail", params: { noteId: target.noteId } },
        { name: "Chat", params: { chatId: target.noteId } },
      ];
    case "alert":
      return [
        { name: "ActivityAlert", params: { startDates: target.startDates } },
      ];
  }
};

/** Opens the project of a tapped notification, and then its subject. */
export const useNotificationTaps = (): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, device } = useSession();

  const isListed = (projectId: string): boolean =>
    client.store.getState().projects?.some(({ id }) => id === projectId) ??
    false;

  const isOnTop = ({ name, params }: Route): boolean => {
    const topRoute = navigation.getState()?.routes.at(-1);
    return topRoute?.name === name && isEqual(topRoute.params, params);
  };

  /** Returns `false` when a screen with unsaved input stays open to ask its question. */
  const showNotesList = (): boolean => {
    navigation.navigate("Tabs", { screen: "Notes" }, { pop: true });
    return navigation.getState()?.routes.length === 1;
  };

  const openTarget = async (target: NotificationTarget): Promise<void> => {
    const { projectId } = target;
    if (!isListed(projectId)) await client.refresh();
    if (!isListed(projectId)) {
      showToast(
        t(
          client.store.getState().isOnline
            ? "errors.not_a_member"
            : "errors.unreachable",
        ),
        "error",
      );
      return;
    }

    const routes = listRoutes(target);
    const topRoute = routes.at(-1);
    const keepsOpenScreens =
      topRoute && projectId === client.store.getState().activeProjectId;
    if (keepsOpenScreens && isOnTop(topRoute)) return;
    if (!keepsOpenScreens && !showNotesList()) {
      showToast(t("notifications.blockedByForm"), "success", {
        label: t("notifications.open"),
        onPress: () => void openTarget(target).catch(device.reportError),
      });
      return;
    }
    await client.openProject(projectId);
    for (const { name, params } of routes)
      navigation.dispatch(StackActions.push(name, params));
  };

  const handleTap = useEffectEvent((data: unknown) => {
    const target = notificationTargetSchema.safeParse(data).data;
    if (target) openTarget(target).catch(device.reportError);
  });
  useEffect(
    () =>
      device.notifications.onTap((data) => {
        handleTap(data);
      }),
    [device],
  );
};
