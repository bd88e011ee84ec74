import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type Browser } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = (): string => {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH: install it, or set CHROMIUM_PATH",
    );
  return executablePath;
};

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium() });
