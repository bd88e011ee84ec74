import { formatNoteLabel } from "@chalkline/common/format/notes";
import { getNotePhotos } from "@chalkline/common/rules/noteState";
import { applyNoteOverride } from "@chalkline/common/rules/reports";
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
} from "@chalkline/common/schemas/limits";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { NoteOverride } from "@chalkline/common/schemas/reports";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { Field } from "@web/components/Field";
import { SeverityChip, StatusLabel } from "@web/components/NoteLabels";
import { Photo } from "@web/components/Photo";
import { useProject } from "@web/context/ProjectContext";
import { ArrowDown, ArrowUp, X } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave, useAutosaveState } from "./AutosaveContext";
import { IconButton } from "./IconButton";

const THUMBNAIL_BOUNDS = { width: 112, height: 84 };

interface OverrideProps {
  note: Note;
  override: NoteOverride;
  onChange: (override: NoteOverride) => void;
}

const WordingFields = ({
  note,
  override,
  onChange,
}: OverrideProps): ReactNode => {
  const { t } = useTranslation();
  const { title = note.title, body = note.body, ...photoChoice } = override;
  return (
    <>
      <Field label={t("reports.editor.noteTitle")}>
        {(props) => (
          <input
            {...props}
            maxLength={MAX_NOTE_TITLE_LENGTH}
            placeholder={note.title}
            value={title}
            onChange={({ target }) => {
              onChange({ ...override, title: target.value });
            }}
          />
        )}
      </Field>
      <Field label={t("reports.editor.noteBody")}>
        {(props) => (
          <textarea
            {...props}
            rows={5}
            maxLength={MAX_NOTE_BODY_LENGTH}
            value={body}
            onChange={({ target }) => {
              onChange({ ...override, body: target.value });
            }}
          />
        )}
      </Field>
      <div className="row">
        <button
          type="button"
          className="button"
          disabled={title === note.title && body === note.body}
          onClick={() => {
            onChange(photoChoice);
          }}
        >
          {t("reports.editor.restoreWording")}
        </button>
      </div>
    </>
  );
};

const PhotoChoices = ({
  note,
  override,
  onChange,
}: OverrideProps): ReactNode => {
  const { t } = useTranslation();
  const photos = getNotePhotos(useProject().records, note.id);
  const { hiddenPhotoIds = [] } = override;
  if (photos.length === 0) return null;
  return (
    <div className="row">
      {photos.map((photo, index) => (
        <label key={photo.id} className="photo-choice">
          <Photo
            photo={photo}
            variant="thumbnail"
            bounds={THUMBNAIL_BOUNDS}
            label={t("notes.photos.label", { number: index + 1 })}
          />
          <span className="row">
            <input
              type="checkbox"
              checked={!hiddenPhotoIds.includes(photo.id)}
              onChange={() => {
                onChange({
                  ...override,
                  hiddenPhotoIds: toggleValue(hiddenPhotoIds, photo.id),
                });
              }}
            />
            {t(`reports.editor.includePhoto.${photo.kind}`)}
          </span>
        </label>
      ))}
    </div>
  );
};

interface ReportNoteProps {
  note: Note;
  /** The note's neighbors within its stage. */
  previousNoteId: string | undefined;
  nextNoteId: string | undefined;
}

export const ReportNote = ({
  note,
  previousNoteId,
  nextNoteId,
}: ReportNoteProps): ReactNode => {
  const { t } = useTranslation();
  const { edit } = useAutosave();
  const override =
    useAutosaveState(({ content }) => content.noteOverrides[note.id]) ?? {};
  const [isRewording, setIsRewording] = useState(false);
  const rewordedNote = applyNoteOverride(note, override);
  const isReworded =
    rewordedNote.title !== note.title || rewordedNote.body !== note.body;

  const setOverride = (newOverride: NoteOverride): void => {
    edit(({ noteOverrides }) => ({
      noteOverrides: { ...noteOverrides, [note.id]: newOverride },
    }));
  };

  const swapWithNote = (otherId: string | undefined): void => {
    if (!otherId) return;
    const swappedIds = { [note.id]: otherId, [otherId]: note.id };
    edit(({ noteIds }) => ({
      noteIds: noteIds.map((id) => swappedIds[id] ?? id),
    }));
  };

  return (
    <article className="report-note" aria-label={formatNoteLabel(note)}>
      <header>
        <div className="row">
          <h4>{formatNoteLabel(rewordedNote)}</h4>
          <SeverityChip severity={note.severity} />
          <StatusLabel status={note.status} />
          {isReworded && (
            <em className="muted">{t("reports.editor.reworded")}</em>
          )}
        </div>
        <div className="nowrap">
          <button
            type="button"
            className="button text"
            onClick={() => {
              setIsRewording(!isRewording);
            }}
          >
            {t(isRewording ? "common.done" : "reports.editor.reword")}
          </button>
          <IconButton
            icon={ArrowUp}
            label={t("reports.editor.moveUp")}
            disabled={!previousNoteId}
            onClick={() => {
              swapWithNote(previousNoteId);
            }}
          />
          <IconButton
            icon={ArrowDown}
            label={t("reports.editor.moveDown")}
            disabled={!nextNoteId}
            onClick={() => {
              swapWithNote(nextNoteId);
            }}
          />
          <IconButton
            icon={X}
            label={t("reports.editor.removeNote")}
            onClick={() => {
              edit(({ noteIds }) => ({
                noteIds: noteIds.filter((id) => id !== note.id),
              }));
            }}
          />
        </div>
      </header>
      {isRewording ? (
        <WordingFields note={note} override={override} onChange={setOverride} />
      ) : (
        rewordedNote.body && (
          <p className="user-text muted">{rewordedNote.body}</p>
        )
      )}
      <PhotoChoices note={note} override={override} onChange={setOverride} />
    </article>
  );
};
