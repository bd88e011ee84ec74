import {
  PgBoss,
  type Queue,
  type SendOptions,
  type WorkOptions,
  type JobWithMetadata,
} from "pg-boss";
import type { Logger } from "pino";
import type { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { runPreparedQuery } from "../database/preparedQuery";

const DEFAULT_QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 20,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3_600,
};

const BATCH_INTERVAL_SECONDS = 0.5;

/** A kind of job. Its data outlives it in the database, so pass ids only. */
export interface JobType<Data extends object> {
  name: string;
  schema: z.ZodType<Data>;
  queueOptions?: Omit<Queue, "name">;
  /** Per server process. */
  concurrency?: number;
  /** A cron expression, for a job that recurs. */
  schedule?: string;
}

export interface QueuedJob<Data> {
  id: string;
  data: Data;
}

export const startJobQueue = async (
  connectionString: string,
  logger: Logger,
): Promise<PgBoss> => {
  const jobs = new PgBoss({
    connectionString,
    useListenNotify: true,
    max: 5,
    // A job whose process was killed is noticed within seconds; the defaults take two minutes.
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
  });
  jobs.on("error", (error) => {
    logger.error({ error }, "Job queue failed");
  });
  return jobs.start();
};

const startWorker = async <Data extends object>(
  { jobs, logger }: ServerContext,
  { name, queueOptions, concurrency = 1, schedule }: JobType<Data>,
  fetchOptions: Pick<WorkOptions, "batchSize" | "pollingIntervalSeconds">,
  handleBatch: (batch: JobWithMetadata<unknown>[]) => Promise<void>,
): Promise<void> => {
  await jobs.createQueue(name, { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions });
  if (schedule) await jobs.schedule(name, schedule, {});
  const workOptions = {
    ...fetchOptions,
    localConcurrency: concurrency,
    burstWhenBatchFull: true,
    notifyPollingIntervalSeconds: 2,
    includeMetadata: true,
  } as const;
  await jobs.work(name, workOptions, async (batch) => {
    try {
      await handleBatch(batch);
    } catch (error) {
      logger.warn({ error, job: name }, "Job failed");
      // pg-boss stores the thrown error, and the original may hold an address.
      // eslint-disable-next-line preserve-caught-error
      throw new Error(`job ${name} failed; see the server log`);
    }
  });
};

/** A job whose handler throws is retried with backoff. */
export const startJobWorker = <Data extends object>(
  context: ServerContext,
  jobType: JobType<Data>,
  handleJob: (data: Data, attempt: { isLast: boolean }) => Promise<void>,
): Promise<void> =>
  startWorker(context, jobType, { batchSize: 1 }, async (batch) => {
    for (const { data, retryCount, retryLimit } of batch) {
      await handleJob(jobType.schema.parse(data), {
        isLast: retryCount >= retryLimit,
      });
    }
  });

/**
 * Handles up to `batchSize` jobs together, every BATCH_INTERVAL_SECONDS
 * instead of on each NOTIFY. When `handleJobs` throws, those that it has not
 * completed itself are retried.
 */
export const startBatchWorker = <Data extends object>(
  context: ServerContext,
  jobType: JobType<Data>,
  batchSize: number,
  handleJobs: (jobs: QueuedJob<Data>[]) => Promise<void>,
): Promise<void> =>
  startWorker(
    context,
    { ...jobType, queueOptions: { ...jobType.queueOptions, notify: false } },
    { batchSize, pollingIntervalSeconds: BATCH_INTERVAL_SECONDS },
    (batch) =>
      handleJobs(
        batch.map(({ id, data }) => ({ id, data: jobType.schema.parse(data) })),
      ),
  );

/** Enqueues through `transaction`, so the job exists only if that commits. */
export const enqueueJob = async <Data extends object>(
  { jobs }: ServerContext,
  transaction: Database,
  { name }: JobType<Data>,
  data: Data,
  options: SendOptions = {},
): Promise<void> => {
  await jobs.send(name, data, {
    ...options,
    db: {
      executeSql: (text, values) => runPreparedQuery(transaction, text, values),
    },
  });
};
