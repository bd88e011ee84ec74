import type { Operation } from "@chalkline/common/schemas/operations";

const MAX_CLOCK_SKEW_MS = 60_000;
const TIME_FIELDS = ["createdAt", "updatedAt", "capturedAt", "at"] as const;

type Timestamps = Partial<Record<(typeof TIME_FIELDS)[number], string | null>>;

/**
 * Moves an operation's times onto the server's clock: they shift when `sentAt`
 * is over MAX_CLOCK_SKEW_MS off, and none stays in the future.
 */
export const correctOperationTimes = (
  operation: Operation,
  sentAt: string,
  now: Date,
): Operation => {
  const skewMs = now.getTime() - Date.parse(sentAt);
  const shiftMs = Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? skewMs : 0;
  const payload = { ...operation.payload } as Timestamps;
  for (const field of TIME_FIELDS) {
    const time = payload[field];
    if (time)
      payload[field] = new Date(
        Math.max(0, Math.min(Date.parse(time) + shiftMs, now.getTime())),
      ).toISOString();
  }
  return { ...operation, payload } as Operation;
};
