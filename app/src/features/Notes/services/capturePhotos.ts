import type { AppSession } from "@app/app/session";
import { getPendingPhotoPath } from "@app/storage/paths";
import {
  RefusalError,
  throwStorageError,
} from "@chalkline/common/client/errors";
import {
  setDraftContent,
  type Draft,
  type DraftPhoto,
} from "@chalkline/common/drafts/draft";
import { getDownscaledSize } from "@chalkline/common/photos/size";
import { PHOTO_JPEG_QUALITY } from "@chalkline/common/schemas/limits";
import { v7 as createOrderedUuid } from "uuid";
import type { DraftStore } from "./draftStore";

/** Downscales a picked image, and moves it where the system never deletes it. */
const importPhoto = async (
  { device, userId }: AppSession,
  sourceUri: string,
  kind: DraftPhoto["kind"],
): Promise<DraftPhoto> => {
  const { uri, width, height } = await device.camera
    .convertToJpeg(sourceUri, getDownscaledSize, PHOTO_JPEG_QUALITY)
    .catch((error: unknown) => {
      throw new RefusalError({
        code: "photo_conversion_failed",
        message: `convertToJpeg failed: ${String(error)}`,
      });
    });
  const id = createOrderedUuid();
  await device.files
    .importFile(uri, getPendingPhotoPath(userId, id))
    .catch(throwStorageError);
  return {
    id,
    kind,
    width,
    height,
    capturedAt: device.getNow().toISOString(),
    caption: null,
    annotations: [],
  };
};

/**
 * Adds a picker's result to a draft. The draft is stored first, since Android
 * may end the app while the picker is open.
 *
 * @returns False when the permission was denied.
 */
export const capturePhotos = async (
  session: AppSession,
  drafts: DraftStore,
  pristineDraft: Draft,
  openPicker: () => Promise<string[] | "denied">,
): Promise<boolean> => {
  try {
    await drafts.updateDraft(pristineDraft, (draft) => ({
      ...draft,
      isAwaitingPhoto: true,
    }));
    const uris = await openPicker();
    if (uris === "denied") return false;
    for (const uri of uris) {
      const photo = await importPhoto(
        session,
        uri,
        pristineDraft.kind === "resolution" ? "repair" : "finding",
      );
      await drafts.updateDraft(pristineDraft, (draft) =>
        setDraftContent(draft, { photos: [...draft.content.photos, photo] }),
      );
    }
    return true;
  } finally {
    await drafts.updateDraft(pristineDraft, (draft) => ({
      ...draft,
      isAwaitingPhoto: false,
    }));
  }
};
