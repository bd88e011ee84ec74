import { formatStageLabel } from "../rules/stageTree";
import { compareLargestFirst } from "../stats/groupNotes";
import type { StageGroup } from "../stats/stageGroups";
import type { Chart, ViewOption } from "./chart";
import { createChart, type ChartContext } from "./chartContext";
import type { ChartView } from "./chartView";
import { OTHER_STAGES_FILL, STAGE_FILLS } from "./series";
import {
  createSeveritySplit,
  createSplitRow,
  type NoteGroup,
  type Split,
} from "./splits";

const OTHER_STAGES_KEY = "other";

/** Returns `undefined`, the top level, also when the filter has left the drilled stage without notes. */
const findDrilledGroup = (
  { stats }: ChartContext,
  view: ChartView,
): StageGroup | undefined =>
  stats.byStage.groups.find(({ stage }) => stage.id === view.drill);

const hasSubStages = ({ stats }: ChartContext, stageId: string): boolean =>
  stats.byStage.groups.some(({ stage }) => stage.parentId === stageId);

/** Returns the children of `parent`, largest first, then the notes that are in none of them. */
const listLevelGroups = (
  { stats, t }: ChartContext,
  parent: StageGroup | undefined,
): NoteGroup[] => {
  const children = stats.byStage.groups
    .filter(({ stage }) => stage.parentId === (parent?.stage.id ?? null))
    .sort(compareLargestFirst)
    .map(({ stage, notes }) => ({
      key: stage.id,
      label: formatStageLabel(stage),
      notes,
      criteria: { stageIds: [stage.id] },
    }));
  if (!parent) {
    return [
      ...children,
      {
        key: "none",
        label: t("common.noStage"),
        notes: stats.byStage.withoutStage,
        criteria: { stageIds: [null] },
      },
    ];
  }
  const ownNotes = parent.notes.filter(
    ({ stageId }) => stageId === parent.stage.id,
  );
  if (ownNotes.length === 0) return children;
  return [
    ...children,
    {
      key: "own",
      label: t("stats.stages.own", { name: parent.stage.name }),
      notes: ownNotes,
    },
  ];
};

const listBreadcrumbs = (
  { t }: ChartContext,
  { path }: StageGroup,
): ViewOption[] => [
  { label: t("stats.stages.all"), changes: { drill: undefined } },
  ...path.map((stage) => ({
    label: formatStageLabel(stage),
    changes: { drill: stage.id },
    isSelected: stage === path.at(-1),
  })),
];

export const buildStageChart = (
  context: ChartContext,
  view: ChartView,
): Chart => {
  const { t } = context;
  const parent = findDrilledGroup(context, view);
  const split = createSeveritySplit(context);

  return createChart(context, {
    id: "stage",
    kind: "bars",
    categoryLabel: t("common.fields.stage"),
    series: split.series,
    breadcrumbs: parent ? listBreadcrumbs(context, parent) : [],
    rows: listLevelGroups(context, parent).map((group) => ({
      ...createSplitRow(context, group, split),
      drillDown: hasSubStages(context, group.key)
        ? {
            label: t("stats.stages.drillDown", { name: group.label }),
            changes: { drill: group.key },
          }
        : undefined,
    })),
  });
};

/** Splits by the largest stages of the first level at which the notes differ; "Other" takes the rest. */
export const createStageSplit = (context: ChartContext): Split => {
  const { stats, t } = context;
  const commonParent = stats.byStage.groups
    .filter(
      ({ stage, notes }) =>
        notes.length === stats.notes.length && hasSubStages(context, stage.id),
    )
    .at(-1);
  const groups = listLevelGroups(context, commonParent).sort(
    compareLargestFirst,
  );
  const series: Split["series"] = [];
  const keysByStageId = new Map<string | null, string>();
  let coveredCount = 0;
  for (const [index, { notes, ...group }] of groups.entries()) {
    const fill = STAGE_FILLS[index];
    if (!fill || notes.length === 0) break;
    series.push({ ...group, ...fill });
    for (const { stageId } of notes) keysByStageId.set(stageId, group.key);
    coveredCount += notes.length;
  }
  if (coveredCount < stats.notes.length)
    series.push({
      key: OTHER_STAGES_KEY,
      label: t("stats.stages.other"),
      ...OTHER_STAGES_FILL,
    });
  return {
    series,
    getSeriesKey: ({ stageId }) =>
      keysByStageId.get(stageId) ?? OTHER_STAGES_KEY,
  };
};
