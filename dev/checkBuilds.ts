// Fails when a build holds code from `dev/`, as its source maps tell.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEV_SOURCE_PATTERN = /@chalkline\/dev\/|^(?!.*node_modules)(.*\/)?dev\//;

const listSources = (buildDirectory: string): string[] =>
  readdirSync(buildDirectory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        (
          JSON.parse(
            readFileSync(path.join(buildDirectory, fileName), "utf8"),
          ) as { sources: string[] }
        ).sources,
    );

for (const buildDirectory of process.argv.slice(2)) {
  const sources = listSources(buildDirectory).map((source) =>
    source.replace(process.cwd(), ""),
  );
  if (!sources.some((source) => source.includes("common/src/")))
    throw new Error(
      `buildDirectory ${buildDirectory} has no source map of our code`,
    );
  const devSources = sources.filter((source) =>
    DEV_SOURCE_PATTERN.test(source),
  );
  if (devSources.length > 0)
    throw new Error(
      `buildDirectory ${buildDirectory} holds ${devSources.join(", ")}`,
    );
  console.log(`${buildDirectory}: ${sources.length} sources, none from dev/`);
}
