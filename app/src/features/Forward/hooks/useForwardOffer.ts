import type { ToastAction } from "@app/components/Toast";
import { isSeriousOrUrgent } from "@chalkline/common/rules/noteState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { use } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function that gives the saved toast's "Forward now", for a note that qualifies. */
export const useForwardOffer = (): ((
  note: Pick<Note, "id" | "severity">,
) => ToastAction | undefined) => {
  const { t } = useTranslation();
  // The toast outlives the editor, whose own `navigation` ends with it.
  const container = use(NavigationContainerRefContext);
  return (note) =>
    isSeriousOrUrgent(note)
      ? {
          label: t("forward.forwardNow"),
          onPress: () => {
            container?.navigate("Forward", { noteId: note.id });
          },
        }
      : undefined;
};
