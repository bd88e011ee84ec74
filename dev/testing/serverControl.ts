import { randomUUID } from "node:crypto";
import type { Session } from "@chalkline/common/schemas/account";
import type { AxiosInstance } from "axios";
import type { StoredEmail } from "../server/fakeMailer";
import { createHttpClient, requireSuccess } from "./http";

export interface TestUser {
  id: string;
  email: string;
  session: Session;
  /** Sends this user's token. */
  http: AxiosInstance;
}

/** Drives a dev server over HTTP. */
export interface ServerControl {
  url: string;
  /** Sends no token. */
  http: AxiosInstance;
  /** Returns what the FakeMailer got for `address`, oldest first. */
  getEmails: (address: string) => Promise<StoredEmail[]>;
  getLatestCode: (address: string) => Promise<string>;
  /** The server's clock runs on from `now`. */
  setClock: (now: Date) => Promise<void>;
  /** Signs in by code, which creates the account or a further session of it. */
  signIn: (options?: {
    email?: string;
    displayName?: string;
  }) => Promise<TestUser>;
}

export const createEmailAddress = (): string =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

export const createServerControl = (url: string): ServerControl => {
  const http = createHttpClient(url);

  const getEmails = (address: string): Promise<StoredEmail[]> =>
    requireSuccess(http.get("/dev/emails", { params: { to: address } }));

  const getLatestCode = async (address: string): Promise<string> => {
    const code = (await getEmails(address))
      .map(({ subject }) => /^\d{6}\b/.exec(subject)?.[0])
      .findLast(Boolean);
    if (!code)
      throw new Error(`No sign-in code was sent to address ${address}`);
    return code;
  };

  return {
    url,
    http,
    getEmails,
    getLatestCode,
    setClock: (now) => requireSuccess(http.put("/dev/clock", { now })),
    signIn: async ({ email = createEmailAddress(), displayName } = {}) => {
      await requireSuccess(http.post("/auth/code", { email }));
      const session = await requireSuccess<Session>(
        http.post("/auth/verify", { email, code: await getLatestCode(email) }),
      );
      const userHttp = createHttpClient(url, session.token);
      session.user = await requireSuccess(
        userHttp.patch("/me", {
          displayName: displayName ?? session.user.displayName ?? "Test User",
        }),
      );
      return { id: session.user.id, email, session, http: userHttp };
    },
  };
};
