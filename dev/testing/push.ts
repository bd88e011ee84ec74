import { randomUUID } from "node:crypto";
import type { PushMessage } from "@chalkline/server/push/pushSender";
import { requireSuccess } from "./http";
import type { TestUser } from "./serverControl";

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
