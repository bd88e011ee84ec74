import { IconButton } from "@app/components/IconButton";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { downloadMedia } from "@app/storage/downloadMedia";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { sanitizeFileName } from "@chalkline/common/format/fileNames";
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
  const {
    api,
    device: { files, documents },
  } = useSession();
  const { project } = useProject();

  const fileAction = useAction(async (method: "openFile" | "shareFile") => {
    // Viewers go by the extension, which an uploaded name may lack.
    const fileName = sanitizeFileName(name.replace(/(\.pdf)?$/i, ".pdf"));
    const path = `${getProjectMediaDirectory(project.id)}/${getMediaId(mediaUrl)}/${fileName}`;
    await downloadMedia({ api, files, mediaUrl, path });
    await documents[method](path, "application/pdf");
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
