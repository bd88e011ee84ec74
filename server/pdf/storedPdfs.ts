import { randomUUID } from "node:crypto";
import type { BlockDocument } from "@chalkline/common/documents/blocks";
import {
  listNamedUserIds,
  replaceUserName,
} from "@chalkline/common/documents/userNames";
import { getMediaId, getMediaUrl } from "@chalkline/common/schemas/media";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { arrayContains, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { pdfDocuments } from "../database/schema/documents";
import { media } from "../database/schema/media";
import { runTransaction } from "../database/transaction";
import { renderPdf, type PdfServices } from "./renderPdf";

interface PdfDetails {
  project: Project;
  kind: "pdf" | "report";
  fileName: string;
  createdBy: string;
}

/** Renders `document`, stores the PDF as media together with its blocks, and returns its URL. */
export const storePdf = async (
  context: ServerContext,
  document: BlockDocument,
  { project, ...details }: PdfDetails,
): Promise<string> => {
  const mediaId = randomUUID();
  const file = await renderPdf(context, document);
  await runTransaction(context.database, async (transaction) => {
    await transaction.insert(media).values({
      ...file,
      ...details,
      id: mediaId,
      organizationId: project.organizationId,
      projectId: project.id,
      mimeType: "application/pdf",
      createdAt: context.getNow(),
    });
    await transaction
      .insert(pdfDocuments)
      .values({ mediaId, document, userIds: listNamedUserIds(document) });
  }).catch(async (error: unknown) => {
    await context.mediaStore.delete(file.storageKey);
    throw error;
  });
  return getMediaUrl(mediaId);
};

export const readStoredPdf = async (
  { database, mediaStore }: PdfServices,
  pdfUrl: string,
): Promise<{ bytes: Buffer; document: BlockDocument }> => {
  const [row] = await database
    .select({ storageKey: media.storageKey, document: pdfDocuments.document })
    .from(media)
    .innerJoin(pdfDocuments, eq(pdfDocuments.mediaId, media.id))
    .where(eq(media.id, getMediaId(pdfUrl)));
  if (!row) throw new Error(`pdfUrl ${pdfUrl} is not a stored PDF`);
  return {
    bytes: await mediaStore.read(row.storageKey),
    document: row.document,
  };
};

/** Deletes a stored PDF's row, blocks and file. */
export const deletePdf = async (
  { database, mediaStore }: PdfServices,
  pdfUrl: string,
): Promise<void> => {
  const [row] = await database
    .delete(media)
    .where(eq(media.id, getMediaId(pdfUrl)))
    .returning();
  if (row) await mediaStore.delete(row.storageKey);
};

/** Returns `false` when no PDF names the user. */
const anonymizeNextPdf = (
  services: PdfServices,
  userId: string,
): Promise<boolean> =>
  runTransaction(services.database, async (transaction) => {
    // The lock keeps two users' deletions from restoring each other's names.
    const [row] = await transaction
      .select({
        mediaId: media.id,
        storageKey: media.storageKey,
        document: pdfDocuments.document,
      })
      .from(pdfDocuments)
      .innerJoin(media, eq(media.id, pdfDocuments.mediaId))
      .where(arrayContains(pdfDocuments.userIds, [userId]))
      .limit(1)
      .for("no key update");
    if (!row) return false;

    const { mediaId, document } = row;
    replaceUserName(
      document,
      userId,
      getTranslator(document.language)("common.formerMember"),
    );
    await transaction
      .update(media)
      .set(await renderPdf(services, document))
      .where(eq(media.id, mediaId));
    await transaction
      .update(pdfDocuments)
      .set({ document, userIds: listNamedUserIds(document) })
      .where(eq(pdfDocuments.mediaId, mediaId));
    // Before the commit: after a failure, the row still tells the retry which file remains.
    await services.mediaStore.delete(row.storageKey);
    return true;
  });

/** Renders each stored PDF that names the user again, with "Former member", under its URL. */
export const removeUserFromPdfs = async (
  services: PdfServices,
  userId: string,
): Promise<void> => {
  let hasMore = true;
  while (hasMore) hasMore = await anonymizeNextPdf(services, userId);
};
