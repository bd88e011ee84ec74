import { execFile } from "node:child_process";
import { promisify } from "node:util";

// Relative to the repository root, where npm runs the tests and the dev server.
const SCRIPT_PATH = "dev/device/printHtml.ts";

/** Stands in for expo-print. Its own process keeps Playwright out of Jest's phone presets. */
export const printHtmlInChromium = async (html: string): Promise<Buffer> => {
  const printing = promisify(execFile)(
    process.execPath,
    ["--import", "tsx", SCRIPT_PATH],
    { encoding: "buffer", maxBuffer: Infinity },
  );
  printing.child.stdin?.end(html);
  return (await printing).stdout;
};
