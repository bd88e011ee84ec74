import { useProject } from "@app/context/ProjectContext";
import { createSessionHook } from "@app/context/SessionContext";
import { useReplica } from "@app/hooks/useReplica";
import { useDailyNow } from "@app/hooks/useToday";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import type { Note } from "@chalkline/common/schemas/records/notes";
import {
  filterNotes,
  type FilterContext,
} from "@chalkline/common/search/filterNotes";
import { useMemo } from "react";
import { createStore, useStore } from "zustand";

const EMPTY_FILTER: NoteFilter = {};

const useFilterStore = createSessionHook(() =>
  createStore<Partial<Record<string, NoteFilter>>>(() => ({})),
);

/** The active project's filter, shared by the Notes list, Stats and Report preview. */
export const useNoteFilter = (): [
  filter: NoteFilter,
  setFilter: (filter: NoteFilter) => void,
] => {
  const { project } = useProject();
  const store = useFilterStore();
  const filter = useStore(
    store,
    (filtersByProjectId) => filtersByProjectId[project.id] ?? EMPTY_FILTER,
  );
  return [
    filter,
    (newFilter) => {
      store.setState({ [project.id]: newFilter });
    },
  ];
};

export const useFilterContext = (): FilterContext => {
  const { project, actor } = useProject();
  const now = useDailyNow();
  const records = useReplica((state) => state.records);
  return useMemo(
    () => ({
      records,
      actor,
      timeZone: project.timeZone,
      now,
    }),
    [records, actor, project.timeZone, now],
  );
};

export const useFilteredNotes = (filter: NoteFilter): Note[] => {
  const context = useFilterContext();
  return useMemo(() => filterNotes(filter, context), [filter, context]);
};
