import type {
  AutosaveState,
  ReportAutosave,
} from "@chalkline/common/client/reportAutosave";
import { createContext, use } from "react";
import { useStore } from "zustand";

export const AutosaveContext = createContext<ReportAutosave | null>(null);

export const useAutosave = (): ReportAutosave => {
  const autosave = use(AutosaveContext);
  if (!autosave)
    throw new Error("useAutosave was called outside AutosaveContext");
  return autosave;
};

export const useAutosaveState = <Value>(
  select: (state: AutosaveState) => Value,
): Value => useStore(useAutosave().store, select);
