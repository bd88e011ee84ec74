import { IconLabel } from "@app/components/IconLabel";
import { SeverityChip } from "@app/components/SeverityChip";
import { StatusLabel } from "@app/components/StatusLabel";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const NoteLabels = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <SeverityChip severity={note.severity} />
      {note.isVoided ? (
        <IconLabel icon="cancel" label={t("notes.detail.voided")} />
      ) : (
        <StatusLabel status={note.status} />
      )}
    </>
  );
};
