import { Button } from "@app/components/Button";
import { useProject } from "@app/context/ProjectContext";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { getForwardRefusal } from "@chalkline/common/forward/rules";
import { canInspect } from "@chalkline/common/rules/permissions";
import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useNoteForwards } from "../hooks/useNoteForwards";
import { useForwardStyles } from "../styles/useForwardStyles";

const summarizeStates = (
  states: Dispatch["state"][],
  t: TFunction,
): string | null => {
  const worstState = (["failed", "queued", "sent"] as const).find((state) =>
    states.includes(state),
  );
  return worstState ? t(`forward.summaries.${worstState}`) : null;
};

/** The last item of a wrapping row. Its hint, or the latest forward's state, takes the next line. */
export const ForwardButton = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const styles = useForwardStyles();
  const { actor } = useProject();
  const refusal = getForwardRefusal(note);
  const {
    groups: [latestGroup],
    queuedEntries,
  } = useNoteForwards(note.id);
  const states =
    queuedEntries.length > 0
      ? queuedEntries.map(({ failure }) => (failure ? "failed" : "queued"))
      : (latestGroup?.dispatches.map(({ state }) => state) ?? []);
  const hasFailure = states.includes("failed");
  const hint = refusal ? t(`errors.${refusal}`) : summarizeStates(states, t);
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
      {hint !== null && (
        <Text
          variant="bodySmall"
          aria-live="polite"
          style={[
            styles.buttonHint,
            !refusal && hasFailure && shared.errorText,
          ]}
        >
          {hint}
        </Text>
      )}
    </>
  );
};
