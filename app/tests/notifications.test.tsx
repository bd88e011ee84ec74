import { runQuery } from "@chalkline/dev/database";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { createNote } from "@chalkline/dev/testing/notes";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { act, screen, waitFor } from "@testing-library/react-native";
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

const expectRegistration = (expectedDevice) =>
  waitFor(async () => {
    const devices = await runQuery(
      server.databaseUrl,
      `select push_token as "pushToken", time_zone as "timeZone"
       from devices join sessions on id = session_id where user_id = $1`,
      [team.inspector.id],
    );
    expect(devices).toMatchObject([expectedDevice]);
  });

describe("permission and registration", () => {
  it("registers the time zone, and asks nothing, in a project without notes", async () => {
    const { device } = await launchAsInspector();

    await expectRegistration({ pushToken: null, timeZone: "Europe/Madrid" });

    expect(device.notifications.permission).toBe("undetermined");
    expect(screen.queryByText("Notify me")).toBeNull();
  });

  it("registers the push token once the user agrees", async () => {
    await createNote(team.manager, team.project.id);
    const { device } = await launchAsInspector();

    await pressControl("Notify me");

    await expectRegistration({ pushToken: device.notifications.pushToken });
  });

  it("does not ask again after a refusal", async () => {
    await createNote(team.manager, team.project.id);
    const phone = await launchAsInspector();

    await pressControl("No thanks");
    await restartApp(phone);

    await screen.findByText("#1 Crack in beam");
    expect(screen.queryByText("Notify me")).toBeNull();
  });

  it("registers a new time zone on the next connection", async () => {
    const { device } = await launchAsInspector();
    await expectRegistration({ timeZone: "Europe/Madrid" });

    device.timeZone = "Pacific/Auckland";
    device.setOnline(true);

    await expectRegistration({ timeZone: "Pacific/Auckland" });
  });
});

describe("taps", () => {
  const tapNotification = ({ device }, data) =>
    act(async () => device.notifications.emitTap(data));

  /** Returns the target of a note in a project that the phone has not listed yet. */
  const createNoteInNewProject = async () => {
    const project = await createProject(team.manager, { name: "Block B" });
    await addMember(team.manager, project.id, team.inspector, "inspector");
    const note = await createNote(team.manager, project.id, {
      body: "Seen in Block B",
    });
    return { type: "note", projectId: project.id, noteId: note.id };
  };

  it("opens a note in another project", async () => {
    const phone = await launchAsInspector();

    await tapNotification(phone, await createNoteInNewProject());

    expect(await screen.findByText("Seen in Block B")).toBeOnTheScreen();
  });

  it("opens a note's chat above the note, once for two taps", async () => {
    const note = await createNote(team.inspector, team.project.id);
    const phone = await launchAsInspector();
    await sendChatMessage(server.url, team.manager, {
      chatId: note.id,
      text: "Is it propped?",
    });
    const target = {
      type: "noteChat",
      projectId: team.project.id,
      noteId: note.id,
    };

    await tapNotification(phone, target);
    await screen.findByText("Is it propped?");
    await tapNotification(phone, target);
    await pressControl("Back");
    await screen.findByText("Open chat");
    await pressControl("Back");

    expect(await screen.findByLabelText("New note")).toBeOnTheScreen();
  });

  it("keeps unsent text when a tap would switch projects", async () => {
    const phone = await launchAsInspector();
    await pressControl("Project chat");
    await fillField("Message", "Half a thought");

    await tapNotification(phone, await createNoteInNewProject());
    await pressControl("Keep editing");

    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  it("explains a tap on a project that the user has lost", async () => {
    const phone = await launchAsInspector();
    const project = await createProject(team.manager);

    await tapNotification(phone, { type: "notes", projectId: project.id });

    expect(
      await screen.findByText("You are no longer a member of this project."),
    ).toBeOnTheScreen();
  });
});
