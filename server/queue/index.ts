import type { ServerContext } from "../context";
import { startPushWorkers } from "../push/workers";
import { startAlertWorkers } from "./alerts";
import { startDeletionWorkers } from "./deletions";
import { startCredentialCleanupWorker } from "./expiredCredentials";
import { startForwardWorkers } from "./forwards";
import { startInvitationWorker } from "./invitations";
import { startMediaCleanupWorker } from "./mediaCleanup";
import { startReportWorker } from "./reports";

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
