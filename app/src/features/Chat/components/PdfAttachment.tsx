import { IconButton } from "@app/components/IconButton";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useCollection } from "@app/hooks/useReplica";
import { downloadPdf, PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { getMediaId } from "@chalkline/common/schemas/media";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PdfRow } from "./PdfRow";

/** A sent PDF. It is downloaded on first use, and opens offline after that. */
export const PdfAttachment = ({
  mediaUrl,
  name,
}: {
  mediaUrl: string;
  name: string;
}): ReactNode => {
  const { t } = useTranslation();
  const session = useSession();
  const { project } = useProject();
  const deletedMembers = useCollection("memberships").filter(
    ({ invitedEmail }) => invitedEmail === null,
  );

  const fileAction = useAction(async (method: "openFile" | "shareFile") => {
    const path = await downloadPdf(session, {
      url: mediaUrl,
      directory: `${getProjectMediaDirectory(project.id)}/${getMediaId(mediaUrl)}`,
      name,
      // After a member's deletion, the server renders a PDF again under the same URL,
      // and then gives that membership a new version.
      revision: Math.max(0, ...deletedMembers.map(({ version }) => version)),
    });
    await session.device.documents[method](path, PDF_MIME_TYPE);
  }, "toast");

  return (
    <PdfRow
      name={name}
      isLoading={fileAction.isRunning}
      onPress={() => {
        fileAction.run("openFile");
      }}
    >
      <IconButton
        icon="share-variant-outline"
        label={t("chat.sharePdf", { name })}
        onPress={() => {
          fileAction.run("shareFile");
        }}
      />
    </PdfRow>
  );
};
