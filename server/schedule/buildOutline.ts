import type { SkipReason } from "@chalkline/common/schemas/scheduleImport";
import { z } from "zod";

/** The trimmed text of a Task element's children; "" for a missing one. */
export type TaskFields = Record<
  | "UID"
  | "Name"
  | "Start"
  | "Finish"
  | "WBS"
  | "OutlineLevel"
  | "OutlineNumber"
  | "IsNull"
  | "Active"
  | "ExternalTask",
  string
>;

interface OutlineRow {
  externalUid: string;
  parentUid: string | null;
  name: string;
  /** The row's index in the file. */
  order: number;
}

export interface StageRow extends OutlineRow {
  code: string;
}

export interface ActivityRow extends OutlineRow {
  start: string;
  finish: string;
}

/** Each list is in document order, so a stage precedes its sub-stages. */
export interface Outline {
  stages: StageRow[];
  activities: ActivityRow[];
  skippedTasks: {
    externalUid: string | null;
    name: string;
    reason: SkipReason;
  }[];
}

interface TaskNode {
  task: TaskFields;
  level: number;
  parent: TaskNode | undefined;
  outlineNumber: string;
  childCount: number;
}

// xsd:boolean has two spellings of each value.
const isTrue = (text: string): boolean => text === "1" || text === "true";
const isFalse = (text: string): boolean => text === "0" || text === "false";

const parseLevel = ({ OutlineLevel }: TaskFields): number =>
  /^\d+$/.test(OutlineLevel) ? Number(OutlineLevel) : 1;

/** Returns the leading `YYYY-MM-DD`, or "" unless that is a calendar date. */
const parseDate = (text: string): string => {
  const date = text.slice(0, "YYYY-MM-DD".length);
  return z.regexes.date.test(date) ? date : "";
};

/** True for a blank row and for the project summary row. */
const isIgnored = (task: TaskFields): boolean =>
  isTrue(task.IsNull) || (task.UID === "0" && parseLevel(task) === 0);

/** A row's parent is the nearest earlier row with a smaller level. */
const linkParents = (tasks: TaskFields[]): TaskNode[] => {
  const topLevel = { childCount: 0 };
  const nodes: TaskNode[] = [];
  for (const task of tasks) {
    const level = parseLevel(task);
    let parent = nodes.at(-1);
    while (parent && parent.level >= level) parent = parent.parent;
    const position = ++(parent ?? topLevel).childCount;
    const outlineNumber = parent
      ? `${parent.outlineNumber}.${position}`
      : String(position);
    nodes.push({ task, level, parent, outlineNumber, childCount: 0 });
  }
  return nodes;
};

const findDateSkipReason = (
  start: string,
  finish: string,
): SkipReason | null => {
  if (!start || !finish) return "missing-date";
  return finish < start ? "finish-before-start" : null;
};

/** Turns rows with children into stages, and leaves into activities. */
export const buildOutline = (allTasks: TaskFields[]): Outline => {
  const tasks = allTasks.filter((task) => !isIgnored(task));
  // Exporters that don't support the flag write Active=0 on every row.
  const isActiveFlagUsed = tasks.some(({ Active }) => !isFalse(Active));
  const importedUids = new Set<string>();
  const nearestStageUids = new Map<TaskNode | undefined, string | null>();
  const outline: Outline = { stages: [], activities: [], skippedTasks: [] };

  const findRowSkipReason = (task: TaskFields): SkipReason | null => {
    if (isTrue(task.ExternalTask)) return "external-task";
    if (isActiveFlagUsed && isFalse(task.Active)) return "inactive";
    if (!task.UID) return "missing-uid";
    if (importedUids.has(task.UID)) return "duplicate-uid";
    return task.Name ? null : "missing-name";
  };

  for (const [order, node] of linkParents(tasks).entries()) {
    const { task } = node;
    const isStage = node.childCount > 0;
    const parentUid = nearestStageUids.get(node.parent) ?? null;
    const start = parseDate(task.Start);
    const finish = parseDate(task.Finish);
    const reason =
      findRowSkipReason(task) ??
      (isStage ? null : findDateSkipReason(start, finish));
    nearestStageUids.set(node, reason ? parentUid : task.UID);
    if (reason) {
      outline.skippedTasks.push({
        externalUid: task.UID || null,
        name: task.Name,
        reason,
      });
      continue;
    }

    importedUids.add(task.UID);
    const row = { externalUid: task.UID, parentUid, name: task.Name, order };
    if (isStage)
      outline.stages.push({
        ...row,
        code: task.WBS || task.OutlineNumber || node.outlineNumber,
      });
    else outline.activities.push({ ...row, start, finish });
  }
  return outline;
};
