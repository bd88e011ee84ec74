import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { useRecord } from "@app/hooks/useReplica";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLostEdits } from "../../hooks/useLostEdits";

/** Tells the user about one lost edit at a time. */
export const LostEditNotice = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { noteIds, acknowledgeNote } = useLostEdits();
  const note = useRecord("notes", noteIds[0] ?? null);
  if (!note) return null;
  return (
    <Notice
      tone="warning"
      message={t("notes.conflict.inList", { label: formatNoteLabel(note) })}
    >
      <Button
        mode="text"
        label={t("notes.conflict.acknowledge")}
        onPress={() => {
          acknowledgeNote(note.id);
        }}
      />
      <Button
        mode="text"
        label={t("notes.conflict.review")}
        onPress={() => {
          navigation.navigate("NoteDetail", { noteId: note.id });
        }}
      />
    </Notice>
  );
};
