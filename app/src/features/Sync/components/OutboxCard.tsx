import { Card } from "@app/components/Card";
import { IconLabel } from "@app/components/IconLabel";
import { MenuButton } from "@app/components/MenuButton";
import { useDevice } from "@app/context/RuntimeContext";
import { useAction } from "@app/hooks/useAction";
import { useOutbox } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  isSaveEntry,
  type OutboxEntry,
  type PhotoFile,
} from "@chalkline/common/client/outbox/entries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";
import { describeEntryKind, getEntryText } from "../services/describeOutbox";
import { useSyncStyles } from "../styles/useSyncStyles";
import { FailureNotice } from "./FailureNotice";
import { SyncBadge } from "./SyncBadge";

const UploadProgress = ({ photoId }: { photoId: string }): ReactNode => {
  const styles = useSyncStyles();
  const progress = useOutbox(({ uploadProgress }) =>
    uploadProgress.get(photoId),
  );
  return (
    progress !== undefined && (
      <View>
        <ProgressBar progress={progress} style={styles.progress} />
      </View>
    )
  );
};

/** Gets content off the phone by other means when the server will not take it. */
const ShareMenu = ({
  entry,
  photoFiles,
}: {
  entry: OutboxEntry;
  photoFiles: PhotoFile[];
}): ReactNode => {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const textSharing = useAction(
    () =>
      documents.shareText(
        [entry.projectName, entry.title, getEntryText(entry, t)]
          .filter(Boolean)
          .join("\n"),
      ),
    "toast",
  );
  const photoSharing = useAction(
    (path: string) => documents.shareFile(path, "image/jpeg"),
    "toast",
  );
  return (
    <MenuButton
      icon="share-variant-outline"
      label={t("common.share")}
      title={entry.title}
      items={[
        { icon: "text", title: t("sync.shareText"), onPress: textSharing.run },
        ...photoFiles.map(({ path }, index) => ({
          icon: "image-outline",
          title: t("sync.sharePhoto", { number: index + 1 }),
          onPress: () => {
            photoSharing.run(path);
          },
        })),
      ]}
    />
  );
};

export const OutboxCard = ({
  entry,
  isBlocked,
}: {
  entry: OutboxEntry;
  isBlocked: boolean;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const photoFiles = isSaveEntry(entry) ? entry.photoFiles : [];
  const text = getEntryText(entry, t);

  return (
    <Card style={shared.listItem}>
      <View style={shared.row}>
        <View style={shared.fill}>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            style={shared.mutedText}
          >{`${describeEntryKind(entry, t)} · ${entry.projectName}`}</Text>
          <Text variant="titleMedium">{entry.title}</Text>
        </View>
        {isBlocked && <ShareMenu entry={entry} photoFiles={photoFiles} />}
      </View>
      {text !== "" && (
        <Text variant="bodyMedium" numberOfLines={4}>
          {text}
        </Text>
      )}
      <View style={shared.wrappingRow}>
        <SyncBadge state={isBlocked ? "failed" : "pending"} />
        {photoFiles.length > 0 && (
          <IconLabel
            icon="image-multiple-outline"
            label={t("sync.photosWaiting", { count: photoFiles.length })}
          />
        )}
      </View>
      {photoFiles.map(({ photoId }) => (
        <UploadProgress key={photoId} photoId={photoId} />
      ))}
      {isBlocked && !entry.failure && (
        <Text variant="bodyMedium" style={shared.mutedText}>
          {t("sync.blocked")}
        </Text>
      )}
      <FailureNotice entry={entry} />
    </Card>
  );
};
