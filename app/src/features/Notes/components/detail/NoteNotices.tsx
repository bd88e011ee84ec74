import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { useProject } from "@app/context/ProjectContext";
import { NoteFailureNotice } from "@app/features/Sync/components/FailureNotice";
import { useAction } from "@app/hooks/useAction";
import { useReplica } from "@app/hooks/useReplica";
import { formatUserName } from "@chalkline/common/format/notes";
import { getStatusHistory } from "@chalkline/common/rules/noteState";
import { canEditNote } from "@chalkline/common/rules/permissions";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLostEdits } from "../../hooks/useLostEdits";
import { useNoteActions } from "../../hooks/useNoteActions";

/** Until the note is closed: why it was last reopened, or what its last repair did. */
const StatusCommentNotice = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const records = useReplica((state) => state.records);
  const change = getStatusHistory(records, note.id)
    .filter(({ to }) => to !== "in_progress")
    .at(-1);
  if (!change?.comment || note.status === "closed" || note.isVoided)
    return null;

  const summary = t(`history.transitions.${change.to}`, {
    name: formatUserName(records, change.byUserId, t),
  });
  return (
    <Notice
      tone={change.to === "open" ? "warning" : "info"}
      message={`${summary}: ${change.comment}`}
    />
  );
};

export const NoteNotices = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const { actor } = useProject();
  const { noteIds: lostEditNoteIds, acknowledgeNote } = useLostEdits();
  const { updateFields } = useNoteActions(note);
  const restore = useAction(() => updateFields({ isVoided: false }), "toast");
  return (
    <>
      <NoteFailureNotice noteId={note.id} />
      <Notice
        tone="warning"
        message={
          lostEditNoteIds.includes(note.id)
            ? t("notes.conflict.inDetail")
            : null
        }
      >
        <Button
          mode="text"
          label={t("notes.conflict.acknowledge")}
          onPress={() => {
            acknowledgeNote(note.id);
          }}
        />
      </Notice>
      <Notice
        tone="info"
        message={note.isVoided ? t("notes.detail.voidedNotice") : null}
      >
        {canEditNote(actor, note) && (
          <Button
            mode="text"
            label={t("common.restore")}
            onPress={restore.run}
          />
        )}
      </Notice>
      <StatusCommentNotice note={note} />
    </>
  );
};
