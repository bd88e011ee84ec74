import { startMediaCleanupWorker } from "./mediaCleanup";
import { startAlertWorkers } from "./alerts";
import { startReportWorker } from "./reports";
import { startForwardWorkers } from "./forwards";
import { startDeletionWorkers } from "./deletions";
import { startCredentialCleanupWorker } from "./expiredCredentials";
import type { ServerContext } from "../context";
import { startPushWorkers } from "../push/workers";
import { startInvitationWorker } from "./invitations";

export const startJobWorkers = async (
  context: ServerContext,
): Promise<void> => {
  // First, since the other workers enqueue pushes.
  await startPushWorkers(context);
  await startInvitationWorker(context);
  await startCredentialCleanupWorker(context);
  await startDeletionWorkers(context);
  await startForwardWorkers(context);
  await startReportWorker(context);
  await startAlertWorkers(context);
  await startMediaCleanupWorker(context);
};
