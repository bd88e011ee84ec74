import { Card } from "@app/components/Card";
import { ListRow } from "@app/components/ListRow";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useIsOnline, useOutbox } from "@app/hooks/useReplica";
import { downloadPdf, PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { getSyncState } from "@chalkline/common/client/outbox/syncState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

/** Opens the PDF as the server would send it now. */
export const PdfPreviewCard = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const isSynced = useOutbox(
    ({ entries }) => getSyncState(entries, note.id) === "synced",
  );
  const isAvailable = isOnline && isSynced;
  const unavailableHint = t(
    isOnline ? "forward.form.previewPending" : "forward.form.previewOffline",
  );

  const preview = useAction(async () => {
    const path = await downloadPdf(session, {
      url: `/notes/${note.id}/pdf`,
      directory: `${getProjectMediaDirectory(note.projectId)}/forward-preview`,
      name: note.title,
      revision: Date.now(),
    });
    await session.device.documents.openFile(path, PDF_MIME_TYPE);
  }, "toast");

  return (
    <Card isPadded={false}>
      <ListRow
        icon="file-pdf-box"
        title={t("forward.form.preview")}
        description={isAvailable ? undefined : unavailableHint}
        accessory={
          preview.isRunning && (
            <ActivityIndicator aria-label={t("common.loading")} />
          )
        }
        onPress={isAvailable ? preview.run : undefined}
      />
    </Card>
  );
};
