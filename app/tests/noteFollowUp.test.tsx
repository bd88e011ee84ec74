import {
  addPhoto,
  applyOperations,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  fillField,
  launchApp,
  pressControl,
  renderApp,
  startPhone,
  waitForSync,
} from "./support/app";

let server;
let team;
let note;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
  note = await createNote(team.inspector, team.project.id, {
    assigneeId: team.responsible.id,
  });
});
afterAll(() => server.stop());

const openNote = async (user) => {
  const phone = await launchApp(server, user, team.project.id);
  await pressControl(/^#1 /);
  await screen.findByText("Note #1");
  return phone;
};

const changeStatus = (from, to, comment?, user = team.responsible) =>
  applyOperations(user, team.project.id, [
    {
      type: "note.changeStatus",
      payload: {
        noteId: note.id,
        from,
        to,
        comment,
        at: new Date().toISOString(),
      },
    },
  ]);

const resolveNote = async () => {
  await changeStatus("open", "in_progress");
  await changeStatus("in_progress", "resolved");
};

const renameAsManager = (title) =>
  applyOperations(team.manager, team.project.id, [
    {
      type: "note.update",
      payload: {
        id: note.id,
        changes: { title },
        previous: { title: note.title },
        updatedAt: new Date().toISOString(),
      },
    },
  ]);

const syncAndPull = async (phone) => {
  await waitForSync(phone);
  return pullRecords(team.manager, team.project.id);
};

describe("status transitions", () => {
  it("lets the assignee start, and resolve with a comment and a repair photo", async () => {
    const phone = await openNote(team.responsible);
    for (const name of ["Start work", "Resolve", "Camera"])
      await pressControl(name);
    await screen.findByLabelText("Photo 1");
    await fillField("What was done (optional)", "Injected with resin");

    await pressControl("Mark resolved");

    await screen.findByText("Resolved by Rosa Responsible");
    const { statusChanges, notePhotos } = await syncAndPull(phone);
    expect(statusChanges).toContainEqual(
      expect.objectContaining({
        to: "resolved",
        comment: "Injected with resin",
      }),
    );
    expect(notePhotos).toMatchObject([
      { kind: "repair", remoteUrl: expect.any(String) },
    ]);
  });

  it("shows finding and repair photos as before and after", async () => {
    await addPhoto(team.inspector, note);
    await addPhoto(team.responsible, note, { kind: "repair" });

    await openNote(team.inspector);

    expect(
      screen
        .getAllByText(/^(Before|After)$/)
        .map(({ children }) => children[0]),
    ).toEqual(["Before", "After"]);
  });

  it("lets the author close a resolved note", async () => {
    await resolveNote();
    await openNote(team.inspector);

    await pressControl("Close note");

    expect(
      await screen.findByText("Closed by Ivan Inspector"),
    ).toBeOnTheScreen();
  });

  it("reopens a note only with a reason", async () => {
    await resolveNote();
    const phone = await openNote(team.inspector);
    await pressControl("Reopen");
    await pressControl("Reopen");
    await screen.findByText("Fill in this field");

    await fillField("What still needs work?", "Still damp");
    await pressControl("Reopen");

    await screen.findByText("Reopened by Ivan Inspector");
    const { statusChanges } = await syncAndPull(phone);
    expect(
      statusChanges.filter(({ from }) => from === "resolved"),
    ).toMatchObject([{ to: "open", comment: "Still damp" }]);
  });

  it("heads a reopened note with the reason, also once work has restarted", async () => {
    await resolveNote();
    await changeStatus("resolved", "open", "Still damp", team.inspector);
    await changeStatus("open", "in_progress");

    await openNote(team.responsible);

    expect(
      screen.getByText("Reopened by Ivan Inspector: Still damp"),
    ).toBeOnTheScreen();
  });

  it("heads a resolved note with what was done", async () => {
    await changeStatus("open", "in_progress");
    await changeStatus("in_progress", "resolved", "Injected with resin");

    await openNote(team.inspector);

    expect(
      screen.getByText("Resolved by Rosa Responsible: Injected with resin"),
    ).toBeOnTheScreen();
  });

  it("offers the responsible party neither Edit nor Close", async () => {
    await resolveNote();

    await openNote(team.responsible);

    expect(screen.queryByLabelText(/^(Edit|Close note)$/)).toBeNull();
  });

  it("lets the author take over a note whose assignee was removed", async () => {
    await team.removeMember("responsible");
    await openNote(team.inspector);

    await pressControl("Assign to me");

    expect(await screen.findByLabelText("Start work")).toBeOnTheScreen();
  });
});

describe("voiding", () => {
  const voidNote = async () => {
    await openNote(team.inspector);
    await pressControl("More actions");
    await pressControl("Void note");
    await screen.findByText("Void this note?");
    await pressControl("Void note");
    await screen.findByText(/This note is voided/);
    await pressControl("Back");
  };

  it("takes the note off the list", async () => {
    await voidNote();

    expect(
      await screen.findByText("No notes yet — tap + to record one"),
    ).toBeOnTheScreen();
  });

  it("restores a note found through the filters", async () => {
    await voidNote();

    for (const name of [
      "Filters",
      "Only voided notes",
      "Show 1 note",
      /^#1 /,
      "Restore",
    ])
      await pressControl(name);

    expect(await screen.findByLabelText("Edit")).toBeOnTheScreen();
  });
});

describe("conflicts", () => {
  const loseConflict = async () => {
    const phone = await openNote(team.inspector);
    phone.device.setOnline(false);
    await pressControl("Edit");
    await fillField("Title", "Inspector's title");
    await pressControl("Save");
    await screen.findByText("Pending");
    await renameAsManager("Manager's title");
    phone.device.setOnline(true);
    await screen.findByText("Manager's title");
    return phone;
  };

  it("tells the user whose edit lost", async () => {
    await loseConflict();

    await pressControl("Back");

    expect(
      await screen.findByText(
        "Your edit to “#1 Manager's title” was replaced by a later one.",
      ),
    ).toBeOnTheScreen();
  });

  it("restores the losing edit from History", async () => {
    const phone = await loseConflict();

    const [newestRestoreButton] = await screen.findAllByLabelText("Restore");
    await fireEvent.press(newestRestoreButton);

    await screen.findByText("Earlier version restored");
    expect((await syncAndPull(phone)).notes).toMatchObject([
      { title: "Inspector's title" },
    ]);
  });
});

describe("photos", () => {
  it("opens the viewer at the tapped photo, with its caption", async () => {
    await addPhoto(team.inspector, note);
    await addPhoto(team.inspector, note, { caption: "North face" });
    await openNote(team.inspector);

    await pressControl("Photo 2");

    expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
    expect(screen.getByText("North face")).toBeOnTheScreen();
  });

  it("draws a photo's markup in the detail", async () => {
    await addPhoto(team.inspector, note, {
      annotations: [
        {
          type: "arrow",
          points: [
            [0, 0],
            [0.5, 0.5],
          ],
        },
      ],
    });

    await openNote(team.responsible);

    expect(await screen.findByTestId("markup")).toBeOnTheScreen();
  });

  it("downloads the assigned photos that follow one that keeps failing", async () => {
    const failingPhoto = await addPhoto(team.inspector, note);
    const nextPhoto = await addPhoto(team.inspector, note);
    const phone = await startPhone(server, team.responsible, team.project.id);
    phone.device.link.setFaults([
      { mode: "status", status: 404, route: `GET /media/${failingPhoto.id}` },
    ]);

    await renderApp(phone);

    expect(
      await waitUntil(() =>
        phone.session.photoCache.findPhoto(nextPhoto, "print"),
      ),
    ).toContain(nextPhoto.id);
  });

  it("downloads the photos of an assigned note before it is opened", async () => {
    await addPhoto(team.inspector, note);
    const secondPhoto = await addPhoto(team.inspector, note);

    const phone = await launchApp(server, team.responsible, team.project.id);

    expect(
      await waitUntil(() =>
        phone.session.photoCache.findPhoto(secondPhoto, "print"),
      ),
    ).toContain(secondPhoto.id);
  });
});
