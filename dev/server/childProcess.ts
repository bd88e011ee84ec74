// The entry point of a test's server. It takes DevServerOptions as JSON in
// its first argument, sends its port, and stops when its parent disconnects.
import { once } from "node:events";
import { startDevServer, type DevServerOptions } from "./startDevServer";

const disconnection = once(process, "disconnect");
const server = await startDevServer(
  JSON.parse(process.argv[2] ?? "") as DevServerOptions,
  () => undefined,
);
process.send?.(server.port);

await disconnection;
await server.close();
process.exit();
