import { EmptyState } from "@app/components/EmptyState";
import { Screen } from "@app/components/Screen";
import { useRecord } from "@app/hooks/useReplica";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Renders a note's screen, or says that the note has not reached this phone. */
export const NoteGate = ({
  noteId,
  children: renderScreen,
}: {
  noteId: string;
  children: (note: Note) => ReactNode;
}): ReactNode => {
  const { t } = useTranslation();
  const note = useRecord("notes", noteId);
  if (note) return renderScreen(note);
  return (
    <Screen title={t("notes.detail.titleWithoutNumber")}>
      <EmptyState
        icon="clipboard-search-outline"
        title={t("notes.detail.missing")}
        message={t("notes.detail.missingHint")}
      />
    </Screen>
  );
};
