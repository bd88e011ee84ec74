import { toggleValue } from "@chalkline/common/search/toggleValue";
import { ChevronDown } from "lucide-react";
import { useState, type ReactNode } from "react";

const INDENT_PX = 16;

interface FilterMenuProps<Value> {
  label: string;
  options: { value: Value; label: string; depth?: number }[];
  values: Value[] | undefined;
  onChange: (values: Value[]) => void;
}

/** A button that opens a list of checkboxes. */
export const FilterMenu = <Value extends string | null>({
  label,
  options,
  values = [],
  onChange,
}: FilterMenuProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const [opensLeftward, setOpensLeftward] = useState(false);
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label);

  return (
    <div
      className="filter-menu"
      tabIndex={-1}
      onBlur={({ currentTarget, relatedTarget }) => {
        if (!currentTarget.contains(relatedTarget)) setIsOpen(false);
      }}
      onKeyDown={({ key }) => {
        if (key === "Escape") setIsOpen(false);
      }}
    >
      <button
        type="button"
        className={values.length > 0 ? "button selected" : "button"}
        aria-expanded={isOpen}
        onClick={({ currentTarget }) => {
          const { x, width } = currentTarget.getBoundingClientRect();
          setOpensLeftward(x + width / 2 > innerWidth / 2);
          setIsOpen(!isOpen);
        }}
      >
        <span className="truncated">
          {selectedLabels.length > 0
            ? `${label}: ${selectedLabels.join(", ")}`
            : label}
        </span>
        <ChevronDown />
      </button>
      {isOpen && (
        <div
          className="filter-options card"
          data-opens-leftward={opensLeftward}
          role="group"
          aria-label={label}
        >
          {options.map(({ value, label: optionLabel, depth = 0 }) => (
            <label key={value} style={{ marginLeft: depth * INDENT_PX }}>
              <input
                type="checkbox"
                checked={values.includes(value)}
                onChange={() => {
                  onChange(toggleValue(values, value));
                }}
              />
              {optionLabel}
            </label>
          ))}
        </div>
      )}
    </div>
  );
};
