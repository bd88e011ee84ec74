import { z } from "zod";
import { idSchema } from "./fields";
import { recordsSchema } from "./records/collections";

const MEDIA_KINDS = ["photo", "attachment", "pdf", "logo"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_VARIANTS = ["thumbnail", "print"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const VARIANT_EDGES_PX: Record<MediaVariant, number> = {
  thumbnail: 320,
  print: 800,
};

export const uploadFieldsSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(MEDIA_KINDS),
  /** Overrides the file part's name, which native uploaders take from disk. */
  fileName: z.string().optional(),
});

/** `records` holds the NotePhoto whose `remoteUrl` the upload set. */
export const uploadResponseSchema = z.object({
  url: z.string(),
  records: recordsSchema,
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

const MEDIA_PATH_PREFIX = "/media/";

export const getMediaUrl = (mediaId: string): string =>
  MEDIA_PATH_PREFIX + mediaId;

export const getMediaId = (mediaUrl: string): string =>
  mediaUrl.slice(MEDIA_PATH_PREFIX.length);

export const mediaUrlSchema = z
  .string()
  .refine(
    (url) =>
      url.startsWith(MEDIA_PATH_PREFIX) &&
      idSchema.safeParse(getMediaId(url)).success,
    "Expected a path of the form /media/<id>",
  );
