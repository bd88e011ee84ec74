import { useProject } from "@app/context/ProjectContext";
import { FailureNotice } from "@app/features/Sync/components/FailureNotice";
import { SyncBadge } from "@app/features/Sync/components/SyncBadge";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDate, getDateInZone } from "@chalkline/common/format/dates";
import { formatUserName } from "@chalkline/common/format/notes";
import { formatTime } from "@chalkline/common/format/times";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { ThreadMessage } from "../hooks/useThread";
import { useChatStyles } from "../styles/useChatStyles";
import { PdfAttachment } from "./PdfAttachment";
import { PdfRow } from "./PdfRow";

interface MessageBubbleProps {
  message: ThreadMessage;
  /** The `createdAt` of the message above; a new day gets a heading. */
  previousCreatedAt: string | undefined;
}

export const MessageBubble = memo(function MessageBubble({
  message: { authorId, text, pdfUrl, pdfName, createdAt, outboxEntry },
  previousCreatedAt,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useChatStyles();
  const shared = useSharedStyles();
  const {
    project: { timeZone },
    actor,
  } = useProject();
  const today = useToday();
  const authorName = useReplica(({ records }) =>
    formatUserName(records, authorId, t),
  );
  const isOwn = authorId === actor.userId;
  const date = getDateInZone(createdAt, timeZone);
  const isFirstOfDay =
    !previousCreatedAt || getDateInZone(previousCreatedAt, timeZone) !== date;

  return (
    <View style={styles.message}>
      {isFirstOfDay && (
        <Text role="heading" variant="labelMedium" style={styles.day}>
          {date === today ? t("chat.today") : formatDate(date, language)}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          isOwn && styles.ownBubble,
          pdfUrl !== null && styles.wideBubble,
        ]}
      >
        {!isOwn && (
          <Text variant="labelLarge" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
        )}
        {pdfUrl !== null &&
          pdfName !== null &&
          (outboxEntry ? (
            <PdfRow name={pdfName} />
          ) : (
            <PdfAttachment mediaUrl={pdfUrl} name={pdfName} />
          ))}
        {text !== "" && (
          <Text selectable testID="message-text" variant="bodyLarge">
            {text}
          </Text>
        )}
        <View style={styles.messageFooter}>
          {outboxEntry ? (
            <SyncBadge state={outboxEntry.failure ? "failed" : "pending"} />
          ) : (
            <Text variant="bodySmall" style={shared.mutedText}>
              {formatTime(createdAt, timeZone)}
            </Text>
          )}
        </View>
      </View>
      {outboxEntry && <FailureNotice entry={outboxEntry} />}
    </View>
  );
});
