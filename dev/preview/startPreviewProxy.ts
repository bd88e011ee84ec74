import http, { type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { printHtmlInChromium } from "../device/printToPdf";
import { proxyRequest, proxyUpgrade, startListening } from "../network/proxy";
import { API_PREFIX, OFFLINE_COOKIE, PRINT_PATH } from "./connection";

interface PreviewProxyOptions {
  port: number;
  serverUrl: string;
  metroUrl: string;
}

/** Serves Metro's web bundle and the API from one origin, on this machine only. */
export const startPreviewProxy = async ({
  port,
  serverUrl,
  metroUrl,
}: PreviewProxyOptions): Promise<void> => {
  /** Returns where the request goes, with its URL rewritten; `null` to cut it. */
  const routeRequest = (request: IncomingMessage): string | null => {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) return metroUrl;
    request.url = request.url.slice(API_PREFIX.length);
    return request.headers.cookie?.includes(OFFLINE_COOKIE) ? null : serverUrl;
  };

  const server = http.createServer((request, response) => {
    if (request.url === PRINT_PATH) {
      text(request)
        .then(printHtmlInChromium)
        .then(
          (pdf) => response.end(pdf),
          () => response.destroy(),
        );
      return;
    }
    const targetUrl = routeRequest(request);
    if (targetUrl) proxyRequest(request, response, targetUrl);
    else response.destroy();
  });

  server.on("upgrade", (request, stream) => {
    const targetUrl = routeRequest(request);
    if (targetUrl === serverUrl) {
      // A browser's WebSocket cannot send headers, so the preview puts this one in the query.
      request.headers.authorization =
        new URL(request.url ?? "", serverUrl).searchParams.get(
          "Authorization",
        ) ?? "";
      request.url = "/ws";
    }
    if (targetUrl) proxyUpgrade(request, stream, targetUrl);
    else stream.destroy();
  });

  await startListening(server, port);
};
