import { Button } from "@app/components/Button";
import { useProject } from "@app/context/ProjectContext";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getForwardRefusal } from "@chalkline/common/forward/rules";
import { canInspect } from "@chalkline/common/rules/permissions";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useForwardStyles } from "../styles/useForwardStyles";

/** The last item of a wrapping row; its hint takes the next line. */
export const ForwardButton = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const styles = useForwardStyles();
  const { actor } = useProject();
  const refusal = getForwardRefusal(note);
  if (!canInspect(actor) || refusal === "note_voided") return null;
  return (
    <>
      <Button
        mode="contained-tonal"
        icon="send-outline"
        label={t("forward.action")}
        style={shared.grow}
        isDisabled={refusal !== null}
        onPress={() => {
          navigation.navigate("Forward", { noteId: note.id });
        }}
      />
      {refusal && (
        <Text variant="bodySmall" style={styles.buttonHint}>
          {t(`errors.${refusal}`)}
        </Text>
      )}
    </>
  );
};
