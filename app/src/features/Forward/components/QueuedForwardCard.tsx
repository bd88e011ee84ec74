import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { IconLabel } from "@app/components/IconLabel";
import { Notice } from "@app/components/Notice";
import { useSession } from "@app/context/SessionContext";
import { FailureNotice } from "@app/features/Sync/components/FailureNotice";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline, useOutbox, useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getNoteSaves } from "@chalkline/common/client/outbox/syncState";
import { formatUserName } from "@chalkline/common/format/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { ForwardEntry } from "../hooks/useNoteForwards";

interface QueuedForwardProps {
  entry: ForwardEntry;
}

const QueueState = ({ entry }: QueuedForwardProps): ReactNode => {
  const { t } = useTranslation();
  const { client } = useSession();
  const isOnline = useIsOnline();
  const awaitedPhotoCount = useOutbox(
    ({ entries }) =>
      getNoteSaves(entries, entry.noteId)
        .filter(({ sequence }) => sequence < entry.sequence)
        .flatMap(({ photoFiles }) => photoFiles).length,
  );
  const skipPhotos = useAction(
    () =>
      client.outbox.updateEntries((current) =>
        current.sequence === entry.sequence
          ? {
              ...entry,
              request: { ...entry.request, skipsPendingPhotos: true },
            }
          : current,
      ),
    "toast",
  );

  if (entry.failure) return <FailureNotice entry={entry} />;
  // Offered offline too, since a failing upload alone makes the app count as offline.
  const offersSkip = awaitedPhotoCount > 0 && !entry.request.skipsPendingPhotos;
  return (
    <>
      <IconLabel
        icon={isOnline ? "clock-outline" : "cloud-off-outline"}
        label={t(
          isOnline ? "forward.list.states.queued" : "forward.list.offline",
        )}
      />
      {offersSkip && (
        <Notice
          tone="info"
          message={t("forward.list.waitingForPhotos", {
            count: awaitedPhotoCount,
          })}
        >
          <Button
            mode="text"
            label={t("forward.list.skipPhotos")}
            onPress={skipPhotos.run}
          />
        </Notice>
      )}
    </>
  );
};

/** A forward that is still in this phone's outbox. */
export const QueuedForwardCard = ({ entry }: QueuedForwardProps): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const recipientNames = useReplica(({ records }) =>
    entry.request.recipients
      .map((recipient) =>
        "email" in recipient
          ? recipient.email
          : formatUserName(records, recipient.userId, t),
      )
      .join(", "),
  );
  return (
    <Card>
      <View style={shared.column}>
        <Text variant="bodyLarge">{recipientNames}</Text>
        <QueueState entry={entry} />
      </View>
    </Card>
  );
};
