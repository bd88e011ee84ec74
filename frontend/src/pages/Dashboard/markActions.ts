import type { Mark } from "@chalkline/common/charts/chart";
import { createContext, use } from "react";

export interface MarkActions {
  /** Filters the dashboard by the mark, or removes that filter if it is set. */
  toggleMark: (mark: Mark) => void;
  isSelected: (mark: Mark) => boolean;
  /** Opens the notes table on the mark's notes. */
  openMark: (mark: Mark) => void;
}

export const MarkActionsContext = createContext<MarkActions | null>(null);

export const useMarkActions = (): MarkActions => {
  const actions = use(MarkActionsContext);
  if (!actions)
    throw new Error("useMarkActions was called outside DashboardPage");
  return actions;
};
