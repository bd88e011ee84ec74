import { z } from "zod";

// A job whose process died is retried after this, instead of after 15 minutes.
const HEARTBEAT_SECONDS = 20;

/** Waits for a forward's photos, renders its PDF and releases its dispatches. */
export const PREPARE_FORWARD_JOB = {
  name: "prepare-forward",
  schema: z.object({ forwardId: z.string() }),
  concurrency: 3,
  queueOptions: { retryLimit: 5, heartbeatSeconds: HEARTBEAT_SECONDS },
};

/** Sends one Dispatch's e-mail. Temporary failures are retried for about four hours. */
export const DISPATCH_EMAIL_JOB = {
  name: "send-dispatch-email",
  schema: z.object({ dispatchId: z.string() }),
  concurrency: 4,
  queueOptions: {
    retryLimit: 55,
    retryDelay: 1,
    retryDelayMax: 300,
    heartbeatSeconds: HEARTBEAT_SECONDS,
  },
};
