import type { TFunction } from "i18next";
import { getMemberName, isAssignable } from "../rules/members";
import { flattenStageTree, formatStageLabel } from "../rules/stageTree";
import type { NoteLink } from "../schemas/records/library";
import type { Membership } from "../schemas/records/projects";
import type { Stage } from "../schemas/records/schedule";

/** One choice of a picker or filter. */
export interface FilterOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** For a tree: the labels above this option. They indent it, and a search covers them. */
  ancestorLabels?: string[];
}

const compareLabels = (
  a: FilterOption<unknown>,
  b: FilterOption<unknown>,
): number => a.label.localeCompare(b.label);

/** Returns "No stage", then the stage tree. */
export const listStageOptions = (
  stages: readonly Stage[],
  t: TFunction,
): FilterOption<string | null>[] => [
  { value: null, label: t("common.noStage") },
  ...flattenStageTree(stages).map(({ stage, path }) => ({
    value: stage.id,
    label: formatStageLabel(stage),
    ancestorLabels: path.slice(0, -1).map(formatStageLabel),
  })),
];

/** Returns "Unassigned", then the members by name. */
export const listAssigneeOptions = (
  memberships: readonly Membership[],
  t: TFunction,
): FilterOption<string | null>[] => [
  { value: null, label: t("common.unassigned") },
  ...memberships
    .map((membership) => ({
      value: membership.userId,
      label: getMemberName(membership, t),
      description: isAssignable(membership)
        ? t(`common.roles.${membership.role}`)
        : t("common.formerMember"),
    }))
    .sort(compareLabels),
];

/** Returns the library items that notes cite, deleted ones included. */
export const listCitedItemOptions = (
  links: readonly NoteLink[],
): FilterOption<string>[] =>
  [...new Map(links.map((link) => [link.libraryItemId, link])).values()]
    .map(({ libraryItemId, title, code }) => ({
      value: libraryItemId,
      label: title,
      description: code ?? undefined,
    }))
    .sort(compareLabels);
