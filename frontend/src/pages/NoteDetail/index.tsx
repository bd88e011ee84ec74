import { formatDate, getDateInZone } from "@chalkline/common/format/dates";
import {
  formatNoteLabel,
  formatStagePath,
  formatUserName,
} from "@chalkline/common/format/notes";
import { isOverdue } from "@chalkline/common/rules/noteState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { EmptyState } from "@web/components/EmptyState";
import { SeverityChip, StatusLabel } from "@web/components/NoteLabels";
import { Notice } from "@web/components/Notice";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { useLanguage } from "@web/services/language";
import { ArrowLeft, SearchX } from "lucide-react";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation, useParams } from "react-router-dom";
import { NoteContent } from "./NoteContent";
import { NoteHistory } from "./NoteHistory";
import "./index.css";

const NoteFacts = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records, now, timeZone } = useProject();
  const date = note.dueDate && formatDate(note.dueDate, language);
  const facts = [
    ["severity", <SeverityChip severity={note.severity} />],
    ["status", <StatusLabel status={note.status} />],
    ["stage", formatStagePath(records, note.stageId, t)],
    ["location", note.location],
    ["assignee", formatUserName(records, note.assigneeId, t)],
    [
      "dueDate",
      isOverdue(note, getDateInZone(now, timeZone)) ? (
        <span className="error-text">
          {t("notes.detail.overdue", { date })}
        </span>
      ) : (
        date
      ),
    ],
    ["author", formatUserName(records, note.authorId, t)],
  ] as const;

  return (
    <section className="card">
      <dl className="note-facts">
        {facts
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <Fragment key={field}>
              <dt>{t(`common.fields.${field}`)}</dt>
              <dd>{value}</dd>
            </Fragment>
          ))}
      </dl>
    </section>
  );
};

export const NoteDetailPage = (): ReactNode => {
  const { t } = useTranslation();
  const { noteId = "" } = useParams();
  const { search, hash } = useLocation();
  const { records, basePath } = useProject();
  const note = records.get("notes", noteId);
  const backLink = (
    <Link
      className="button"
      to={{ pathname: `${basePath}/notes`, search, hash }}
    >
      <ArrowLeft />
      {t("web.notes.back")}
    </Link>
  );
  if (!note)
    return (
      <EmptyState icon={SearchX} title={t("web.notes.missing")}>
        {backLink}
      </EmptyState>
    );

  return (
    <Page title={formatNoteLabel(note)} actions={backLink}>
      <Notice
        tone="info"
        message={note.isVoided ? t("notes.detail.voidedNotice") : null}
      />
      <div className="note-detail">
        <NoteContent note={note} />
        <div className="column">
          <NoteFacts note={note} />
          <NoteHistory key={note.id} note={note} />
        </div>
      </div>
    </Page>
  );
};
