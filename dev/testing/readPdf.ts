import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

// Relative to the repository root, where npm runs the tests and benchmarks.
const WORKER_PATH = path.resolve("dev/testing/readPdf.worker.js");

export interface PdfContent {
  /** Each page's text, with single spaces for all white space. */
  pages: string[];
  /** The text of all pages. */
  text: string;
  /** How many times an image is drawn. */
  imageCount: number;
  /** The colors that lines are drawn in, as "#rrggbb". */
  strokeColors: string[];
  /** The largest x that any text reaches, in points. */
  maxTextX: number;
}

/** Runs pdf.js in a worker thread, because Jest's module loader cannot load it. */
export const readPdf = async (bytes: Uint8Array): Promise<PdfContent> => {
  const worker = new Worker(WORKER_PATH, { workerData: bytes, execArgv: [] });
  const [json] = (await once(worker, "message")) as [string];
  await worker.terminate();
  return JSON.parse(json) as PdfContent;
};
