import { spawn, type ChildProcess } from "node:child_process";
import packageJson from "../../package.json";
import { waitUntil } from "./waitUntil";

/** What `npm start` passes to Node. */
export const START_ARGUMENTS = packageJson.scripts.start.split(" ").slice(1);
const START_TIMEOUT_MS = 90_000;

export interface ReleaseServer {
  child: ChildProcess;
  port: number;
  getLog: () => string;
}

/** Starts the output of `npm run build` on loopback, with `settings` as its environment. */
export const startReleaseServer = async (
  settings: Record<string, string>,
): Promise<ReleaseServer> => {
  const child = spawn(process.execPath, START_ARGUMENTS, {
    env: { NODE_ENV: "production", HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  let log = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk: Buffer) => (log += chunk.toString()));

  const port = await waitUntil(() => {
    if (child.exitCode !== null)
      throw new Error(`Server ended with exitCode ${child.exitCode}: ${log}`);
    return /"port":(\d+).*Server is listening/.exec(log)?.[1];
  }, START_TIMEOUT_MS);
  return { child, port: Number(port), getLog: () => log };
};
