import type { Dashboard } from "@chalkline/common/charts/buildDashboard";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useAction } from "@web/hooks/useAction";
import { saveFile } from "@web/services/saveFile";
import { Download, Printer } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const CSV_KINDS = ["figures", "notes"] as const;

export const ExportButtons = ({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactNode => {
  const { t } = useTranslation();
  const openProject = useProject();
  const download = useAction(async (kind: (typeof CSV_KINDS)[number]) => {
    const { formatCsv, listFigureRows, listNoteRows } =
      await import("@chalkline/common/charts/csv");
    const rows =
      kind === "figures"
        ? listFigureRows(dashboard, t)
        : listNoteRows(dashboard.stats.notes, openProject, t);
    saveFile(
      new Blob([formatCsv(rows, navigator.language)], { type: "text/csv" }),
      `${t(`stats.csv.${kind}`)} - ${openProject.project.name}.csv`,
    );
  });

  return (
    <>
      <Notice tone="error" message={download.errorMessage} />
      {CSV_KINDS.map((kind) => (
        <button
          key={kind}
          type="button"
          className="button"
          disabled={download.isRunning}
          onClick={() => {
            download.run(kind);
          }}
        >
          <Download />
          {t(`stats.dashboard.${kind}Csv`)}
        </button>
      ))}
      <button
        type="button"
        className="button"
        onClick={() => {
          print();
        }}
      >
        <Printer />
        {t("stats.dashboard.print")}
      </button>
    </>
  );
};
