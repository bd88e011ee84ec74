import type { Option } from "@app/components/OptionSheet";
import { isAssignable } from "@chalkline/common/rules/members";
import {
  listAssigneeOptions,
  listStageOptions,
} from "@chalkline/common/search/filterOptions";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "./useReplica";

export const useStageOptions = (): Option<string | null>[] => {
  const { t } = useTranslation();
  const stages = useCollection("stages");
  return useMemo(() => listStageOptions(stages, t), [stages, t]);
};

/** Lists a removed member only when `isKept` says so. */
export const useAssigneeOptions = (
  isKept: (userId: string) => boolean,
): Option<string | null>[] => {
  const { t } = useTranslation();
  const memberships = useCollection("memberships").filter(
    (membership) => isAssignable(membership) || isKept(membership.userId),
  );
  return listAssigneeOptions(memberships, t);
};
