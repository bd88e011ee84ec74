import type { StoreApi } from "zustand/vanilla";
import {
  createLibraryIndexer,
  type LibraryIndex,
} from "../search/libraryIndex";
import type { ReplicaState } from "./replicaView";

const indexStores = new WeakMap<
  StoreApi<ReplicaState>,
  StoreApi<LibraryIndex>
>();

/** Returns the search index of the active project's library: built on first use, then kept current. */
export const getLibraryIndexStore = (
  replicaStore: StoreApi<ReplicaState>,
): StoreApi<LibraryIndex> => {
  const existingStore = indexStores.get(replicaStore);
  if (existingStore) return existingStore;

  const { store, setItems } = createLibraryIndexer();
  let indexedItems = replicaStore.getState().records.getAll("libraryItems");
  setItems(indexedItems);
  replicaStore.subscribe(({ records }) => {
    const items = records.getAll("libraryItems");
    if (items === indexedItems) return;
    indexedItems = items;
    setItems(items);
  });
  indexStores.set(replicaStore, store);
  return store;
};
