import type { AppSession } from "@app/app/session";
import { getPendingPhotoPath } from "@app/storage/paths";
import { throwStorageError } from "@chalkline/common/client/errors";
import { readValuesByPrefix } from "@chalkline/common/client/keyValueStore";
import { buildDraftOperations } from "@chalkline/common/drafts/buildDraftOperations";
import {
  draftSchema,
  getDraftKey,
  getNewPhotos,
  hasDraftChanges,
  type Draft,
  type DraftPhoto,
} from "@chalkline/common/drafts/draft";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

/**
 * One account's unsaved work. Methods take the pristine draft with which an
 * editor opened; a draft is stored only while it differs from that.
 */
export interface DraftStore {
  /** By `getDraftKey`. */
  store: StoreApi<ReadonlyMap<string, Draft>>;
  load: () => Promise<void>;
  /** Subscribers see the change at once; the promise covers the write. */
  updateDraft: (
    pristineDraft: Draft,
    update: (draft: Draft) => Draft,
  ) => Promise<void>;
  /** Moves the draft's changes to the outbox. On failure the draft stays as it is. */
  submitDraft: (pristineDraft: Draft) => Promise<void>;
  discardDraft: (pristineDraft: Draft) => Promise<void>;
  discardNoteDrafts: (noteId: string) => Promise<void>;
}

export const createDraftStore = ({
  userId,
  device,
  client,
}: AppSession): DraftStore => {
  const { storage, files } = device;
  const keyPrefix = `draft/${userId}/`;
  const store = createStore<ReadonlyMap<string, Draft>>(() => new Map());
  const unwrittenKeys = new Set<string>();
  const writeLock = new Mutex();

  const getCurrentDraft = (pristineDraft: Draft): Draft =>
    store.getState().get(getDraftKey(pristineDraft)) ?? pristineDraft;

  /** Keystrokes that arrive during a write share the next one. */
  const writeDraft = (key: string): Promise<void> => {
    unwrittenKeys.add(key);
    return writeLock.runExclusive(async () => {
      if (!unwrittenKeys.delete(key)) return;
      const draft = store.getState().get(key);
      try {
        if (draft)
          await storage.setItem(keyPrefix + key, JSON.stringify(draft));
        else await storage.multiRemove([keyPrefix + key]);
      } catch (error) {
        // Otherwise the calls that shared this write would report success.
        unwrittenKeys.add(key);
        throwStorageError(error);
      }
    });
  };

  const setDraft = (key: string, draft: Draft | null): Promise<void> => {
    const drafts = new Map(store.getState());
    if (draft) drafts.set(key, draft);
    else drafts.delete(key);
    store.setState(drafts, true);
    return writeDraft(key);
  };

  /** A photo that the outbox holds too keeps its file. */
  const deletePhotoFiles = async (photos: DraftPhoto[]): Promise<void> => {
    const { records } = client.store.getState();
    const unsavedPhotos = photos.filter(
      ({ id }) => !records.get("notePhotos", id),
    );
    await Promise.all(
      unsavedPhotos.map(({ id }) =>
        files.deleteFile(getPendingPhotoPath(userId, id)),
      ),
    );
  };

  const discardDraft = async (pristineDraft: Draft): Promise<void> => {
    const draft = getCurrentDraft(pristineDraft);
    await setDraft(getDraftKey(draft), null);
    await deletePhotoFiles(getNewPhotos(draft));
  };

  return {
    store,
    load: async () => {
      const drafts = await readValuesByPrefix(
        storage,
        keyPrefix,
        draftSchema,
        device.reportError,
      );
      store.setState(
        new Map([
          ...drafts.map((draft) => [getDraftKey(draft), draft] as const),
          ...store.getState(),
        ]),
        true,
      );
    },
    updateDraft: async (pristineDraft, update) => {
      const previousDraft = getCurrentDraft(pristineDraft);
      const draft = update(previousDraft);
      const isWorthKeeping =
        hasDraftChanges(draft) ||
        draft.isAwaitingPhoto ||
        draft.isSeverityChosen !== pristineDraft.isSeverityChosen;
      await setDraft(getDraftKey(draft), isWorthKeeping ? draft : null);
      await deletePhotoFiles(
        getNewPhotos(previousDraft).filter(
          ({ id }) => !draft.content.photos.some((photo) => photo.id === id),
        ),
      );
    },
    submitDraft: async (pristineDraft) => {
      const draft = getCurrentDraft(pristineDraft);
      await client.saveNote({
        noteId: draft.noteId,
        operations: buildDraftOperations(
          draft,
          client.store.getState().records,
          device.getNow().toISOString(),
        ),
        photoFiles: getNewPhotos(draft).map(({ id }) => ({
          photoId: id,
          path: getPendingPhotoPath(userId, id),
        })),
      });
      // The note is saved by now, so a leftover draft must not read as a failure.
      setDraft(getDraftKey(draft), null).catch(device.reportError);
    },
    discardDraft,
    discardNoteDrafts: async (noteId) => {
      for (const draft of store.getState().values()) {
        if (draft.noteId === noteId) await discardDraft(draft);
      }
    },
  };
};
