import { MAX_SCHEDULE_BYTES } from "@chalkline/common/schemas/scheduleImport";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import {
  buildScheduleXml,
  buildTask,
  importTasks,
} from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

const TWELVE_TASKS = [
  ["Foundations", 1],
  ["Piling", 2],
  ["Bore piles", 3],
  ["Test piles", 3],
  ["Pour slab", 2],
  ["Structure", 1],
  ["Columns", 2],
  ["Beams", 2],
  ["Roof", 1],
  ["Membrane", 2],
  ["Ballast", 2],
  ["Handover", 1],
].map(([name, level], index) => buildTask(index + 1, name, level));

let server, team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const openSchedule = async (role = "manager") => {
  const phone = await launchApp(server, team[role], team.project.id);
  await pressControl("Schedule");
  return phone;
};

const pickFile = async (phone, content) => {
  phone.device.documents.queuedPicks.push({
    name: "plan.xml",
    mimeType: "text/xml",
    bytes: Buffer.from(content),
  });
  await pressControl("Import XML");
};

it("acceptance check 6: a file with 12 tasks shows 12 added, and the tree follows its outline", async () => {
  await pickFile(await openSchedule(), buildScheduleXml(TWELVE_TASKS));
  await screen.findByText("12 added");

  await pressControl("Import");

  await screen.findByText("Schedule imported");
  const stageLabels = await screen.findAllByText(/^[\d.]+ [A-Z]\w+$/);
  expect(stageLabels.map(({ props }) => props.children)).toEqual([
    "1 Foundations",
    "1.1 Piling",
    "2 Structure",
    "3 Roof",
  ]);
});

it("rejects a file over 10 MB without a connection", async () => {
  const phone = await openSchedule();
  phone.device.setOnline(false);

  await pickFile(phone, Buffer.alloc(MAX_SCHEDULE_BYTES + 1));

  expect(await screen.findByText(/can be up to 10 MB/)).toBeOnTheScreen();
});

it("retries a dry run that failed offline", async () => {
  const phone = await openSchedule();
  phone.device.setOnline(false);
  await pickFile(phone, buildScheduleXml(TWELVE_TASKS));
  await screen.findByText(/Can't reach the server/);
  phone.device.setOnline(true);

  await pressControl("Retry");

  expect(await screen.findByText("12 added")).toBeOnTheScreen();
});

it("shows the failure of an import during which the manager pressed Close", async () => {
  const phone = await openSchedule();
  await pickFile(phone, buildScheduleXml(TWELVE_TASKS));
  await screen.findByText("12 added");
  phone.device.link.setFaults([
    { mode: "delay", route: "POST /projects", delayMs: 60_000 },
  ]);
  await pressControl("Import");

  await pressControl("Close");
  phone.device.setOnline(false);

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

describe("with an imported schedule", () => {
  beforeEach(() => importTasks(team.manager, team.project.id, TWELVE_TASKS));

  it("acceptance check 7: one changed date shows 1 updated and 0 added", async () => {
    const tasks = TWELVE_TASKS.with(
      4,
      buildTask(5, "Pour slab", 2, "2040-04-02"),
    );

    await pickFile(await openSchedule(), buildScheduleXml(tasks));

    expect(await screen.findByText("1 updated")).toBeOnTheScreen();
    expect(screen.getByText("0 added")).toBeOnTheScreen();
  });

  it("acceptance check 12: a non-schedule file shows the error and changes nothing", async () => {
    const recordsBefore = await pullRecords(team.manager, team.project.id);

    await pickFile(await openSchedule(), "<menu/>");

    expect(
      await screen.findByText("File not recognised as a schedule"),
    ).toBeOnTheScreen();
    expect(screen.getByText(/as Microsoft Project XML/)).toBeOnTheScreen();
    expect(await pullRecords(team.manager, team.project.id)).toEqual(
      recordsBefore,
    );
  });

  it("shows the schedule offline after a restart", async () => {
    const phone = await launchApp(server, team.responsible, team.project.id);
    phone.device.setOnline(false);
    await restartApp(phone);

    await pressControl("Schedule");

    expect(await screen.findByText("Bore piles")).toBeOnTheScreen();
  });

  it("collapses a stage", async () => {
    await openSchedule();

    await pressControl("1.1 Piling");

    expect(screen.queryByText("Bore piles")).toBeNull();
    expect(screen.getByText("Pour slab")).toBeOnTheScreen();
  });

  it("lets a manager link a practice to an activity", async () => {
    await createLibraryItem(team.manager, team.project.id, {
      kind: "reference",
      title: "Curing in hot weather",
    });
    await openSchedule();
    await pressControl("Pour slab");

    await pressControl("Link guidance");
    await pressControl("Curing in hot weather");

    expect(await screen.findByText("Good practice")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Unlink Curing in hot weather"),
    ).toBeOnTheScreen();
  });

  it("starts a note in the activity's stage, which then counts it", async () => {
    await openSchedule("inspector");
    await pressControl("Pour slab");

    await pressControl("New note");
    await fillField("Title", "Cold joint");
    await pressControl("Save");
    await screen.findByText("Activity");
    await pressControl("Back");

    expect(
      await screen.findByRole("button", { name: /1 Foundations/ }),
    ).toHaveTextContent(/1 open note/);
  });
});

describe("editing stages", () => {
  let stage;
  beforeEach(async () => {
    stage = await createStage(team.manager, team.project.id, { name: "Roof" });
  });

  it("adds a stage", async () => {
    await openSchedule();

    await pressControl("Add stage");
    await fillField("Name", "Landscaping");
    await pressControl("Save");

    expect(await screen.findByText("Landscaping")).toBeOnTheScreen();
  });

  it("renames a stage", async () => {
    await openSchedule();

    await pressControl("Actions for Roof");
    await pressControl("Rename stage");
    await fillField("Name", "Roofing");
    await pressControl("Save");

    expect(await screen.findByText("1 Roofing")).toBeOnTheScreen();
  });

  it("deletes a stage after a confirmation, and keeps its notes", async () => {
    await createNote(team.inspector, team.project.id, {
      title: "Ponding",
      stageId: stage.id,
    });
    await openSchedule();

    await pressControl("Actions for Roof");
    await pressControl("Delete stage");
    await pressControl("Delete");
    await screen.findByText("No schedule yet");
    await pressControl("Notes");

    expect(await screen.findByText("#1 Ponding")).toBeOnTheScreen();
  });

  it("offers an inspector neither import nor stage editing", async () => {
    await openSchedule("inspector");
    await screen.findByText("1 Roof");
    expect(screen.queryByText(/Import XML|Add stage/)).toBeNull();

    await pressControl("Actions for Roof");
    await screen.findByText("See notes");

    expect(screen.queryByText(/(Add sub-|Rename |Delete )stage/)).toBeNull();
  });
});
