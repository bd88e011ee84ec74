import { MAX_PHOTO_EDGE_PX } from "@chalkline/common/schemas/limits";
import {
  MEDIA_VARIANTS,
  VARIANT_EDGES_PX,
} from "@chalkline/common/schemas/media";
import sharp, { type Sharp } from "sharp";
import { HttpError } from "../routes/errors";
import { getVariantKey } from "./mediaRows";
import type { MediaStore } from "./mediaStore";

const VARIANT_JPEG_QUALITY = 70;
const LOGO_EDGE_PX = 600;
const MAX_LOGO_INPUT_PIXELS = 50_000_000;

// Each image is processed once, so libvips' cache would only hold memory.
sharp.cache(false);

const rejectUnreadableImage = (): never => {
  throw new HttpError(
    422,
    "invalid_image",
    "The file is not a complete image of an accepted format",
  );
};

const shrinkImage = (image: Sharp, edgePx: number): Sharp =>
  image
    .autoOrient()
    .resize(edgePx, edgePx, { fit: "inside", withoutEnlargement: true });

/** Validates a photo, and stores it unchanged together with its variants. */
export const storePhotoFiles = async (
  mediaStore: MediaStore,
  storageKey: string,
  bytes: Buffer,
): Promise<void> => {
  const { format, width, height } = await sharp(bytes)
    .metadata()
    .catch(rejectUnreadableImage);
  if (format !== "jpeg") rejectUnreadableImage();
  const longEdge = Math.max(width, height);
  if (longEdge > MAX_PHOTO_EDGE_PX) {
    throw new HttpError(
      422,
      "invalid_image",
      `longEdge ${longEdge} exceeds MAX_PHOTO_EDGE_PX (${MAX_PHOTO_EDGE_PX})`,
    );
  }

  const variants = await Promise.all(
    MEDIA_VARIANTS.map(async (variant) => ({
      key: getVariantKey(storageKey, variant),
      content: await shrinkImage(sharp(bytes), VARIANT_EDGES_PX[variant])
        .jpeg({ quality: VARIANT_JPEG_QUALITY })
        .toBuffer()
        .catch(rejectUnreadableImage),
    })),
  );
  await Promise.all(
    [{ key: storageKey, content: bytes }, ...variants].map(({ key, content }) =>
      mediaStore.write(key, content),
    ),
  );
};

/** Converts a JPEG, PNG or WebP logo to a small PNG that PDFs can embed. */
export const convertLogo = async (bytes: Buffer): Promise<Buffer> => {
  const image = sharp(bytes, { limitInputPixels: MAX_LOGO_INPUT_PIXELS });
  const { format } = await image.metadata().catch(rejectUnreadableImage);
  if (!["jpeg", "png", "webp"].includes(format)) rejectUnreadableImage();
  return shrinkImage(image, LOGO_EDGE_PX)
    .png()
    .toBuffer()
    .catch(rejectUnreadableImage);
};
