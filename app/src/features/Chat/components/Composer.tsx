import { IconButton } from "@app/components/IconButton";
import { Notice } from "@app/components/Notice";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useColors } from "@app/theme/themes";
import { sanitizeText } from "@chalkline/common/schemas/fields";
import { MAX_MESSAGE_LENGTH } from "@chalkline/common/schemas/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import {
  enqueueMessage,
  pickPdf,
  type PickedPdf,
  type Thread,
} from "../services/enqueueMessage";
import { useChatStyles } from "../styles/useChatStyles";
import { PdfRow } from "./PdfRow";

export const Composer = ({ thread }: { thread: Thread }): ReactNode => {
  const { t } = useTranslation();
  const session = useSession();
  const styles = useChatStyles();
  const colors = useColors();
  const [input, setInput] = useState("");
  const [pdf, setPdf] = useState<PickedPdf | null>(null);
  const text = sanitizeText(input);
  const hasContent = text !== "" || pdf !== null;
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  const attaching = useAction(async () => {
    const pickedPdf = await pickPdf(session.device.documents);
    if (pickedPdf) setPdf(pickedPdf);
  }, "toast");
  const sending = useAction(async () => {
    await enqueueMessage(session, thread, text, pdf);
    setInput("");
    setPdf(null);
  });
  useDiscardGuard({ isDirty: hasContent, isSubmitting: sending.isRunning });

  return (
    <>
      <Notice
        tone="error"
        message={
          isTooLong
            ? t("validation.tooLong", { limit: MAX_MESSAGE_LENGTH })
            : sending.errorMessage
        }
      />
      {pdf && (
        <PdfRow name={pdf.name}>
          <IconButton
            icon="close"
            label={t("chat.removePdf")}
            onPress={() => {
              setPdf(null);
            }}
          />
        </PdfRow>
      )}
      <View style={styles.composer}>
        <IconButton
          icon="paperclip"
          label={t("chat.attachPdf")}
          onPress={attaching.run}
        />
        <TextInput
          multiline
          accessibilityLabel={t("chat.message")}
          placeholder={t("chat.message")}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          style={styles.input}
          value={input}
          onChangeText={setInput}
        />
        <IconButton
          icon="send"
          label={t("chat.send")}
          color={colors.accent}
          isDisabled={!hasContent || isTooLong}
          onPress={sending.run}
        />
      </View>
    </>
  );
};
