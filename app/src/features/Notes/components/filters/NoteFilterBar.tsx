import { Chip } from "@app/components/Chip";
import { SearchField } from "@app/components/SearchField";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { canInspect } from "@chalkline/common/rules/permissions";
import { NOTE_SHORTCUTS } from "@chalkline/common/schemas/noteFilter";
import { prepareSearch } from "@chalkline/common/search/searchText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useListStyles } from "../../styles/useListStyles";
import { NoteFilterButton } from "./NoteFilterButton";
import type { NoteFilterProps } from "./NoteFilterSheet";

const RESPONSIBLE_SHORTCUTS = ["assignedToMe", "overdue"] as const;

export const NoteFilterBar = ({
  filter,
  onChange,
}: NoteFilterProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useListStyles();
  const shared = useSharedStyles();
  const { client } = useSession();
  const shortcuts = canInspect(useProject().actor)
    ? NOTE_SHORTCUTS
    : RESPONSIBLE_SHORTCUTS;
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t("notes.list.search")}
          style={shared.fill}
          value={filter.query ?? ""}
          onChange={(query) => {
            onChange({ ...filter, query });
          }}
          onFocus={() =>
            void prepareSearch(client.store.getState().records.getAll("notes"))
          }
        />
        <NoteFilterButton offersVoided filter={filter} onChange={onChange} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shortcuts}
        contentContainerStyle={styles.shortcutsContent}
      >
        {shortcuts.map((shortcut) => {
          const isSelected = shortcut === filter.shortcut;
          return (
            <Chip
              key={shortcut}
              label={t(`common.shortcuts.${shortcut}`)}
              isSelected={isSelected}
              onPress={() => {
                onChange({
                  ...filter,
                  shortcut: isSelected ? undefined : shortcut,
                });
              }}
            />
          );
        })}
      </ScrollView>
    </>
  );
};
