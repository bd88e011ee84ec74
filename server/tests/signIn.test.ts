import { runQuery } from "@chalkline/dev/database";
import { createHttpClient } from "@chalkline/dev/testing/http";
import { findTablesContaining } from "@chalkline/dev/testing/searchDatabase";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { add } from "date-fns/add";
import { hashWithSha256 } from "../routes/auth/hashing";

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

it("returns 429 after 3,000 sign-in requests from one IP address", async () => {
  const deleteAttempts = () =>
    runQuery(server.databaseUrl, "delete from rate_limit_attempts");
  await deleteAttempts();
  await runQuery(
    server.databaseUrl,
    "insert into rate_limit_attempts select gen_random_uuid(), $1, now() + interval '15 minutes' from generate_series(1, 2999)",
    [hashWithSha256("signInRequestsPerIp:127.0.0.1")],
  );

  const statuses = await sendInParallel(2, () =>
    requestCode(createEmailAddress()),
  );
  await deleteAttempts();

  expect(statuses).toEqual([204, 429]);
});
