import { execSync } from "node:child_process";

/** Jest's global setup: the Chromium tests and the production test use the real build. */
export default () => {
  execSync("npm run build", {
    stdio: "pipe",
    env: { ...process.env, NODE_ENV: "production" },
  });
};
