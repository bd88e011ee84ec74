import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

interface MenuButtonProps {
  /** The sheet's title. */
  title: string;
  /** `false` stands for an item that this user may not use. */
  items: (ListRowProps | false)[];
  label?: string;
  icon?: string;
}

/** A "⋮" button whose actions open in a sheet, within reach of the thumb. */
export const MenuButton = ({
  title,
  items,
  label,
  icon = "dots-vertical",
}: MenuButtonProps): ReactNode => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;

  return (
    <>
      <IconButton
        icon={icon}
        label={label ?? t("common.moreActions")}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={title}
          layout="rows"
          onClose={() => {
            setIsOpen(false);
          }}
        >
          {visibleItems.map((item) => (
            <ListRow
              key={item.title}
              {...item}
              onPress={() => {
                setIsOpen(false);
                item.onPress?.();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};
