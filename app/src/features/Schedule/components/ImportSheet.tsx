import { Button } from "@app/components/Button";
import { ListRow } from "@app/components/ListRow";
import { Notice } from "@app/components/Notice";
import { Sheet } from "@app/components/Sheet";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ScheduleImport } from "@chalkline/common/client/scheduleImport";
import {
  describeImport,
  type ImportSection,
} from "@chalkline/common/format/schedule";
import type { ImportOutcome } from "@chalkline/common/schemas/scheduleImport";
import { describeError } from "@chalkline/common/translations/describeError";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, Icon, Text } from "react-native-paper";
import { useStore } from "zustand";
import { useScheduleStyles } from "../styles/useScheduleStyles";

const OUTCOME_ICONS: Record<ImportOutcome, string> = {
  added: "plus-circle-outline",
  updated: "update",
  skipped: "debug-step-over",
  removed: "minus-circle-outline",
};

const SummarySection = ({
  section: { outcome, heading, hint, lines, startsExpanded },
}: {
  section: ImportSection;
}): ReactNode => {
  const styles = useScheduleStyles();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const hasLines = lines.length > 0;
  return (
    <View>
      <ListRow
        icon={OUTCOME_ICONS[outcome]}
        title={heading}
        description={hint}
        style={styles.summaryRow}
        accessory={
          hasLines && (
            <Icon
              source={isExpanded ? "chevron-up" : "chevron-down"}
              size={24}
            />
          )
        }
        onPress={
          hasLines
            ? () => {
                setIsExpanded(!isExpanded);
              }
            : undefined
        }
      />
      {isExpanded && (
        <View style={styles.summaryLines}>
          {lines.map((line, index) => (
            <Text key={index} variant="bodyMedium">
              {line}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
};

interface ImportSheetProps {
  scheduleImport: ScheduleImport;
  onPickAnother: () => void;
  onClose: () => void;
}

/** Shows the dry run, and imports once the manager confirms. */
export const ImportSheet = ({
  scheduleImport: { fileName, store, runStep },
  onPickAnother,
  onClose,
}: ImportSheetProps): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { summary, isUploading, error, refusalCode } = useStore(store);
  const isChecking = isUploading && summary === null;
  const isImporting = isUploading && summary !== null;

  const mainButton = refusalCode ? (
    <Button
      label={t("schedule.import.chooseAnother")}
      onPress={onPickAnother}
    />
  ) : (
    <Button
      label={t(error ? "common.retry" : "schedule.import.confirm")}
      isLoading={isUploading}
      onPress={runStep}
    />
  );

  return (
    <Sheet
      title={t("schedule.import.title")}
      onClose={() => {
        // Closing would delete the file during its upload, and hide the failure.
        if (!isImporting) onClose();
      }}
      footer={!isChecking && mainButton}
    >
      <Text variant="bodyMedium" style={shared.mutedText}>
        {fileName}
      </Text>
      {isChecking && (
        <View style={shared.row}>
          <ActivityIndicator />
          <Text variant="bodyLarge">{t("schedule.import.checking")}</Text>
        </View>
      )}
      <Notice tone="error" message={error ? describeError(error, t) : null} />
      {refusalCode === "not_a_schedule" && (
        <Text variant="bodyLarge">{t("schedule.import.formatHint")}</Text>
      )}
      {summary && (
        <View>
          {describeImport(summary, t).map((section) => (
            <SummarySection key={section.outcome} section={section} />
          ))}
        </View>
      )}
      {summary && (
        <Text variant="bodyMedium" style={shared.mutedText}>
          {t("schedule.import.unconfirmed")}
        </Text>
      )}
    </Sheet>
  );
};
