import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useLibraryStyles } from "../styles/useLibraryStyles";

/** One line of filter chips, which scrolls sideways. */
export const ChipBar = ({ children }: PropsWithChildren): ReactNode => {
  const styles = useLibraryStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={styles.filtersContent}
    >
      {children}
    </ScrollView>
  );
};
