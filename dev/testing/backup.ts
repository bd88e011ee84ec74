import { execFile } from "node:child_process";
import { cp, mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import type { TestServer } from "./server";

const runCommand = promisify(execFile);

/**
 * Backs up the running server as the operations guide says: the database, then
 * the media. Returns the function that restores both and restarts the server.
 */
export const createBackup = async (
  server: TestServer,
): Promise<() => Promise<void>> => {
  const { databaseUrl, dataDirectory } = server;
  const dumpPath = path.join(dataDirectory, "backup.dump");
  const mediaDirectory = path.join(dataDirectory, "media");
  const mediaCopyDirectory = path.join(dataDirectory, "backup-media");

  await runCommand("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    databaseUrl,
  ]);
  // A dev server creates it with its first file.
  await mkdir(mediaDirectory, { recursive: true });
  await cp(mediaDirectory, mediaCopyDirectory, { recursive: true });

  return async () => {
    await server.kill();
    const maintenanceUrl = new URL(databaseUrl);
    maintenanceUrl.pathname = "postgres";
    await runCommand("pg_restore", [
      "--clean",
      "--if-exists",
      "--create",
      `--dbname=${maintenanceUrl.href}`,
      dumpPath,
    ]);
    await rm(mediaDirectory, { recursive: true });
    await cp(mediaCopyDirectory, mediaDirectory, { recursive: true });
    await runCommand(
      process.execPath,
      ["--import", "tsx", "server/finishRestore.ts"],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
    await server.restart();
  };
};
