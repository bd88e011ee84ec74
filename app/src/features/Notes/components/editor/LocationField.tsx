import { Chip } from "@app/components/Chip";
import { TextField } from "@app/components/TextField";
import { useCollection } from "@app/hooks/useReplica";
import { suggestLocations } from "@chalkline/common/search/suggestLocations";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useNoteStyles } from "../../styles/useNoteStyles";

interface LocationFieldProps {
  value: string;
  error: string | undefined;
  onChange: (location: string) => void;
}

export const LocationField = ({
  value,
  error,
  onChange,
}: LocationFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useNoteStyles();
  const notes = useCollection("notes");
  const suggestions = useMemo(
    () => suggestLocations(notes, value),
    [notes, value],
  );
  return (
    <View>
      <TextField
        label={t("common.fields.location")}
        placeholder={t("notes.editor.locationHint")}
        value={value}
        error={error}
        onChange={onChange}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map((location) => (
          <Chip
            key={location}
            icon="history"
            label={location}
            onPress={() => {
              onChange(location);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
};
