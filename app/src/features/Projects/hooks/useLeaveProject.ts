import { useConfirmation } from "@app/context/ConfirmContext";
import { useSession } from "@app/context/SessionContext";
import { describeOutbox } from "@app/features/Sync/services/describeOutbox";
import { useAction, type Action } from "@app/hooks/useAction";
import { useOutbox } from "@app/hooks/useReplica";
import { removeMember } from "@chalkline/common/client/projects";
import type { Membership } from "@chalkline/common/schemas/records/projects";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** Asks, removes the user's own membership, and returns to the Projects list. */
export const useLeaveProject = (): Action<[Membership]> => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, client } = useSession();
  const requestConfirmation = useConfirmation();
  const entries = useOutbox((state) => state.entries);

  return useAction(async (membership: Membership) => {
    const items = describeOutbox(
      entries.filter(({ projectId }) => projectId === membership.projectId),
      t,
    );
    const isConfirmed = await requestConfirmation({
      title: t("members.leaveTitle"),
      message: items
        ? t("members.leaveUnsent", { items })
        : t("members.leaveMessage"),
      confirmLabel: t("members.leave"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(api, membership);
    navigation.navigate("Tabs", { screen: "Projects" }, { pop: true });
    await client.refresh();
  }, "toast");
};
