import { Button } from "@app/components/Button";
import { Chip } from "@app/components/Chip";
import { DateField } from "@app/components/DateField";
import { MultiSelectField } from "@app/components/MultiSelectField";
import { Section } from "@app/components/Section";
import { SelectField } from "@app/components/SelectField";
import { Sheet } from "@app/components/Sheet";
import {
  useAssigneeOptions,
  useStageOptions,
} from "@app/hooks/useRecordOptions";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import { SEVERITIES, STATUSES } from "@chalkline/common/schemas/records/notes";
import { listCitedItemOptions } from "@chalkline/common/search/filterOptions";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFilteredNotes } from "../../hooks/useNoteFilter";

export interface NoteFilterProps {
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
  /** Offers "Only voided notes", which stats and reports never count. */
  offersVoided?: boolean;
}

export const NoteFilterSheet = ({
  filter,
  onChange,
  offersVoided,
  onClose,
}: NoteFilterProps & { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const stageOptions = useStageOptions();
  const assigneeOptions = useAssigneeOptions(() => true);
  const links = useCollection("noteLinks");
  const itemOptions = useMemo(() => listCitedItemOptions(links), [links]);
  const matchCount = useFilteredNotes(filter).length;
  const updateFilter = (changes: NoteFilter): void => {
    onChange({ ...filter, ...changes });
  };

  return (
    <Sheet
      title={t("notes.filters.title")}
      onClose={onClose}
      footer={
        <View style={shared.wrappingRow}>
          <Button
            mode="text"
            label={t("notes.filters.clear")}
            onPress={() => {
              onChange({});
            }}
          />
          <Button
            label={t("notes.filters.show", { count: matchCount })}
            style={shared.grow}
            onPress={onClose}
          />
        </View>
      }
    >
      <Section title={t("common.fields.severity")}>
        <View style={shared.chipRow}>
          {SEVERITIES.map((severity) => (
            <Chip
              key={severity}
              label={t(`common.severities.${severity}`)}
              isSelected={filter.severities?.includes(severity)}
              onPress={() => {
                updateFilter({
                  severities: toggleValue(filter.severities, severity),
                });
              }}
            />
          ))}
        </View>
      </Section>
      <Section title={t("common.fields.status")}>
        <View style={shared.chipRow}>
          {STATUSES.map((status) => (
            <Chip
              key={status}
              label={t(`common.statuses.${status}`)}
              isSelected={filter.statuses?.includes(status)}
              onPress={() => {
                updateFilter({
                  statuses: toggleValue(filter.statuses, status),
                });
              }}
            />
          ))}
          {offersVoided && (
            <Chip
              label={t("notes.filters.voided")}
              isSelected={filter.isVoided}
              onPress={() => {
                updateFilter({ isVoided: !filter.isVoided });
              }}
            />
          )}
        </View>
      </Section>
      <MultiSelectField
        label={t("common.fields.stage")}
        options={stageOptions}
        values={filter.stageIds ?? []}
        onChange={(stageIds) => {
          updateFilter({ stageIds });
        }}
      />
      <MultiSelectField
        label={t("common.fields.assignee")}
        options={assigneeOptions}
        values={filter.assigneeIds ?? []}
        onChange={(assigneeIds) => {
          updateFilter({ assigneeIds });
        }}
      />
      {(["fromDate", "toDate"] as const).map((bound) => (
        <DateField
          key={bound}
          label={t(`notes.filters.${bound}`)}
          value={filter[bound]}
          onChange={(date) => {
            updateFilter({ [bound]: date });
          }}
          onClear={() => {
            updateFilter({ [bound]: undefined });
          }}
        />
      ))}
      {itemOptions.length > 0 && (
        <SelectField
          label={t("notes.filters.libraryItem")}
          options={itemOptions}
          value={filter.libraryItemId ?? ""}
          onChange={(libraryItemId) => {
            updateFilter({ libraryItemId });
          }}
          onClear={() => {
            updateFilter({ libraryItemId: undefined });
          }}
        />
      )}
    </Sheet>
  );
};
