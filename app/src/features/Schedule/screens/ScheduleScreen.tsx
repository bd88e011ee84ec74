import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { IconButton } from "@app/components/IconButton";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useCollection, useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  buildTimeline,
  listTopStageIds,
} from "@chalkline/common/schedule/timeline";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ImportButton } from "../components/ImportButton";
import { StageSheet, type StageEdit } from "../components/StageSheet";
import { Timeline } from "../components/Timeline";

const EmptySchedule = (): ReactNode => {
  const { t } = useTranslation();
  const isManager = canManageProject(useProject().actor);
  const isDownloading = useReplica(
    ({ loadState, isOnline }) => loadState !== "ready" && isOnline,
  );
  if (isDownloading) return <SkeletonList />;
  return (
    <EmptyState
      icon="calendar-month-outline"
      title={t("schedule.empty.title")}
      message={t(
        isManager ? "schedule.empty.forManager" : "schedule.empty.forMember",
      )}
    />
  );
};

export const ScheduleScreen = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const stages = useCollection("stages");
  const activities = useCollection("activities");
  const notes = useCollection("notes");
  const rows = useMemo(
    () => buildTimeline(stages, activities, notes),
    [stages, activities, notes],
  );
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [resetCount, setResetCount] = useState(0);
  const [stageEdit, setStageEdit] = useState<StageEdit | null>(null);
  const hasActivities = activities.length > 0;

  const resetTimeline = (newCollapsedIds: string[]): void => {
    setCollapsedIds(newCollapsedIds);
    setResetCount(resetCount + 1);
  };

  return (
    <Screen
      title={t("common.tabs.schedule")}
      subtitle={project.name}
      actions={
        hasActivities && (
          <>
            {stages.length > 0 && (
              <IconButton
                icon="unfold-less-horizontal"
                label={t("schedule.collapseAll")}
                onPress={() => {
                  resetTimeline(listTopStageIds(rows));
                }}
              />
            )}
            <Button
              mode="text"
              label={t("schedule.today")}
              onPress={() => {
                resetTimeline([]);
              }}
            />
          </>
        )
      }
      footer={
        canManageProject(actor) && (
          <View style={shared.wrappingRow}>
            <Button
              mode="outlined"
              label={t("schedule.stage.add")}
              style={shared.grow}
              onPress={() => {
                setStageEdit({ type: "add" });
              }}
            />
            <ImportButton />
          </View>
        )
      }
    >
      <SyncBanner />
      {rows.length === 0 ? (
        <EmptySchedule />
      ) : (
        <Timeline
          // The first import remounts the list too, so that it opens at today.
          key={hasActivities ? resetCount : "stagesOnly"}
          rows={rows}
          collapsedIds={collapsedIds}
          onToggleStage={(stageId) => {
            setCollapsedIds(toggleValue(collapsedIds, stageId));
          }}
          onEditStage={setStageEdit}
        />
      )}
      {stageEdit && (
        <StageSheet
          edit={stageEdit}
          onClose={() => {
            setStageEdit(null);
          }}
        />
      )}
    </Screen>
  );
};
