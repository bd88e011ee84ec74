import { Chip } from "@app/components/Chip";
import { ListRow } from "@app/components/ListRow";
import { Sheet } from "@app/components/Sheet";
import type { ChartControl, ChartProps } from "@chalkline/common/charts/chart";
import { useState, type ReactNode } from "react";

interface ControlChipProps extends Pick<ChartProps, "onViewChange"> {
  control: ChartControl;
}

/** Shows a control's current option, and opens a sheet of all its options. */
export const ControlChip = ({
  control,
  onViewChange,
}: ControlChipProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = control.options.find(({ isSelected }) => isSelected);
  return (
    <>
      <Chip
        icon="menu-down"
        label={(selectedOption ?? control).label}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={control.label}
          layout="rows"
          onClose={() => {
            setIsOpen(false);
          }}
        >
          {control.options.map(({ label, changes, isSelected }) => (
            <ListRow
              key={label}
              title={label}
              isSelected={isSelected}
              onPress={() => {
                setIsOpen(false);
                onViewChange(changes);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};
