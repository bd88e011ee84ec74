import { buildNoteDocument } from "@chalkline/common/documents/buildNoteDocument";
import {
  getForwardRefusal,
  hashNoteContent,
} from "@chalkline/common/forward/rules";
import type { FailureReason } from "@chalkline/common/schemas/records/dispatches";
import type { ServerContext } from "../context";
import type { ForwardPdf, ForwardRow } from "../database/schema/forwards";
import { deletePdf, storePdf } from "../pdf/storedPdfs";
import { enqueueJob } from "../queue/jobQueue";
import { findForward, listDispatches, writeForward } from "./forwardRows";
import { PREPARE_FORWARD_JOB } from "./jobs";
import { getPdfFileName, loadNoteSource, type NoteSource } from "./noteSource";
import { isQueued, markFailed, releaseDispatches } from "./transitions";

const PHOTO_POLL_INTERVAL_SECONDS = 1;

const failForward = (
  context: ServerContext,
  forward: ForwardRow,
  reason: FailureReason,
): Promise<void> =>
  writeForward(context.database, forward, (writer) =>
    markFailed(context, writer, writer.dispatches.filter(isQueued), reason),
  );

const countAwaitedPhotos = (
  { noteId, awaitedPhotoIds }: ForwardRow,
  { records }: NoteSource,
): number =>
  records
    .getByNote("notePhotos", noteId)
    .filter(({ id, remoteUrl }) => !remoteUrl && awaitedPhotoIds.includes(id))
    .length;

/** Schedules the next check, or fails the dispatches once the deadline has passed. */
const waitForPhotos = (
  context: ServerContext,
  forward: ForwardRow,
  source: NoteSource,
): Promise<void> =>
  writeForward(context.database, forward, async (writer) => {
    // Counted again under the lock, since "Send now" may have come in between.
    const awaitedPhotoCount = countAwaitedPhotos(writer.forward, source);
    const queued = writer.dispatches.filter(isQueued);
    if (
      awaitedPhotoCount > 0 &&
      context.getNow() >= writer.forward.photoDeadline
    ) {
      await markFailed(context, writer, queued, "photos_missing");
      return;
    }
    await writer.updateDispatches(
      queued.filter(
        (dispatch) => dispatch.awaitedPhotoCount !== awaitedPhotoCount,
      ),
      { awaitedPhotoCount },
    );
    await enqueueJob(
      context,
      writer.transaction,
      PREPARE_FORWARD_JOB,
      { forwardId: forward.id },
      { startAfter: PHOTO_POLL_INTERVAL_SECONDS },
    );
  });

const createPdf = async (
  context: ServerContext,
  { senderId }: ForwardRow,
  source: NoteSource,
): Promise<ForwardPdf> => {
  const { project, note, records, t } = source;
  const fileName = getPdfFileName(source);
  const document = buildNoteDocument(source, note, context.getNow());
  return {
    url: await storePdf(context, document, {
      project,
      kind: "pdf",
      fileName,
      createdBy: senderId,
    }),
    fileName,
    contentHash: hashNoteContent(records, note),
    emailSubject: `[${t(`common.severities.${note.severity}`)}] ${project.name} #${String(note.noteNumber)}: ${note.title}`,
  };
};

const renderAndRelease = async (
  context: ServerContext,
  forward: ForwardRow,
  source: NoteSource,
): Promise<void> => {
  const pdf = await createPdf(context, forward, source);
  const isFirstPdf = await writeForward(
    context.database,
    forward,
    async (writer) => {
      if (writer.forward.pdf) return false;
      await writer.updateForward({ pdf });
      await releaseDispatches(
        context,
        writer,
        writer.dispatches.filter(isQueued),
        pdf,
      );
      return true;
    },
  );
  if (!isFirstPdf) await deletePdf(context, pdf.url);
};

/** Handles PREPARE_FORWARD_JOB. A job that missed its heartbeat may run beside its retry. */
export const prepareForward = async (
  context: ServerContext,
  forwardId: string,
  isLastAttempt: boolean,
): Promise<void> => {
  const forward = await findForward(context.database, forwardId);
  if (!forward || forward.pdf) return;
  if (!(await listDispatches(context.database, forward)).some(isQueued)) return;
  try {
    const source = await loadNoteSource(context.database, forward);
    const refusal = getForwardRefusal(source.note);
    if (refusal) await failForward(context, forward, refusal);
    else if (countAwaitedPhotos(forward, source) > 0)
      await waitForPhotos(context, forward, source);
    else await renderAndRelease(context, forward, source);
  } catch (error) {
    if (isLastAttempt) await failForward(context, forward, "note_pdf_failed");
    throw error;
  }
};
