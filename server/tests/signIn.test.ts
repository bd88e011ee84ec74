import { once } from "node:events";
import { createHttpClient } from "@chalkline/dev/testing/http";
import { findTablesContaining } from "@chalkline/dev/testing/searchDatabase";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { add } from "date-fns/add";
import { WebSocket } from "ws";

const PASSWORD = "plumb and level";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setClock(new Date()));
afterAll(() => server.stop());

const setClockAhead = (duration) => server.setClock(add(new Date(), duration));
const requestCode = (email) => server.http.post("/auth/code", { email });
const verifyCode = (email, code) =>
  server.http.post("/auth/verify", { email, code });
const logIn = (email, password) =>
  server.http.post("/auth/login", { email, password });
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

const issueCode = async (email = createEmailAddress()) => {
  await requestCode(email);
  return { email, code: await server.getLatestCode(email) };
};

/** Sends `count` requests in parallel, and returns their sorted statuses. */
const sendInParallel = async (count, sendRequest) => {
  const responses = await Promise.all(
    Array.from({ length: count }, () => sendRequest()),
  );
  return responses.map(({ status }) => status).sort();
};

const createUserWithPassword = async (password = PASSWORD) => {
  const user = await server.signIn();
  await user.http.put("/me/password", { password });
  return user;
};

describe("sign-in by code", () => {
  it("creates an account without a name on the first verified code", async () => {
    const { email, code } = await issueCode();

    const { data } = await verifyCode(email, code);

    expect(data.user).toMatchObject({
      email,
      displayName: null,
      alertLeadDays: 2,
      hasPassword: false,
    });
    expect(
      (await createHttpClient(server.url, data.token).get("/me")).data,
    ).toEqual(data.user);
  });

  it("sends the code, in the requested language, as the subject's only number", async () => {
    const email = createEmailAddress();

    await server.http.post("/auth/code", { email, language: "es" });

    expect((await server.getEmails(email))[0].subject).toMatch(
      /^\d{6} es tu código de Chalkline$/,
    );
  });

  it("trims the address and ignores its case", async () => {
    const user = await server.signIn();
    const typedEmail = `  ${user.email.toUpperCase()} `;
    await requestCode(typedEmail);

    const { data } = await verifyCode(
      typedEmail,
      await server.getLatestCode(user.email),
    );

    expect(data.user.id).toBe(user.id);
  });

  it("accepts a code typed with spaces", async () => {
    const { email, code } = await issueCode();

    expect(
      (await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)} `)).status,
    ).toBe(200);
  });

  it("returns 400 for a malformed address", async () => {
    expect(await requestCode("marta@")).toMatchObject({
      status: 400,
      data: { code: "invalid_request" },
    });
  });

  it("accepts a code once, also from parallel requests", async () => {
    const { email, code } = await issueCode();

    expect(await sendInParallel(3, () => verifyCode(email, code))).toEqual([
      200, 401, 401,
    ]);
  });

  it("rejects another address's code", async () => {
    const { code } = await issueCode();

    expect((await verifyCode(createEmailAddress(), code)).status).toBe(401);
  });

  it.each([
    [9, 200],
    [11, 401],
  ])(
    "answers a code that is %i minutes old with %i",
    async (minutes, expectedStatus) => {
      const { email, code } = await issueCode();
      await setClockAhead({ minutes });

      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it("invalidates a code when a new one is sent", async () => {
    const { email, code } = await issueCode();
    await issueCode(email);

    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    "answers the right code after %i failed attempts with %i",
    async (attemptCount, expectedStatus) => {
      const { email, code } = await issueCode();
      await sendInParallel(attemptCount, () =>
        verifyCode(email, getWrongCode(code)),
      );

      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it("sends an address at most 5 codes", async () => {
    const email = createEmailAddress();

    expect(await sendInParallel(6, () => requestCode(email))).toEqual([
      204, 204, 204, 204, 204, 429,
    ]);
    expect(await server.getEmails(email)).toHaveLength(5);
  });

  it("sends codes again 15 minutes after the limit", async () => {
    const email = createEmailAddress();
    await sendInParallel(5, () => requestCode(email));
    await setClockAhead({ minutes: 16 });

    expect((await requestCode(email)).status).toBe(204);
  });

  it("sends codes to 200 people behind one IP address", async () => {
    const statuses = [];
    for (let batchIndex = 0; batchIndex < 20; batchIndex += 1)
      statuses.push(
        ...(await sendInParallel(10, () => requestCode(createEmailAddress()))),
      );

    expect(new Set(statuses)).toEqual(new Set([204]));
  });
});

describe("sign-in by password", () => {
  it("accepts the password that the user set", async () => {
    const user = await createUserWithPassword();

    expect((await logIn(user.email, PASSWORD)).data.user).toMatchObject({
      id: user.id,
      hasPassword: true,
    });
  });

  it("accepts either Unicode composition of an accented password", async () => {
    const user = await createUserWithPassword("contraseña".normalize("NFC"));

    expect(
      (await logIn(user.email, "contraseña".normalize("NFD"))).status,
    ).toBe(200);
  });

  it("answers a wrong password, no password and no account alike", async () => {
    const emails = [
      (await createUserWithPassword()).email,
      (await server.signIn()).email,
      createEmailAddress(),
    ];

    const responses = await Promise.all(
      emails.map((email) => logIn(email, "wrong password")),
    );

    for (const { status, data } of responses)
      expect({ status, data }).toEqual({
        status: 401,
        data: responses[0].data,
      });
  });

  it("returns 429 after 10 failed attempts, even for the right password", async () => {
    const { email } = await createUserWithPassword();

    expect(
      await sendInParallel(10, () => logIn(email, "wrong password")),
    ).toEqual(Array(10).fill(401));
    expect((await logIn(email, PASSWORD)).status).toBe(429);
  });

  it("accepts the password again 15 minutes after the limit", async () => {
    const { email } = await createUserWithPassword();
    await sendInParallel(10, () => logIn(email, "wrong password"));
    await setClockAhead({ minutes: 16 });

    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });

  it("does not count a successful attempt toward the limit", async () => {
    const { email } = await createUserWithPassword();
    await sendInParallel(9, () => logIn(email, "wrong password"));
    await logIn(email, PASSWORD);

    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });
});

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
    await setClockAhead({ minutes: 11 });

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
    await setClockAhead({ days: 91 });

    expect((await user.http.get("/me")).status).toBe(401);
  });

  it("keeps a token that is in use beyond 90 days", async () => {
    const user = await server.signIn();
    await setClockAhead({ days: 89 });
    await user.http.get("/me");
    await setClockAhead({ days: 178 });

    expect((await user.http.get("/me")).status).toBe(200);
  });

  it("revokes the token and closes its socket on sign-out", async () => {
    const user = await server.signIn();
    const socket = await openTestSocket(server.url, user);

    await user.http.post("/auth/logout");

    await waitUntil(socket.isClosed);
    expect((await user.http.get("/me")).status).toBe(401);
  });

  it("stores no code, password or token in plain text", async () => {
    const user = await createUserWithPassword();
    const { code } = await issueCode(user.email);

    // The quotes keep the code from matching digits in a timestamp or an id.
    expect(
      await findTablesContaining(server.databaseUrl, [
        `"${code}"`,
        PASSWORD,
        user.session.token,
      ]),
    ).toEqual([]);
  });
});

describe("the web workspace's cookie", () => {
  const FOREIGN_ORIGIN = "https://other.example";

  const requestCookie = async (origin) => {
    const { email, code } = await issueCode();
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
