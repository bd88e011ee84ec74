import { Button } from "@app/components/Button";
import { Section } from "@app/components/Section";
import { NoteCard } from "@app/features/Notes/components/list/NoteCard";
import { useFilteredNotes } from "@app/features/Notes/hooks/useNoteFilter";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";

const MAX_LISTED_NOTES = 3;

export const CitingNotes = ({ item }: { item: LibraryItem }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const today = useToday();
  const filter = useMemo(() => ({ libraryItemId: item.id }), [item.id]);
  const notes = useFilteredNotes(filter);
  return (
    <Section title={t("library.detail.citingNotes")}>
      <View>
        {notes.length === 0 && (
          <Text variant="bodyMedium" style={shared.mutedText}>
            {t("library.detail.notCited")}
          </Text>
        )}
        {notes.slice(0, MAX_LISTED_NOTES).map((note) => (
          <NoteCard key={note.id} note={note} today={today} />
        ))}
        {notes.length > MAX_LISTED_NOTES && (
          <Button
            mode="outlined"
            label={t("library.detail.showNotes", { count: notes.length })}
            onPress={() => {
              navigation.navigate("FilteredNotes", {
                title: item.title,
                filter,
              });
            }}
          />
        )}
      </View>
    </Section>
  );
};
