import { useState, type ReactNode } from "react";
import { OptionSheet, type OptionSheetProps } from "./OptionSheet";
import { PickerField } from "./PickerField";

interface SelectFieldProps<Value> extends Pick<
  OptionSheetProps<Value>,
  "options" | "isSearchable"
> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onClear?: () => void;
}

export const SelectField = <Value extends string | number | null>({
  label,
  value,
  onChange,
  onClear,
  options,
  isSearchable,
}: SelectFieldProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setIsOpen(true);
        }}
        onClear={onClear}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          isSearchable={isSearchable}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => {
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
};
