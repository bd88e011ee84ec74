import { Card } from "@app/components/Card";
import { ListRow } from "@app/components/ListRow";
import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { formatFileSize } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { useStore } from "zustand";
import {
  useAttachmentStore,
  useMissingAttachments,
} from "../../hooks/useAttachments";
import { getAttachment, type Attachment } from "../../services/attachmentStore";
import { TransferProgress } from "../TransferProgress";

const AttachmentRow = ({
  attachment,
}: {
  attachment: Attachment;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { documents } = useDevice();
  const isOnline = useIsOnline();
  const { store, downloadAttachment } = useAttachmentStore();
  const progress = useStore(
    store,
    (state) => state.progressByPath[attachment.path] ?? null,
  );
  const attachments = useMemo(() => [attachment], [attachment]);
  const isDownloaded =
    useMissingAttachments(attachments, progress !== null)?.length === 0;

  const opening = useAction(async () => {
    await downloadAttachment(attachment);
    // After a long download, the user may be busy on another screen.
    if (navigation.isFocused())
      await documents.openFile(attachment.path, attachment.mimeType);
  }, "toast");

  const describeState = (): string => {
    if (progress !== null)
      return t("library.file.downloading", {
        percent: Math.round(progress * 100),
      });
    if (isDownloaded) return t("library.file.downloaded");
    return t(
      isOnline ? "library.file.notDownloaded" : "library.file.needsConnection",
    );
  };

  return (
    <Card isPadded={false}>
      <ListRow
        icon="paperclip"
        title={attachment.name}
        description={`${formatFileSize(attachment.byteCount, t)} · ${describeState()}`}
        accessory={
          <Icon
            source={isDownloaded ? "check-circle-outline" : "download"}
            size={24}
            color={isDownloaded ? colors.success : colors.accent}
          />
        }
        onPress={opening.run}
      />
      <TransferProgress fraction={progress} />
    </Card>
  );
};

/** Downloads the item's attachment if the phone lacks it, and opens it in the system's viewer. */
export const AttachmentCard = ({ item }: { item: LibraryItem }): ReactNode => {
  const { project } = useProject();
  const attachment = useMemo(
    () => getAttachment(project.id, item),
    [project.id, item],
  );
  return (
    attachment && (
      <AttachmentRow key={attachment.path} attachment={attachment} />
    )
  );
};
