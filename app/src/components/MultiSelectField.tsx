import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { OptionSheet, type Option } from "./OptionSheet";
import { PickerField } from "./PickerField";

interface MultiSelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export const MultiSelectField = <Value extends string | null>({
  label,
  options,
  values,
  onChange,
}: MultiSelectFieldProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label);
  const closeSheet = (): void => {
    setIsOpen(false);
  };
  return (
    <>
      <PickerField
        label={label}
        icon="chevron-down"
        text={selectedLabels.join(", ") || undefined}
        onPress={() => {
          setIsOpen(true);
        }}
        onClear={() => {
          onChange([]);
        }}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={values}
          footer={<Button label={t("common.done")} onPress={closeSheet} />}
          onSelect={(value) => {
            onChange(toggleValue(values, value));
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
