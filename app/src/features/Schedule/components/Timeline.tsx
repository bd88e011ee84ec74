import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useToday } from "@app/hooks/useToday";
import {
  findTodayIndex,
  listVisibleRows,
  type TimelineRow,
} from "@chalkline/common/schedule/timeline";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { ActivityRow } from "./ActivityRow";
import { StageMenu } from "./StageMenu";
import { StageRow } from "./StageRow";
import type { StageEdit } from "./StageSheet";

interface TimelineProps {
  rows: TimelineRow[];
  collapsedIds: string[];
  onToggleStage: (stageId: string) => void;
  onEditStage: (edit: StageEdit) => void;
}

/** Opens at today each time it is mounted. */
export const Timeline = ({
  rows,
  collapsedIds,
  onToggleStage,
  onEditStage,
}: TimelineProps): ReactNode => {
  const today = useToday();
  const refresh = useAction(useSession().client.refresh);
  const visibleRows = useMemo(
    () => listVisibleRows(rows, collapsedIds),
    [rows, collapsedIds],
  );
  const [initialIndex] = useState(() => findTodayIndex(visibleRows, today));

  return (
    <FlashList
      testID="timeline"
      data={visibleRows}
      initialScrollIndex={initialIndex}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      renderItem={({ item: row }) =>
        row.type === "activity" ? (
          <ActivityRow row={row} today={today} />
        ) : (
          <StageRow
            row={row}
            isCollapsed={collapsedIds.includes(row.id)}
            onToggle={() => {
              onToggleStage(row.id);
            }}
            menu={
              <StageMenu key={row.id} stage={row.stage} onEdit={onEditStage} />
            }
          />
        )
      }
    />
  );
};
