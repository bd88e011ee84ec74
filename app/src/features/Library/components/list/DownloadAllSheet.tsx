import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { Sheet } from "@app/components/Sheet";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useAction } from "@app/hooks/useAction";
import { useCollection, useIsOnline } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatFileSize } from "@chalkline/common/format/library";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import {
  useAttachmentStore,
  useMissingAttachments,
} from "../../hooks/useAttachments";
import { getAttachment, sumBytes } from "../../services/attachmentStore";
import { TransferProgress } from "../TransferProgress";

/** The download goes on after the sheet closes. */
export const DownloadAllSheet = ({
  onClose,
}: {
  onClose: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project } = useProject();
  const isOnline = useIsOnline();
  const items = useCollection("libraryItems");
  const { store, downloadAll, stopDownloads } = useAttachmentStore();
  const progress = useStore(store, (state) => state.batchProgress);
  const attachments = useMemo(
    () => items.flatMap((item) => getAttachment(project.id, item) ?? []),
    [items, project.id],
  );
  const missingAttachments = useMissingAttachments(
    attachments,
    progress !== null,
  );
  const download = useAction(async () => {
    const failureCount = await downloadAll(missingAttachments ?? []);
    if (failureCount > 0) showToast(t("library.downloads.incomplete"), "error");
  }, "toast");
  if (!missingAttachments) return null;

  const title = t("library.downloads.title");
  if (progress !== null) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            mode="outlined"
            label={t("library.downloads.stop")}
            onPress={stopDownloads}
          />
        }
      >
        <Text variant="bodyLarge">
          {t("library.file.downloading", {
            percent: Math.round(progress * 100),
          })}
        </Text>
        <TransferProgress fraction={progress} />
      </Sheet>
    );
  }

  const count = missingAttachments.length;
  const size = formatFileSize(sumBytes(missingAttachments), t);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        count > 0 ? (
          <Button
            icon="download"
            label={t("library.downloads.start", { size })}
            onPress={download.run}
          />
        ) : (
          <Button label={t("common.done")} onPress={onClose} />
        )
      }
    >
      <Text variant="bodyLarge">
        {count > 0
          ? t("library.downloads.missing", { count, size })
          : t("library.downloads.complete")}
      </Text>
      {count > 0 && (
        <Text variant="bodyMedium" style={shared.mutedText}>
          {t("library.downloads.hint")}
        </Text>
      )}
      {count > 0 && !isOnline && (
        <Notice tone="warning" message={t("library.downloads.offline")} />
      )}
    </Sheet>
  );
};
