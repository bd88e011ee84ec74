import { subDays } from "date-fns/subDays";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { media } from "../database/schema/media";
import { deleteMediaFiles } from "../media/mediaRows";
import { startJobWorker } from "./jobQueue";

// A phone may upload a file, and cite it only after weeks without a connection.
const GRACE_DAYS = 30;

const MEDIA_CLEANUP_JOB = {
  name: "delete-unused-media",
  schema: z.object({}),
  schedule: "43 3 * * *",
};

/** A deleted library item can be restored, and a stored PDF rendered again, so both keep their media. */
const deleteUnusedMedia = async (
  { database, mediaStore }: ServerContext,
  cutoff: Date,
): Promise<void> => {
  const { rows } = await database.execute<{ storage_key: string }>(sql`
    with used (url) as materialized (
      select data->>'remoteUrl' from records
        where collection = 'notePhotos'
          and (data->>'deletedAt' is null or (data->>'deletedAt')::timestamptz > ${cutoff})
      union all select data->>'fileUrl' from records where collection = 'libraryItems'
      union all select data->>'logoUrl' from records where collection = 'projects'
      union all select pdf->>'url' from forwards
      union all select pdf_url from messages
      union all select '/media/' || pdf_media_id from reports where deleted_at is null
      union all select document #>> '{header,logoUrl}' from pdf_documents
      union all select jsonb_path_query(document, 'strict $.**.url') #>> '{}' from pdf_documents
    )
    delete from media
    where created_at < ${cutoff} and not exists (select from used where url = '/media/' || media.id)
    returning storage_key`);
  for (const row of rows) await deleteMediaFiles(mediaStore, row.storage_key);
};

/**
 * Deletes what a crash left between writing a file and inserting its row. A
 * file older than every row stays, so that a server started on the wrong
 * database cannot empty the directory.
 */
const deleteFilesWithoutRow = async (
  { database, mediaStore }: ServerContext,
  cutoff: Date,
): Promise<void> => {
  const rows = await database
    .select({ storageKey: media.storageKey, createdAt: media.createdAt })
    .from(media)
    .orderBy(media.createdAt);
  const firstUploadTime = rows[0]?.createdAt ?? cutoff;
  const storageKeys = new Set(rows.map(({ storageKey }) => storageKey));

  for (const key of await mediaStore.listKeys()) {
    if (storageKeys.has(key.replace(/\..*/, ""))) continue;
    const modifiedAt = await mediaStore.getModificationTime(key);
    if (modifiedAt > firstUploadTime && modifiedAt < cutoff)
      await mediaStore.delete(key);
  }
};

export const startMediaCleanupWorker = (
  context: ServerContext,
): Promise<void> =>
  startJobWorker(context, MEDIA_CLEANUP_JOB, async () => {
    const cutoff = subDays(context.getNow(), GRACE_DAYS);
    await deleteUnusedMedia(context, cutoff);
    await deleteFilesWithoutRow(context, cutoff);
  });
