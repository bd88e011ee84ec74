import { Button } from "@app/components/Button";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { getProjectMediaDirectory } from "@app/storage/paths";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { throwStorageError } from "@chalkline/common/client/errors";
import {
  startScheduleImport,
  type ScheduleImport,
} from "@chalkline/common/client/scheduleImport";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportSheet } from "./ImportSheet";

// Mail and cloud apps label XML files inconsistently, so the server judges the content.
const ANY_FILE_TYPE = ["*/*"];

export const ImportButton = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { api, client, device } = useSession();
  const { project } = useProject();
  const [scheduleImport, setScheduleImport] = useState<ScheduleImport | null>(
    null,
  );
  const path = `${getProjectMediaDirectory(project.id)}/schedule.xml`;

  const closeSheet = (): void => {
    setScheduleImport(null);
    device.files.deleteFile(path).catch(device.reportError);
  };

  const pickFile = useAction(async () => {
    const document = await device.documents.pickDocument(ANY_FILE_TYPE);
    if (!document) return;
    await device.files.importFile(document.uri, path).catch(throwStorageError);
    setScheduleImport(
      startScheduleImport({
        api,
        projectId: project.id,
        file: path,
        fileName: document.name,
        byteCount: document.byteCount,
        onImported: async () => {
          await client.refresh();
          closeSheet();
          showToast(t("schedule.import.done"));
        },
      }),
    );
  }, "toast");

  return (
    <>
      <Button
        label={t("schedule.import.action")}
        style={shared.grow}
        onPress={pickFile.run}
      />
      {scheduleImport && (
        <ImportSheet
          scheduleImport={scheduleImport}
          onPickAnother={pickFile.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
