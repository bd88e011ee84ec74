import { formatDateTime } from "@chalkline/common/format/dates";
import {
  buildNoteHistory,
  fetchNoteVersions,
} from "@chalkline/common/history/noteHistory";
import type {
  Note,
  NoteVersion,
} from "@chalkline/common/schemas/records/notes";
import { useProject } from "@web/context/ProjectContext";
import { useReplica, useSession } from "@web/context/SessionContext";
import { useLanguage } from "@web/services/language";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const NoteHistory = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useSession();
  const { records, timeZone } = useProject();
  const isOnline = useReplica((state) => state.isOnline);
  // `null` after a failed request.
  const [versions, setVersions] = useState<NoteVersion[] | null>([]);

  useEffect(() => {
    void fetchNoteVersions(api, note.id)
      .catch(() => null)
      .then(setVersions);
  }, [api, note, isOnline]);

  return (
    <section className="card">
      <h2>{t("history.title")}</h2>
      <ol className="note-entries">
        {buildNoteHistory(note.id, versions ?? [], {
          records,
          language,
          t,
        }).map(({ at, summary, details }, index) => (
          <li key={index}>
            <h3>{summary}</h3>
            <p className="muted">{formatDateTime(at, timeZone, language)}</p>
            {details.map(({ label, text }) => (
              <p key={label} className="user-text">
                {label ? `${label}: ${text}` : text}
              </p>
            ))}
          </li>
        ))}
      </ol>
      {!versions && <p className="muted">{t("history.versionsOffline")}</p>}
    </section>
  );
};
