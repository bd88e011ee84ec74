import net, { type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { startListening } from "./proxy";

const SEGMENT_BYTES = 16 * 1024;

interface LinkSpeed {
  roundTripMs: number;
  bitsPerSecond: number;
}

/** Returns a function that pipes sockets through one direction of the link, whose bandwidth they share. */
const createDirection = ({
  roundTripMs,
  bitsPerSecond,
}: LinkSpeed): ((source: Socket, target: Socket) => void) => {
  let busyUntil = 0;
  return (source, target) => {
    let lastDelivery: Promise<unknown> = Promise.resolve();
    const scheduleDelivery = (byteCount: number, deliver: () => void): void => {
      busyUntil =
        Math.max(busyUntil, performance.now()) +
        (byteCount * 8_000) / bitsPerSecond;
      const arrival = sleep(
        Math.ceil(busyUntil + roundTripMs / 2 - performance.now()),
      );
      lastDelivery = Promise.all([lastDelivery, arrival]).then(deliver);
    };
    source.on("data", (chunk: Buffer) => {
      for (let offset = 0; offset < chunk.length; offset += SEGMENT_BYTES) {
        const segment = chunk.subarray(offset, offset + SEGMENT_BYTES);
        scheduleDelivery(segment.length, () => target.write(segment));
      }
    });
    source.on("error", () => target.destroy());
    source.on("close", () => {
      scheduleDelivery(0, () => target.end());
    });
  };
};

/**
 * Starts a loopback TCP proxy with a fixed delay and bandwidth, and returns its
 * port. It models neither handshakes nor slow start, as on keep-alive connections.
 */
export const startSlowLink = (
  targetPort: number,
  speed: LinkSpeed,
): Promise<number> => {
  const pipeUpstream = createDirection(speed);
  const pipeDownstream = createDirection(speed);
  return startListening(
    net.createServer({ noDelay: true }, (client) => {
      const upstream = net.connect({
        host: "127.0.0.1",
        port: targetPort,
        noDelay: true,
      });
      pipeUpstream(client, upstream);
      pipeDownstream(upstream, client);
    }),
  );
};
