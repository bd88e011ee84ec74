import type { ReactNode } from "react";

interface SegmentedControlProps<Option> {
  label: string;
  options: Option[];
  onSelect: (option: Option) => void;
}

export const SegmentedControl = <
  Option extends { label: string; isSelected?: boolean },
>({
  label,
  options,
  onSelect,
}: SegmentedControlProps<Option>): ReactNode => (
  <div role="group" aria-label={label} className="segmented">
    {options.map((option) => (
      <button
        key={option.label}
        type="button"
        aria-pressed={option.isSelected}
        onClick={() => {
          onSelect(option);
        }}
      >
        {option.label}
      </button>
    ))}
  </div>
);
