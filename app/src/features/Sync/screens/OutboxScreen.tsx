import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { Notice } from "@app/components/Notice";
import { Screen } from "@app/components/Screen";
import { showToast } from "@app/components/Toast";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline, useOutbox } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getUnblockedEntries } from "@chalkline/common/client/outbox/dependencies";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OutboxCard } from "../components/OutboxCard";
import { describeOutbox } from "../services/describeOutbox";

export const OutboxScreen = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { client } = useSession();
  const isOnline = useIsOnline();
  const entries = useOutbox((state) => state.entries);
  const unblockedEntries = new Set(getUnblockedEntries(entries));
  const blockedEntries = entries.filter(
    (entry) => !unblockedEntries.has(entry),
  );

  const sync = useAction(async () => {
    if (!(await client.syncNow())) showToast(t("errors.unreachable"), "error");
  });

  return (
    <Screen
      title={t("sync.outbox")}
      subtitle={describeOutbox(entries, t) || undefined}
      footer={
        unblockedEntries.size > 0 && (
          <>
            <Notice
              tone="warning"
              message={isOnline ? null : t("sync.offlineReason")}
            />
            <Button
              icon="sync"
              label={t("sync.syncNow")}
              isLoading={sync.isRunning}
              onPress={sync.run}
            />
          </>
        )
      }
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t("sync.empty")}
          message={t("sync.emptyHint")}
        />
      ) : (
        <FlashList
          data={[...blockedEntries, ...unblockedEntries]}
          keyExtractor={({ sequence }) => String(sequence)}
          contentContainerStyle={shared.padded}
          renderItem={({ item }) => (
            <OutboxCard entry={item} isBlocked={!unblockedEntries.has(item)} />
          )}
        />
      )}
    </Screen>
  );
};
