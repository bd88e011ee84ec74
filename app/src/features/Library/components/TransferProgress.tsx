import type { ReactNode } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useLibraryStyles } from "../styles/useLibraryStyles";

/** Renders nothing while `fraction` is `null`. */
export const TransferProgress = ({
  fraction,
}: {
  fraction: number | null;
}): ReactNode => {
  const styles = useLibraryStyles();
  return (
    fraction !== null && (
      <View style={styles.progressTrack}>
        <ProgressBar progress={fraction} />
      </View>
    )
  );
};
