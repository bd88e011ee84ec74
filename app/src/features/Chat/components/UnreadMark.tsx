import { IconLabel } from "@app/components/IconLabel";
import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "../hooks/useChat";

/** A line for a note's card; nothing while its thread has no unread message. */
export const UnreadMark = ({ noteId }: { noteId: string }): ReactNode => {
  const { t } = useTranslation();
  const { accent } = useColors();
  const count = useUnreadCount(noteId);
  return (
    count > 0 && (
      <IconLabel
        icon="message-text"
        color={accent}
        label={t("chat.unread", { count })}
      />
    )
  );
};
