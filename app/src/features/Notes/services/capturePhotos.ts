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
 * @throws The error of the first image that failed, once the others are added.
 */
export const capturePhotos = async (
  session: AppSession,
  drafts: DraftStore,
  pristineDraft: Draft,
  openPicker: () => Promise<string[] | "denied">,
): Promise<boolean> => {
  const kind = pristineDraft.kind === "resolution" ? "repair" : "finding";
  const addPhoto = async (uri: string): Promise<void> => {
    const photo = await importPhoto(session, uri, kind);
    await drafts.updateDraft(pristineDraft, (draft) =>
      setDraftContent(draft, { photos: [...draft.content.photos, photo] }),
    );
  };

  try {
    await drafts.updateDraft(pristineDraft, (draft) => ({
      ...draft,
      isAwaitingPhoto: true,
    }));
    const uris = await openPicker();
    if (uris === "denied") return false;
    const errors: unknown[] = [];
    for (const uri of uris)
      await addPhoto(uri).catch((error: unknown) => errors.push(error));
    if (errors.length > 0) throw errors[0];
    return true;
  } finally {
    await drafts.updateDraft(pristineDraft, (draft) => ({
      ...draft,
      isAwaitingPhoto: false,
    }));
  }
};
