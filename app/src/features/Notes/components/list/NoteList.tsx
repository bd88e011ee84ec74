import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useReplica } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useListStyles } from "../../styles/useListStyles";
import { NoteCard } from "./NoteCard";

// New notes go on top; anchoring the old first row would hide them above the screen.
const NO_SCROLL_ANCHOR = { disabled: true };

interface NoteListProps {
  /** Never a deferred value: FlashList mutates its layout during render, and crashes after an interrupted one. */
  notes: Note[];
  header?: ReactNode;
  /** A button beside the count of notes. */
  countAction?: ReactNode;
  emptyState: ReactElement;
}

export const NoteList = ({
  notes,
  header,
  countAction,
  emptyState,
}: NoteListProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useListStyles();
  const shared = useSharedStyles();
  const today = useToday();
  const isPulling = useReplica((state) => state.loadState === "pulling");
  const refresh = useAction(useSession().client.refresh);

  return (
    <FlashList
      testID="note-list"
      data={notes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoteCard note={item} today={today} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[shared.listContent, styles.listContent]}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {header}
          {notes.length > 0 && (
            <View style={styles.countRow}>
              <Text
                variant="bodyMedium"
                style={[shared.fill, shared.mutedText]}
              >
                {t(isPulling ? "notes.list.downloading" : "notes.list.count", {
                  count: notes.length,
                })}
              </Text>
              {countAction}
            </View>
          )}
        </View>
      }
    />
  );
};
