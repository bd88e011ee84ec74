import type { Stage } from "../schemas/records/schedule";

export interface StageNode {
  stage: Stage;
  /** The stage's ancestors from the top level down, then the stage itself. */
  path: Stage[];
}

/** Returns the stages in WBS order: each stage, then its descendants. */
export const flattenStageTree = (stages: readonly Stage[]): StageNode[] => {
  const childrenByParentId = new Map<string | null, Stage[]>();
  for (const stage of [...stages].sort((a, b) => a.order - b.order)) {
    const siblings = childrenByParentId.get(stage.parentId) ?? [];
    siblings.push(stage);
    childrenByParentId.set(stage.parentId, siblings);
  }

  const listDescendants = (
    parentId: string | null,
    ancestors: Stage[],
  ): StageNode[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap((stage) => {
      const path = [...ancestors, stage];
      return [{ stage, path }, ...listDescendants(stage.id, path)];
    });

  return listDescendants(null, []);
};

/** Returns `rootIds` together with the ids of all their descendants. */
export const getSubtreeIds = (
  stages: readonly Stage[],
  rootIds: readonly string[],
): Set<string> =>
  new Set(
    flattenStageTree(stages)
      .filter(({ path }) => path.some(({ id }) => rootIds.includes(id)))
      .map(({ stage }) => stage.id),
  );

export const formatStageLabel = ({ code, name }: Stage): string =>
  code ? `${code} ${name}` : name;
