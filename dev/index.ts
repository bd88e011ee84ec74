// `npm run dev`: the server with stand-ins, Metro for a phone, and the browser preview.
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { DATABASE_URL, ensureDevDatabase, runQuery } from "./database";
import { startEchoMember } from "./demo/echoMember";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/logins";
import { seedDemoSite } from "./demo/seed";
import { startPreviewProxy } from "./preview/startPreviewProxy";
import {
  startPhoneMetro,
  startPreviewMetro,
  startWorkspaceBuild,
} from "./processes";
import { startDevServer } from "./server/startDevServer";
import { createServerControl } from "./testing/serverControl";

const ANY_HOST = "0.0.0.0";

const host = process.env.HOST ?? ANY_HOST;
const port = Number(process.env.PORT ?? 3000);
const [previewPort, previewMetroPort, phoneMetroPort] = [
  port + 1,
  port + 2,
  port + 3,
];

const findLanAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === "IPv4" && !info.internal)?.address ??
  "localhost";

const exitWithMessage = (error: unknown): never => {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    code === "EADDRINUSE"
      ? `${message}: set PORT to the first of four free ports.`
      : message,
  );
  process.exit(1);
};

await ensureDevDatabase().catch(exitWithMessage);

const workspaceDirectory = new URL(".data/workspace", import.meta.url);
startWorkspaceBuild(workspaceDirectory);

let isSeeding = false;
const server = await startDevServer(
  {
    databaseUrl: DATABASE_URL,
    dataDirectory: fileURLToPath(new URL(".data", import.meta.url)),
    workspaceDirectory,
    host,
    port,
  },
  (line) => {
    if (!isSeeding) console.log(line);
  },
).catch(exitWithMessage);
const serverUrl = `http://${host === ANY_HOST ? "127.0.0.1" : host}:${port}`;
const lanAddress = host === ANY_HOST ? findLanAddress() : host;

if ((await runQuery(DATABASE_URL, "select from users limit 1")).length === 0) {
  console.log("Creating the demo site…");
  isSeeding = true;
  await seedDemoSite(createServerControl(serverUrl));
  isSeeding = false;
}

await startEchoMember(serverUrl, {
  email: DEMO_LOGINS.responsible.email,
  password: DEMO_PASSWORD,
}).catch((error: unknown) => {
  console.warn(`Chat messages will not be echoed: ${String(error)}`);
});

await startPreviewProxy({
  port: previewPort,
  serverUrl,
  metroUrl: `http://localhost:${previewMetroPort}`,
}).catch(exitWithMessage);
startPreviewMetro(previewMetroPort);
if (!process.argv.includes("--no-phone"))
  startPhoneMetro(phoneMetroPort, new URL(`http://${lanAddress}:${port}`));

console.log(`
Chalkline is running. Ctrl-C stops it.

  Web workspace            http://localhost:${port}/workspace/
  Phone app in a browser   http://localhost:${previewPort}
  Phone app in Expo Go     exp://${lanAddress}:${phoneMetroPort}
  API                      http://${lanAddress}:${port}

  Logins, with the password ${DEMO_PASSWORD}:
${Object.values(DEMO_LOGINS)
  .map(({ email }) => `    ${email}`)
  .join("\n")}

  Sign-in codes are printed here; e-mails are saved in dev/.data/mail.
`);

await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
await server.close();
process.exit();
