import { IconButton } from "@app/components/IconButton";
import { ListRow, type ListRowProps } from "@app/components/ListRow";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLibraryStyles } from "../styles/useLibraryStyles";

export const RemovableRow = ({
  onRemove,
  ...rowProps
}: ListRowProps & { onRemove: () => void }): ReactNode => {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  return (
    <View style={styles.rowWithButton}>
      <View style={shared.fill}>
        <ListRow {...rowProps} style={styles.rowBeforeButton} />
      </View>
      <IconButton
        icon="close"
        label={t("library.editor.removeEntry", { name: rowProps.title })}
        onPress={onRemove}
      />
    </View>
  );
};
