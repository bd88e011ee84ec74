import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { NoteFilterButton } from "@app/features/Notes/components/filters/NoteFilterButton";
import { useNoteFilter } from "@app/features/Notes/hooks/useNoteFilter";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useReplica } from "@app/hooks/useReplica";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatsCharts } from "../components/StatsCharts";
import { StatsFilterBar } from "../components/StatsFilterBar";

export const StatsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { project } = useProject();
  const [listFilter, setFilter] = useNoteFilter();
  const filter = useMemo(
    () => ({ ...listFilter, isVoided: undefined }),
    [listFilter],
  );
  // `null` in the first render, so that the screen opens before the charts are computed.
  const chartFilter = useDeferredValue(filter, null);
  const isDownloading = useReplica(
    ({ loadState, isOnline }) => loadState !== "ready" && isOnline,
  );

  return (
    <Screen
      title={t("stats.title")}
      subtitle={project.name}
      actions={<NoteFilterButton filter={filter} onChange={setFilter} />}
    >
      <SyncBanner />
      <StatsFilterBar filter={filter} onChange={setFilter} />
      {chartFilter && !isDownloading ? (
        <StatsCharts filter={chartFilter} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
};
