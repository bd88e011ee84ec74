import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import { createProject, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { screen } from "@testing-library/react-native";
import { fillField, launchApp, pressControl } from "./support/app";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server, { organizationName: "Okafor Builders" });
});
afterAll(() => server.stop());

const listProjects = async (user) =>
  (await user.http.get("/projects")).data.projects;

const openProjectRow = async (user, title) => {
  const phone = await launchApp(server, user);
  await pressControl("Details of Block A");
  await pressControl(title);
  return phone;
};

describe("Projects list", () => {
  it("shows each project's company, the user's role and the open-note count", async () => {
    await createNote(team.manager, team.project.id);

    await launchApp(server, team.inspector);

    expect(
      await screen.findByText("BA-01 · Okafor Builders"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Inspector")).toBeOnTheScreen();
    expect(screen.getByText("1 open note")).toBeOnTheScreen();
  });

  it("opens a project's notes from its card", async () => {
    await createNote(team.manager, team.project.id);
    await launchApp(server, team.inspector);

    await pressControl("Block A");

    expect(await screen.findByText("#1 Crack in beam")).toBeOnTheScreen();
  });

  it("updates the open project's count when another member adds a note", async () => {
    await launchApp(server, team.inspector, team.project.id);
    await pressControl("Projects");
    await screen.findByText("0 open notes");

    await createNote(team.manager, team.project.id);

    expect(await screen.findByText("1 open note")).toBeOnTheScreen();
  });

  it("acceptance check 11: a removed member no longer sees the project on the next refresh", async () => {
    await launchApp(server, team.inspector);
    await screen.findByText("Block A");
    await pressControl("Profile");

    await team.removeMember("inspector");
    await pressControl("Projects");

    expect(
      await screen.findByText("Create your first project"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Block A")).not.toBeOnTheScreen();
  });
});

describe("Project form", () => {
  const openForm = async (user) => {
    await launchApp(server, user);
    await pressControl("New project");
  };

  it("requires a name", async () => {
    await openForm(team.manager);

    await pressControl("Save");

    expect(await screen.findByText("Fill in this field")).toBeOnTheScreen();
  });

  it("names the user's own company", async () => {
    await openForm(team.inspector);

    await fillField("Project name", "Block B");
    await fillField("Company name", "Lindqvist Surveys");
    await pressControl("Save");

    expect(await screen.findByText("Lindqvist Surveys")).toBeOnTheScreen();
  });

  it("picks a company in which the user manages a project", async () => {
    await team.changeRole("inspector", "manager");
    await createProject(team.inspector, { name: "Own site" });
    await openForm(team.inspector);

    await fillField("Project name", "Block B");
    await pressControl("Company");
    await pressControl("Okafor Builders");
    await pressControl("Save");

    await screen.findByText("Block B");
    expect(await listProjects(team.manager)).toMatchObject([
      { name: "Block A" },
      { name: "Block B" },
    ]);
  });

  it("asks before discarding a typed name", async () => {
    await openForm(team.manager);
    await fillField("Project name", "Block B");

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Project settings", () => {
  const saveSettings = async () => {
    await pressControl("Save");
    await screen.findByText("Project settings saved");
    return (await pullRecords(team.inspector, team.project.id)).projects[0];
  };

  it("saves a new name and a time zone found by search", async () => {
    await openProjectRow(team.manager, "Project settings");

    await fillField("Project name", "Bloco A");
    await pressControl("Time zone");
    await fillField("Search", "são paulo");
    await pressControl("Sao Paulo, Americas");

    expect(await saveSettings()).toMatchObject({
      name: "Bloco A",
      timeZone: "America/Sao_Paulo",
    });
  });

  it("saves a logo from the gallery", async () => {
    await openProjectRow(team.manager, "Project settings");

    await pressControl("Gallery");
    await screen.findByLabelText("Logo");

    const { logoUrl } = await saveSettings();
    expect(
      (await team.inspector.http.get(logoUrl)).headers["content-type"],
    ).toBe("image/png");
  });

  it("explains a logo file that is not a picture", async () => {
    const phone = await openProjectRow(team.manager, "Project settings");
    phone.device.documents.queuedPicks.push({
      name: "logo.png",
      mimeType: "image/png",
      bytes: Buffer.from("text"),
    });

    await pressControl("Files");

    expect(
      await screen.findByText(/^The picture couldn't be read/),
    ).toBeOnTheScreen();
  });

  it("is hidden from an inspector", async () => {
    await launchApp(server, team.inspector);

    await pressControl("Details of Block A");

    await screen.findByText("Members");
    expect(screen.queryByText("Project settings")).not.toBeOnTheScreen();
  });
});

describe("Members", () => {
  const sendInvitation = async (email) => {
    await openProjectRow(team.manager, "Members");
    await pressControl("Invite member");
    await screen.findByText("Every role can read all of this project's notes.");
    await fillField("E-mail", email);
    await pressControl("Responsible");
    await pressControl("Send invitation");
  };

  it("lists an invited member by address", async () => {
    const email = createEmailAddress();

    await sendInvitation(email);

    expect(await screen.findByText("Responsible · Invited")).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  it("invites an address that was pasted with its name", async () => {
    const email = createEmailAddress();

    await sendInvitation(`Ana Ruiz <${email}>`);

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it("asks for one address when two were pasted", async () => {
    await sendInvitation("ana@example.com, luis@example.com");

    expect(
      await screen.findByText("Enter an address such as name@company.com"),
    ).toBeOnTheScreen();
  });

  it("explains that an address is already a member", async () => {
    await sendInvitation(team.inspector.email);

    expect(
      await screen.findByText("This person is already in the project."),
    ).toBeOnTheScreen();
  });

  it("changes a member's role", async () => {
    await openProjectRow(team.manager, "Members");

    await pressControl("Rosa Responsible");
    await pressControl("Inspector");

    await screen.findByText("New role of Rosa Responsible: Inspector");
    expect(await listProjects(team.responsible)).toMatchObject([
      { role: "inspector" },
    ]);
  });

  it("removes a member after a warning about the assigned notes", async () => {
    await createNote(team.manager, team.project.id, {
      assigneeId: team.responsible.id,
    });
    await openProjectRow(team.manager, "Members");

    await pressControl("Rosa Responsible");
    await pressControl("Remove from project");
    await screen.findByText(/1 open note is assigned to them/);
    await pressControl("Remove");

    await screen.findByText("Rosa Responsible was removed");
    expect(screen.queryByLabelText("Rosa Responsible")).not.toBeOnTheScreen();
    expect(await listProjects(team.responsible)).toEqual([]);
  });

  it("lets a member leave", async () => {
    await openProjectRow(team.responsible, "Members");

    await pressControl("Leave project");
    await screen.findByText("Leave this project?");
    await pressControl("Leave project");

    expect(
      await screen.findByText("Create your first project"),
    ).toBeOnTheScreen();
  });

  it("does not let the company's owner leave", async () => {
    await openProjectRow(team.manager, "Members");

    await screen.findByText("Marta Manager (you)");
    expect(screen.queryByText("Leave project")).not.toBeOnTheScreen();
  });

  it("is read-only for an inspector", async () => {
    await openProjectRow(team.inspector, "Members");

    await screen.findByText("Rosa Responsible");
    expect(screen.queryByLabelText("Rosa Responsible")).not.toBeOnTheScreen();
    expect(screen.queryByText("Invite member")).not.toBeOnTheScreen();
  });
});
