import { IconLabel } from "@app/components/IconLabel";
import { UnreadMark } from "@app/features/Chat/components/UnreadMark";
import { NoteFailureNotice } from "@app/features/Sync/components/FailureNotice";
import { useLanguage } from "@app/hooks/useLanguage";
import { useOutbox, useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getSyncState } from "@chalkline/common/client/outbox/syncState";
import { formatDate } from "@chalkline/common/format/dates";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import {
  getNotePhotos,
  isOpen,
  isOverdue,
} from "@chalkline/common/rules/noteState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useListStyles } from "../../styles/useListStyles";
import { NoteLabels } from "../NoteLabels";
import { NoteCardLayout } from "./NoteCardLayout";

/** Subscribes to its own photo and sync state, so one note's change renders one row. */
export const NoteCard = memo(function NoteCard({
  note,
  today,
}: {
  note: Note;
  today: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const styles = useListStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const photo = useReplica(({ records }) => getNotePhotos(records, note.id)[0]);
  const syncState = useOutbox(({ entries }) => getSyncState(entries, note.id));
  const isLate = isOverdue(note, today);

  return (
    <View style={[shared.tightColumn, styles.cardSpacing]}>
      <NoteCardLayout
        title={formatNoteLabel(note)}
        stageId={note.stageId}
        location={note.location}
        photo={photo}
        syncState={syncState}
        detail={
          <>
            {note.dueDate && isOpen(note) && (
              <IconLabel
                icon={isLate ? "clock-alert-outline" : "clock-outline"}
                color={isLate ? colors.error : undefined}
                label={t(isLate ? "notes.detail.overdue" : "notes.detail.due", {
                  date: formatDate(note.dueDate, language),
                })}
              />
            )}
            <UnreadMark noteId={note.id} />
          </>
        }
        labels={<NoteLabels note={note} />}
        onPress={() => {
          navigation.navigate("NoteDetail", { noteId: note.id });
        }}
      />
      {syncState === "failed" && <NoteFailureNotice noteId={note.id} />}
    </View>
  );
});
