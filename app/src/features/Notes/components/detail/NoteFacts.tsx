import { Card } from "@app/components/Card";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDate } from "@chalkline/common/format/dates";
import {
  formatStagePath,
  formatUserName,
} from "@chalkline/common/format/notes";
import { isOverdue } from "@chalkline/common/rules/noteState";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useNoteStyles } from "../../styles/useNoteStyles";

const Fact = ({
  label,
  text,
  isAlert = false,
}: {
  label: string;
  text: string;
  isAlert?: boolean;
}): ReactNode => {
  const styles = useNoteStyles();
  const shared = useSharedStyles();
  return (
    <View accessible style={styles.fact}>
      <Text variant="bodyMedium" style={styles.factLabel}>
        {label}
      </Text>
      <Text
        variant="titleSmall"
        style={[shared.fill, isAlert && shared.errorText]}
      >
        {text}
      </Text>
    </View>
  );
};

export const NoteFacts = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const records = useReplica((state) => state.records);
  const isLate = isOverdue(note, useToday());
  const date = note.dueDate && formatDate(note.dueDate, language);
  return (
    <Card>
      <Fact
        label={t("common.fields.stage")}
        text={formatStagePath(records, note.stageId, t)}
      />
      <Fact
        label={t("common.fields.assignee")}
        text={formatUserName(records, note.assigneeId, t)}
      />
      {date && (
        <Fact
          label={t("common.fields.dueDate")}
          text={isLate ? t("notes.detail.overdue", { date }) : date}
          isAlert={isLate}
        />
      )}
      <Fact
        label={t("common.fields.author")}
        text={formatUserName(records, note.authorId, t)}
      />
    </Card>
  );
};
