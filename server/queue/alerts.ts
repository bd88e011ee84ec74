import { z } from "zod";
import { ALERT_TOPIC, deliverAlerts } from "../alerts/deliverAlerts";
import { ALERT_PUSH_JOB, pushAlerts } from "../alerts/pushAlerts";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { enqueueJob, startJobWorker } from "./jobQueue";

const ALERT_CHECK_JOB = {
  name: "check-alerts",
  schema: z.object({ projectId: z.string().optional() }),
  schedule: "* * * * *",
  // The next minute's check takes the place of a retry.
  queueOptions: { retryLimit: 0 },
};

/** Looks for due alerts without waiting for the next minute. */
export const enqueueAlertCheck = (
  context: ServerContext,
  transaction: Database,
  projectId?: string,
): Promise<void> =>
  enqueueJob(context, transaction, ALERT_CHECK_JOB, { projectId });

export const startAlertWorkers = async (
  context: ServerContext,
): Promise<void> => {
  context.events.subscribe(
    ALERT_TOPIC,
    ({ userId, content: { data, ...text } }) => {
      context.sockets.sendToUsers([userId], "alert:new", {
        ...text,
        projectId: data.projectId,
        startDates: data.startDates,
      });
    },
  );
  await startJobWorker(context, ALERT_PUSH_JOB, (data) =>
    pushAlerts(context, data),
  );
  await startJobWorker(context, ALERT_CHECK_JOB, ({ projectId }) =>
    deliverAlerts(context, projectId),
  );
};
