import type { Severity } from "@chalkline/common/schemas/records/notes";
import { SEVERITY_COLORS } from "@chalkline/common/theme/colors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

export const SeverityChip = ({
  severity,
}: {
  severity: Severity;
}): ReactNode => {
  const { t } = useTranslation();
  const styles = useContentStyles();
  const { fill, text } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.severityChip, { backgroundColor: fill }]}>
      <Text
        variant="labelMedium"
        style={[styles.severityText, { color: text }]}
      >
        {t(`common.severities.${severity}`)}
      </Text>
    </View>
  );
};
