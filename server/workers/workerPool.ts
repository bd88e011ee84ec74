import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

const MAX_THREADS = 4;
const IDLE_TIMEOUT_MS = 10 * 60_000;
// Below V8's defaults, so that it collects sooner. A report of 2,000 full-length notes fits.
const RESOURCE_LIMITS = {
  maxYoungGenerationSizeMb: 48,
  maxOldGenerationSizeMb: 1_536,
};

/** Runs CPU-bound work off the request thread. */
export interface WorkerPool {
  /** Calls the default export of `workers/<workerName>.worker.ts`. */
  run: <Output>(workerName: string, input: unknown) => Promise<Output>;
  close: () => Promise<void>;
}

export const createWorkerPool = (
  getWorkerUrl: (workerName: string) => URL,
  execArgv?: string[],
): WorkerPool => {
  const pool = new Piscina({
    execArgv,
    // One thread keeps its modules loaded, however long the server is idle.
    minThreads: 1,
    // One core stays free for requests.
    maxThreads: Math.min(MAX_THREADS, Math.max(2, availableParallelism() - 1)),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
  });
  return {
    run: <Output>(workerName: string, input: unknown) =>
      pool.run(input, {
        filename: getWorkerUrl(workerName).href,
      }) as Promise<Output>,
    close: () => pool.destroy(),
  };
};
