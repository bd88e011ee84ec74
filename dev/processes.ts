import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

const getWorkspaceDirectory = (name: string): string =>
  fileURLToPath(new URL(`../${name}`, import.meta.url));

/** The child ends with this process, and this process with the child. */
const startNodeProcess = (
  args: string[],
  options: SpawnOptions,
): ChildProcess => {
  const child = spawn(process.execPath, args, options);
  process.on("exit", () => child.kill());
  child.on("exit", () => process.emit("SIGTERM"));
  return child;
};

const startExpo = (
  workspace: string,
  args: string[],
  env: Record<string, string>,
  stdio: SpawnOptions["stdio"],
): ChildProcess =>
  startNodeProcess(
    // Expo's CLI calls Promise.withResolvers, which Node 20 lacks.
    [
      "--require=core-js/actual/promise/with-resolvers",
      createRequire(import.meta.url).resolve("expo/bin/cli"),
      "start",
      ...args,
    ],
    {
      cwd: getWorkspaceDirectory(workspace),
      // Expo's CLI otherwise needs the internet, and rewrites tsconfig.json.
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        ...env,
      },
      stdio,
    },
  );

/** Shares the terminal, where it shows the QR code. */
export const startPhoneMetro = (port: number, apiUrl: URL): ChildProcess =>
  startExpo(
    "app",
    ["--go", "--port", String(port)],
    {
      EXPO_PUBLIC_API_URL: apiUrl.origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: apiUrl.hostname,
    },
    "inherit",
  );

export const startPreviewMetro = (port: number): ChildProcess =>
  startExpo("dev", ["--localhost", "--port", String(port)], {}, [
    "ignore",
    "ignore",
    "inherit",
  ]);

/** Rebuilds the web workspace on each change, apart from the release build that tests use. */
export const startWorkspaceBuild = (outputDirectory: URL): ChildProcess => {
  const cwd = getWorkspaceDirectory("frontend");
  const packagePath = createRequire(`${cwd}/`).resolve("vite/package.json");
  return startNodeProcess(
    [
      path.join(packagePath, "../bin/vite.js"),
      "build",
      "--watch",
      "--mode=development",
      `--outDir=${fileURLToPath(outputDirectory)}`,
      "--emptyOutDir",
      "--logLevel=error",
    ],
    { cwd, stdio: ["ignore", "inherit", "inherit"] },
  );
};
