import { createSessionHook } from "@app/context/SessionContext";
import { getDraftKey, type Draft } from "@chalkline/common/drafts/draft";
import { describeError } from "@chalkline/common/translations/describeError";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { createDraftStore } from "../services/draftStore";

export const useDraftStore = createSessionHook(createDraftStore);

export type UpdateDraft = (update: (draft: Draft) => Draft) => void;

/** Returns the stored draft, or else the pristine one. Every update is stored. */
export const useDraft = (
  pristineDraft: Draft,
): {
  draft: Draft;
  updateDraft: UpdateDraft;
  storageErrorMessage: string | null;
} => {
  const { t } = useTranslation();
  const drafts = useDraftStore();
  const storedDraft = useStore(drafts.store, (state) =>
    state.get(getDraftKey(pristineDraft)),
  );
  const [storageErrorMessage, setStorageErrorMessage] = useState<string | null>(
    null,
  );

  const updateDraft: UpdateDraft = (update) => {
    drafts.updateDraft(pristineDraft, update).then(
      () => {
        setStorageErrorMessage(null);
      },
      (error: unknown) => {
        setStorageErrorMessage(describeError(error, t));
      },
    );
  };

  return {
    draft: storedDraft ?? pristineDraft,
    updateDraft,
    storageErrorMessage,
  };
};
