import { deleteUser } from "@chalkline/dev/testing/deletion";
import {
  postForward,
  waitForDispatches,
} from "@chalkline/dev/testing/forwards";
import {
  addPhoto,
  applyOperations,
  buildPhotoSave,
  createNote,
} from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { startSmtpServer } from "@chalkline/dev/testing/smtpServer";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

let smtp;
let server;
let team;
let address;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer(smtp.serverOptions);
});
beforeEach(async () => {
  team = await createTeam(server);
  address = createEmailAddress();
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const createUrgentNote = (fields) =>
  createNote(team.inspector, team.project.id, {
    severity: "urgent",
    ...fields,
  });

const openNote = async (user = team.inspector) => {
  const phone = await launchApp(server, user, team.project.id);
  await pressControl("#1 Crack in beam");
  return phone;
};

const recordUrgentNote = async () => {
  await pressControl("New note");
  await pressControl("Camera");
  await screen.findByLabelText("Photo 1");
  await fillField("Title", "Crack in beam");
  await pressControl("Urgent");
  await pressControl("Save");
};

const sendToAddress = async () => {
  await fillField("Other e-mail addresses", `Site office <${address}>`);
  await pressControl("Send");
};

const forwardFromAnotherPhone = async (note) => {
  await postForward(team.manager, note, { recipients: [{ email: address }] });
  await waitForDispatches(team.manager, note);
};

const readAttachment = async (emailCount = 1) => {
  await waitFor(() => expect(smtp.getEmails(address).length).toBe(emailCount));
  return readPdf(smtp.getEmails(address).at(-1).attachments[0].content);
};

it("acceptance check 4: Forward is disabled on a low note, with the hint", async () => {
  await createUrgentNote({ severity: "low" });

  await openNote();

  expect(
    await screen.findByText("Only serious or urgent notes"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Forward")).toBeDisabled();
});

it("acceptance check 5: an urgent note's PDF arrives by e-mail, and its dispatch shows as sent", async () => {
  await addPhoto(team.inspector, await createUrgentNote());
  await openNote();

  await pressControl("Forward");
  await pressControl("E-mail");
  await sendToAddress();

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(await readAttachment()).toMatchObject({
    text: expect.stringMatching(
      /^Block A BA-01 Preliminary report.*Severity Urgent/,
    ),
    imageCount: 1,
  });
});

it("sends to the assignee by both channels by default", async () => {
  await createUrgentNote({ assigneeId: team.responsible.id });
  await openNote();

  await pressControl("Forward");
  await pressControl("Send");

  await waitFor(() => expect(screen.getAllByText("Sent")).toHaveLength(2));
});

it("queues Forward now offline, and sends it with the photo after a restart", async () => {
  const phone = await launchApp(server, team.inspector, team.project.id);
  phone.device.setOnline(false);
  await recordUrgentNote();
  await pressControl("Forward now");
  await sendToAddress();
  await screen.findByText("Will send when online");
  await restartApp(phone);
  await pressControl("Crack in beam");
  await screen.findByText("Will send when online");

  phone.device.setOnline(true);

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect((await readAttachment()).imageCount).toBe(1);
});

it("field case 20: sends one e-mail when the reply to the forward is lost", async () => {
  await createUrgentNote();
  const phone = await openNote();
  phone.device.link.setFaults([
    { mode: "dropResponse", route: "POST /notes/", count: 1 },
  ]);

  await pressControl("Forward");
  await sendToAddress();

  await screen.findByText("Sent");
  await waitFor(() => expect(phone.client.outbox.getEntries()).toEqual([]));
  expect(screen.getAllByText(address)).toHaveLength(1);
  expect(smtp.getEmails(address)).toHaveLength(1);
});

it("sends without this phone's photo while its upload keeps failing", async () => {
  const phone = await launchApp(server, team.inspector, team.project.id);
  phone.device.link.setFaults([{ mode: "status", route: "POST /media" }]);
  await recordUrgentNote();
  await pressControl("#1 Crack in beam");
  await pressControl("Forward");
  await sendToAddress();
  await screen.findByText("Waiting for 1 photo");

  await pressControl("Send now without them");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

it("sends without the photos for which the server waits", async () => {
  const note = await createUrgentNote();
  await applyOperations(team.manager, note.projectId, [
    buildPhotoSave(note.id),
    buildPhotoSave(note.id),
  ]);
  await openNote();
  await pressControl("Forward");
  await sendToAddress();
  await screen.findByText("Waiting for 2 photos");

  await pressControl("Send now without them");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

it("explains a failed dispatch, and sends it on Retry", async () => {
  smtp.rejectAddress(address, 552);
  await forwardFromAnotherPhone(await createUrgentNote());
  await openNote();
  await screen.findByText(/The mailbox is full/);
  smtp.acceptAddress(address);

  await pressControl("Retry");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

it("shows Changed since sent from an edit until Send again reaches the same recipient", async () => {
  const note = await createUrgentNote();
  await addPhoto(team.inspector, note, {
    annotations: [
      {
        type: "arrow",
        points: [
          [0.1, 0.2],
          [0.5, 0.5],
        ],
      },
    ],
  });
  await forwardFromAnotherPhone(note);
  await openNote();
  await screen.findByText("Sent");
  expect(screen.queryByText("Changed since sent")).toBeNull();
  await pressControl("Edit");
  await fillField("Title", "Crack is wider");
  await pressControl("Save");
  await screen.findByText("Changed since sent");

  await pressControl("Send again");
  await pressControl("Send");

  await waitFor(() => expect(screen.getAllByText("Sent")).toHaveLength(2));
  expect(screen.queryByText("Changed since sent")).toBeNull();
  expect((await readAttachment(2)).text).toContain("Crack is wider");
});

it("offers an address that another member used", async () => {
  await forwardFromAnotherPhone(await createUrgentNote());
  await openNote();
  await pressControl("Forward");

  await pressControl(address);

  expect(screen.getByLabelText("Other e-mail addresses")).toHaveDisplayValue(
    address,
  );
});

it("names an invalid address, and queues nothing", async () => {
  await createUrgentNote();
  const phone = await openNote();
  await pressControl("Forward");

  await fillField("Other e-mail addresses", `${address}; bob@example`);
  await pressControl("Send");

  expect(
    await screen.findByText("“bob@example” isn't an e-mail address"),
  ).toBeOnTheScreen();
  expect(phone.client.outbox.getEntries()).toEqual([]);
});

it("opens a preview of the PDF", async () => {
  await createUrgentNote();
  const { openedFiles } = (await openNote()).device.documents;
  await pressControl("Forward");

  await pressControl("Preview the PDF");

  await waitFor(() => expect(openedFiles.length).toBe(1));
  expect((await readPdf(openedFiles[0].bytes)).text).toContain("Crack in beam");
});

it("downloads a sent PDF again after its assignee's data is deleted", async () => {
  await forwardFromAnotherPhone(
    await createUrgentNote({ assigneeId: team.responsible.id }),
  );
  const { openedFiles } = (await openNote()).device.documents;
  await pressControl("BA-01 - 1 - Crack in beam.pdf");
  await waitFor(() => expect(openedFiles.length).toBe(1));
  await deleteUser(server, team.responsible);
  await waitFor(() =>
    expect(screen.queryByText(/Rosa Responsible/)).not.toBeOnTheScreen(),
  );

  await pressControl("BA-01 - 1 - Crack in beam.pdf");

  await waitFor(() => expect(openedFiles.length).toBe(2));
  expect((await readPdf(openedFiles[1].bytes)).text).toContain(
    "Assignee Former member",
  );
});

it("offers no Forward to the responsible role", async () => {
  await forwardFromAnotherPhone(await createUrgentNote());

  await openNote(team.responsible);

  await screen.findByText("Sent");
  expect(screen.queryByLabelText("Forward")).toBeNull();
});
