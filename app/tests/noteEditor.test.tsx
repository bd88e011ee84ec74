import {
  addPhoto,
  createJpeg,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import sharp from "sharp";
import { fillField, launchApp, pressControl } from "./support/app";
import { openNewNote, saveAndPull, takePhoto } from "./support/noteEditor";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const drawShape = async (start, end) => {
  const canvas = await screen.findByLabelText("Photo. Drag to draw.");
  const createEvent = ([x, y]) => ({
    nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
  });
  await fireEvent(canvas, "responderGrant", createEvent(start));
  await fireEvent(canvas, "responderMove", createEvent(end));
  await fireEvent(canvas, "responderRelease", createEvent(end));
};

describe("fields", () => {
  it("saves every field", async () => {
    const stage = await createStage(team.manager, team.project.id, {
      code: "2",
      name: "Structure",
    });
    const phone = await openNewNote(server, team);
    await fillField("Description", "0.4 mm wide");
    await fillField("Location", " Level 2 ");
    await pressControl("Serious");
    await pressControl("Stage");
    await pressControl("2 Structure");
    await pressControl("Assignee");
    await pressControl("Rosa Responsible");

    const { notes } = await saveAndPull(phone, team);

    expect(notes).toMatchObject([
      {
        title: "Crack in beam",
        body: "0.4 mm wide",
        location: "Level 2",
        severity: "serious",
        stageId: stage.id,
        assigneeId: team.responsible.id,
      },
    ]);
  });

  it("names the limit of a title that is too long, and keeps the text", async () => {
    await openNewNote(server, team);
    await fillField("Title", "x".repeat(141));

    await pressControl("Save");

    expect(
      await screen.findByText("Use at most 140 characters"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("x".repeat(141));
  });

  it("focuses the title when Save finds it empty", async () => {
    await openNewNote(server, team);
    await fillField("Title", " ");
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl("Save");

    expect(
      focus.mock.contexts.map(({ props }) => props.accessibilityLabel),
    ).toEqual(["Title"]);
  });

  it("joins the lines of a pasted title", async () => {
    await openNewNote(server, team);

    await fillField("Title", "Crack\r\nin beam");

    expect(screen.getByLabelText("Title").props.value).toBe("Crack in beam");
  });

  it("finds a sub-stage by its parent's name, without accents", async () => {
    const parent = await createStage(team.manager, team.project.id, {
      code: "1",
      name: "Cimentación",
    });
    await createStage(team.manager, team.project.id, {
      code: "1.1",
      name: "Pilotes",
      parentId: parent.id,
    });
    await createStage(team.manager, team.project.id, {
      code: "2",
      name: "Cubierta",
    });
    await openNewNote(server, team);
    await pressControl("Stage");

    await fillField("Search", "cimentacion");

    expect(screen.getByText("1.1 Pilotes")).toBeOnTheScreen();
    expect(screen.queryByText("2 Cubierta")).toBeNull();
  });

  it("fills the location from a recent one", async () => {
    await createNote(team.manager, team.project.id, { location: "Lift pit" });
    await openNewNote(server, team);

    await pressControl("Lift pit");

    expect(screen.getByLabelText("Location")).toHaveDisplayValue("Lift pit");
  });
});

describe("saving", () => {
  it("field case 2: saves one note when Save is tapped twice", async () => {
    const phone = await openNewNote(server, team);
    await takePhoto();
    const write = Promise.withResolvers();
    const { setItem } = phone.device.storage;
    phone.device.storage.setItem = (key, value) =>
      write.promise.then(() => setItem(key, value));

    await pressControl("Save");
    await pressControl("Save");
    write.resolve();

    await screen.findByText("Synced");
    const { notes, notePhotos } = await pullRecords(
      team.manager,
      team.project.id,
    );
    expect([notes.length, notePhotos.length]).toEqual([1, 1]);
  });

  it("keeps stage, location and assignee after Save and next, and opens the camera", async () => {
    const stage = await createStage(team.manager, team.project.id, {
      code: "2",
      name: "Structure",
    });
    const phone = await openNewNote(server, team);
    await fillField("Location", "Level 2");
    await fillField("Description", "Only on the first note");
    for (const name of [
      "Stage",
      "2 Structure",
      "Assignee",
      "Rosa Responsible",
      "Save and next",
    ])
      await pressControl(name);
    await screen.findByLabelText("Photo 1");
    await fillField("Title", "Second defect");

    const { notes } = await saveAndPull(phone, team);

    expect(notes.find(({ noteNumber }) => noteNumber === 2)).toMatchObject({
      title: "Second defect",
      body: "",
      location: "Level 2",
      stageId: stage.id,
      assigneeId: team.responsible.id,
    });
  });

  it("field case 16: stays open with its content and says why when the disk is full", async () => {
    const phone = await openNewNote(server, team);
    await takePhoto();
    phone.device.storage.isFull = true;

    await pressControl("Save");

    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Crack in beam");
    expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
  });
});

describe("photos", () => {
  it("offers Settings when the camera permission is denied", async () => {
    const phone = await openNewNote(server, team);
    phone.device.camera.queuedResults.push("denied");

    await pressControl("Camera");
    await pressControl("Open Settings");

    expect(phone.device.settingsOpenCount).toBe(1);
  });

  it("saves a note without a photo after the permission was denied", async () => {
    const phone = await openNewNote(server, team);
    phone.device.camera.queuedResults.push("denied");
    await pressControl("Camera");
    await screen.findByText(/isn't allowed to use the camera/);

    const { notes } = await saveAndPull(phone, team);

    expect(notes).toHaveLength(1);
  });

  it("field case 14: uploads photos upright, at most 1600 px long and never enlarged", async () => {
    const phone = await openNewNote(server, team);
    const rotatedPortrait = await sharp(await createJpeg(2400, 1800))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    phone.device.camera.queuedResults.push([
      rotatedPortrait,
      await createJpeg(2400, 1800),
      await createJpeg(900, 600),
    ]);
    await pressControl("Gallery");
    await screen.findByLabelText("Photo 3");

    const { notePhotos } = await saveAndPull(phone, team);

    const sizes = await Promise.all(
      notePhotos.map(async ({ remoteUrl }) => {
        const { width, height } = await sharp(
          (
            await team.manager.http.get(remoteUrl, {
              responseType: "arraybuffer",
            })
          ).data,
        ).metadata();
        return `${width}x${height}`;
      }),
    );
    expect(sizes.sort()).toEqual(["1200x1600", "1600x1200", "900x600"]);
  });

  it("adds the photos picked after a damaged one", async () => {
    const phone = await openNewNote(server, team);
    phone.device.camera.queuedResults.push([
      Buffer.from("not an image"),
      await createJpeg(),
    ]);

    await pressControl("Gallery");

    await screen.findByText(/Couldn't add the photo/);
    expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
  });

  it("disables the camera at ten photos", async () => {
    const phone = await openNewNote(server, team);
    phone.device.camera.queuedResults.push(
      Array(10).fill(await createJpeg(40, 30)),
    );

    await pressControl("Gallery");

    await screen.findByText("A note can hold up to 10 photos");
    expect(screen.getByLabelText("Camera")).toBeDisabled();
  });

  it("stores markup as shapes, without the one that was undone", async () => {
    const phone = await openNewNote(server, team);
    await takePhoto();
    await pressControl("Photo 1");
    await drawShape([10, 10], [200, 200]);
    await pressControl("Circle");
    await drawShape([50, 50], [300, 300]);
    await pressControl("Draw");
    await drawShape([20, 20], [90, 90]);
    await pressControl("Undo");
    await pressControl("Done");

    const { notePhotos } = await saveAndPull(phone, team);

    expect(notePhotos[0].annotations.map(({ type }) => type)).toEqual([
      "arrow",
      "circle",
    ]);
  });

  it("changes a synced photo's caption without uploading it again", async () => {
    await addPhoto(
      team.inspector,
      await createNote(team.inspector, team.project.id),
    );
    const phone = await launchApp(server, team.inspector, team.project.id);
    for (const name of ["#1 Crack in beam", "Edit", "Photo 1"])
      await pressControl(name);
    await fillField("Caption", "North face");
    await pressControl("Done");

    const { notePhotos } = await saveAndPull(phone, team);

    expect(notePhotos).toMatchObject([{ caption: "North face" }]);
    expect(phone.device.link.requestLog).not.toContain("POST /media");
  });
});
