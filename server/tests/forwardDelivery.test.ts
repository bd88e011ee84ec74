import {
  downloadPdf,
  postForward,
  waitForDispatches,
} from "@chalkline/dev/testing/forwards";
import { createNote } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { startSmtpServer } from "@chalkline/dev/testing/smtpServer";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let smtp;
let server;
let team;
let note;
let address;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer(smtp.serverOptions);
});
beforeEach(async () => {
  team = await createTeam(server);
  note = await createNote(team.inspector, team.project.id, {
    severity: "urgent",
    body: "Prop the beam.",
  });
  address = createEmailAddress();
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const forwardTo = (addresses, message) =>
  postForward(team.inspector, note, {
    message,
    recipients: addresses.map((email) => ({ email })),
  });
const waitForOutcome = (isExpected) =>
  waitForDispatches(team.inspector, note, isExpected);
const waitForDelay = () => waitForOutcome(({ isDelayed }) => isDelayed);

describe("the e-mail", () => {
  it("has the subject, Reply-To, Message-ID and the stored PDF", async () => {
    await forwardTo([address]);
    const [dispatch] = await waitForOutcome();

    const [email] = smtp.getEmails(address);
    expect(email).toMatchObject({
      subject: "[Urgent] Block A #1: Crack in beam",
      replyTo: { text: team.inspector.email },
      messageId: `<${dispatch.id}@localhost>`,
      attachments: [
        {
          filename: "BA-01 - 1 - Crack in beam.pdf",
          contentType: "application/pdf",
        },
      ],
    });
    expect(
      email.attachments[0].content.equals(
        await downloadPdf(team.inspector, dispatch.pdfUrl),
      ),
    ).toBe(true);
  });

  it.each(["html", "text"])(
    "has the message and the note in its %s part",
    async (part) => {
      await forwardTo([address], "Call me today");
      await waitForOutcome();

      expect(smtp.getEmails(address)[0][part]).toMatch(
        /Ivan Inspector.*Call me today.*Crack in beam.*Urgent.*Prop the beam/s,
      );
    },
  );

  it("names no other recipient", async () => {
    await forwardTo([address, createEmailAddress()]);
    await waitForOutcome();

    expect(smtp.getEmails(address)).toMatchObject([
      { recipients: [address], to: { text: address } },
    ]);
  });

  it("keeps a title with line breaks and HTML as text in subject, body and file name", async () => {
    note = await createNote(team.inspector, team.project.id, {
      severity: "serious",
      title: "<b>Fissura</b> ção\r\nBcc: a@example.com",
    });

    await forwardTo([address], "<i>Now</i>");
    await waitForOutcome();

    const [email] = smtp.getEmails(address);
    expect(email).toMatchObject({
      recipients: [address],
      subject: "[Serious] Block A #2: <b>Fissura</b> ção Bcc: a@example.com",
      html: expect.stringMatching(/&lt;i&gt;Now.*&lt;b&gt;Fissura/s),
      text: expect.stringContaining("<b>Fissura</b> ção"),
      attachments: [
        { filename: "BA-01 - 2 - b Fissura b ção Bcc a@example.com.pdf" },
      ],
    });
  });
});

describe("a permanent rejection", () => {
  it("field case 19: fails one of three recipients on 552, with the reason", async () => {
    smtp.rejectAddress(address, 552);

    await forwardTo([createEmailAddress(), address, createEmailAddress()]);

    const dispatches = await waitForOutcome();
    expect(dispatches.filter(({ state }) => state === "sent")).toHaveLength(2);
    expect(dispatches.filter(({ state }) => state === "failed")).toMatchObject([
      { recipient: address, failureReason: "mailbox_full" },
    ]);
  });

  it.each([
    [550, "RCPT TO", "address_rejected"],
    [554, "DATA", "mail_rejected"],
  ])(
    "reports %i to %s as %s after one attempt",
    async (responseCode, command, failureReason) => {
      smtp.rejectAddress(address, responseCode, command);

      await forwardTo([address]);

      expect(await waitForOutcome()).toMatchObject([
        { state: "failed", failureReason },
      ]);
      expect(smtp.getRejectionCount(address)).toBe(1);
    },
  );

  it("notifies the sender", async () => {
    const device = await registerTestDevice(team.inspector);
    smtp.rejectAddress(address, 550);

    await forwardTo([address]);

    const push = await waitUntil(async () => (await device.getPushes())[0]);
    expect(push.body).toContain("didn't reach everyone");
  });

  it("sends one e-mail when Retry is requested twice", async () => {
    smtp.rejectAddress(address, 550);
    await forwardTo([address]);
    const [{ id }] = await waitForOutcome();
    smtp.acceptAddress(address);

    await Promise.all(
      [team.inspector, team.manager].map(({ http }) =>
        http.post(`/dispatches/${id}/retry`),
      ),
    );

    expect(await waitForOutcome()).toMatchObject([
      { state: "sent", failureReason: null },
    ]);
    expect(smtp.getEmails(address)).toHaveLength(1);
  });
});

describe("a temporary failure", () => {
  it("retries after a 4xx reply until the e-mail is accepted", async () => {
    smtp.rejectAddress(address, 451);
    await forwardTo([address]);
    expect(await waitForDelay()).toMatchObject([
      { state: "queued", pdfUrl: null },
    ]);

    smtp.acceptAddress(address);

    expect(await waitForOutcome()).toMatchObject([
      { state: "sent", isDelayed: false },
    ]);
  });

  it("retries after an outage of the mail server", async () => {
    smtp.setAvailable(false);
    await forwardTo([address]);
    await waitForDelay();

    smtp.setAvailable(true);

    expect(await waitForOutcome()).toMatchObject([{ state: "sent" }]);
  });

  it("sends nothing to a member who is removed between attempts", async () => {
    smtp.rejectAddress(team.responsible.email, 451);
    await forwardTo([team.responsible.email]);
    await waitForDelay();

    await team.removeMember("responsible");

    expect(await waitForOutcome()).toMatchObject([
      { failureReason: "recipient_removed" },
    ]);
  });

  it("delivers each queued dispatch once after the server is killed", async () => {
    const addresses = [address, createEmailAddress(), createEmailAddress()];
    smtp.setAvailable(false);
    await forwardTo(addresses);
    await server.kill();
    smtp.setAvailable(true);

    await server.restart();

    await waitForOutcome(({ state }) => state === "sent");
    expect(
      addresses.map((recipient) => smtp.getEmails(recipient).length),
    ).toEqual([1, 1, 1]);
  });
});
