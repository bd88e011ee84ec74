import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { Section } from "@app/components/Section";
import { STATUS_ICONS } from "@app/components/StatusLabel";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDateTime } from "@chalkline/common/format/dates";
import {
  buildNoteHistory,
  buildRestoreOperation,
  type HistoryItem,
} from "@chalkline/common/history/noteHistory";
import { canEditNote } from "@chalkline/common/rules/permissions";
import type {
  Note,
  NoteVersion,
} from "@chalkline/common/schemas/records/notes";
import { STATUS_COLORS } from "@chalkline/common/theme/colors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useNoteVersions } from "../../hooks/useNoteVersions";
import { useNoteStyles } from "../../styles/useNoteStyles";

const RestoreButton = ({ version }: { version: NoteVersion }): ReactNode => {
  const { t } = useTranslation();
  const styles = useNoteStyles();
  const { client, device } = useSession();
  const records = useReplica((state) => state.records);
  const buildOperation = (): ReturnType<typeof buildRestoreOperation> =>
    buildRestoreOperation(version, records, device.getNow().toISOString());

  const restore = useAction(async () => {
    const operation = buildOperation();
    if (operation)
      await client.saveNote({
        noteId: version.noteId,
        operations: [operation],
      });
    showToast(t("notes.detail.versionRestored"));
  }, "toast");

  return (
    buildOperation() && (
      <Button
        mode="text"
        icon="restore"
        label={t("common.restore")}
        style={styles.historyAction}
        onPress={restore.run}
      />
    )
  );
};

const HistoryRow = ({
  item: { at, summary, details, status, version },
  canRestore,
}: {
  item: HistoryItem;
  canRestore: boolean;
}): ReactNode => {
  const styles = useNoteStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const language = useLanguage();
  const { project } = useProject();
  return (
    <View style={styles.historyItem}>
      <Icon
        source={status ? STATUS_ICONS[status] : "pencil-outline"}
        size={20}
        color={status ? STATUS_COLORS[status] : colors.mutedText}
      />
      <View style={styles.historyText}>
        <Text variant="titleSmall">{summary}</Text>
        <Text variant="bodySmall" style={shared.mutedText}>
          {formatDateTime(at, project.timeZone, language)}
        </Text>
        {details.map(({ label, text }) => (
          <View key={label} style={styles.historyDetail}>
            {label && (
              <Text variant="bodySmall" style={shared.mutedText}>
                {label}
              </Text>
            )}
            <Text selectable variant="bodyMedium">
              {text}
            </Text>
          </View>
        ))}
        {canRestore && version && details.length > 0 && (
          <RestoreButton version={version} />
        )}
      </View>
    </View>
  );
};

export const NoteHistory = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const language = useLanguage();
  const { actor } = useProject();
  const records = useReplica((state) => state.records);
  const { versions, isUnavailable } = useNoteVersions(note);
  const items = buildNoteHistory(note.id, versions, { records, language, t });
  return (
    <Section title={t("history.title")}>
      <Card>
        {items.map((item, index) => (
          <HistoryRow
            key={items.length - index}
            item={item}
            canRestore={canEditNote(actor, note) && !note.isVoided}
          />
        ))}
        {isUnavailable && (
          <Text variant="bodyMedium" style={shared.mutedText}>
            {t("history.versionsOffline")}
          </Text>
        )}
      </Card>
    </Section>
  );
};
