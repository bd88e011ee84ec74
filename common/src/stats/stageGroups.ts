import { flattenStageTree } from "../rules/stageTree";
import type { Note } from "../schemas/records/notes";
import type { Stage } from "../schemas/records/schedule";

export interface StageGroup {
  stage: Stage;
  /** The stage's ancestors from the top level down, then the stage itself. */
  path: Stage[];
  /** The notes of the stage and of all its descendants. */
  notes: Note[];
}

export interface StageStats {
  /** The stages that have notes, at every level, in WBS order. */
  groups: StageGroup[];
  withoutStage: Note[];
}

export const groupByStage = (
  notes: readonly Note[],
  stages: readonly Stage[],
): StageStats => {
  const groupsById = new Map<string | null, StageGroup>(
    flattenStageTree(stages).map((node) => [
      node.stage.id,
      { ...node, notes: [] },
    ]),
  );
  const withoutStage: Note[] = [];
  for (const note of notes) {
    const path = groupsById.get(note.stageId)?.path ?? [];
    if (path.length === 0) withoutStage.push(note);
    for (const { id } of path) groupsById.get(id)?.notes.push(note);
  }
  return {
    groups: [...groupsById.values()].filter((group) => group.notes.length > 0),
    withoutStage,
  };
};
