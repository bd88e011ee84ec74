import { useConfirmation } from "@app/context/ConfirmContext";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

const useDiscardQuestion = (): ((onDiscard: () => void) => void) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (onDiscard) => {
    void requestConfirmation({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      cancelLabel: t("common.unsavedChanges.keepEditing"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) onDiscard();
    });
  };
};

/** Asks before the screen closes with unsaved input. A submit may close it freely. */
export const useDiscardGuard = ({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}): void => {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    askToDiscard(() => {
      navigation.dispatch(data.action);
    });
  });
};

/** Returns the `onClose` of a sheet with a form: it asks first while `isDirty`. */
export const useGuardedClose = (
  isDirty: boolean,
  onClose: () => void,
): (() => void) => {
  const askToDiscard = useDiscardQuestion();
  return isDirty
    ? () => {
        askToDiscard(onClose);
      }
    : onClose;
};
