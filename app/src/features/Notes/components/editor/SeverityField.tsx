import { Section } from "@app/components/Section";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  SEVERITIES,
  type Severity,
} from "@chalkline/common/schemas/records/notes";
import { SEVERITY_COLORS } from "@chalkline/common/theme/colors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useNoteStyles } from "../../styles/useNoteStyles";

export const SeverityField = ({
  value,
  onChange,
}: {
  value: Severity;
  onChange: (severity: Severity) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const styles = useNoteStyles();
  const shared = useSharedStyles();
  return (
    <Section title={t("common.fields.severity")}>
      <View role="radiogroup" style={shared.row}>
        {SEVERITIES.map((severity) => {
          const { fill, text } = SEVERITY_COLORS[severity];
          const isSelected = severity === value;
          return (
            <TouchableRipple
              key={severity}
              borderless
              role="radio"
              aria-checked={isSelected}
              style={[
                styles.severityOption,
                { borderColor: fill },
                isSelected && { backgroundColor: fill },
              ]}
              onPress={() => {
                onChange(severity);
              }}
            >
              <Text
                variant="labelLarge"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={[styles.severityLabel, isSelected && { color: text }]}
              >
                {t(`common.severities.${severity}`)}
              </Text>
            </TouchableRipple>
          );
        })}
      </View>
    </Section>
  );
};
