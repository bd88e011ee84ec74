import { Card } from "@app/components/Card";
import { IconLabel } from "@app/components/IconLabel";
import { useProject } from "@app/context/ProjectContext";
import { SyncBadge } from "@app/features/Sync/components/SyncBadge";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDate, getDateInZone } from "@chalkline/common/format/dates";
import { describeFilter } from "@chalkline/common/format/filter";
import { formatUserName } from "@chalkline/common/format/notes";
import {
  formatReportLabel,
  formatReportTitle,
} from "@chalkline/common/format/reports";
import { getReportStatus } from "@chalkline/common/rules/reports";
import type { ReportSummary } from "@chalkline/common/schemas/reports";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { ReportEntry } from "../hooks/useReports";

const STATUS_ICONS = {
  shared: "share-variant-outline",
  draft: "monitor-edit",
  issued: "lock-check-outline",
};

interface CardLayoutProps
  extends PropsWithChildren, Pick<ReportSummary, "filter" | "noteCount"> {
  caption: string;
  title: string;
  onPress: () => void;
}

const CardLayout = ({
  caption,
  title,
  filter,
  noteCount,
  onPress,
  children,
}: CardLayoutProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const shared = useSharedStyles();
  const filterText = useReplica(({ records }) =>
    describeFilter(filter, records, language),
  );
  return (
    <Card style={shared.listItem} onPress={onPress}>
      <View style={shared.tightColumn}>
        <Text variant="bodySmall" style={shared.mutedText}>
          {caption}
        </Text>
        <Text variant="titleMedium" numberOfLines={3}>
          {title}
        </Text>
        <IconLabel icon="filter-variant" label={filterText} />
        <View style={shared.wrappingRow}>
          <IconLabel
            icon="clipboard-text-outline"
            label={t("notes.list.count", { count: noteCount })}
          />
          {children}
        </View>
      </View>
    </Card>
  );
};

export const ReportCard = ({
  report,
  onPress,
}: {
  report: ReportSummary;
  onPress: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { project } = useProject();
  const authorName = useReplica(({ records }) =>
    formatUserName(records, report.createdBy, t),
  );
  const date = formatDate(
    getDateInZone(report.issuedAt ?? report.createdAt, project.timeZone),
    language,
  );
  const status = getReportStatus(report);
  return (
    <CardLayout
      caption={[
        formatReportLabel(report.reportNumber, t),
        date,
        authorName,
      ].join(" · ")}
      title={formatReportTitle(report, t)}
      filter={report.filter}
      noteCount={report.noteCount}
      onPress={onPress}
    >
      <IconLabel
        icon={STATUS_ICONS[status]}
        label={t(`reports.statuses.${status}`)}
        color={status === "issued" ? colors.success : undefined}
      />
    </CardLayout>
  );
};

/** A report that is still in the outbox, which a tap opens. */
export const QueuedReportCard = ({
  entry: { title, request, failure },
}: {
  entry: ReportEntry;
}): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardLayout
      caption={t(
        failure ? "reports.labelWithoutNumber" : "reports.list.queued",
      )}
      title={title}
      filter={request.filter}
      noteCount={request.noteIds.length}
      onPress={() => {
        navigation.navigate("Outbox");
      }}
    >
      <SyncBadge state={failure ? "failed" : "pending"} />
    </CardLayout>
  );
};
