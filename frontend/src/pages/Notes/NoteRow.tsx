import { formatDate, getDateInZone } from "@chalkline/common/format/dates";
import {
  formatStagePath,
  formatUserName,
} from "@chalkline/common/format/notes";
import { isOverdue } from "@chalkline/common/rules/noteState";
import { formatStageLabel } from "@chalkline/common/rules/stageTree";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { SeverityChip, StatusLabel } from "@web/components/NoteLabels";
import { useProject } from "@web/context/ProjectContext";
import { useLanguage } from "@web/services/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router-dom";

/** Shows two lines of `text`, and `fullText` under the pointer. */
const TextCell = ({
  text,
  fullText = text,
}: {
  text: string;
  fullText?: string;
}): ReactNode => (
  <td title={fullText}>
    <span className="clamped-cell">{text}</span>
  </td>
);

export const NoteRow = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { search, hash } = useLocation();
  const { records, timeZone, now } = useProject();
  const stage = note.stageId && records.get("stages", note.stageId);

  return (
    <tr>
      <td className="muted">{note.noteNumber}</td>
      <td className="note-title">
        <Link to={{ pathname: note.id, search, hash }}>{note.title}</Link>
      </td>
      <td>
        <SeverityChip severity={note.severity} />
      </td>
      <td>
        <StatusLabel status={note.status} />
      </td>
      <td className="nowrap">
        {note.dueDate && formatDate(note.dueDate, language)}
        {isOverdue(note, getDateInZone(now, timeZone)) && (
          <p className="error-text">{t("web.notes.overdue")}</p>
        )}
      </td>
      <TextCell
        text={
          note.assigneeId ? formatUserName(records, note.assigneeId, t) : ""
        }
      />
      <TextCell
        text={stage ? formatStageLabel(stage) : ""}
        fullText={formatStagePath(records, note.stageId, t)}
      />
      <TextCell text={note.location ?? ""} />
      <td className="nowrap">
        {formatDate(getDateInZone(note.createdAt, timeZone), language)}
      </td>
    </tr>
  );
};
