import { IconButton } from "@app/components/IconButton";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { NoteFilterSheet, type NoteFilterProps } from "./NoteFilterSheet";

const countSheetCriteria = ({
  severities,
  statuses,
  stageIds,
  assigneeIds,
  fromDate,
  toDate,
  libraryItemId,
  isVoided,
}: NoteFilter): number =>
  [
    severities?.length,
    statuses?.length,
    stageIds?.length,
    assigneeIds?.length,
    fromDate ?? toDate,
    libraryItemId,
    isVoided,
  ].filter(Boolean).length;

/** Opens the filter sheet; its badge counts the criteria that are set there. */
export const NoteFilterButton = (props: NoteFilterProps): ReactNode => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t("notes.filters.title")}
        badgeCount={countSheetCriteria(props.filter)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <NoteFilterSheet
          {...props}
          onClose={() => {
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
};
