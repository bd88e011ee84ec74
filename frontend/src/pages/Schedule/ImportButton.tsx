import {
  startScheduleImport,
  type ScheduleImport,
} from "@chalkline/common/client/scheduleImport";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { Upload } from "lucide-react";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportDialog } from "./ImportDialog";

export const ImportButton = ({
  onImportedChange,
}: {
  onImportedChange: (isImported: boolean) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { api, client } = useSession();
  const { project } = useProject();
  const inputRef = useRef<HTMLInputElement>(null);
  const [scheduleImport, setScheduleImport] = useState<ScheduleImport | null>(
    null,
  );

  const pickFile = (): void => inputRef.current?.click();

  const startImport = (file: File): void => {
    onImportedChange(false);
    setScheduleImport(
      startScheduleImport({
        api,
        projectId: project.id,
        file,
        fileName: file.name,
        byteCount: file.size,
        onImported: async () => {
          await client.refresh();
          setScheduleImport(null);
          onImportedChange(true);
        },
      }),
    );
  };

  return (
    <>
      <button type="button" className="button primary" onClick={pickFile}>
        <Upload />
        {t("schedule.import.action")}
      </button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".xml"
        onChange={({ currentTarget: input }) => {
          const file = input.files?.[0];
          if (file) startImport(file);
          // Choosing the same file again must fire another change event.
          input.value = "";
        }}
      />
      {scheduleImport && (
        <ImportDialog
          scheduleImport={scheduleImport}
          onPickAnother={pickFile}
          onClose={() => {
            setScheduleImport(null);
          }}
        />
      )}
    </>
  );
};
