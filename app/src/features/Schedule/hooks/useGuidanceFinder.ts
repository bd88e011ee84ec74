import { useReplica } from "@app/hooks/useReplica";
import { createGuidanceFinder } from "@chalkline/common/schedule/guidance";
import { useMemo } from "react";

export const useGuidanceFinder = (): ReturnType<
  typeof createGuidanceFinder
> => {
  const records = useReplica((state) => state.records);
  return useMemo(() => createGuidanceFinder(records), [records]);
};
