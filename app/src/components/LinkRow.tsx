import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { Icon } from "react-native-paper";
import { ListRow, type ListRowProps } from "./ListRow";

/** A row that opens a screen or a sheet. */
export const LinkRow = (props: Omit<ListRowProps, "accessory">): ReactNode => {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      accessory={
        props.onPress && (
          <Icon source="chevron-right" size={24} color={colors.mutedText} />
        )
      }
    />
  );
};
