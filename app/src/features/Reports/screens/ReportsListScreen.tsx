import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { Notice } from "@app/components/Notice";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { describeError } from "@chalkline/common/translations/describeError";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueuedReportCard, ReportCard } from "../components/ReportCard";
import { ReportProgressBar } from "../components/ReportProgressBar";
import { SavedReports } from "../components/SavedReports";
import { useReports } from "../hooks/useReports";
import { fetchReportFile, type ReportProgress } from "../services/reportFiles";

export const ReportsListScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const session = useSession();
  const { project } = useProject();
  const { reports, error, queuedEntries, refresh } = useReports();
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const refreshing = useAction(refresh);

  const opening = useAction(async (reportId: string) => {
    const path = await fetchReportFile(session, project, reportId, setProgress);
    setProgress(null);
    if (navigation.isFocused())
      await session.device.documents.openFile(path, PDF_MIME_TYPE);
  }, "toast");

  const emptyContent = error ? (
    <View style={shared.column}>
      <Notice tone="warning" message={describeError(error, t)}>
        <Button
          mode="text"
          label={t("common.retry")}
          onPress={refreshing.run}
        />
      </Notice>
      <SavedReports />
    </View>
  ) : (
    <EmptyState
      icon="file-document-outline"
      title={t("reports.list.empty")}
      message={t("reports.list.emptyHint")}
    />
  );

  return (
    <Screen
      title={t("reports.title")}
      subtitle={project.name}
      footer={
        <>
          {opening.isRunning && progress && <ReportProgressBar {...progress} />}
          <Button
            icon="file-document-plus-outline"
            label={t("reports.fromFilter")}
            onPress={() => {
              navigation.navigate("ReportPreview", undefined, { pop: true });
            }}
          />
        </>
      }
    >
      {reports || error ? (
        <FlashList
          data={reports}
          keyExtractor={({ id }) => id}
          contentContainerStyle={shared.padded}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={refreshing.isRunning}
          onRefresh={refreshing.run}
          ListHeaderComponent={
            <>
              {queuedEntries.map((entry) => (
                <QueuedReportCard key={entry.sequence} entry={entry} />
              ))}
            </>
          }
          ListEmptyComponent={
            error || queuedEntries.length === 0 ? emptyContent : null
          }
          renderItem={({ item }) => (
            <ReportCard
              report={item}
              onPress={() => {
                opening.run(item.id);
              }}
            />
          )}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
};
