import { Button } from "@app/components/Button";
import { useProject } from "@app/context/ProjectContext";
import { useAction } from "@app/hooks/useAction";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Note, Status } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNoteActions } from "../../hooks/useNoteActions";
import { ReopenSheet } from "./ReopenSheet";

interface StatusActionsProps {
  note: Note;
  allowedStatuses: Status[];
  offersSelfAssignment: boolean;
}

export const StatusActions = ({
  note,
  allowedStatuses,
  offersSelfAssignment,
}: StatusActionsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const { actor } = useProject();
  const { changeStatus, updateFields } = useNoteActions(note);
  const transition = useAction(changeStatus, "toast");
  const assignment = useAction(
    () => updateFields({ assigneeId: actor.userId }),
    "toast",
  );
  const [isReopening, setIsReopening] = useState(false);

  return (
    <View style={shared.wrappingRow}>
      {offersSelfAssignment && (
        <Button
          icon="account-arrow-left-outline"
          label={t("notes.detail.assignToMe")}
          style={shared.grow}
          onPress={assignment.run}
        />
      )}
      {allowedStatuses.includes("in_progress") && (
        <Button
          icon="play"
          label={t("notes.detail.start")}
          style={shared.grow}
          onPress={() => {
            transition.run("in_progress");
          }}
        />
      )}
      {allowedStatuses.includes("resolved") && (
        <Button
          icon="check"
          label={t("notes.detail.resolve")}
          style={shared.grow}
          onPress={() => {
            navigation.navigate("ResolveNote", { noteId: note.id });
          }}
        />
      )}
      {allowedStatuses.includes("open") && (
        <Button
          mode="outlined"
          label={t("notes.detail.reopen")}
          style={shared.grow}
          onPress={() => {
            setIsReopening(true);
          }}
        />
      )}
      {allowedStatuses.includes("closed") && (
        <Button
          icon="check-all"
          label={t("notes.detail.close")}
          style={shared.grow}
          onPress={() => {
            transition.run("closed");
          }}
        />
      )}
      {isReopening && (
        <ReopenSheet
          note={note}
          onClose={() => {
            setIsReopening(false);
          }}
        />
      )}
    </View>
  );
};
