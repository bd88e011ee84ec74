import { useState, type ReactNode } from "react";
import { LinkRow } from "./LinkRow";
import { OptionSheet, type Option } from "./OptionSheet";

interface SelectRowProps<Value> {
  title: string;
  icon: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting's row, which shows the chosen option and opens the others. */
export const SelectRow = <Value extends string | number>({
  title,
  icon,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => {
    setIsOpen(false);
  };
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onClose={closeSheet}
          onSelect={(selectedValue) => {
            closeSheet();
            if (selectedValue !== value) onChange(selectedValue);
          }}
        />
      )}
    </>
  );
};
