import { HttpError } from "../errors";

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;

export const formatCursor = (epoch: string, version: number): string =>
  `${epoch}.${version}`;

/** Returns the version after which to pull; 0 without a cursor. */
export const parseCursor = (
  cursor: string | undefined,
  organization: { epoch: string; lastVersion: number },
): number => {
  if (!cursor) return 0;
  const [, epoch, version] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!epoch)
    throw new HttpError(
      400,
      "invalid_request",
      "since is not a cursor of this server",
    );
  // A version that was never assigned shows a restore that kept the epoch.
  if (
    epoch !== organization.epoch ||
    Number(version) > organization.lastVersion
  )
    throw new HttpError(
      409,
      "cursor_invalid",
      "The database was restored after this cursor was issued",
    );
  return Number(version);
};
