import { toCalendarDate } from "@chalkline/common/format/dates";
import * as noteFormats from "@chalkline/common/format/notes";
import { applyOperations, createNote } from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { act, screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { AppState } from "react-native";
import { fillField, launchApp, pressControl } from "./support/app";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const getListedTitles = () =>
  screen.queryAllByText(/^#\d+ /).map(({ children }) => children[0]);

describe("with three notes", () => {
  let firstNote;

  beforeEach(async () => {
    const { manager, inspector, project } = team;
    const parent = await createStage(manager, project.id, {
      code: "1",
      name: "Foundations",
    });
    const child = await createStage(manager, project.id, {
      code: "1.1",
      name: "Piling",
      parentId: parent.id,
    });
    firstNote = await createNote(manager, project.id, {
      title: "Pile out of position",
      stageId: child.id,
    });
    await createNote(manager, project.id, {
      title: "Open shaft",
      severity: "urgent",
      assigneeId: inspector.id,
    });
    await createNote(manager, project.id, {
      title: "Chipped tile",
      location: "Baño 2",
      dueDate: "2020-03-01",
    });
    await launchApp(server, inspector, project.id);
    await screen.findByText("3 notes");
  });

  it.each([
    [
      "a stage, with its sub-stages",
      ["Filters", "Stage", "1 Foundations", "Done", "Show 1 note"],
      "#1 Pile out of position",
    ],
    ["severity", ["Filters", "Urgent", "Show 1 note"], "#2 Open shaft"],
    ["Assigned to me", ["Assigned to me"], "#2 Open shaft"],
    ["Overdue", ["Overdue"], "#3 Chipped tile"],
  ])("filters by %s", async (_criterion, controlNames, expectedTitle) => {
    for (const name of controlNames) await pressControl(name);

    await waitFor(() => expect(getListedTitles()).toEqual([expectedTitle]));
  });

  it("searches locations without accents", async () => {
    await fillField("Search notes", "bano");

    await waitFor(() => expect(getListedTitles()).toEqual(["#3 Chipped tile"]));
  });

  it("finds a note by its pasted number and title", async () => {
    await fillField("Search notes", "#3 Chipped tile");

    await waitFor(() => expect(getListedTitles()).toEqual(["#3 Chipped tile"]));
  });

  it("renders one row when one note changes", async () => {
    const formatNoteLabel = jest.spyOn(noteFormats, "formatNoteLabel");

    await applyOperations(team.manager, team.project.id, [
      {
        type: "note.update",
        payload: {
          id: firstNote.id,
          changes: { title: "Renamed" },
          updatedAt: new Date().toISOString(),
        },
      },
    ]);

    await screen.findByText("#1 Renamed");
    expect(
      new Set(formatNoteLabel.mock.calls.map(([note]) => note.id)),
    ).toEqual(new Set([firstNote.id]));
    formatNoteLabel.mockRestore();
  });
});

it("lists as overdue a note that fell due while the app was in the background", async () => {
  const addAppStateListener = jest
    .mocked(AppState)
    .addEventListener.mockClear();
  const dueDate = toCalendarDate(addDays(new Date(), 2));
  await createNote(team.manager, team.project.id, { dueDate });
  const phone = await launchApp(server, team.inspector, team.project.id);
  await screen.findByText(/^Due /);
  phone.device.setOnline(false);
  await screen.findByText(/^Offline/);
  await pressControl("Overdue");
  phone.device.clockOffsetMs = 5 * millisecondsInDay;

  await act(() => {
    for (const [, listener] of addAppStateListener.mock.calls)
      listener("active");
  });

  expect(getListedTitles()).toEqual(["#1 Crack in beam"]);
});

describe("with a note that the server rejected", () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp(server, team.inspector, team.project.id);
    phone.device.setOnline(false);
    await pressControl("New note");
    await pressControl("Camera");
    await screen.findByLabelText("Photo 1");
    await fillField("Title", "Crack in beam");
    await fillField("Description", "0.4 mm wide");
    await pressControl("Save");
    await screen.findByText("Pending");
    await team.changeRole("inspector", "responsible");
    phone.device.setOnline(true);
    await screen.findByText("Failed");
  });

  it("shows the reason", () => {
    expect(
      screen.getByText("Your role in this project doesn't allow this."),
    ).toBeOnTheScreen();
  });

  it("syncs it on Retry once the cause is gone", async () => {
    await team.changeRole("inspector", "inspector");

    await pressControl("Retry");

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  it("removes it on Discard", async () => {
    await pressControl("Discard");
    await screen.findByText("Discard what wasn't sent?");
    await pressControl("Discard");

    expect(await screen.findByText("No notes yet")).toBeOnTheScreen();
  });

  it("removes its unsaved edit on Discard", async () => {
    await team.changeRole("inspector", "inspector");
    await pressControl("Crack in beam");
    await pressControl("Edit");
    await fillField("Description", "0.6 mm wide");
    await pressControl("Back");
    await pressControl("Back");
    await screen.findByText("Unsaved edit");

    await pressControl("Discard");
    await screen.findByText("Discard what wasn't sent?");
    await pressControl("Discard");

    await waitFor(() => expect(screen.queryByText("Unsaved edit")).toBeNull());
  });

  it("shares its text from the outbox", async () => {
    for (const name of ["1 item couldn't be sent", "Share", "Share text"])
      await pressControl(name);

    expect(phone.device.documents.sharedTexts).toEqual([
      "Block A\nCrack in beam\nSeverity: Medium\n0.4 mm wide",
    ]);
  });

  it("shares its photo from the outbox", async () => {
    for (const name of ["1 item couldn't be sent", "Share", "Share photo 1"])
      await pressControl(name);

    await waitFor(() =>
      expect(phone.device.documents.sharedFiles).toMatchObject([
        { mimeType: "image/jpeg" },
      ]),
    );
  });
});
