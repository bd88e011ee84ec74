import { rm } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "./package.json";

const OUTPUT_DIRECTORY = "dist";

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ["index.ts", "finishRestore.ts", "workers/*.worker.ts"],
  outbase: ".",
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  sourcemap: true,
  platform: "node",
  format: "esm",
  // `common` is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter(
    (name) => name !== "@chalkline/common",
  ),
});
