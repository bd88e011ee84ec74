import { randomUUID } from "node:crypto";
import type { PushMessage } from "@chalkline/server/push/pushSender";
import { runQuery } from "../database";
import { requireSuccess } from "./http";
import type { TestUser } from "./serverControl";
import { waitUntil } from "./waitUntil";

export interface TestDevice {
  pushToken: string;
  /** Returns what the FakePushSender got for `pushToken`, oldest first. */
  getPushes: () => Promise<PushMessage[]>;
}

/** Registers a phone for the session of `user`. */
export const registerTestDevice = async (
  user: TestUser,
  {
    timeZone = "UTC",
    pushToken = `ExponentPushToken[${randomUUID()}]`,
  }: { timeZone?: string; pushToken?: string } = {},
): Promise<TestDevice> => {
  await requireSuccess(user.http.put("/me/device", { pushToken, timeZone }));
  return {
    pushToken,
    getPushes: () =>
      requireSuccess(
        user.http.get("/dev/pushes", { params: { to: pushToken } }),
      ),
  };
};

/** Resolves when every job of `queueName` has completed, so that a missing push is final. */
export const waitForPushJobs = async (
  databaseUrl: string,
  queueName = "send-note-pushes",
): Promise<void> => {
  await waitUntil(async () => {
    const jobs = await runQuery(
      databaseUrl,
      "select from pgboss.job where name = $1 and state <> 'completed'",
      [queueName],
    );
    return jobs.length === 0;
  });
};
