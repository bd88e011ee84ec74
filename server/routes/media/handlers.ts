import { pipeline } from "node:stream/promises";
import { canInspect } from "@chalkline/common/rules/permissions";
import { MEDIA_VARIANTS } from "@chalkline/common/schemas/media";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { listUserMemberships } from "../../database/readRecords";
import type { MediaRow } from "../../database/schema/media";
import { findMedia, getVariantKey } from "../../media/mediaRows";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { receiveFile } from "../multipart";
import { getIdParam, type Handlers } from "../request";
import { acceptUpload } from "./upload";

// Any other type, such as HTML or SVG, could run scripts on our origin.
const SAFE_MIME_TYPES = ["image/jpeg", "image/png", "application/pdf"];

const downloadQuerySchema = z.object({
  variant: z.enum(MEDIA_VARIANTS).optional(),
});

/** Media is authorized by its own project or organization, never by who cites it. */
const canReadMedia = async (
  database: Database,
  userId: string,
  row: MediaRow,
): Promise<boolean> => {
  const memberships = await listUserMemberships(database, userId);
  return memberships.some(
    ({ membership, organizationId }) =>
      membership.status === "active" &&
      organizationId === row.organizationId &&
      (row.projectId === null || row.projectId === membership.projectId) &&
      (row.kind !== "report" || canInspect(membership)),
  );
};

export const createMediaHandlers = (
  context: ServerContext,
): Handlers<"uploadMedia" | "downloadMedia"> => ({
  uploadMedia: async (request, response) => {
    response
      .status(201)
      .json(
        await receiveFile(request, (file) =>
          acceptUpload(context, getUserId(request), file),
        ),
      );
  },

  downloadMedia: async (request, response) => {
    const { database, mediaStore } = context;
    const mediaId = getIdParam(request);
    const { variant } = downloadQuerySchema.parse(request.query);
    const row = await findMedia(database, mediaId);
    if (!row)
      throw new HttpError(404, "not_found", `media ${mediaId} does not exist`);
    if (!(await canReadMedia(database, getUserId(request), row)))
      throw new HttpError(
        403,
        "forbidden",
        `The user may not read media ${mediaId}`,
      );

    const { stream, byteCount } = await mediaStore.openStream(
      getVariantKey(row.storageKey, row.kind === "photo" ? variant : undefined),
    );
    if (row.kind !== "photo" && row.kind !== "logo")
      response.attachment(row.fileName);
    response.set({
      "Content-Type": SAFE_MIME_TYPES.includes(row.mimeType)
        ? row.mimeType
        : "application/octet-stream",
      "Content-Length": String(byteCount),
      "Content-Security-Policy": "default-src 'none'; sandbox",
      // `no-transform` keeps Content-Length, from which clients show progress.
      "Cache-Control": `private, no-transform, ${row.kind === "photo" ? "max-age=3600" : "no-store"}`,
    });
    await pipeline(stream, response);
  },
});
