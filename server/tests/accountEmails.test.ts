import {
  requestDeletion,
  waitForDeletion,
} from "@chalkline/dev/testing/deletion";
import { postForward, pullDispatches } from "@chalkline/dev/testing/forwards";
import { createNote } from "@chalkline/dev/testing/notes";
import { createProject } from "@chalkline/dev/testing/projects";
import { findTablesContaining } from "@chalkline/dev/testing/searchDatabase";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { startSmtpServer } from "@chalkline/dev/testing/smtpServer";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { addDays } from "date-fns/addDays";

const RETRY_TIMEOUT_MS = 60_000;

let smtp;
let server;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer(smtp.serverOptions);
});
beforeEach(() => server.setClock(new Date()));
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const requestCode = (email) => server.http.post("/auth/code", { email });
const findTables = (email) => findTablesContaining(server.databaseUrl, [email]);

describe("a sign-in code", () => {
  it("gets 422 when the mail server rejects the address", async () => {
    const email = createEmailAddress();
    smtp.rejectAddress(email, 550);

    expect(await requestCode(email)).toMatchObject({
      status: 422,
      data: { code: "address_rejected" },
    });
  });

  it("gets 503 during a mail outage, which does not use up the address's limit", async () => {
    const email = createEmailAddress();
    smtp.rejectAddress(email, 451);
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1)
      expect((await requestCode(email)).status).toBe(503);

    smtp.acceptAddress(email);

    expect((await requestCode(email)).status).toBe(204);
  });
});

it("delivers an invitation after a mail outage", async () => {
  const manager = await server.signIn();
  const email = createEmailAddress();
  smtp.rejectAddress(email, 451);
  await manager.http.post(
    `/projects/${(await createProject(manager)).id}/members`,
    { email, role: "inspector" },
  );
  await waitUntil(() => smtp.getRejectionCount(email) > 0);

  smtp.acceptAddress(email);

  expect(
    (await waitUntil(() => smtp.getEmails(email)[0], RETRY_TIMEOUT_MS)).subject,
  ).toBe("Test User invited you to Block A");
});

describe("a deletion whose confirmation cannot be sent", () => {
  it("does not erase a later forward to the address when it retries", async () => {
    const sender = await server.signIn();
    const note = await createNote(sender, (await createProject(sender)).id, {
      severity: "urgent",
    });
    const user = await server.signIn();
    const { email } = user;
    smtp.rejectAddress(email, 451);
    await requestDeletion(user);
    await waitUntil(() => smtp.getRejectionCount(email) > 0);

    await postForward(sender, note, { recipients: [{ email }] });
    smtp.acceptAddress(email);
    await waitForDeletion(server, user);

    expect(await pullDispatches(sender, note)).toMatchObject([
      { recipient: email },
    ]);
  });

  it.each([
    ["is rejected", 550, 0],
    ["keeps failing for over 7 days", 451, 8],
  ])(
    "leaves the address in no table or log when the e-mail %s",
    async (_description, responseCode, dayCount) => {
      const { email, http } = await server.signIn();
      smtp.rejectAddress(email, responseCode);
      await http.post("/me/deletion-request");
      await waitUntil(() => smtp.getRejectionCount(email) > 0);

      await server.setClock(addDays(new Date(), dayCount));

      await waitUntil(
        async () => (await findTables(email)).length === 0,
        RETRY_TIMEOUT_MS,
      );
      await waitUntil(() =>
        server.getLog().includes("Deletion confirmation was not sent"),
      );
      expect(server.getLog()).not.toContain(email);
    },
  );
});
