import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import type { ServerContext } from "../context";
import type { ForwardRow } from "../database/schema/forwards";
import { enqueueJob } from "../queue/jobQueue";
import {
  getPhotoDeadline,
  writeForward,
  type ForwardWriter,
} from "./forwardRows";
import { PREPARE_FORWARD_JOB } from "./jobs";
import { isQueued, releaseDispatches } from "./transitions";

const requeueDispatches = async (
  context: ServerContext,
  writer: ForwardWriter,
  failedDispatches: Dispatch[],
): Promise<void> => {
  const { id: forwardId, pdf } = writer.forward;
  const queued = await writer.updateDispatches(failedDispatches, {
    state: "queued",
    failureReason: null,
  });
  if (pdf) {
    await releaseDispatches(context, writer, queued, pdf);
    return;
  }
  await writer.updateForward({
    photoDeadline: getPhotoDeadline(context.getNow()),
  });
  // While another dispatch is queued, the forward already has a job.
  if (writer.dispatches.some(isQueued)) return;
  await enqueueJob(context, writer.transaction, PREPARE_FORWARD_JOB, {
    forwardId,
  });
};

/** Does nothing unless the dispatch has failed, so a repeated request sends once. */
export const retryDispatch = (
  context: ServerContext,
  forward: ForwardRow,
  dispatchId: string,
): Promise<void> =>
  writeForward(context.database, forward, async (writer) => {
    const dispatch = writer.dispatches.find(({ id }) => id === dispatchId);
    if (dispatch?.state === "failed")
      await requeueDispatches(context, writer, [dispatch]);
  });

/** Stops waiting for photos, and queues the dispatches that failed for lack of them. */
export const skipAwaitedPhotos = (
  context: ServerContext,
  forward: ForwardRow,
): Promise<void> =>
  writeForward(context.database, forward, async (writer) => {
    await writer.updateForward({ awaitedPhotoIds: [] });
    await requeueDispatches(
      context,
      writer,
      writer.dispatches.filter(
        ({ failureReason }) => failureReason === "photos_missing",
      ),
    );
  });
