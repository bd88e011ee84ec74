import { randomUUID } from "node:crypto";
import type { ForwardRequest } from "@chalkline/common/schemas/forward";
import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { AxiosResponse } from "axios";
import { requireSuccess } from "./http";
import { pullRecords } from "./notes";
import type { TestUser } from "./serverControl";
import { waitUntil } from "./waitUntil";

// Covers the heartbeat timeout of a job whose process was killed.
const DELIVERY_TIMEOUT_MS = 60_000;

/** Forwards by e-mail unless `fields` has `channels`. */
export const postForward = (
  user: TestUser,
  note: Note,
  fields: Partial<ForwardRequest>,
): Promise<AxiosResponse<{ dispatches: Dispatch[] }>> =>
  user.http.post(`/notes/${note.id}/forward`, {
    id: randomUUID(),
    channels: ["email"],
    ...fields,
  });

export const pullDispatches = async (
  user: TestUser,
  note: Note,
): Promise<Dispatch[]> => {
  const { dispatches } = await pullRecords(user, note.projectId);
  return dispatches.filter(({ noteId }) => noteId === note.id);
};

/** Returns the note's dispatches once each meets `isExpected`: by default, is sent or failed. */
export const waitForDispatches = (
  user: TestUser,
  note: Note,
  isExpected = ({ state }: Dispatch): boolean => state !== "queued",
): Promise<Dispatch[]> =>
  waitUntil(async () => {
    const dispatches = await pullDispatches(user, note);
    return dispatches.length > 0 && dispatches.every(isExpected) && dispatches;
  }, DELIVERY_TIMEOUT_MS);

export const downloadPdf = (user: TestUser, url: string): Promise<Buffer> =>
  requireSuccess(user.http.get(url, { responseType: "arraybuffer" }));
