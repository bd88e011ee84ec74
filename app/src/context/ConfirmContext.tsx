import { Button } from "@app/components/Button";
import { useOverlayStyles } from "@app/components/styles/useOverlayStyles";
import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(() =>
  Promise.resolve(false),
);

/** Returns a function that shows a dialog, and resolves with whether the user confirmed. */
export const useConfirmation = (): RequestConfirmation => use(ConfirmContext);

export const ConfirmProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const [question, setQuestion] = useState<
    (Question & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (newQuestion) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setQuestion({ ...newQuestion, resolve });
      }),
    [],
  );

  const submitAnswer = (isConfirmed: boolean): void => {
    setQuestion(null);
    question?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {question && (
        <Portal>
          <Dialog
            visible
            testID="dialog"
            style={styles.dialog}
            onDismiss={() => {
              submitAnswer(false);
            }}
          >
            <Dialog.Title>{question.title}</Dialog.Title>
            <Dialog.Content>
              <Text variant="bodyLarge">{question.message}</Text>
            </Dialog.Content>
            <Dialog.Actions style={styles.dialogActions}>
              <Button
                mode="text"
                label={question.cancelLabel ?? t("common.cancel")}
                onPress={() => {
                  submitAnswer(false);
                }}
              />
              <Button
                label={question.confirmLabel}
                isDestructive={question.isDestructive}
                onPress={() => {
                  submitAnswer(true);
                }}
              />
            </Dialog.Actions>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
};
