import { runQuery } from "@chalkline/dev/database";
import {
  PDF_BYTES,
  sendChatMessage,
  uploadPdf,
} from "@chalkline/dev/testing/chat";
import { deleteUser } from "@chalkline/dev/testing/deletion";
import { createNote } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

let server, team;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  team = await createTeam(server);
});

const launchAsInspector = () =>
  launchApp(server, team.inspector, team.project.id);

const openProjectChat = async () => {
  const phone = await launchAsInspector();
  await pressControl(/^Project chat/);
  return phone;
};

const sendAsManager = (text, fields = {}) =>
  sendChatMessage(server.url, team.manager, {
    chatId: team.project.id,
    text,
    ...fields,
  });

const submitMessage = async (text) => {
  await fillField("Message", text);
  await pressControl("Send");
  await screen.findByText(text);
};

/** The list is inverted, so the tree has the newest message first. */
const getShownTexts = () =>
  screen
    .queryAllByTestId("message-text")
    .map(({ props }) => props.children)
    .reverse();

const expectOnServer = (expectedMessages) =>
  waitFor(async () => {
    const { data } = await team.manager.http.get(
      `/projects/${team.project.id}/messages`,
    );
    expect(data.messages).toMatchObject(expectedMessages);
  });

const attachPdf = async ({ device }, bytes = PDF_BYTES) => {
  device.documents.queuedPicks.push({
    name: "Método.pdf",
    mimeType: "application/pdf",
    bytes,
  });
  await pressControl("Attach a PDF");
};

