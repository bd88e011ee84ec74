import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "../database";
import type { DevServerOptions } from "../server/startDevServer";
import { createServerControl, type ServerControl } from "./serverControl";

// Relative to the repository root, where npm runs the tests and benchmarks.
const ENTRY_PATH = "dev/server/childProcess.ts";

/** The real server in its own process. */
export interface TestServer extends ServerControl {
  databaseUrl: string;
  dataDirectory: string;
  getProcessId: () => number | undefined;
  /** Everything that the server has logged. */
  getLog: () => string;
  /** Ends the process at once, as a crash would. */
  kill: () => Promise<void>;
  /** Starts the process again on the same port, killing it first if it runs. */
  restart: () => Promise<void>;
  /** Stops gracefully, and deletes the database and files unless they are another server's. */
  stop: () => Promise<void>;
}

interface TestServerOptions extends Pick<DevServerOptions, "smtpUrl"> {
  /** Joins that server's database and media directory. */
  sharesDataWith?: TestServer;
  /** Added to the process's environment. */
  env?: Record<string, string>;
}

const waitForPort = (child: ChildProcess): Promise<number> =>
  new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (exitCode) => {
      reject(
        new Error(
          `Test server ended with exitCode ${String(exitCode)} before listening`,
        ),
      );
    });
  });

const endProcess = async (
  child: ChildProcess,
  requestExit: () => void,
): Promise<void> => {
  if (child.exitCode !== null || child.signalCode !== null) return;
  requestExit();
  await once(child, "exit");
};

export const startTestServer = async ({
  sharesDataWith,
  smtpUrl,
  env,
}: TestServerOptions = {}): Promise<TestServer> => {
  const ownDatabase = sharesDataWith
    ? undefined
    : await createTemporaryDatabase();
  const databaseUrl = ownDatabase?.url ?? sharesDataWith?.databaseUrl ?? "";
  const dataDirectory =
    sharesDataWith?.dataDirectory ??
    (await mkdtemp(path.join(tmpdir(), "chalkline-server-")));
  let log = "";

  const startProcess = (port: number): ChildProcess => {
    const options: DevServerOptions = {
      databaseUrl,
      dataDirectory,
      smtpUrl,
      host: "127.0.0.1",
      port,
    };
    const newChild = fork(ENTRY_PATH, [JSON.stringify(options)], {
      execArgv: ["--import", "tsx"],
      stdio: ["ignore", "pipe", "inherit", "ipc"],
      env: { ...process.env, ...env },
    });
    newChild.stdout?.on("data", (chunk: Buffer) => (log += chunk.toString()));
    return newChild;
  };

  let child = startProcess(0);
  const port = await waitForPort(child);
  const kill = (): Promise<void> =>
    endProcess(child, () => child.kill("SIGKILL"));

  return {
    ...createServerControl(`http://127.0.0.1:${port}`),
    databaseUrl,
    dataDirectory,
    getProcessId: () => child.pid,
    getLog: () => log,
    kill,
    restart: async () => {
      await kill();
      child = startProcess(port);
      await waitForPort(child);
    },
    stop: async () => {
      await endProcess(child, () => {
        child.disconnect();
      });
      if (!ownDatabase) return;
      await ownDatabase.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
};
