import { applyOperations, buildNoteCreate } from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { fillField, launchApp, pressControl } from "./support/app";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const launchWithFourNotes = async () => {
  const { manager, project } = await createTeam(server);
  const structure = await createStage(manager, project.id, {
    name: "Structure",
  });
  const columns = await createStage(manager, project.id, {
    code: "1.1",
    name: "Columns",
    parentId: structure.id,
  });
  await applyOperations(manager, project.id, [
    buildNoteCreate({
      title: "Open shaft",
      severity: "urgent",
      stageId: columns.id,
    }),
    buildNoteCreate({
      title: "Chipped tile",
      severity: "low",
      stageId: structure.id,
    }),
    buildNoteCreate({
      title: "Scuffed wall",
      severity: "low",
      location: "Lobby",
    }),
    buildNoteCreate({
      title: "Old stain",
      severity: "low",
      createdAt: subDays(new Date(), 60).toISOString(),
    }),
  ]);
  const phone = await launchApp(server, manager, project.id);
  await screen.findByText("#1 Open shaft");
  return phone;
};

const openStats = async () => {
  await launchWithFourNotes();
  await pressControl("Stats");
};

const findListedNotes = async () =>
  (await screen.findAllByText(/^#\d /)).map(({ children }) =>
    children.join(""),
  );

it("acceptance check 10: with 1 urgent and 3 low notes, urgent is 25.0%", async () => {
  await openStats();

  expect(await screen.findByLabelText(/^Urgent: /)).toHaveTextContent(
    "Urgent125.0%",
  );
});

it("shows No data for a project without notes", async () => {
  const { responsible, project } = await createTeam(server);
  await launchApp(server, responsible, project.id);

  await pressControl("Stats");

  expect(await screen.findByText("No data")).toBeOnTheScreen();
});

it.each([
  ["Urgent", "#1 Open shaft"],
  ["Lobby", "#3 Scuffed wall"],
])("opens exactly the notes behind %s", async (label, expectedNote) => {
  await openStats();

  await pressControl(`${label}: 1, 25.0%`);

  expect(await findListedNotes()).toEqual([expectedNote]);
});

it("counts a note that was saved offline", async () => {
  const phone = await launchWithFourNotes();
  phone.device.setOnline(false);
  await pressControl("New note");
  await fillField("Title", "Loose rail");
  await pressControl("Save");
  await screen.findByText("Pending");

  await pressControl("Stats");

  expect(await screen.findByLabelText("Urgent: 1, 20.0%")).toBeOnTheScreen();
});

it("uses the filter of the Notes list", async () => {
  await launchWithFourNotes();
  await fillField("Search notes", "shaft");

  await pressControl("Stats");

  expect(await screen.findByLabelText("Urgent: 1, 100.0%")).toBeOnTheScreen();
});

it("narrows the figures to a date preset", async () => {
  await openStats();

  await pressControl("30 days");

  expect(await screen.findByLabelText("Urgent: 1, 33.3%")).toBeOnTheScreen();
});

it("drills down from a stage to its sub-stages", async () => {
  await openStats();

  await pressControl("Breakdown of 1 Structure");
  await pressControl("Sub-stages");

  expect(
    await screen.findByLabelText("1.1 Columns: 1, 25.0%"),
  ).toBeOnTheScreen();
});

it("lists a chart's segments in its table view", async () => {
  await openStats();

  await pressControl("By stage: Show as a table");

  expect(
    await screen.findByLabelText("1 Structure · Urgent: 1, 25.0%"),
  ).toBeOnTheScreen();
});
