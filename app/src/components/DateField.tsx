import { useLanguage } from "@app/hooks/useLanguage";
import { formatDate, toCalendarDate } from "@chalkline/common/format/dates";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DatePickerModal,
  enGB,
  es,
  registerTranslation,
} from "react-native-paper-dates";
import { PickerField } from "./PickerField";

registerTranslation("en", enGB);
registerTranslation("es", es);

interface DateFieldProps {
  label: string;
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export const DateField = ({
  label,
  value,
  onChange,
  onClear,
}: DateFieldProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        text={value ? formatDate(value, language) : undefined}
        onPress={() => {
          setIsOpen(true);
        }}
        onClear={onClear}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={language}
          label={label}
          saveLabel={t("common.done")}
          startWeekOnMonday
          inputEnabled={false}
          allowEditing={false}
          date={value ? parseISO(value) : undefined}
          onDismiss={() => {
            setIsOpen(false);
          }}
          onConfirm={({ date }) => {
            setIsOpen(false);
            if (date) onChange(toCalendarDate(date));
          }}
        />
      )}
    </>
  );
};
