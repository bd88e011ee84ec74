import type { Option } from "@app/components/OptionSheet";
import { getMemberName, isAssignable } from "@chalkline/common/rules/members";
import {
  flattenStageTree,
  formatStageLabel,
} from "@chalkline/common/rules/stageTree";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "./useReplica";

/** Returns "No stage", then the stage tree. */
export const useStageOptions = (): Option<string | null>[] => {
  const { t } = useTranslation();
  const stages = useCollection("stages");
  return useMemo(
    () => [
      { value: null, label: t("common.noStage") },
      ...flattenStageTree(stages).map(({ stage, path }) => ({
        value: stage.id,
        label: formatStageLabel(stage),
        ancestorLabels: path.slice(0, -1).map(formatStageLabel),
      })),
    ],
    [stages, t],
  );
};

/** Returns "Unassigned", then the members by name; a removed one only when `isKept` says so. */
export const useAssigneeOptions = (
  isKept: (userId: string) => boolean,
): Option<string | null>[] => {
  const { t } = useTranslation();
  const options = useCollection("memberships")
    .filter(
      (membership) => isAssignable(membership) || isKept(membership.userId),
    )
    .map((membership) => ({
      value: membership.userId,
      label: getMemberName(membership, t),
      description: isAssignable(membership)
        ? t(`common.roles.${membership.role}`)
        : t("common.formerMember"),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return [{ value: null, label: t("common.unassigned") }, ...options];
};
