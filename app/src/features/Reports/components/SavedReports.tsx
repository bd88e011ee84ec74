import { Card } from "@app/components/Card";
import { ListRow } from "@app/components/ListRow";
import { Section } from "@app/components/Section";
import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { useAction } from "@app/hooks/useAction";
import { PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getReportDirectory } from "../services/reportFiles";

/** Sorts "Report 10" before "Report 9". */
const compareNewestFirst = (a: string, b: string): number =>
  b.localeCompare(a, undefined, { numeric: true });

/** The PDFs that are on the phone, for when the server cannot be reached. */
export const SavedReports = (): ReactNode => {
  const { t } = useTranslation();
  const { files, documents, reportError } = useDevice();
  const directory = getReportDirectory(useProject().project.id);
  const [paths, setPaths] = useState<string[]>([]);
  const opening = useAction(
    (path: string) => documents.openFile(path, PDF_MIME_TYPE),
    "toast",
  );

  useFocusEffect(
    useCallback(() => {
      files.listFiles(directory).then(setPaths, reportError);
    }, [files, directory, reportError]),
  );

  if (paths.length === 0) return null;
  return (
    <Section title={t("reports.list.savedCopies")}>
      <Card isPadded={false}>
        {[...paths].sort(compareNewestFirst).map((path) => (
          <ListRow
            key={path}
            icon="file-pdf-box"
            title={path.slice(directory.length + 1)}
            onPress={() => {
              opening.run(path);
            }}
          />
        ))}
      </Card>
    </Section>
  );
};
