import { formatCitation } from "@chalkline/common/format/library";
import { getNotePhotos } from "@chalkline/common/rules/noteState";
import type { NoteLink } from "@chalkline/common/schemas/records/library";
import type { Note, NotePhoto } from "@chalkline/common/schemas/records/notes";
import { Photo } from "@web/components/Photo";
import { useProject } from "@web/context/ProjectContext";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";

const PHOTO_BOUNDS = { width: 640, height: 480 };

const LinkList = ({ links }: { links: NoteLink[] }): ReactNode =>
  links.length > 0 && (
    <ul className="note-entries">
      {links.map((link) => (
        <li key={link.id}>
          <Link to={`../library/${link.libraryItemId}`}>
            {formatCitation(link)}
          </Link>
        </li>
      ))}
    </ul>
  );

/** A note's description, photos and linked library items. */
export const NoteContent = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const photos = getNotePhotos(records, note.id);
  const hasRepairs = photos.some(({ kind }) => kind === "repair");
  const getLinks = (photoId: string | null): NoteLink[] =>
    records
      .getByNote("noteLinks", note.id)
      .filter((link) => link.photoId === photoId);

  const renderPhotos = (kind: NotePhoto["kind"], title: string): ReactNode =>
    photos.some((photo) => photo.kind === kind) && (
      <section className="card">
        <h2>{title}</h2>
        <div className="note-photos">
          {photos.map(
            (photo, index) =>
              photo.kind === kind && (
                <figure key={photo.id}>
                  <a href={photo.remoteUrl ?? undefined} target="_blank">
                    <Photo
                      photo={photo}
                      bounds={PHOTO_BOUNDS}
                      label={t("notes.photos.label", { number: index + 1 })}
                    />
                  </a>
                  {photo.caption && <p className="muted">{photo.caption}</p>}
                  <LinkList links={getLinks(photo.id)} />
                </figure>
              ),
          )}
        </div>
      </section>
    );

  return (
    <div className="column">
      <section className="card">
        <h2>{t("common.fields.body")}</h2>
        <p className={note.body ? "user-text" : "muted"}>
          {note.body || t("web.notes.noBody")}
        </p>
      </section>
      {photos.length > 0 && (
        <div className="note-photo-cards">
          {renderPhotos(
            "finding",
            t(hasRepairs ? "notes.photos.before" : "web.notes.photos"),
          )}
          {renderPhotos("repair", t("notes.photos.after"))}
        </div>
      )}
      {getLinks(null).length > 0 && (
        <section className="card">
          <h2>{t("web.notes.links")}</h2>
          <LinkList links={getLinks(null)} />
        </section>
      )}
    </div>
  );
};
