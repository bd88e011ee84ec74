import {
  buildLinkSave,
  createLibraryItem,
  deleteLibraryItem,
} from "@chalkline/dev/testing/library";
import {
  applyOperations,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl } from "./support/app";

const TEMPLATE_TEXT = "Record its width and length.";
const STANDARD_CITATION = "EN 1996-2:2006 Execution of walls";

let server;
let team;
let standard;
let template;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
  standard = await createLibraryItem(team.manager, team.project.id, {
    title: "Execution of walls",
    code: "EN 1996-2",
    edition: "2006",
    stageTags: ["Wall"],
  });
  template = await createLibraryItem(team.manager, team.project.id, {
    kind: "template",
    title: "Crack in masonry",
    body: TEMPLATE_TEXT,
    defaultSeverity: "serious",
    standardIds: [standard.id],
  });
});
afterAll(() => server.stop());

const launchAs = (role) => launchApp(server, team[role], team.project.id);

const linkItem = async (title) => {
  await pressControl("Link library item");
  await pressControl(title);
  await screen.findByLabelText(`Remove ${STANDARD_CITATION}`);
};

const takePhoto = async () => {
  await pressControl("Camera");
  await screen.findByLabelText("Photo 1");
};

const saveAndPull = async () => {
  await pressControl("Save");
  await screen.findByText("Synced");
  return pullRecords(team.manager, team.project.id);
};

const createCitingNote = async (fields) => {
  const note = await createNote(team.inspector, team.project.id, fields);
  await applyOperations(team.inspector, team.project.id, [
    buildLinkSave(note.id, standard.id),
  ]);
};

it("acceptance check 3: linking a template pre-fills the note's body", async () => {
  await launchAs("inspector");
  await pressControl("New note");

  await linkItem("Crack in masonry");

  expect(screen.getByLabelText("Description")).toHaveDisplayValue(
    TEMPLATE_TEXT,
  );
});

it("records a note with a photo, a template and its standard in 5 taps and no typing", async () => {
  await launchAs("inspector");
  const press = jest.spyOn(fireEvent, "press");

  await pressControl("New note");
  await takePhoto();
  await linkItem("Crack in masonry");
  const { notes, notePhotos, noteLinks } = await saveAndPull();

  expect(press).toHaveBeenCalledTimes(5);
  press.mockRestore();
  expect(notes).toMatchObject([
    { title: "Crack in masonry", body: TEMPLATE_TEXT, severity: "serious" },
  ]);
  expect(notePhotos).toHaveLength(1);
  expect(new Set(noteLinks.map((link) => link.libraryItemId))).toEqual(
    new Set([template.id, standard.id]),
  );
});

it("suggests first the items whose tags match the note's stage", async () => {
  await createStage(team.manager, team.project.id, { name: "External walls" });
  await launchAs("inspector");
  await pressControl("New note");
  await pressControl("Stage");
  await pressControl("1 External walls");

  await pressControl("Link library item");

  expect(await screen.findByText("Suggested for this stage")).toBeOnTheScreen();
  expect(screen.getAllByTestId("library-item")[0]).toHaveTextContent(
    /Execution of walls/,
  );
});

it("narrows the picker to one kind", async () => {
  await launchAs("inspector");
  await pressControl("New note");
  await pressControl("Link library item");

  await pressControl("Note templates");

  expect(screen.getByTestId("library-item")).toHaveTextContent(
    /Crack in masonry/,
  );
});

it("names the kind that the picker has no items of", async () => {
  await launchAs("inspector");
  await pressControl("New note");
  await pressControl("Link library item");

  await pressControl("References");

  expect(await screen.findByText("No references yet")).toBeOnTheScreen();
});

it("links a standard's clause to one photo, and shows it under that photo", async () => {
  await launchAs("inspector");
  await pressControl("New note");
  await takePhoto();
  await fillField("Title", "Leaning wall");
  await linkItem("Execution of walls");
  await pressControl(STANDARD_CITATION);
  await fillField("Clause", "3.4");
  await pressControl("Photo 1");
  await pressControl("Done");

  const { noteLinks, notePhotos } = await saveAndPull();
  await pressControl("#1 Leaning wall");

  expect(noteLinks).toMatchObject([
    { clause: "3.4", photoId: notePhotos[0].id },
  ]);
  expect(
    await screen.findByText(`${STANDARD_CITATION}, § 3.4`),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo 1").parent).toHaveTextContent(/§ 3\.4/);
});

it("syncs and shows a link made offline to an item deleted meanwhile", async () => {
  const { device } = await launchAs("inspector");
  device.setOnline(false);
  await deleteLibraryItem(team.manager, team.project.id, standard.id);
  await pressControl("New note");
  await linkItem("Crack in masonry");
  await pressControl("Save");
  await screen.findByText("Pending");

  device.setOnline(true);
  await screen.findByText("Synced");
  await pressControl("#1 Crack in masonry");

  expect(await screen.findByText("Deleted from the library")).toBeOnTheScreen();
  expect(screen.getByText(STANDARD_CITATION)).toBeOnTheScreen();
});

it("filters the Notes list by library item", async () => {
  await createCitingNote({ title: "Leaning wall" });
  await createNote(team.inspector, team.project.id, { title: "Damp stain" });
  await launchAs("inspector");

  await pressControl("Filters");
  await pressControl("Library item");
  await pressControl(/Execution of walls/);
  await pressControl("Close");

  await waitFor(() => expect(screen.queryByText("#2 Damp stain")).toBeNull());
  expect(screen.getByText("#1 Leaning wall")).toBeOnTheScreen();
});

it("lists the notes that cite an item", async () => {
  await createCitingNote({ title: "Leaning wall" });
  await createNote(team.inspector, team.project.id, { title: "Damp stain" });
  await launchAs("responsible");

  await pressControl("Library");
  await pressControl("Execution of walls");

  const section = (await screen.findByText("Notes that cite it")).parent;
  expect(section).toHaveTextContent(/Leaning wall/);
  expect(section).not.toHaveTextContent(/Damp stain/);
});

it("saves a note as a template with its severity, stage and standards", async () => {
  const stage = await createStage(team.manager, team.project.id, {
    name: "Facade",
  });
  await createCitingNote({
    title: "Leaning wall",
    body: "Rebuild it.",
    severity: "urgent",
    stageId: stage.id,
  });
  await launchAs("manager");
  await pressControl("#1 Leaning wall");

  await pressControl("More actions");
  await pressControl("Save as template");
  await pressControl("Save");
  await screen.findByText("Notes that cite it");

  const { libraryItems } = await pullRecords(team.manager, team.project.id);
  expect(libraryItems).toContainEqual(
    expect.objectContaining({
      kind: "template",
      title: "Leaning wall",
      body: "Rebuild it.",
      defaultSeverity: "urgent",
      stageTags: ["Facade"],
      standardIds: [standard.id],
    }),
  );
});
