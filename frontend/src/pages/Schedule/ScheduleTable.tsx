import { formatDate, getDateInZone } from "@chalkline/common/format/dates";
import { describeNearTiming } from "@chalkline/common/format/schedule";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import {
  listVisibleRows,
  type TimelineRow,
  type TimelineStage,
} from "@chalkline/common/schedule/timeline";
import { useProject } from "@web/context/ProjectContext";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { useLanguage } from "@web/services/language";
import { ChevronDown, ChevronRight } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";

const INDENT_PX = 22;

interface StageNameProps {
  row: TimelineStage;
  isCollapsed: boolean;
  onToggle: (stageId: string) => void;
}

const StageName = ({
  row: { stage, hasChildren },
  isCollapsed,
  onToggle,
}: StageNameProps): ReactNode =>
  hasChildren ? (
    <button
      type="button"
      className="stage-toggle"
      aria-expanded={!isCollapsed}
      onClick={() => {
        onToggle(stage.id);
      }}
    >
      {isCollapsed ? <ChevronRight /> : <ChevronDown />}
      {formatStageLabel(stage)}
    </button>
  ) : (
    formatStageLabel(stage)
  );

const OpenNotesLink = ({
  row: { id, openNoteCount },
}: {
  row: TimelineStage;
}): ReactNode => {
  const { t } = useTranslation();
  const { getFilteredLink } = useUrlFilter();
  return (
    openNoteCount > 0 && (
      <Link
        to={getFilteredLink("notes", {
          stageIds: [id],
          statuses: ["open", "in_progress"],
        })}
      >
        {t("schedule.openNotes", { count: openNoteCount })}
      </Link>
    )
  );
};

interface ScheduleTableProps {
  rows: TimelineRow[];
  collapsedIds: string[];
  onToggleStage: (stageId: string) => void;
}

export const ScheduleTable = ({
  rows,
  collapsedIds,
  onToggleStage,
}: ScheduleTableProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now, timeZone } = useProject();
  const today = getDateInZone(now, timeZone);

  const renderRow = (row: TimelineRow): ReactNode => {
    const isStage = row.type === "stage";
    const dates = isStage ? row.dates : row.activity;
    return (
      <tr key={row.id} className={`schedule-${row.type}`}>
        <th scope="row">
          <div style={{ marginLeft: (row.ancestorIds.length + 1) * INDENT_PX }}>
            {isStage ? (
              <StageName
                row={row}
                isCollapsed={collapsedIds.includes(row.id)}
                onToggle={onToggleStage}
              />
            ) : (
              row.activity.name
            )}
          </div>
        </th>
        <td>{dates && formatDate(dates.start, language)}</td>
        <td>{dates && formatDate(dates.finish, language)}</td>
        <td>
          {isStage ? (
            <OpenNotesLink row={row} />
          ) : (
            describeNearTiming(row.activity, today, t)
          )}
        </td>
      </tr>
    );
  };

  return (
    <div className="card table-card">
      <table className="table schedule-table">
        <thead>
          <tr>
            {(["name", "start", "finish", "status"] as const).map((column) => (
              <th key={column} scope="col">
                {t(`schedule.columns.${column}`)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{listVisibleRows(rows, collapsedIds).map(renderRow)}</tbody>
      </table>
    </div>
  );
};
