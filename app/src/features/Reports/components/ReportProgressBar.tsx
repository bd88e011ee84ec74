import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";
import type { ReportProgress } from "../services/reportFiles";
import { useReportStyles } from "../styles/useReportStyles";

export const ReportProgressBar = ({
  step,
  fraction,
}: ReportProgress): ReactNode => {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const shared = useSharedStyles();
  return (
    <View style={shared.tightColumn}>
      <Text variant="bodyMedium" aria-live="polite">
        {t(`reports.progress.${step}`)}
      </Text>
      <View>
        <ProgressBar
          indeterminate={fraction === undefined}
          progress={fraction}
          style={styles.progressBar}
        />
      </View>
    </View>
  );
};
