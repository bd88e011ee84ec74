import { ListRow } from "@app/components/ListRow";
import { KIND_ICONS } from "@app/features/Library/components/kindIcons";
import { formatCitation } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

export const GuidanceRow = ({ item }: { item: LibraryItem }): ReactNode => {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={KIND_ICONS[item.kind]}
      title={formatCitation(item)}
      onPress={() => {
        navigation.navigate("LibraryItem", { itemId: item.id });
      }}
    />
  );
};
