import { once } from "node:events";
import { runQuery } from "@chalkline/dev/database";
import { createHttpClient } from "@chalkline/dev/testing/http";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { WebSocket } from "ws";

const PASSWORD = "plumb and level";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setClock(new Date()));
afterAll(() => server.stop());

describe("PUT /me/password", () => {
  it.each([
    [7, 400],
    [8, 204],
    [128, 204],
    [129, 400],
  ])(
    "answers a password of %i characters with %i",
    async (length, expectedStatus) => {
      const user = await server.signIn();

      expect(
        (await user.http.put("/me/password", { password: "a".repeat(length) }))
          .status,
      ).toBe(expectedStatus);
    },
  );

  it("requires a sign-in within the last 10 minutes", async () => {
    const user = await server.signIn();
    await server.setClock(addMinutes(new Date(), 11));

    expect(
      await user.http.put("/me/password", { password: PASSWORD }),
    ).toMatchObject({ status: 403, data: { code: "fresh_sign_in_required" } });
  });

  it("signs out the user's other devices only", async () => {
    const otherDevice = await server.signIn();
    const otherUser = await server.signIn();
    const user = await server.signIn({ email: otherDevice.email });

    await user.http.put("/me/password", { password: PASSWORD });

    expect((await otherDevice.http.get("/me")).status).toBe(401);
    expect((await user.http.get("/me")).status).toBe(200);
    expect((await otherUser.http.get("/me")).status).toBe(200);
  });
});

describe("PATCH /me", () => {
  it("changes only the given fields", async () => {
    const user = await server.signIn({ displayName: "Marta" });

    await user.http.patch("/me", {
      language: "es",
      alertLeadDays: 0,
      email: "other@example.com",
    });

    expect((await user.http.get("/me")).data).toMatchObject({
      displayName: "Marta",
      language: "es",
      alertLeadDays: 0,
      email: user.email,
    });
  });

  it.each([
    { displayName: "  " },
    { language: "fr" },
    { alertLeadDays: 15 },
    { alertLeadDays: -1 },
  ])("returns 400 for %j", async (changes) => {
    const user = await server.signIn();

    expect((await user.http.patch("/me", changes)).status).toBe(400);
  });
});

describe("tokens", () => {
  it.each([undefined, "unknown-token"])(
    "returns 401 for the token %s",
    async (token) => {
      expect(
        await createHttpClient(server.url, token).get("/me"),
      ).toMatchObject({ status: 401, data: { code: "unauthorized" } });
    },
  );

  it("expires a token after 90 days without use", async () => {
    const user = await server.signIn();
    await server.setClock(addDays(new Date(), 91));

    expect((await user.http.get("/me")).status).toBe(401);
  });

  it("keeps a token that is in use beyond 90 days", async () => {
    const user = await server.signIn();
    await server.setClock(addDays(new Date(), 89));
    await user.http.get("/me");
    await server.setClock(addDays(new Date(), 178));

    expect((await user.http.get("/me")).status).toBe(200);
  });

  it("revokes the token and closes its socket on sign-out", async () => {
    const user = await server.signIn();
    const socket = await openTestSocket(server.url, user);

    await user.http.post("/auth/logout");

    await waitUntil(socket.isClosed);
    expect((await user.http.get("/me")).status).toBe(401);
  });

  it("deletes expired tokens, codes and counted attempts in the cleanup job", async () => {
    await server.signIn();
    await server.http.post("/auth/code", { email: createEmailAddress() });
    await server.setClock(addDays(new Date(), 300));
    await server.signIn();
    await server.setClock(addDays(new Date(), 301));

    await runQuery(
      server.databaseUrl,
      "insert into pgboss.job (name, data) values ('delete-expired-credentials', '{}')",
    );

    await waitUntil(
      async () =>
        (await runQuery(server.databaseUrl, "select from sessions")).length ===
        1,
    );
    expect(
      await runQuery(
        server.databaseUrl,
        "select from sign_in_codes union all select from rate_limit_attempts",
      ),
    ).toEqual([]);
  });
});

describe("the web workspace's cookie", () => {
  const FOREIGN_ORIGIN = "https://other.example";

  const requestCookie = async (origin) => {
    const email = createEmailAddress();
    await server.http.post("/auth/code", { email });
    const code = await server.getLatestCode(email);
    return server.http.post(
      "/auth/verify?cookie=true",
      { email, code },
      { headers: { Origin: origin } },
    );
  };
  const createCookie = async () =>
    (await requestCookie(server.url)).headers["set-cookie"][0].split(";")[0];

  it("carries the token out of reach of scripts", async () => {
    const { headers, data } = await requestCookie(server.url);

    expect(headers["set-cookie"][0]).toMatch(/; HttpOnly; SameSite=Strict/);
    expect(data.token).toBeNull();
  });

  it("is not set for another origin", async () => {
    const { status, headers } = await requestCookie(FOREIGN_ORIGIN);

    expect(status).toBe(403);
    expect(headers["set-cookie"]).toBeUndefined();
  });

  it("authorizes a GET without an Origin", async () => {
    expect(
      (
        await server.http.get("/me", {
          headers: { Cookie: await createCookie() },
        })
      ).status,
    ).toBe(200);
  });

  it("authorizes a write from the server's own origin", async () => {
    const headers = { Cookie: await createCookie(), Origin: server.url };

    expect(
      (await server.http.patch("/me", { displayName: "Marta" }, { headers }))
        .status,
    ).toBe(200);
  });

  it.each([FOREIGN_ORIGIN, "null", undefined])(
    "returns 403 for a write with the Origin %s",
    async (origin) => {
      const headers = { Cookie: await createCookie(), Origin: origin };

      expect(
        (await server.http.patch("/me", { displayName: "Marta" }, { headers }))
          .status,
      ).toBe(403);
    },
  );

  it("opens no socket for another origin", async () => {
    const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`, {
      origin: FOREIGN_ORIGIN,
      headers: { Cookie: await createCookie() },
    });

    await expect(once(socket, "open")).rejects.toThrow("403");
  });

  it("is cleared on sign-out", async () => {
    const { headers } = await server.http.post("/auth/logout", undefined, {
      headers: { Cookie: await createCookie(), Origin: server.url },
    });

    expect(headers["set-cookie"][0]).toMatch(/^chalkline_session=;.*1970/);
  });
});