describe("threads", () => {
  it("holds a conversation in a note's thread", async () => {
    const note = await createNote(team.inspector, team.project.id);
    await launchAsInspector();
    await pressControl(/#1 Crack in beam/);
    await pressControl("Open chat");
    await screen.findByText("No messages yet");

    await submitMessage("Is it propped?");
    await expectOnServer([{ chatId: note.id }]);
    await sendAsManager("Since noon", { chatId: note.id });

    await waitFor(() =>
      expect(getShownTexts()).toEqual(["Is it propped?", "Since noon"]),
    );
  });

  it("field case 21: shows two missed messages and a live third, in order and once", async () => {
    const phone = await openProjectChat();
    await screen.findByText("No messages yet");
    phone.device.setOnline(false);
    await sendAsManager("First");
    await sendAsManager("Second");
    // The catch-up fails until the third message has overtaken it.
    phone.device.link.setFaults([
      { mode: "status", route: `GET /projects/${team.project.id}/messages` },
    ]);
    phone.device.setOnline(true);
    await waitFor(() => expect(phone.client.socket.isOpen()).toBe(true));
    await sendAsManager("Third");
    await waitFor(() => expect(getShownTexts()).toEqual(["Third"]));

    phone.device.link.setFaults([]);
    phone.device.setOnline(true);

    await waitFor(() =>
      expect(getShownTexts()).toEqual(["First", "Second", "Third"]),
    );
  });

  it("shows a thread that was never opened, offline and after a restart", async () => {
    await sendAsManager("Crane comes at nine");
    const phone = await launchAsInspector();
    await screen.findByLabelText("Project chat (1 unread)");

    phone.device.setOnline(false);
    await restartApp(phone);
    await pressControl("Project chat (1 unread)");

    expect(await screen.findByText("Crane comes at nine")).toBeOnTheScreen();
    expect(screen.getByText("Marta Manager")).toBeOnTheScreen();
  });

  it("sends messages written offline in order, after a restart", async () => {
    const phone = await openProjectChat();
    phone.device.setOnline(false);
    await submitMessage("First");
    await submitMessage("Second");
    expect(screen.getAllByText("Pending")).toHaveLength(2);

    await restartApp(phone);
    phone.device.setOnline(true);

    await expectOnServer([{ text: "First" }, { text: "Second" }]);
  });

  it("reconnects by itself after an outage that the system did not report", async () => {
    const { device } = await openProjectChat();
    await screen.findByText("No messages yet");
    device.link.setOnline(false);
    await sendAsManager("Crane comes at nine");

    device.link.setOnline(true);

    expect(await screen.findByText("Crane comes at nine")).toBeOnTheScreen();
  });

  it("names the limit of an overlong message, and keeps it unsent", async () => {
    await openProjectChat();

    await fillField("Message", "a".repeat(4_001));

    expect(screen.getByText("Use at most 4,000 characters")).toBeOnTheScreen();
    expect(screen.getByLabelText("Send")).toBeDisabled();
  });

  it("asks before leaving with unsent text", async () => {
    await openProjectChat();
    await fillField("Message", "Half a thought");

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("deletes the history from a removed member's phone", async () => {
    await sendAsManager("Crane comes at nine");
    const phone = await launchAsInspector();
    await screen.findByLabelText("Project chat (1 unread)");

    await team.removeMember("inspector");
    await phone.client.refresh();

    await waitFor(async () =>
      expect(
        await phone.device.executeSql("select id from messages", []),
      ).toEqual([]),
    );
  });
});

describe("unread counts", () => {
  it("counts what arrived while offline, without a request per thread", async () => {
    const note = await createNote(team.inspector, team.project.id);
    const { device } = await launchAsInspector();
    device.setOnline(false);
    await sendChatMessage(server.url, team.inspector, {
      chatId: note.id,
      text: "From my other phone",
    });
    await sendAsManager("First", { chatId: note.id });
    await sendAsManager("Second", { chatId: note.id });
    await sendAsManager("Crane comes at nine");

    device.setOnline(true);

    expect(await screen.findByText("2 unread messages")).toBeOnTheScreen();
    expect(screen.getByLabelText("Project chat (1 unread)")).toBeOnTheScreen();
    expect(device.link.requestLog.join()).not.toContain(note.id);
  });

  it("clears the count of a thread that is read offline", async () => {
    await sendAsManager("Crane comes at nine");
    const { device } = await launchAsInspector();
    await screen.findByLabelText("Project chat (1 unread)");
    device.setOnline(false);

    await pressControl("Project chat (1 unread)");
    await screen.findByText("Crane comes at nine");
    await pressControl("Back");

    expect(await screen.findByLabelText("Project chat")).toBeOnTheScreen();
  });

  it("does not count what the user has read on another phone", async () => {
    await sendAsManager("First");
    await openProjectChat();
    await waitFor(async () =>
      expect(
        await runQuery(
          server.databaseUrl,
          "select from read_markers where user_id = $1",
          [team.inspector.id],
        ),
      ).toHaveLength(1),
    );
    await screen.unmount();
    await sendAsManager("Second");

    await launchAsInspector();

    expect(
      await screen.findByLabelText("Project chat (1 unread)"),
    ).toBeOnTheScreen();
  });
});

describe("PDF attachments", () => {
  const receivePdf = async () => {
    await sendAsManager("", {
      pdfUrl: await uploadPdf(team.manager, team.project.id, "Método.pdf"),
    });
    return openProjectChat();
  };

  it.each([
    ["opens", "Método.pdf", "openedFiles"],
    ["shares", "Share Método.pdf", "sharedFiles"],
  ])("%s a received PDF under its name", async (_name, label, fileList) => {
    const { device } = await receivePdf();

    await pressControl(label);

    await waitFor(() =>
      expect(device.documents[fileList]).toEqual([
        { name: "Método.pdf", mimeType: "application/pdf", bytes: PDF_BYTES },
      ]),
    );
  });

  it("opens a PDF offline once it was downloaded", async () => {
    const { device } = await receivePdf();
    await pressControl("Método.pdf");
    await waitFor(() => expect(device.documents.openedFiles).toHaveLength(1));

    device.setOnline(false);
    await pressControl("Método.pdf");

    await waitFor(() => expect(device.documents.openedFiles).toHaveLength(2));
  });

  it("downloads a PDF again after a member's data deletion", async () => {
    await sendChatMessage(server.url, team.responsible, {
      chatId: team.project.id,
      text: "Bye",
    });
    const { device } = await receivePdf();
    await pressControl("Método.pdf");
    await waitFor(() => expect(device.documents.openedFiles).toHaveLength(1));

    await deleteUser(server, team.responsible);
    await screen.findByText("Former member");
    await pressControl("Método.pdf");
    await waitFor(() => expect(device.documents.openedFiles).toHaveLength(2));

    expect(
      device.link.requestLog.filter((line) => line.startsWith("GET /media")),
    ).toHaveLength(2);
  });

  it("sends a PDF that was attached offline, after an upgrade has cleared the cache", async () => {
    const phone = await openProjectChat();
    phone.device.setOnline(false);
    await attachPdf(phone);
    await pressControl("Send");
    await screen.findByText("Pending");

    await phone.device.simulateUpgrade();
    await restartApp(phone);
    phone.device.setOnline(true);

    await expectOnServer([{ text: "", pdfName: "Método.pdf" }]);
  });

  it("fails a file that is no PDF with the reason, and sends the next message", async () => {
    await attachPdf(await openProjectChat(), Buffer.from("plain text"));
    await pressControl("Send");
    await screen.findByText("That file isn't a PDF.");

    await submitMessage("Wrong file");

    await expectOnServer([{ text: "Wrong file" }]);
  });

  it("refuses a PDF over 50 MB when it is picked", async () => {
    await attachPdf(
      await openProjectChat(),
      Buffer.alloc(50 * 1024 * 1024 + 1),
    );

    expect(
      await screen.findByText("A PDF can be up to 50 MB."),
    ).toBeOnTheScreen();
  });
});
