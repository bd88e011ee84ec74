import http from "node:http";
import type { Duplex } from "node:stream";
import { createFaultInjector, type Fault } from "./faults";
import { proxyRequest, proxyUpgrade, startListening } from "./proxy";

/** One device's connection to the server, as a loopback proxy that can fail. */
export interface DeviceLink {
  url: string;
  /** Every request that the device made while online, such as "GET /sync?since=…". */
  requestLog: string[];
  /** Going offline also cuts the open connections. */
  setOnline: (isOnline: boolean) => void;
  setFaults: (faults: Fault[]) => void;
  close: () => Promise<void>;
}

export const startDeviceLink = async (
  serverUrl: string,
): Promise<DeviceLink> => {
  const { setFaults, interceptRequest } = createFaultInjector();
  const connections = new Set<Duplex>();
  const requestLog: string[] = [];
  let isOnline = true;

  const server = http.createServer(
    { keepAliveTimeout: 120_000 },
    (request, response) => {
      requestLog.push(`${request.method ?? ""} ${request.url ?? ""}`);
      interceptRequest(request, response, () => {
        proxyRequest(request, response, serverUrl);
      });
    },
  );
  server.on("upgrade", (request, stream) => {
    proxyUpgrade(request, stream, serverUrl);
  });
  server.on("connection", (connection) => {
    connections.add(connection);
    connection.on("close", () => connections.delete(connection));
    if (!isOnline) connection.destroy();
  });

  const setOnline = (value: boolean): void => {
    isOnline = value;
    if (!isOnline) for (const connection of connections) connection.destroy();
  };

  return {
    url: `http://127.0.0.1:${await startListening(server)}`,
    requestLog,
    setOnline,
    setFaults,
    close: async () => {
      setOnline(false);
      await new Promise((resolve) => server.close(resolve));
    },
  };
};
