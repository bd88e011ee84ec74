import { ListRow } from "@app/components/ListRow";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useRuntime } from "@app/context/RuntimeContext";
import { describeOutbox } from "@app/features/Sync/services/describeOutbox";
import { useAction } from "@app/hooks/useAction";
import { useOutbox } from "@app/hooks/useReplica";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const SignOutRow = (): ReactNode => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const entries = useOutbox((state) => state.entries);

  const signOut = useAction(async () => {
    const items = describeOutbox(entries, t);
    const isConfirmed = await requestConfirmation({
      title: t("profile.signOutTitle"),
      message: items
        ? t("profile.signOutUnsent", { items })
        : t("profile.signOutMessage"),
      confirmLabel: t("profile.signOut"),
      isDestructive: entries.length > 0,
    });
    if (isConfirmed) await runtime.signOut();
  }, "toast");

  return (
    <ListRow icon="logout" title={t("profile.signOut")} onPress={signOut.run} />
  );
};
