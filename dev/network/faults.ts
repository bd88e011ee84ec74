import type { IncomingMessage, ServerResponse } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";

export const faultSchema = z.object({
  /**
   * - `delay`: handles the request after `delayMs`.
   * - `status`: answers with `status`, as an overloaded proxy would.
   * - `loginPage`: answers 200 with HTML, as a captive portal would.
   * - `dropRequest`: cuts the connection before anything is committed.
   * - `dropResponse`: cuts it after the commit, so that only the reply is lost.
   */
  mode: z.enum(["delay", "status", "loginPage", "dropRequest", "dropResponse"]),
  /** A prefix of, for example, "POST /sync". */
  route: z.string().default(""),
  /** How many matching requests pass first, and how many then fail. */
  skipCount: z.int().default(0),
  count: z.int().default(Number.MAX_SAFE_INTEGER),
  delayMs: z.int().default(3_000),
  status: z.int().default(503),
});
export type Fault = z.input<typeof faultSchema>;

export interface FaultInjector {
  /** Replaces the faults. A request meets the first one that matches and is not used up. */
  setFaults: (faults: Fault[]) => void;
  interceptRequest: (
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) => void;
}

export const createFaultInjector = (): FaultInjector => {
  let faults: z.output<typeof faultSchema>[] = [];

  const takeFault = ({
    method = "",
    url = "",
  }: IncomingMessage): (typeof faults)[number] | undefined => {
    const fault = faults.find(
      ({ route, count }) => count > 0 && `${method} ${url}`.startsWith(route),
    );
    if (!fault) return undefined;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return undefined;
    }
    fault.count -= 1;
    return fault;
  };

  return {
    setFaults: (newFaults) => {
      faults = newFaults.map((fault) => faultSchema.parse(fault));
    },
    interceptRequest: (request, response, next) => {
      const fault = takeFault(request);
      switch (fault?.mode) {
        case undefined:
          next();
          return;
        case "delay":
          void sleep(fault.delayMs, undefined, { ref: false }).then(next);
          return;
        case "status":
          response.writeHead(fault.status).end();
          return;
        case "loginPage":
          response
            .writeHead(200, { "Content-Type": "text/html" })
            .end("<h1>Sign in to the site Wi-Fi</h1>");
          return;
        case "dropRequest":
          request.socket.destroy();
          return;
        case "dropResponse":
          response.writeHead = () => response.destroy();
          next();
      }
    },
  };
};
