import {
  getMediaId,
  MEDIA_VARIANTS,
  type MediaVariant,
} from "@chalkline/common/schemas/media";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq } from "drizzle-orm";
import type { Database } from "../database/connection";
import { media, type MediaRow } from "../database/schema/media";
import { HttpError } from "../routes/errors";
import type { MediaStore } from "./mediaStore";

/** Returns the MediaStore key of the original, or of a photo's variant. */
export const getVariantKey = (
  storageKey: string,
  variant?: MediaVariant,
): string => (variant ? `${storageKey}.${variant}` : storageKey);

export const deleteMediaFiles = async (
  mediaStore: MediaStore,
  storageKey: string,
): Promise<void> => {
  await Promise.all(
    [undefined, ...MEDIA_VARIANTS].map((variant) =>
      mediaStore.delete(getVariantKey(storageKey, variant)),
    ),
  );
};

export const findMedia = async (
  database: Database,
  mediaId: string,
): Promise<MediaRow | undefined> => {
  const [row] = await database
    .select()
    .from(media)
    .where(eq(media.id, mediaId));
  return row;
};

/** Throws 422 unless `mediaUrl` names media of `kind` that `project` may cite. */
export const requireProjectMedia = async (
  database: Database,
  project: Project,
  mediaUrl: string,
  kind: MediaRow["kind"],
): Promise<MediaRow> => {
  const row = await findMedia(database, getMediaId(mediaUrl));
  const isInScope =
    row?.organizationId === project.organizationId &&
    (row.projectId === null || row.projectId === project.id);
  if (!isInScope || row.kind !== kind)
    throw new HttpError(
      422,
      "invalid_reference",
      `${mediaUrl} is not media of kind ${kind} in this project`,
    );
  return row;
};
