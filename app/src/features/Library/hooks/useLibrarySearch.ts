import { useSession } from "@app/context/SessionContext";
import { useReplica } from "@app/hooks/useReplica";
import { getLibraryIndexStore } from "@chalkline/common/client/libraryIndexStore";
import {
  searchLibrary,
  type LibrarySearchResult,
} from "@chalkline/common/search/searchLibrary";
import { useMemo } from "react";
import { useStore } from "zustand";

/** `isLoading` is true while more items may still appear for the same query. */
export const useLibrarySearch = (
  query: string,
): { search: LibrarySearchResult; isLoading: boolean } => {
  const index = useStore(getLibraryIndexStore(useSession().client.store));
  const isPulling = useReplica(
    ({ loadState, isOnline }) => loadState !== "ready" && isOnline,
  );
  const search = useMemo(() => searchLibrary(index, query), [index, query]);
  return { search, isLoading: isPulling || index.phase !== "complete" };
};
