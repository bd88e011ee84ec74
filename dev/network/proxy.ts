import { once } from "node:events";
import http, { type IncomingMessage, type ServerResponse } from "node:http";
import net, { type AddressInfo, type Server } from "node:net";
import { pipeline, type Duplex } from "node:stream";

const agent = new http.Agent({ keepAlive: true });

/** Starts listening, and returns the port. */
export const startListening = async (
  server: Server,
  port = 0,
  host = "127.0.0.1",
): Promise<number> => {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
};

/** Passes a request on to `targetUrl`. A failure on either side cuts the other. */
export const proxyRequest = (
  request: IncomingMessage,
  response: ServerResponse,
  targetUrl: string,
): void => {
  const { method, url: path, headers } = request;
  const upstream = http.request(
    targetUrl,
    { method, path, headers, agent },
    (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      reply.on("error", () => response.destroy()).pipe(response);
    },
  );
  upstream.on("error", () => response.destroy());
  response.on("close", () => {
    if (!response.writableFinished) upstream.destroy();
  });
  request.pipe(upstream);
};

/** Passes a WebSocket handshake, and then its frames, on to `targetUrl`. */
export const proxyUpgrade = (
  request: IncomingMessage,
  stream: Duplex,
  targetUrl: string,
): void => {
  const { hostname, port } = new URL(targetUrl);
  const upstream = net.connect({
    host: hostname,
    port: Number(port),
    noDelay: true,
  });
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${String(value)}\r\n`,
  );
  upstream.write(
    `GET ${request.url ?? "/"} HTTP/1.1\r\n${headerLines.join("")}\r\n`,
  );
  pipeline(stream, upstream, stream, () => stream.destroy());
};
