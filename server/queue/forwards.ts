import type { ServerContext } from "../context";
import { DISPATCH_EMAIL_JOB, PREPARE_FORWARD_JOB } from "../forward/jobs";
import { prepareForward } from "../forward/prepareForward";
import { sendDispatchEmail } from "../forward/sendDispatchEmail";
import { startJobWorker } from "./jobQueue";

export const startForwardWorkers = async (
  context: ServerContext,
): Promise<void> => {
  await startJobWorker(
    context,
    DISPATCH_EMAIL_JOB,
    ({ dispatchId }, { isLast }) =>
      sendDispatchEmail(context, dispatchId, isLast),
  );
  await startJobWorker(
    context,
    PREPARE_FORWARD_JOB,
    ({ forwardId }, { isLast }) => prepareForward(context, forwardId, isLast),
  );
};
