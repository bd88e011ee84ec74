import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  buildTimeline,
  listTopStageIds,
} from "@chalkline/common/schedule/timeline";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { EmptyState } from "@web/components/EmptyState";
import { Notice } from "@web/components/Notice";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { CalendarDays } from "lucide-react";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportButton } from "./ImportButton";
import { ScheduleTable } from "./ScheduleTable";
import "./index.css";

export const SchedulePage = (): ReactNode => {
  const { t } = useTranslation();
  const { project, actor, records } = useProject();
  const rows = useMemo(
    () =>
      buildTimeline(
        records.getAll("stages"),
        records.getAll("activities"),
        records.getAll("notes"),
      ),
    [records],
  );
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [isImported, setIsImported] = useState(false);
  const isManager = canManageProject(actor);
  const topStageIds = listTopStageIds(rows);
  const isExpanded = collapsedIds.length === 0;

  return (
    <Page
      title={t("common.tabs.schedule")}
      subtitle={project.name}
      actions={
        <>
          {topStageIds.length > 0 && (
            <button
              type="button"
              className="button"
              onClick={() => {
                setCollapsedIds(isExpanded ? topStageIds : []);
              }}
            >
              {t(isExpanded ? "schedule.collapseAll" : "schedule.expandAll")}
            </button>
          )}
          {isManager && <ImportButton onImportedChange={setIsImported} />}
        </>
      }
    >
      <Notice
        tone="info"
        message={isImported ? t("schedule.import.done") : null}
      />
      {rows.length > 0 ? (
        <ScheduleTable
          rows={rows}
          collapsedIds={collapsedIds}
          onToggleStage={(stageId) => {
            setCollapsedIds(toggleValue(collapsedIds, stageId));
          }}
        />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t("schedule.empty.title")}
          message={t(
            isManager
              ? "schedule.empty.forManager"
              : "schedule.empty.forMember",
          )}
        />
      )}
    </Page>
  );
};
